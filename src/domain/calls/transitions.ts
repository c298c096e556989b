import { compact, isEqual, union, without } from 'es-toolkit';
import { CALL_RENEWAL_INTERVAL_MS } from './actions';
import { isInternalCall, type Call, type RingAttempt, type Transfer } from './call';
import { getFailureOutcome, type EndCause } from './outcome';
import { stopRinging } from './ringOrder';

// Each transition returns `call` itself when it changes nothing, and accepts reports in any order.

/** Outlasts one lost renewal. */
const CALL_LEASE_MS = 2.5 * CALL_RENEWAL_INTERVAL_MS;

function queueAnalysis(call: Call): Call {
  const isComplete = call.answeredAt !== null && call.endedAt !== null;
  return isComplete ? { ...call, analysisState: call.analysisState ?? 'pending' } : call;
}

export function renewLease(call: Call, now: number): Call {
  return call.endedAt === null ? { ...call, expiresAt: now + CALL_LEASE_MS } : call;
}

/** `extensionUserId` is the user whose extension the PBX reported. It matters only for an incoming call. */
export function answerCall(call: Call, extensionUserId: string | null, now: number): Call {
  if (call.answeredAt !== null) return call;
  const answeredAt = Math.max(call.startedAt, Math.min(now, call.endedAt ?? now));
  const answererId = call.direction === 'in' ? extensionUserId : call.calleeId;
  const stopped = stopRinging(call, { result: 'no_answer' }, answeredAt);
  const answered: Call = {
    ...stopped,
    attempts: stopped.attempts.map((attempt): RingAttempt =>
      attempt.userId === answererId
        ? { ...attempt, result: 'answered', skipReason: null, endedAt: answeredAt }
        : attempt,
    ),
    userId: call.userId ?? answererId,
    participantIds: union(call.participantIds, compact([answererId])),
    connectedUserIds: union(call.connectedUserIds, compact([answererId])),
    answeredAt,
    outcome: 'answered',
  };
  return queueAnalysis(renewLease(answered, now));
}

/** Ends a call without a report from the PBX: its `endedAt` is an estimate. */
export function closeCall(call: Call, now: number): Call {
  if (call.endedAt !== null) return call;
  const endedAt = Math.max(now, call.answeredAt ?? call.startedAt);
  const outcome = call.outcome ?? (call.direction === 'in' ? 'missed' : 'no_answer');
  return queueAnalysis({ ...stopRinging(call, { result: 'no_answer' }, endedAt), endedAt, outcome, expiresAt: null });
}

export function endCall(call: Call, endCause: EndCause, now: number): Call {
  if (call.isEndReported) return call;
  const hasFailed = call.direction === 'out' && call.answeredAt === null;
  const outcome = hasFailed ? getFailureOutcome(endCause) : call.outcome;
  const stopped = stopRinging(call, { result: getFinalRingResult({ ...call, outcome }) }, now);
  return closeCall({ ...stopped, outcome, endedAt: null, isEndReported: true }, now);
}

function getFinalRingResult(call: Call): RingAttempt['result'] {
  if (!isInternalCall(call) || call.outcome === 'cancelled') return 'cancelled';
  return call.outcome === 'busy' ? 'declined' : 'no_answer';
}

export function transferCall(call: Call, transfer: Transfer, now: number): Call {
  if (isEqual(call.transfers.at(-1), transfer)) return call;
  const { fromUserId, toUserId } = transfer;
  const transferred: Call = {
    ...call,
    outcome: 'transferred',
    transferredToId: toUserId,
    transfers: [...call.transfers, transfer],
    participantIds: union(call.participantIds, [toUserId]),
    connectedUserIds: call.connectedUserIds.map((userId) => (userId === fromUserId ? toUserId : userId)),
  };
  return renewLease(transferred, now);
}

/** Frees a user whose phone has lost a connected or outgoing call. The call ends when its last user has left. */
export function leaveCall(call: Call, userId: string, now: number): Call {
  if (call.endedAt !== null || !call.connectedUserIds.includes(userId)) return call;
  const connectedUserIds = without(call.connectedUserIds, userId);
  return connectedUserIds.length > 0 ? { ...call, connectedUserIds } : closeCall(call, now);
}

/** Ends a call whose lease has run out, at the last time that it was known to be live. */
export function expireCall(call: Call, now: number): Call {
  if (call.expiresAt === null || call.expiresAt >= now) return call;
  return closeCall(call, Math.min(now, call.ringDeadline ?? call.updatedAt));
}
