import type { Backend } from '@/services/backend';
import type { PushChannel } from '@/services/push';

export function createDevicePush(_backend: Backend): PushChannel {
  return {};
}
