import type { Backend } from '@/services/backend';
import { createFirestorePushChannel } from '@/services/firebase/firestorePushChannel';
import type { PushChannel } from '@/services/push';
import { createLocalPushChannel } from '../../push/localPushChannel';
import { createBrowserTray } from './browserTray';

/** In the browser's console, `emitTestAlert({ kind, name, preview, subjectPath })` delivers a test event. */
export function createBrowserPush(backend: Backend): PushChannel {
  const channel = createLocalPushChannel(createFirestorePushChannel(backend.database, createBrowserTray()));
  Object.assign(window, { emitTestAlert: channel.emitTestEvent });
  return channel;
}
