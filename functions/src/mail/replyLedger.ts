import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import { AppError } from '@/domain/errors';
import { timestampSchema } from '@/domain/fields';
import { firestore, getDocumentRef, readDocument } from '../core/firestore';

/** Longer than the Function's timeout, so a lease expires only after its holder has stopped. */
const SEND_LEASE_MS = 90_000;

const replyRecordSchema = z.object({ isSent: z.boolean(), startedAt: timestampSchema });

/** Returns false when the reply was already sent. Throws `conflict` while another request is sending it. */
function acquireLease(recordRef: DocumentReference): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const record = await readDocument(recordRef, replyRecordSchema, transaction);
    if (record?.isSent) return false;
    if (record && Date.now() - record.startedAt < SEND_LEASE_MS)
      throw new AppError('conflict', 'replyId: this reply is being sent');
    transaction.set(recordRef, { isSent: false, startedAt: new Date() });
    return true;
  });
}

/** Runs `send` unless an earlier request with the same `replyId` has completed it. */
export async function sendOnce(companyId: string, replyId: string, send: () => Promise<void>): Promise<void> {
  const recordRef = getDocumentRef(companyId, `mailReplies/${replyId}`);
  if (!(await acquireLease(recordRef))) return;
  try {
    await send();
  } catch (error) {
    await recordRef.delete();
    throw error;
  }
  await recordRef.update({ isSent: true });
}
