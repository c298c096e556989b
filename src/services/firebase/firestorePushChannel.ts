import { queryUserNotifications } from '@/domain/notifications/queries';
import type { Database } from '../backend';
import type { NotificationTray, PushChannel, PushMessage } from '../push';

/** Receives the notification documents that the Functions write for one user. No push service is involved. */
export function createFirestorePushChannel(database: Database, { onTap, ...tray }: NotificationTray): PushChannel {
  const listeners = new Set<(message: PushMessage) => void>();

  return {
    tray,
    onTap,

    register({ companyId, userId }, onError) {
      const query = queryUserNotifications({ userId });
      return database.watchQuery(
        { ...query, path: `companies/${companyId}/${query.path}` },
        { limit: query.pageSize },
        {
          onSnapshot(documents, isFromCache) {
            // Offline, the SDK reports an empty result, which would read as every alert having been cleared.
            if (isFromCache) return;
            const notifications = documents.flatMap(
              ({ id, fields }) => query.schema.safeParse({ ...fields, id }).data ?? [],
            );
            const message = { notifications, hasMore: documents.length === query.pageSize };
            listeners.forEach((listener) => listener(message));
          },
          onError,
        },
      );
    },

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async clearNotifications({ companyId }, notificationIds) {
      await Promise.all(
        notificationIds.map((id) =>
          database.updateDocument(`companies/${companyId}/notifications/${id}`, { isCleared: true }),
        ),
      );
    },
  };
}
