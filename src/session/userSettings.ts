import { z } from 'zod';
import { userSchema } from '@/domain/directory/user';
import { getErrorCode } from '@/domain/errors';
import { showErrorToast } from '@/lib/toast';
import type { Unsubscribe } from '@/services/backend';
import { watchReconnect } from '@/sync/connectivity';
import { updateOwnUser } from './profile';
import { createPersistedStore } from './scopedStore';

const userSettingsSchema = userSchema.pick({ language: true, notificationSettings: true, favoriteIds: true }).partial();
type UserSettings = z.infer<typeof userSettingsSchema>;

/** The SDK keeps an unsent write only in memory, so a change made offline would not survive a restart. */
const useUnsentSettings = createPersistedStore('unsentSettings', z.object({ changes: userSettingsSchema.nullable() }), {
  changes: null,
});

async function sendUnsentSettings(): Promise<void> {
  const { changes } = useUnsentSettings.getState();
  if (!changes) return;
  try {
    await updateOwnUser(changes);
  } catch (error) {
    if (getErrorCode(error) === 'unavailable') return;
    showErrorToast(error);
  }
  if (useUnsentSettings.getState().changes === changes) useUnsentSettings.setState({ changes: null });
}

/** Applies `changes` at once, and saves them to the user as soon as the server is reachable. */
export function saveUserSettings(changes: UserSettings): void {
  useUnsentSettings.setState((state) => ({ changes: { ...state.changes, ...changes } }));
  void sendUnsentSettings();
}

export function startSettingsReplay(): Unsubscribe {
  // A pending write also keeps the first snapshot from showing the server's older values.
  void sendUnsentSettings();
  return watchReconnect(() => void sendUnsentSettings());
}
