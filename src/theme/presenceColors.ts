import type { Presence } from '@/domain/directory/presence';
import type { ColorName } from './palette';

export const PRESENCE_COLORS: Record<Presence, ColorName> = {
  available: 'positive',
  break: 'warning',
  on_call: 'negative',
  off_shift: 'textSupporting',
  offline: 'textSupporting',
};
