import { callSchema, type Call } from '@/domain/calls/call';
import { getConnectedTeammateId } from '@/domain/calls/callView';
import { renewLease } from '@/domain/calls/transitions';
import type { Company } from '@/domain/directory/company';
import { userSchema, type User } from '@/domain/directory/user';
import { AppError } from '@/domain/errors';
import { normalizePhoneNumber } from '@/domain/phoneNumber';
import { runOptimisticTransaction, type OptimisticTransaction } from '../core/optimisticTransaction';
import { getUserRef, readUser } from '../core/users';
import { findCustomerByPhone } from '../customers/callerRecord';
import { listOpenCallBacks } from './callBacks';
import { getCallRef, saveCall } from './callStore';
import { findExtension, ringCallee } from './extensions';
import { describeCustomer, matchLead } from './matchContact';
import { readOrBuildCall } from './reports';
import type { StartedRequest } from './requests';

/** The call belongs to the department of the number's lead or call-back, or else to the user's first one. */
async function describeOutsideCall(company: Company, { departmentIds }: User, to: string): Promise<Partial<Call>> {
  const toNumber = normalizePhoneNumber(to, company.defaultCountry);
  const [customer, callBacks] = await Promise.all([
    findCustomerByPhone(company.id, toNumber),
    listOpenCallBacks(company.id, toNumber),
  ]);
  const callBack = callBacks.find(({ departmentId }) => departmentIds.includes(departmentId));
  return {
    toNumber,
    departmentId: callBack?.departmentId ?? departmentIds[0],
    ...(await (customer ? describeCustomer(company.id, customer) : matchLead(company.id, toNumber, departmentIds))),
  };
}

/** A user who calls a teammate during another call is consulting them, so the teammate is shown who waits. */
async function describeHeldCall(
  transaction: OptimisticTransaction,
  companyId: string,
  user: User,
): Promise<Call['heldCall']> {
  const held = user.activeCall && (await transaction.read(getCallRef(companyId, user.activeCall.callId), callSchema));
  if (!held || held.endedAt !== null) return null;
  // The teammate may be in another department, which sees only a lead's name.
  const contact = held.contact && { ...held.contact, lead: null };
  const teammate = await readUser(companyId, getConnectedTeammateId(held, user.id));
  const remoteNumber = teammate?.extensionNumber ?? held.remoteNumber;
  return { id: held.id, remoteNumber, contact, teammateId: teammate?.id ?? null, isTransferred: false };
}

async function buildOutgoingCall(
  transaction: OptimisticTransaction,
  company: Company,
  user: User,
  { callId, extension, to }: StartedRequest,
): Promise<Call> {
  const callee = await findExtension(company.id, to);
  const fields = callee
    ? { toNumber: to, calleeId: callee.userId, heldCall: await describeHeldCall(transaction, company.id, user) }
    : await describeOutsideCall(company, user, to);
  const now = Date.now();
  const call = callSchema.parse({
    id: callId,
    direction: 'out',
    fromNumber: extension,
    remoteNumber: fields.toNumber,
    userId: user.id,
    participantIds: [user.id],
    connectedUserIds: [user.id],
    ...fields,
    startedAt: now,
    updatedAt: now,
  });
  return renewLease(call, now);
}

/** Logs a call that a phone places and reserves its user. An internal call also reserves a callee who may be rung. */
export async function startOutgoingCall(
  companyId: string,
  request: StartedRequest,
): Promise<{ call: Call; user: User }> {
  const extension = await findExtension(companyId, request.extension);
  return runOptimisticTransaction(async (transaction) => {
    const user = extension && (await transaction.read(getUserRef(companyId, extension.userId), userSchema));
    if (!user) throw new AppError('not_found', `extension: ${request.extension} does not exist`);
    const { stored, call } = await readOrBuildCall(transaction, companyId, request.callId, (company) =>
      buildOutgoingCall(transaction, company, user, request),
    );
    // The phone chooses this id, so it must not reach another user's call.
    if (call.direction !== 'out' || call.userId !== user.id) {
      throw new AppError('conflict', `callId: ${call.id} belongs to another call`);
    }
    const started = call.outcome === null ? await ringCallee(transaction, companyId, call, 0) : call;
    return { call: await saveCall(transaction, companyId, stored, started), user };
  });
}
