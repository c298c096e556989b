import { chatSchema, type Chat } from '@/domain/chats/chat';
import { parseSnapshot, readDocument } from '../core/firestore';
import { clearNotifications, notifyDepartment, notifyUser } from '../notifications/notify';
import { decideChatAlert, hasRoutingChanged, isAlertCurrent, type ChatAlert } from './chatChange';
import { getChatRef } from './chatDocuments';

// Triggers run late and out of order, so each step judges by the stored chat and not by the one in its event.

async function sendAlert(companyId: string, chat: Chat, { userId, ...alert }: ChatAlert): Promise<void> {
  const stored = await readDocument(getChatRef(companyId, chat.id), chatSchema);
  if (!stored || !isAlertCurrent({ ...alert, userId }, stored)) return;

  const visitorPreview = [chat.preview, stored.preview].find((preview) => preview?.sender === 'visitor');
  const preview = visitorPreview?.text ?? chat.visitorPage;
  const content = { ...alert, subjectPath: `chats/${chat.id}`, name: chat.visitorName, preview };
  if (userId) await notifyUser(companyId, userId, content);
  else await notifyDepartment(companyId, content, chat.statusChangedBy ?? undefined);
}

/** Sends the alert that a write to a chat calls for, and clears those that it has made obsolete. */
export async function updateChatAlerts(companyId: string, before: Chat | null, after: Chat): Promise<void> {
  const alert = decideChatAlert(before, after);
  const endsAlerts = before !== null && (hasRoutingChanged(before, after) || after.unread < before.unread);
  if (!alert && !endsAlerts) return;
  if (alert) await sendAlert(companyId, after, alert);

  const snapshot = await getChatRef(companyId, after.id).get();
  const stored = parseSnapshot(snapshot, chatSchema);
  if (!stored || (alert && !endsAlerts && isAlertCurrent(alert, stored))) return;
  const readAt = snapshot.readTime.toMillis();
  await clearNotifications(
    companyId,
    `chats/${after.id}`,
    (notification) => notification.createdAt <= readAt && !isAlertCurrent(notification, stored),
  );
}
