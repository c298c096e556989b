import type { Backend } from '@/services/backend';
import { createFirestorePushChannel } from '@/services/firebase/firestorePushChannel';
import type { PushChannel } from '@/services/push';
import { createDeviceTray } from './deviceTray';

export function createDevicePush(backend: Backend): PushChannel {
  return createFirestorePushChannel(backend.database, createDeviceTray());
}
