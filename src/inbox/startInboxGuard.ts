import type { Unsubscribe } from '@/services/backend';

export function startInboxGuard(): Unsubscribe {
  return () => undefined;
}
