import type { Unsubscribe } from '@/services/backend';

export function startWidgets(): Unsubscribe {
  return () => undefined;
}
