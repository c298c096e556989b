import type { Unsubscribe } from '@/services/backend';

export function startNotifications(): Unsubscribe {
  return () => undefined;
}
