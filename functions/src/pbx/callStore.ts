import { union } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import { callSchema, type Call } from '@/domain/calls/call';
import { getReservation, listReservedUserIds } from '@/domain/calls/reservation';
import { userSchema } from '@/domain/directory/user';
import { AppError } from '@/domain/errors';
import { getDocumentRef } from '../core/firestore';
import { runOptimisticTransaction, type OptimisticTransaction } from '../core/optimisticTransaction';
import { getUserRef } from '../core/users';
import { toStoredCall } from './storedCall';

export function getCallRef(companyId: string, callId: string): DocumentReference {
  return getDocumentRef(companyId, `calls/${callId}`);
}

/** Writes a changed call together with the `activeCall` of every user whom it reserves or releases. */
export async function saveCall(
  transaction: OptimisticTransaction,
  companyId: string,
  before: Call | null,
  after: Call,
): Promise<Call> {
  if (after === before) return after;
  const userIds = union(before ? listReservedUserIds(before) : [], listReservedUserIds(after));
  const userRefs = userIds.map((userId) => getUserRef(companyId, userId));
  await transaction.prefetch(userRefs);
  const held = after.heldCall && (await transaction.read(getCallRef(companyId, after.heldCall.id), callSchema));

  for (const userRef of userRefs) {
    const user = await transaction.read(userRef, userSchema);
    if (!user) continue;
    const activeCall = getReservation(user, { before, after, held }, Date.now());
    if (activeCall === user.activeCall) continue;
    transaction.write(userRef, {
      activeCall: activeCall && { ...activeCall, expiresAt: new Date(activeCall.expiresAt) },
    });
  }
  transaction.write(getCallRef(companyId, after.id), toStoredCall(after));
  return after;
}

/** Applies `transition` to a stored call, and returns the result. Throws `not_found` for an unknown `callId`. */
export function changeCall(companyId: string, callId: string, transition: (call: Call) => Call): Promise<Call> {
  return runOptimisticTransaction(async (transaction) => {
    const stored = await transaction.read(getCallRef(companyId, callId), callSchema);
    if (!stored) throw new AppError('not_found', `callId: calls/${callId} does not exist`);
    return saveCall(transaction, companyId, stored, transition(stored));
  });
}
