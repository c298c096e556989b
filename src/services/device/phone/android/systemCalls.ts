import { AppState } from 'react-native';
import notifee, { EventType, type Event } from 'react-native-notify-kit';
import { reportUnexpectedError } from '@/services/errorReporting';
import type { SystemCall, SystemCallCommand, SystemCallUi } from '@/services/phone';
import { createOperationQueue } from '../../operationQueue';
import { cancelRingNotification, displayRingNotification } from './callNotifications';
import { deviceModule } from './deviceModule';

/** Rings full-screen from the background, and allows the app over the lock screen until the call ends. Returns the call's setter. */
export function createRingPresenter(): (call: SystemCall | null) => void {
  const enqueueOperation = createOperationQueue();
  let currentCall: SystemCall | null = null;

  function presentCall(call: SystemCall | null): void {
    currentCall = call;
    enqueueOperation(async () => {
      await deviceModule.setShowWhenLocked(call !== null);
      if (call?.phase !== 'ringing') return cancelRingNotification();
      // In the foreground, the notification would cover the caller's name on the app's own screen.
      if (AppState.currentState !== 'active') await displayRingNotification(call);
    }).catch(reportUnexpectedError);
  }

  AppState.addEventListener('change', () => currentCall?.phase === 'ringing' && presentCall(currentCall));
  return presentCall;
}

/** Reports the buttons of the call's notifications. Call it at startup: the library takes one background handler. */
export function createCommandWatcher(): SystemCallUi['watchCommands'] {
  const listeners = new Set<(callId: string, command: SystemCallCommand) => void>();

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const callId = detail.notification?.data?.callId;
    const actionId = detail.pressAction?.id;
    if (type !== EventType.ACTION_PRESS || typeof callId !== 'string') return;
    if (actionId === 'answer' || actionId === 'hangUp')
      for (const listener of listeners) listener(callId, { type: actionId });
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return (onCommand) => {
    listeners.add(onCommand);
    return () => void listeners.delete(onCommand);
  };
}
