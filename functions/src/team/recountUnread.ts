import { mapValues } from 'es-toolkit';
import { queryTeamMessagesSince } from '@/domain/team/queries';
import { advanceReadPosition, getReadMarkPath, getUnreadStart, readMarkSchema } from '@/domain/team/readMark';
import type { TeamMessage, TeamThread } from '@/domain/team/thread';
import { toTimeValue } from '@/domain/timeValue';
import { buildQuery, firestore, getDocumentRef, readDocument } from '../core/firestore';

async function countMessagesSince(companyId: string, threadId: string, start: number): Promise<number> {
  const query = queryTeamMessagesSince({ threadId, start: toTimeValue(start) });
  return (await buildQuery(companyId, query).limit(query.pageSize).count().get()).data().count;
}

/** Records the delivery of `message` in the user's read mark. Returns false when they had already read it. */
export function recountUnread(
  companyId: string,
  userId: string,
  { id: threadId, departmentId }: TeamThread,
  message: TeamMessage,
): Promise<boolean> {
  const ref = getDocumentRef(companyId, getReadMarkPath(userId, threadId));
  return firestore.runTransaction(async (transaction) => {
    const position = advanceReadPosition(await readDocument(ref, readMarkSchema, transaction), message, userId);
    if (!position) return false;
    const start = getUnreadStart(position);
    // The lock on the mark orders the counts. Counting inside the transaction would also block new messages.
    const unreadCount = start === null ? 0 : await countMessagesSince(companyId, threadId, start);
    transaction.set(ref, { ...mapValues(position, (epochMs) => new Date(epochMs)), departmentId, unreadCount });
    return true;
  });
}
