import type { NotificationType } from '@/domain/directory/user';
import type { Access } from '@/domain/linking/access';
import type { Notification } from '@/domain/notifications/notification';
import type { Unsubscribe } from './backend';

/** `undetermined` means that the system still shows its prompt. After `denied`, only its settings can grant it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/** A notification as the user sees it. */
export interface AlertContent {
  subjectPath: string;
  type: NotificationType;
  title: string;
  body: string;
}

export interface ScheduledAlert extends AlertContent {
  delayMs: number;
}

/** The operating system's notification area. It holds one alert for each subject. */
export interface NotificationTray {
  /** True where the system suspends a backgrounded app, which then receives no messages and no calls. */
  isAppSuspendedInBackground: boolean;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Creates or renames the channel of each type in the system's settings. */
  configureChannels(names: Record<NotificationType, string>): Promise<void>;
  /** Replaces the subject's previous alert. While the app is in the foreground, it only plays the sound. */
  presentAlert(alert: AlertContent): Promise<void>;
  dismissAlert(subjectPath: string): Promise<void>;
  /** Replaces the alerts that the system presents later, whatever the app's state is then. */
  replaceScheduledAlerts(alerts: readonly ScheduledAlert[]): Promise<void>;
  /** Removes every presented and scheduled alert. */
  removeAllAlerts(): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  onTap(listener: (subjectPath: string) => void): Unsubscribe;
}

type PushRecipient = Pick<Access, 'companyId' | 'userId'>;

/** The recipient's uncleared notifications, newest first. */
export interface PushMessage {
  notifications: Notification[];
  /** True when older uncleared notifications may exist. */
  hasMore: boolean;
}

export interface PushChannel {
  /** Starts receiving the messages of `recipient`. None arrive after `onError`. */
  register(recipient: PushRecipient, onError: (error: unknown) => void): Unsubscribe;
  /** `listener` runs after registration, and whenever a notification is added or cleared. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  onTap: NotificationTray['onTap'];
  clearNotifications(recipient: PushRecipient, notificationIds: readonly string[]): Promise<void>;
  tray: Omit<NotificationTray, 'onTap'>;
}
