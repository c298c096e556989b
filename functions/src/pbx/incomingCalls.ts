import { chunk, difference } from 'es-toolkit';
import type { CountryCode } from 'libphonenumber-js';
import { callSchema, type Call } from '@/domain/calls/call';
import {
  abandonRing,
  findRingingAttempt,
  findStepAttempt,
  ringFirstAvailable,
  type RingCandidate,
} from '@/domain/calls/ringOrder';
import { closeCall } from '@/domain/calls/transitions';
import { queryCustomersByPhone } from '@/domain/customers/queries';
import type { Company } from '@/domain/directory/company';
import { departmentSchema, type Department } from '@/domain/directory/department';
import { queryDepartmentsByNumbers } from '@/domain/directory/queries';
import { AppError } from '@/domain/errors';
import { normalizePhoneNumber } from '@/domain/phoneNumber';
import { getDocumentRef } from '../core/firestore';
import { runOptimisticTransaction, type OptimisticTransaction } from '../core/optimisticTransaction';
import { saveCall } from './callStore';
import { findExtension, readRingCandidates, ringCallee } from './extensions';
import { describeCustomer, matchLead } from './matchContact';
import { prefetchCall, readOrBuildCall } from './reports';
import type { NextRequest } from './requests';

/** A long ring order is read in pages, and only as far as its second available member. */
const CANDIDATE_PAGE_SIZE = 8;

/** Each company's country at its previous call on this instance. An outdated one only wastes a prefetch. */
const lastCountryByCompanyId = new Map<string, CountryCode>();

/** Returns the request's numbers in their stored form, with the department and the customer that have them. */
async function lookUpNumbers(
  transaction: OptimisticTransaction,
  companyId: string,
  country: CountryCode,
  { from, to }: NextRequest,
) {
  // Carriers send a withheld number as "anonymous", "restricted", zeros or nothing.
  const fromNumber = /[1-9]/.test(from) ? normalizePhoneNumber(from, country) : '';
  const toNumber = normalizePhoneNumber(to, country);
  const [department, customer] = await Promise.all([
    transaction.readFirst(companyId, queryDepartmentsByNumbers({ numbers: [toNumber] })),
    fromNumber ? transaction.readFirst(companyId, queryCustomersByPhone({ phone: fromNumber })) : null,
  ]);
  return { fromNumber, toNumber, department, customer };
}

/** Looks the numbers up in the same round trip as the company, whose country they depend on. */
export function prefetchIncomingCall(transaction: OptimisticTransaction, companyId: string, request: NextRequest) {
  const country = lastCountryByCompanyId.get(companyId);
  return Promise.all([
    prefetchCall(transaction, companyId, request.callId),
    country && request.step === 0 && lookUpNumbers(transaction, companyId, country, request),
  ]);
}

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
  lastCountryByCompanyId.set(company.id, company.defaultCountry);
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
