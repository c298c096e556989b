import i18next from 'i18next';
import { AppState } from 'react-native';
import notifee from 'react-native-notify-kit';
import { watchForeground } from '@/lib/watchForeground';
import { reportUnexpectedError } from '@/services/errorReporting';
import type { SystemCall } from '@/services/phone';
import { createOperationQueue } from '../../operationQueue';
import { microphone } from '../microphone';
import { displayServiceNotification } from './callNotifications';
import { deviceModule } from './deviceModule';

interface ServiceInputs {
  isOnShift: boolean;
  call: SystemCall | null;
}

/** Runs the foreground service and holds a wake lock during a shift or a call. Returns the setter of its inputs. */
export function createForegroundService(): (changes: Partial<ServiceInputs>) => void {
  const enqueueOperation = createOperationQueue();
  const inputs: ServiceInputs = { isOnShift: false, call: null };
  const taskResolvers: (() => void)[] = [];
  let isRunning = false;
  let hasMicrophone = false;

  // React Native pauses timers in the background unless a headless task is pending, and heartbeats and SIP need them.
  notifee.registerForegroundService(async () => {
    if (isRunning) await new Promise<void>((resolve) => taskResolvers.push(resolve));
  });

  async function runService(): Promise<void> {
    const isMicrophoneGranted = (await microphone.getPermission()) === 'granted';
    const isInForeground = AppState.currentState === 'active';
    // Android refuses to start the service from the background.
    if (!isRunning && !isInForeground) return;
    const activeCall = inputs.call?.phase === 'ringing' ? null : inputs.call;
    // Adding the microphone type from the background, or without the permission, crashes the app in native code.
    hasMicrophone = activeCall !== null && isMicrophoneGranted && (hasMicrophone || isInForeground);
    isRunning = true;
    deviceModule.setWakeLockHeld(true);
    await displayServiceNotification(activeCall, hasMicrophone);
  }

  async function stopService(): Promise<void> {
    if (!isRunning) return;
    isRunning = false;
    hasMicrophone = false;
    deviceModule.setWakeLockHeld(false);
    for (const resolveTask of taskResolvers.splice(0)) resolveTask();
    await notifee.stopForegroundService();
  }

  function synchronizeService(): void {
    enqueueOperation(() => (inputs.isOnShift || inputs.call ? runService() : stopService())).catch(
      reportUnexpectedError,
    );
  }

  watchForeground(synchronizeService);
  i18next.on('languageChanged', synchronizeService);

  return (changes) => {
    Object.assign(inputs, changes);
    synchronizeService();
  };
}
