import type { Call } from '@/domain/calls/call';
import { ringFirstAvailable, type RingCandidate } from '@/domain/calls/ringOrder';
import { extensionNumberSchema, type Extension } from '@/domain/directory/extension';
import { heartbeatSchema } from '@/domain/directory/presence';
import { queryExtensionByNumber } from '@/domain/directory/queries';
import { userSchema } from '@/domain/directory/user';
import { accessSchema } from '@/domain/linking/access';
import { getAccessRef } from '../core/access';
import { getDocumentRef, readQuery } from '../core/firestore';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { getUserRef } from '../core/users';

/** How long a call to one extension rings. A department sets its own time. */
const DIRECT_RING_TIMEOUT_SEC = 30;
/** A long ring order is read in pages, and only as far as its second available member. */
export const CANDIDATE_PAGE_SIZE = 8;

export async function findExtension(companyId: string, number: string): Promise<Extension | null> {
  if (!extensionNumberSchema.safeParse(number).success) return null;
  const [extension] = await readQuery(companyId, queryExtensionByNumber({ number }));
  return extension ?? null;
}

/** Reads, in one round trip, what decides whether each user's phone may ring. Removed users are left out. */
export async function readRingCandidates(
  transaction: OptimisticTransaction,
  companyId: string,
  userIds: readonly string[],
): Promise<RingCandidate[]> {
  const refsByUser = userIds.map((userId) => ({
    userRef: getUserRef(companyId, userId),
    accessRef: getAccessRef(companyId, userId),
    heartbeatRef: getDocumentRef(companyId, `heartbeats/${userId}`),
  }));
  await transaction.prefetch(refsByUser.flatMap((refs) => Object.values(refs)));

  const candidates: RingCandidate[] = [];
  for (const { userRef, accessRef, heartbeatRef } of refsByUser) {
    const user = await transaction.read(userRef, userSchema);
    const access = await transaction.read(accessRef, accessSchema);
    const heartbeat = await transaction.read(heartbeatRef, heartbeatSchema);
    if (user && !user.deleted) candidates.push({ user, isLinked: access !== null, heartbeatAt: heartbeat?.at ?? null });
  }
  return candidates;
}

/** Rings the user whose extension was dialled, unless they placed the call or must be skipped. */
export async function ringCallee(
  transaction: OptimisticTransaction,
  companyId: string,
  call: Call,
  step: number,
): Promise<Call> {
  if (!call.calleeId || call.calleeId === call.userId || call.attempts.length > 0) return call;
  const candidates = await readRingCandidates(transaction, companyId, [call.calleeId]);
  return ringFirstAvailable(call, candidates, { step, timeoutSec: DIRECT_RING_TIMEOUT_SEC }, Date.now());
}
