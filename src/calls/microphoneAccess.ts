import { translate } from '@/i18n/i18n';
import { combineCleanups } from '@/lib/combineCleanups';
import { requestConfirmation } from '@/lib/dialog';
import { watchForeground } from '@/lib/watchForeground';
import type { Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import type { MicrophonePermission } from '@/services/phone';
import { getServices } from '@/services/services';
import { updateOwnUser } from '@/session/profile';
import { observePhone } from './observePhone';
import { usePhoneStore } from './phoneStore';

async function refreshPermission(): Promise<MicrophonePermission> {
  const microphone = await getServices().phone.microphone.getPermission();
  usePhoneStore.setState({ microphone });
  return microphone;
}

/** Shows the system's prompt, or the system's settings once it no longer prompts. Call it only after explaining why. */
export async function requestMicrophoneAccess(): Promise<void> {
  const { phone, openSystemSettings } = getServices();
  if (usePhoneStore.getState().microphone === 'denied') return openSystemSettings();
  usePhoneStore.setState({ microphone: await phone.microphone.requestPermission() });
}

/** Resolves to true when the microphone may be used, after explaining and asking if necessary. */
export async function ensureMicrophoneAccess(): Promise<boolean> {
  const permission = await refreshPermission();
  if (permission === 'granted') return true;
  const isConfirmed = await requestConfirmation({
    title: translate(`phone.microphone.${permission}.title`),
    message: translate(`phone.microphone.${permission}.message`),
    confirmLabel: translate(`phone.microphone.${permission}.action`),
  });
  if (isConfirmed) await requestMicrophoneAccess();
  return usePhoneStore.getState().microphone === 'granted';
}

/** Keeps the user's `hasMicrophone`, which routing reads, equal to the permission. */
export function startMicrophoneSync(): Unsubscribe {
  const checkPermission = () => void refreshPermission().catch(reportUnexpectedError);
  checkPermission();
  return combineCleanups(
    watchForeground(checkPermission),
    observePhone(
      ({ microphone }, { user }) => ({ microphone, storedValue: user.hasMicrophone }),
      ({ microphone, storedValue }) => {
        const hasMicrophone = microphone === 'granted';
        if (microphone && hasMicrophone !== storedValue) updateOwnUser({ hasMicrophone }).catch(reportUnexpectedError);
      },
    ),
  );
}
