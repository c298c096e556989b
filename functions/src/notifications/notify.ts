import { FieldValue } from 'firebase-admin/firestore';
import { queryDepartmentMembers } from '@/domain/directory/queries';
import type { User } from '@/domain/directory/user';
import { acceptsAlertType, NOTIFICATION_TYPE_BY_KIND, type Notification } from '@/domain/notifications/notification';
import { querySubjectNotifications } from '@/domain/notifications/queries';
import { createDocumentIfAbsent, getDocumentRef, readAllPages } from '../core/firestore';
import { deriveId } from '../core/hash';
import { readUser } from '../core/users';

export interface Alert extends Pick<Notification, 'kind' | 'subjectPath' | 'departmentId' | 'name' | 'preview'> {
  /** Identifies the event within its kind and subject. A repeated key alerts nobody again. */
  eventKey: string;
}

function acceptsAlert(user: User, alert: Alert): boolean {
  return (
    !user.deleted &&
    acceptsAlertType(user, NOTIFICATION_TYPE_BY_KIND[alert.kind]) &&
    (alert.departmentId === null || user.departmentIds.includes(alert.departmentId))
  );
}

export async function createNotification(companyId: string, user: User, alert: Alert): Promise<void> {
  if (!acceptsAlert(user, alert)) return;
  const { eventKey, ...content } = alert;
  const ref = getDocumentRef(companyId, `notifications/${deriveId(user.id, alert.kind, alert.subjectPath, eventKey)}`);
  await createDocumentIfAbsent(ref, {
    ...content,
    userId: user.id,
    isCleared: false,
    createdAt: FieldValue.serverTimestamp(),
  });
}

export async function notifyDepartment(
  companyId: string,
  alert: Alert & { departmentId: string },
  excludedUserId?: string,
): Promise<void> {
  const members = await readAllPages(companyId, queryDepartmentMembers({ departmentId: alert.departmentId }));
  const recipients = members.filter((member) => member.id !== excludedUserId);
  await Promise.all(recipients.map((member) => createNotification(companyId, member, alert)));
}

export async function notifyUser(companyId: string, userId: string, alert: Alert): Promise<void> {
  const user = await readUser(companyId, userId);
  if (user) await createNotification(companyId, user, alert);
}

/** Clears the alerts about the document at `subjectPath` that `shouldClear` selects; by default all of them. */
export async function clearNotifications(
  companyId: string,
  subjectPath: string,
  shouldClear: (notification: Notification) => boolean = () => true,
): Promise<void> {
  const notifications = await readAllPages(companyId, querySubjectNotifications({ subjectPath }));
  await Promise.all(
    notifications
      .filter(shouldClear)
      .map(({ id }) => getDocumentRef(companyId, `notifications/${id}`).update({ isCleared: true })),
  );
}
