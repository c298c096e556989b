import type { Backend } from '@/services/backend';
import type { PushChannel } from '@/services/push';

export function createBrowserPush(_backend: Backend): PushChannel {
  return {};
}
