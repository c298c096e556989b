import { chunk } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import { NOTIFICATION_RETENTION_MS } from '@/domain/notifications/notification';
import { queryExpiredNotifications, queryUserDepartmentNotifications } from '@/domain/notifications/queries';
import { toTimeValue } from '@/domain/timeValue';
import { firestore, getDocumentRef, readAllPages, readCollectionGroup } from '../core/firestore';
import type { MembershipLoss } from '../core/serverModule';

const MAX_BATCH_SIZE = 500;

async function deleteDocuments(refs: DocumentReference[]): Promise<void> {
  for (const batchRefs of chunk(refs, MAX_BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const ref of batchRefs) batch.delete(ref);
    await batch.commit();
  }
}

export async function deleteExpiredNotifications(now: number): Promise<void> {
  const before = toTimeValue(now - NOTIFICATION_RETENTION_MS);
  const expired = await readCollectionGroup(queryExpiredNotifications({ before }));
  await deleteDocuments(expired.map(({ companyId, item }) => getDocumentRef(companyId, `notifications/${item.id}`)));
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
