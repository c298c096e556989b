import { userSchema } from '@/domain/directory/user';
import { useIsScreenHidden } from '@/lib/useIsScreenHidden';
import { useNow } from '@/lib/useNow';
import { useLiveDocuments } from '@/sync/useLiveDocuments';

/** "On call" lapses by time alone when a phone dies during a call. */
const PRESENCE_REFRESH_INTERVAL_MS = 15_000;

/** Returns the time to pass to `getPresence`. */
export function usePresenceTime(): number {
  return useNow(PRESENCE_REFRESH_INTERVAL_MS);
}

/** Follows a few users while the screen is focused. Each of their presence changes is a billed read. */
export function useLiveUsers(userIds: readonly string[]) {
  return useLiveDocuments('users', userIds, userSchema, { isPaused: useIsScreenHidden() });
}
