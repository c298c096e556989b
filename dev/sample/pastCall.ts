import { compact, omit, pick, sumBy } from 'es-toolkit';
import { callSchema, type Call, type RingAttempt } from '@/domain/calls/call';
import { getDocumentRef } from '@functions/core/firestore';
import { findCustomerByPhone, saveCallActivity } from '@functions/customers/callerRecord';
import { addMissedCall } from '@functions/pbx/callBacks';
import { describeCustomer, matchLead } from '@functions/pbx/matchContact';
import { toStoredCall } from '@functions/pbx/storedCall';
import type { CompanyCredentials } from '@functions/panel/createCompany';
import { getCallerScript } from '../pbx/callerScripts';
import { uploadRecording } from '../pbx/pbxApi';
import { createScriptRecording } from '../pbx/recording';
import { SAMPLE_DEPARTMENTS, SAMPLE_PEOPLE } from './directory';

const RING_TIMEOUT_SEC = 20;
const DIALING_SEC = 6;
const ANSWER_FIELDS = ['answeredAt', 'analysisState'];

export interface PastCall extends Pick<Call, 'id' | 'direction' | 'outcome'> {
  minutesAgo: number;
  /** An outside number in E.164, a teammate's extension, or empty when withheld. */
  number: string;
  userId?: string;
  transferredToId?: string;
  departmentId?: keyof typeof SAMPLE_DEPARTMENTS;
  rings?: (Pick<RingAttempt, 'userId' | 'result'> & Partial<RingAttempt> & { durationSec: number })[];
  analysisState?: 'ready' | 'failed';
}

function findExtension(userId: string | undefined): string | undefined {
  return SAMPLE_PEOPLE.find(({ id }) => id === userId)?.extension;
}

function buildAttempts({ rings = [] }: PastCall, callStartedAt: number) {
  return rings.map((ring, step) => {
    const startedAt = callStartedAt + sumBy(rings.slice(0, step), ({ durationSec }) => durationSec) * 1000;
    const extension = findExtension(ring.userId);
    return { ...ring, step, extension, startedAt, endedAt: startedAt + ring.durationSec * 1000 };
  });
}

async function describeParties(companyId: string, { direction, number, userId, departmentId = 'sales' }: PastCall) {
  const numbers =
    direction === 'in'
      ? { fromNumber: number, toNumber: SAMPLE_DEPARTMENTS[departmentId].numbers[0] }
      : { fromNumber: findExtension(userId), toNumber: number };
  const calleeId = SAMPLE_PEOPLE.find(({ extension }) => extension === number)?.id;
  if (calleeId) return { ...numbers, calleeId, departmentId: null };
  const customer = await findCustomerByPhone(companyId, number);
  const contact = await (customer
    ? describeCustomer(companyId, customer)
    : matchLead(companyId, number, [departmentId]));
  return { ...numbers, calleeId, departmentId, ...contact };
}

/** Stores a finished call, which the PBX API cannot back-date. An answered one gets its caller's spoken script. */
export async function savePastCall(company: CompanyCredentials, pastCall: PastCall): Promise<void> {
  const { companyId } = company;
  const { id, number, outcome, userId, transferredToId, minutesAgo, analysisState = 'ready' } = pastCall;
  const script = getCallerScript(number);
  const recording = outcome === 'answered' || outcome === 'transferred' ? await createScriptRecording(script) : null;
  const parties = await describeParties(companyId, pastCall);
  const startedAt = Date.now() - minutesAgo * 60_000;
  const attempts = buildAttempts(pastCall, startedAt);
  const ringEndedAt = attempts.at(-1)?.endedAt ?? startedAt + DIALING_SEC * 1000;

  const call = callSchema.parse({
    ...pastCall,
    ...parties,
    ...(recording && analysisState === 'ready' && { summary: script.summary.en, sentiment: script.sentiment }),
    remoteNumber: number,
    transfers: transferredToId
      ? [{ fromUserId: userId, toUserId: transferredToId, toExtension: findExtension(transferredToId) }]
      : [],
    participantIds: compact([userId, transferredToId, recording && parties.calleeId]),
    attempts,
    ringTimeoutSec: RING_TIMEOUT_SEC,
    startedAt,
    answeredAt: recording && ringEndedAt,
    endedAt: ringEndedAt + (recording?.durationSec ?? 0) * 1000,
    isEndReported: true,
    analysisState: recording && analysisState,
    updatedAt: Date.now(),
  });
  // The answer is stored after the recording, so that the upload starts no analysis.
  const callRef = getDocumentRef(companyId, `calls/${id}`);
  const fields = toStoredCall(call);
  await callRef.set(omit(fields, ANSWER_FIELDS));
  if (recording) await uploadRecording(company, id, recording);
  await callRef.update(pick(fields, ANSWER_FIELDS));

  const { customerId } = call;
  if (customerId) await saveCallActivity(companyId, { customerId, callId: id, userId: call.userId, at: startedAt });
  if (outcome === 'missed') await addMissedCall(companyId, call);
}
