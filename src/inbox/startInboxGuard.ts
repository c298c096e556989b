import type { Unsubscribe } from '@/services/backend';
import { useSessionStore } from '@/session/sessionStore';
import { discardLiveData } from '@/sync/liveFeeds';
import { MAIL_KEY_PREFIX } from './mailSource';

/** Removes all cached mail from this device when the company's mail add-on is switched off. */
export function startInboxGuard(): Unsubscribe {
  return useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (previousSession?.company.mailEnabled && !session?.company.mailEnabled) discardLiveData(MAIL_KEY_PREFIX);
  });
}
