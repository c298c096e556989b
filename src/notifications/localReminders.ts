import { isEqual, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { acceptsAlertType, NOTIFICATION_RETENTION_MS, type Notification } from '@/domain/notifications/notification';
import { getNow, selectOffsetMinutes, useClockStore } from '@/lib/clock';
import { combineCleanups } from '@/lib/combineCleanups';
import type { Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import { getServices } from '@/services/services';
import { createPersistedStore, createScopedStore } from '@/session/scopedStore';
import { getSession, useSessionStore } from '@/session/sessionStore';
import { composeAlert } from './alertContent';
import { usePermissionStore } from './permission';

/** iOS keeps an app's 64 earliest pending notifications. */
const MAX_SCHEDULED_COUNT = 64;
/** The server sends its own reminder at the first sweep after `dueAt`. */
const MAX_SERVER_DELAY_MS = 15 * 60_000;

export interface LocalReminder {
  /** `leads/{id}` */
  subjectPath: string;
  name: string;
  preview?: string;
  /** Epoch milliseconds. */
  dueAt: number;
}

/** `reminders` is null until they have loaded, so that a start without a connection keeps the earlier schedule. */
const useUpcomingStore = createScopedStore<{ reminders: readonly LocalReminder[] | null }>(() => ({ reminders: null }));

/** The reminders that the system will present or has presented. */
const useScheduleLog = createPersistedStore(
  'scheduledReminders',
  z.object({ entries: z.array(z.object({ subjectPath: z.string(), dueAt: z.number() })) }),
  { entries: [] },
);

/** Replaces the user's upcoming follow-ups. Where the system suspends the app, the device presents them itself. */
export function setLocalReminders(reminders: readonly LocalReminder[]): void {
  useUpcomingStore.setState({ reminders });
}

/** True when `notification` is the server's copy of a reminder that the device has presented. */
export function wasRemindedLocally({ kind, subjectPath, createdAt }: Notification): boolean {
  const { entries } = useScheduleLog.getState();
  return (
    kind === 'lead_follow_up' &&
    entries.some(
      (entry) => entry.subjectPath === subjectPath && Math.abs(createdAt - entry.dueAt) < MAX_SERVER_DELAY_MS,
    )
  );
}

async function scheduleReminders(reminders: readonly LocalReminder[]): Promise<void> {
  const now = getNow();
  const pending = sortBy(
    reminders.filter(({ dueAt }) => dueAt > now),
    ['dueAt'],
  ).slice(0, MAX_SCHEDULED_COUNT);
  const presented = useScheduleLog
    .getState()
    .entries.filter(({ dueAt }) => dueAt <= now && dueAt > now - NOTIFICATION_RETENTION_MS);

  useScheduleLog.setState({
    entries: [...presented, ...pending.map(({ subjectPath, dueAt }) => ({ subjectPath, dueAt }))],
  });
  await getServices().push.tray.replaceScheduledAlerts(
    pending.map(({ dueAt, preview = '', ...subject }) => ({
      ...composeAlert({ ...subject, preview, kind: 'lead_follow_up' }, getSession().user.language),
      delayMs: dueAt - now,
    })),
  );
}

/** Keeps the device's schedule in step with the follow-ups, the user's settings and the permission. */
export function startLocalReminders(): Unsubscribe {
  let lastInput: unknown;

  function updateSchedule(): void {
    const { user } = getSession();
    const { permission } = usePermissionStore.getState();
    if (!getServices().push.tray.isAppSuspendedInBackground || permission === null) return;
    const isEnabled = permission === 'granted' && acceptsAlertType(user, 'leads');
    const reminders = isEnabled ? useUpcomingStore.getState().reminders : [];
    const offsetMinutes = selectOffsetMinutes(useClockStore.getState());
    const input = { reminders, language: user.language, offsetMinutes };
    if (!reminders || isEqual(input, lastInput)) return;
    lastInput = input;
    scheduleReminders(reminders).catch(reportUnexpectedError);
  }

  return combineCleanups(
    ...[useUpcomingStore, usePermissionStore, useSessionStore, useClockStore].map((store) =>
      store.subscribe(updateSchedule),
    ),
  );
}
