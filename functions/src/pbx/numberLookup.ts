import type { CountryCode } from 'libphonenumber-js';
import { queryCustomersByPhone } from '@/domain/customers/queries';
import { departmentSchema, type Department } from '@/domain/directory/department';
import { queryDepartmentsByNumbers } from '@/domain/directory/queries';
import { normalizePhoneNumber } from '@/domain/phoneNumber';
import { getDocumentRef } from '../core/firestore';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { CANDIDATE_PAGE_SIZE, readRingCandidates } from './extensions';
import { prefetchCall } from './reports';
import type { NextRequest } from './requests';

// What this instance found for earlier calls. It only chooses the documents to read early: an outdated entry costs a
// round trip, and never changes a decision.
const lastCountryByCompanyId = new Map<string, CountryCode>();
const lastDepartmentByNumber = new Map<string, Department>();

/** Reads a department again, in one request with the members who headed its ring order. */
async function rereadDepartment(transaction: OptimisticTransaction, companyId: string, { id, ringOrder }: Department) {
  const [department] = await Promise.all([
    transaction.read(getDocumentRef(companyId, `departments/${id}`), departmentSchema),
    readRingCandidates(transaction, companyId, ringOrder.slice(0, CANDIDATE_PAGE_SIZE)),
  ]);
  return department;
}

async function findDepartment(transaction: OptimisticTransaction, companyId: string, number: string) {
  const key = `${companyId}/${number}`;
  const lastDepartment = lastDepartmentByNumber.get(key);
  const candidate = lastDepartment && (await rereadDepartment(transaction, companyId, lastDepartment));
  const department = candidate?.numbers.includes(number)
    ? candidate
    : await transaction.readFirst(companyId, queryDepartmentsByNumbers({ numbers: [number] }));
  if (department) lastDepartmentByNumber.set(key, department);
  return department;
}

/** Returns the request's numbers in their stored form, with the department and the customer that have them. */
export async function lookUpNumbers(
  transaction: OptimisticTransaction,
  companyId: string,
  country: CountryCode,
  { from, to }: NextRequest,
) {
  lastCountryByCompanyId.set(companyId, country);
  // Carriers send a withheld number as "anonymous", "restricted", zeros or nothing.
  const fromNumber = /[1-9]/.test(from) ? normalizePhoneNumber(from, country) : '';
  const toNumber = normalizePhoneNumber(to, country);
  const [department, customer] = await Promise.all([
    findDepartment(transaction, companyId, toNumber),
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
