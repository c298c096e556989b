import { chunk, difference } from 'es-toolkit';
import { callSchema, type Call } from '@/domain/calls/call';
import {
  abandonRing,
  findRingingAttempt,
  findStepAttempt,
  ringFirstAvailable,
  type RingCandidate,
} from '@/domain/calls/ringOrder';
import { closeCall } from '@/domain/calls/transitions';
import type { Company } from '@/domain/directory/company';
import { departmentSchema, type Department } from '@/domain/directory/department';
import { AppError } from '@/domain/errors';
import { getDocumentRef } from '../core/firestore';
import { runOptimisticTransaction, type OptimisticTransaction } from '../core/optimisticTransaction';
import { saveCall } from './callStore';
import { CANDIDATE_PAGE_SIZE, findExtension, readRingCandidates, ringCallee } from './extensions';
import { describeCustomer, matchLead } from './matchContact';
import { lookUpNumbers } from './numberLookup';
import { readOrBuildCall } from './reports';
import type { NextRequest } from './requests';

/** Returns the extension or the department that the dialled number `to` reaches. */
async function findDestination(
  transaction: OptimisticTransaction,
  companyId: string,
  to: string,
  { toNumber, department }: { toNumber: string; department: Department | null },
) {
  const extension = await findExtension(companyId, to);
  if (extension) {
    const ringOrder = [extension.userId];
    const [callee] = await readRingCandidates(transaction, companyId, ringOrder);
    return { toNumber: to, calleeId: extension.userId, departmentIds: callee?.user.departmentIds ?? [], ringOrder };
  }
  if (!department) throw new AppError('not_found', `to: ${toNumber} is not a department's number or an extension`);
  return { toNumber, calleeId: null, departmentIds: [department.id], ringOrder: department.ringOrder };
}

async function buildIncomingCall(transaction: OptimisticTransaction, company: Company, request: NextRequest) {
  const lookup = await lookUpNumbers(transaction, company.id, company.defaultCountry, request);
  const destination = await findDestination(transaction, company.id, request.to, lookup);
  const { fromNumber, customer } = lookup;
  const { toNumber, calleeId, departmentIds, ringOrder } = destination;
  const [contactFields] = await Promise.all([
    customer ? describeCustomer(company.id, customer) : matchLead(company.id, fromNumber, departmentIds),
    // The transaction keeps these documents, which saves the ring decision a round trip.
    readRingCandidates(transaction, company.id, ringOrder.slice(0, CANDIDATE_PAGE_SIZE)),
  ]);
  const now = Date.now();
  return callSchema.parse({
    id: request.callId,
    direction: 'in',
    fromNumber,
    toNumber,
    remoteNumber: fromNumber,
    calleeId,
    departmentId: departmentIds[0],
    ...contactFields,
    startedAt: now,
    updatedAt: now,
  });
}

async function ringDepartment(transaction: OptimisticTransaction, companyId: string, call: Call, step: number) {
  const departmentRef = getDocumentRef(companyId, `departments/${call.departmentId}`);
  const department = await transaction.read(departmentRef, departmentSchema);
  if (!department) return call;
  const triedUserIds = call.attempts.map(({ userId }) => userId);

  const candidates: RingCandidate[] = [];
  let rung = call;
  for (const userIds of chunk(difference(department.ringOrder, triedUserIds), CANDIDATE_PAGE_SIZE)) {
    const page = await readRingCandidates(transaction, companyId, userIds);
    candidates.push(...page.filter(({ user }) => user.departmentIds.includes(department.id)));
    rung = ringFirstAvailable(call, candidates, { step, timeoutSec: department.ringTimeoutSec }, Date.now());
    if (rung.nextUserId) break;
  }
  return rung;
}

/** Moves a call on to its next phone, or closes it when nobody is left. A repeated `step` changes nothing. */
export function routeIncomingCall(
  companyId: string,
  request: NextRequest,
  prefetched: OptimisticTransaction,
): Promise<Call> {
  const { callId, step, sipStatus } = request;
  return runOptimisticTransaction(async (transaction) => {
    const { stored, call } = await readOrBuildCall(transaction, companyId, callId, (company) =>
      buildIncomingCall(transaction, company, request),
    );
    if (call.direction === 'out' && !call.calleeId)
      throw new AppError('conflict', `callId: ${callId} is an outgoing call`);
    const isDecided = call.outcome !== null || findStepAttempt(call, step) !== undefined;
    if (isDecided) return saveCall(transaction, companyId, stored, call);

    const waiting = abandonRing(call, sipStatus, Date.now());
    const rung = await (call.calleeId ? ringCallee : ringDepartment)(transaction, companyId, waiting, step);
    return saveCall(transaction, companyId, stored, findRingingAttempt(rung) ? rung : closeCall(rung, Date.now()));
  }, prefetched);
}
