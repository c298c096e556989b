import { NOTIFICATION_RETENTION_MS } from '@/domain/notifications/notification';
import { queryExpiredNotifications, queryUserDepartmentNotifications } from '@/domain/notifications/queries';
import { toTimeValue } from '@/domain/timeValue';
import { deleteCollectionGroupPage, deleteDocuments } from '../core/deleteDocuments';
import { getDocumentRef, readAllPages } from '../core/firestore';
import type { MembershipLoss } from '../core/serverModule';

export async function deleteExpiredNotifications(now: number): Promise<void> {
  const before = toTimeValue(now - NOTIFICATION_RETENTION_MS);
  await deleteCollectionGroupPage(queryExpiredNotifications({ before }));
}

/** A notification quotes its department's content, which a former member may no longer read. */
export async function deleteDepartmentNotifications({
  companyId,
  userId,
  departmentIds,
}: MembershipLoss): Promise<void> {
  const notifications = await readAllPages(companyId, queryUserDepartmentNotifications({ userId, departmentIds }));
  await deleteDocuments(notifications.map(({ id }) => getDocumentRef(companyId, `notifications/${id}`)));
}
