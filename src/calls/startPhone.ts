import type { Unsubscribe } from '@/services/backend';

export function startPhone(): Unsubscribe {
  return () => undefined;
}
