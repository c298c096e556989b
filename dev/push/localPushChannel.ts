import { sortBy } from 'es-toolkit';
import type { Notification } from '@/domain/notifications/notification';
import { getNow } from '@/lib/clock';
import { createId } from '@/services/ids';
import type { PushChannel, PushMessage } from '@/services/push';

export interface LocalPushChannel extends PushChannel {
  /** Delivers a notification that exists only on this device. */
  emitTestEvent(fields?: Partial<Notification>): void;
}

const TEST_EVENT = {
  userId: '',
  kind: 'team_message',
  // No screen shows this subject, so a tap only opens the app.
  subjectPath: 'tests/alert',
  departmentId: null,
  name: 'Ahize',
  preview: 'This is a test alert.',
  isCleared: false,
} as const;

/** Adds test events to the messages of `channel`. */
export function createLocalPushChannel(channel: PushChannel): LocalPushChannel {
  const listeners = new Set<(message: PushMessage) => void>();
  let serverMessage: PushMessage = { notifications: [], hasMore: false };
  let testEvents: Notification[] = [];

  function emitMessage(): void {
    const notifications = sortBy([...testEvents, ...serverMessage.notifications], [({ createdAt }) => -createdAt]);
    listeners.forEach((listener) => listener({ ...serverMessage, notifications }));
  }

  channel.onMessage((message) => {
    serverMessage = message;
    emitMessage();
  });

  return {
    ...channel,
    register(recipient, onError) {
      serverMessage = { notifications: [], hasMore: false };
      testEvents = [];
      return channel.register(recipient, onError);
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    clearNotifications(recipient, ids) {
      const serverIds = ids.filter((id) => !id.startsWith('test-'));
      testEvents = testEvents.filter(({ id }) => !ids.includes(id));
      return channel.clearNotifications(recipient, serverIds);
    },
    emitTestEvent(fields) {
      testEvents.push({ ...TEST_EVENT, createdAt: getNow(), ...fields, id: `test-${createId()}` });
      emitMessage();
    },
  };
}
