import { omit, pickBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { NOTIFICATION_RETENTION_MS, type Notification } from '@/domain/notifications/notification';
import type { PushMessage } from '@/services/push';

/** How much older than the newest received notification another can be and still arrive after it. */
const REORDER_TOLERANCE_MS = 30_000;
/** More subjects than this in one message, or any older than `MAX_FRESH_AGE_MS`, are a backlog. */
const MAX_ALERTS_PER_MESSAGE = 3;
const MAX_FRESH_AGE_MS = 60_000;

/** What this phone has already done. It survives restarts. Its times are the server's. */
export const deliveryLogSchema = z.object({
  /** The `createdAt` of the most recent notifications, by id. Null until the first message after linking. */
  received: z.record(z.string(), z.number()).nullable(),
  /** The `createdAt` of each alert in the tray, by subject path. */
  presented: z.record(z.string(), z.number()),
});
export type DeliveryLog = z.infer<typeof deliveryLogSchema>;

export const EMPTY_DELIVERY_LOG: DeliveryLog = { received: null, presented: {} };

interface DeliveryContext {
  now: number;
  registeredAt: number;
  /** True for a notification that the user has been told of in another way. */
  isSuppressed(notification: Notification): boolean;
}

export interface PlannedAlert {
  notification: Notification;
  /** How many more subjects this alert stands for. */
  otherCount: number;
}

function getReorderCutoff(received: Record<string, number>): number {
  return Math.max(...Object.values(received)) - REORDER_TOLERANCE_MS;
}

function selectUnseen(notifications: Notification[], { received }: DeliveryLog, registeredAt: number): Notification[] {
  if (!received) return notifications.filter(({ createdAt }) => createdAt >= registeredAt);
  const cutoff = getReorderCutoff(received);
  return notifications.filter(({ id, createdAt }) => createdAt > cutoff && !(id in received));
}

function collapseBacklog(notifications: Notification[], now: number): PlannedAlert[] {
  const isBacklog =
    notifications.length > MAX_ALERTS_PER_MESSAGE ||
    notifications.some(({ createdAt }) => now - createdAt > MAX_FRESH_AGE_MS);
  return isBacklog
    ? notifications.slice(0, 1).map((notification) => ({ notification, otherCount: notifications.length - 1 }))
    : notifications.map((notification) => ({ notification, otherCount: 0 }));
}

function listClearedSubjects({ notifications, hasMore }: PushMessage, { presented }: DeliveryLog): string[] {
  // An alert that is older than a partial message may be absent from it without having been cleared.
  const knownSince = hasMore ? Math.min(...notifications.map(({ createdAt }) => createdAt)) : -Infinity;
  return Object.entries(presented)
    .filter(([, createdAt]) => createdAt > knownSince)
    .map(([subjectPath]) => subjectPath)
    .filter((subjectPath) => !notifications.some((notification) => notification.subjectPath === subjectPath));
}

/** Decides which alerts `message` raises, newest first, and which it withdraws. Returns the log to keep afterwards. */
export function planDelivery(message: PushMessage, log: DeliveryLog, context: DeliveryContext) {
  const unseen = uniqBy(selectUnseen(message.notifications, log, context.registeredAt), (item) => item.subjectPath);
  const alerts = collapseBacklog(
    unseen.filter((notification) => !context.isSuppressed(notification)),
    context.now,
  );
  const clearedSubjectPaths = listClearedSubjects(message, log);

  const received = {
    ...log.received,
    ...Object.fromEntries(message.notifications.map(({ id, createdAt }) => [id, createdAt])),
  };
  const cutoff = getReorderCutoff(received);
  // A suppressed reminder is in the tray too: the system presented it.
  const presented = {
    ...omit(log.presented, clearedSubjectPaths),
    ...Object.fromEntries(unseen.map(({ subjectPath, createdAt }) => [subjectPath, createdAt])),
  };

  return {
    alerts,
    clearedSubjectPaths,
    log: deliveryLogSchema.parse({
      received: pickBy(received, (createdAt) => createdAt > cutoff),
      presented: pickBy(presented, (createdAt) => createdAt > cutoff - NOTIFICATION_RETENTION_MS),
    }),
  };
}
