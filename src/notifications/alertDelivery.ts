import { AppState } from 'react-native';
import type { Notification } from '@/domain/notifications/notification';
import { getNow } from '@/lib/clock';
import { reportUnexpectedError } from '@/services/errorReporting';
import type { PushMessage } from '@/services/push';
import { getServices } from '@/services/services';
import { createPersistedStore } from '@/session/scopedStore';
import { getSession } from '@/session/sessionStore';
import { composeAlert } from './alertContent';
import { hideBanner, useAlertStore } from './alertStore';
import { deliveryLogSchema, EMPTY_DELIVERY_LOG, planDelivery, type PlannedAlert } from './deliveryPlan';
import { wasRemindedLocally } from './localReminders';

const useDeliveryLog = createPersistedStore('alertDeliveryLog', deliveryLogSchema, EMPTY_DELIVERY_LOG);

function listVisibleSubjects(): string[] {
  return AppState.currentState === 'active' ? useAlertStore.getState().focusedSubjectPaths : [];
}

function isSubjectVisible({ subjectPath }: Notification): boolean {
  return listVisibleSubjects().includes(subjectPath);
}

function raiseAlert({ notification, otherCount }: PlannedAlert): void {
  const alert = composeAlert(notification, getSession().user.language, otherCount);
  if (AppState.currentState !== 'background') useAlertStore.setState({ banner: alert });
  getServices().push.tray.presentAlert(alert).catch(reportUnexpectedError);
}

function withdrawAlert(subjectPath: string): void {
  if (useAlertStore.getState().banner?.subjectPath === subjectPath) hideBanner();
  getServices().push.tray.dismissAlert(subjectPath).catch(reportUnexpectedError);
}

function clearNotifications(notifications: Notification[]): void {
  const ids = notifications.map(({ id }) => id);
  getServices().push.clearNotifications(getSession().access, ids).catch(reportUnexpectedError);
}

export function handlePushMessage(message: PushMessage, registeredAt: number): void {
  const previousIds = new Set(useAlertStore.getState().lastMessage.notifications.map(({ id }) => id));
  const plan = planDelivery(message, useDeliveryLog.getState(), {
    now: getNow(),
    registeredAt,
    isSuppressed: (notification) => isSubjectVisible(notification) || wasRemindedLocally(notification),
  });
  useAlertStore.setState({ lastMessage: message });
  useDeliveryLog.setState(plan.log);
  plan.clearedSubjectPaths.forEach(withdrawAlert);
  // The newest is raised last, so that it is the one left in the banner.
  plan.alerts.reverse().forEach(raiseAlert);
  clearNotifications(message.notifications.filter((item) => isSubjectVisible(item) && !previousIds.has(item.id)));
}

/** Clears the user's own alerts about what they are looking at, on this phone and on the server. */
export function clearVisibleAlerts(): void {
  listVisibleSubjects().forEach(withdrawAlert);
  clearNotifications(useAlertStore.getState().lastMessage.notifications.filter(isSubjectVisible));
}
