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
import { departmentSchema } from '@/domain/directory/department';
import { queryDepartmentsByNumbers } from '@/domain/directory/queries';
import { AppError } from '@/domain/errors';
import { normalizePhoneNumber } from '@/domain/phoneNumber';
import { getDocumentRef } from '../core/firestore';
import { findCustomerByPhone } from '../customers/callerRecord';
import { saveCall } from './callStore';
import { findExtension, readRingCandidates, ringCallee } from './extensions';
import { describeCustomer, matchLead } from './matchContact';
import { runOptimisticTransaction, type OptimisticTransaction } from './optimisticTransaction';
import { readOrBuildCall } from './reports';
import type { NextRequest } from './requests';

/** A long ring order is read in pages, and only as far as its second available member. */
const CANDIDATE_PAGE_SIZE = 8;

/** Returns the extension or the department that the dialled number `to` reaches. */
async function findDestination(transaction: OptimisticTransaction, company: Company, to: string) {
  const extension = await findExtension(company.id, to);
  if (extension) {
    const ringOrder = [extension.userId];
    const [callee] = await readRingCandidates(transaction, company.id, ringOrder);
    return { toNumber: to, calleeId: extension.userId, departmentIds: callee?.user.departmentIds ?? [], ringOrder };
  }
  const toNumber = normalizePhoneNumber(to, company.defaultCountry);
  const department = await transaction.readFirst(company.id, queryDepartmentsByNumbers({ numbers: [toNumber] }));
  if (!department) throw new AppError('not_found', `to: ${toNumber} is not a department's number or an extension`);
  return { toNumber, calleeId: null, departmentIds: [department.id], ringOrder: department.ringOrder };
}

async function buildIncomingCall(transaction: OptimisticTransaction, company: Company, request: NextRequest) {
  // Carriers send a withheld number as "anonymous", "restricted", zeros or nothing.
  const fromNumber = /[1-9]/.test(request.from) ? normalizePhoneNumber(request.from, company.defaultCountry) : '';
  const [{ toNumber, calleeId, departmentIds, ringOrder }, customer] = await Promise.all([
    findDestination(transaction, company, request.to),
    fromNumber ? findCustomerByPhone(company.id, fromNumber) : null,
  ]);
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
export function routeIncomingCall(companyId: string, request: NextRequest): Promise<Call> {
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
  });
}
