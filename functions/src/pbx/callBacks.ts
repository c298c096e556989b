import { takeRight } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { Call } from '@/domain/calls/call';
import { CALL_BACK_CLAIM_MS, callBackSchema, getClaimantId, type CallBack } from '@/domain/calls/callBack';
import { queryCallBacks, queryCallBacksByNumber } from '@/domain/calls/queries';
import { saveCounts } from '../core/counts';
import { getDocumentRef, readQuery } from '../core/firestore';
import { deriveId } from '../core/hash';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { clearNotifications } from '../notifications/notify';

const MAX_CALL_IDS = 99;

export function getCallBackRef(companyId: string, callBackId: string): DocumentReference {
  return getDocumentRef(companyId, `callBacks/${callBackId}`);
}

export function deriveCallBackId(departmentId: string, number: string): string {
  return deriveId(departmentId, number);
}

export function listOpenCallBacks(companyId: string, number: string): Promise<CallBack[]> {
  return readQuery(companyId, queryCallBacksByNumber({ number }));
}

function recountCallBacks(companyId: string, departmentId: string): Promise<void> {
  const openCount = queryCallBacks({ departmentIds: [departmentId] });
  return saveCounts(companyId, `callBackCounts/${departmentId}`, { openCount });
}

/** Adds a missed call to its department's call-back for that number, unless someone has spoken to it since. */
export async function addMissedCall(companyId: string, call: Call): Promise<void> {
  const { departmentId, remoteNumber, contact, customerId, leadId, startedAt } = call;
  if (!departmentId || !remoteNumber) return;
  const ref = getCallBackRef(companyId, deriveCallBackId(departmentId, remoteNumber));
  await runOptimisticTransaction(async (transaction) => {
    const stored = await transaction.read(ref, callBackSchema);
    if (stored?.callIds.includes(call.id) || startedAt <= (stored?.clearedAt ?? 0)) return;
    transaction.write(ref, {
      departmentId,
      number: remoteNumber,
      name: contact?.name ?? null,
      companyName: contact?.companyName ?? null,
      customerId,
      leadId,
      callIds: takeRight([...(stored?.isOpen ? stored.callIds : []), call.id], MAX_CALL_IDS),
      lastMissedAt: new Date(Math.max(startedAt, stored?.lastMissedAt ?? 0)),
      isOpen: true,
    });
  });
  await recountCallBacks(companyId, departmentId);
}

async function clearCallBack(companyId: string, callBackId: string, spokenAt: number): Promise<void> {
  const ref = getCallBackRef(companyId, callBackId);
  const cleared = await runOptimisticTransaction(async (transaction) => {
    const stored = await transaction.read(ref, callBackSchema);
    if (!stored || stored.lastMissedAt > spokenAt) return null;
    transaction.write(ref, { isOpen: false, claim: null, clearedAt: new Date(spokenAt) });
    return stored;
  });
  if (!cleared) return;
  await Promise.all([
    recountCallBacks(companyId, cleared.departmentId),
    ...cleared.callIds.map((callId) => clearNotifications(companyId, `calls/${callId}`)),
  ]);
}

/** Clears every department's call-back for `number`, with its alerts, unless it was missed again after `spokenAt`. */
export async function clearCallBacks(companyId: string, number: string, spokenAt: number): Promise<void> {
  const callBacks = await listOpenCallBacks(companyId, number);
  await Promise.all(callBacks.map(({ id }) => clearCallBack(companyId, id, spokenAt)));
}

/** Claims an open call-back for `userId` unless a teammate holds it. Returns the id of the user who is calling back. */
export function claimCallBack(companyId: string, callBackId: string, userId: string): Promise<string> {
  const ref = getCallBackRef(companyId, callBackId);
  return runOptimisticTransaction(async (transaction) => {
    const stored = await transaction.read(ref, callBackSchema);
    if (!stored?.isOpen) return userId;
    const claimantId = getClaimantId(stored, Date.now()) ?? userId;
    if (claimantId === userId) {
      transaction.write(ref, { claim: { userId, expiresAt: new Date(Date.now() + CALL_BACK_CLAIM_MS) } });
    }
    return claimantId;
  });
}

export function releaseCallBack(companyId: string, callBackId: string, userId: string): Promise<void> {
  const ref = getCallBackRef(companyId, callBackId);
  return runOptimisticTransaction(async (transaction) => {
    const stored = await transaction.read(ref, callBackSchema);
    if (stored?.claim?.userId === userId) transaction.write(ref, { claim: null });
  });
}
