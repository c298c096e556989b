import { HEARTBEAT_TIMEOUT_MS, heartbeatSchema } from '@/domain/directory/presence';
import { queryStaleHeartbeats } from '@/domain/directory/queries';
import { userSchema } from '@/domain/directory/user';
import { toTimeValue } from '@/domain/timeValue';
import { firestore, getDocumentRef, readCollectionGroup, readDocument } from '../core/firestore';
import { getUserRef } from '../core/users';

async function markUserOffline(companyId: string, userId: string, staleBefore: number): Promise<void> {
  const heartbeatRef = getDocumentRef(companyId, `heartbeats/${userId}`);
  const userRef = getUserRef(companyId, userId);
  await firestore.runTransaction(async (transaction) => {
    const heartbeat = await readDocument(heartbeatRef, heartbeatSchema, transaction);
    if (!heartbeat || heartbeat.at >= staleBefore) return;
    const user = await readDocument(userRef, userSchema, transaction);
    transaction.delete(heartbeatRef);
    if (!user?.extensionId) return;
    transaction.update(userRef, { isOnline: false });
    transaction.update(getDocumentRef(companyId, `extensions/${user.extensionId}`), { status: 'offline' });
  });
}

/** Marks the users whose phones have stopped sending heartbeats, and their extensions, as offline. */
export async function expireHeartbeats(now: number): Promise<void> {
  const staleBefore = now - HEARTBEAT_TIMEOUT_MS;
  const heartbeats = await readCollectionGroup(queryStaleHeartbeats({ before: toTimeValue(staleBefore) }));
  await Promise.all(heartbeats.map(({ companyId, item }) => markUserOffline(companyId, item.id, staleBefore)));
}
