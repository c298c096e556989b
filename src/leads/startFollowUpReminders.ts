import type { Unsubscribe } from '@/services/backend';

export function startFollowUpReminders(): Unsubscribe {
  return () => undefined;
}
