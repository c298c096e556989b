import { takeWhile } from 'es-toolkit';
import { getPresence, HEARTBEAT_TIMEOUT_MS } from '../directory/presence';
import type { User } from '../directory/user';
import type { Call, RingAttempt, SkipReason } from './call';

/** How long a ringing phone stays reserved after its deadline, while the PBX's next request is on its way. */
const RING_GRACE_MS = 10_000;
/** A ring that ends this close to its deadline has timed out, and was not declined. */
const TIMER_TOLERANCE_MS = 500;

export interface RingCandidate {
  user: User;
  isLinked: boolean;
  heartbeatAt: number | null;
}

/** Returns why the candidate's phone must not ring, or null when it may. */
export function getSkipReason({ user, isLinked, heartbeatAt }: RingCandidate, now: number): SkipReason | null {
  if (!isLinked || !user.extensionNumber) return 'unlinked';
  const presence = getPresence(user, now);
  if (presence !== 'available') return presence;
  if (heartbeatAt === null || now - heartbeatAt > HEARTBEAT_TIMEOUT_MS) return 'offline';
  if (!user.notificationSettings.calls) return 'alerts_off';
  return user.hasMicrophone ? null : 'no_microphone';
}

/** Ends the attempt that is ringing, if there is one, with `ending`. */
export function stopRinging(call: Call, ending: Pick<RingAttempt, 'result'> & Partial<RingAttempt>, now: number): Call {
  const attempts = call.attempts.map((attempt) =>
    attempt.result === 'ringing' ? { ...attempt, ...ending, endedAt: now } : attempt,
  );
  return { ...call, attempts, ringDeadline: null, nextUserId: null };
}

/** Ends a ring that the PBX has given up on. Without the phone's final `sipStatus`, the time tells why. */
export function abandonRing(call: Call, sipStatus: number | undefined, now: number): Call {
  const hasTimedOut = now >= (call.ringDeadline ?? now) - TIMER_TOLERANCE_MS;
  const status = sipStatus || (hasTimedOut ? 408 : 486);
  if ([486, 600, 603].includes(status)) return stopRinging(call, { result: 'declined' }, now);
  if (hasTimedOut || [408, 487].includes(status)) return stopRinging(call, { result: 'no_answer' }, now);
  return stopRinging(call, { result: 'skipped', skipReason: 'offline' }, now);
}

/** Rings the first of `candidates` who may be rung, and records why those before were skipped. */
export function ringFirstAvailable(
  call: Call,
  candidates: readonly RingCandidate[],
  { step, timeoutSec }: { step: number; timeoutSec: number },
  now: number,
): Call {
  const possibleAttempts = candidates.map((candidate): RingAttempt => {
    const skipReason = getSkipReason(candidate, now);
    return {
      userId: candidate.user.id,
      extension: skipReason ? '' : (candidate.user.extensionNumber ?? ''),
      step,
      result: skipReason ? 'skipped' : 'ringing',
      skipReason,
      startedAt: now,
      endedAt: skipReason ? now : null,
    };
  });
  const attempts = [...call.attempts, ...takeWhile(possibleAttempts, ({ result }) => result === 'skipped')];
  const [ringing, following] = possibleAttempts.filter(({ result }) => result === 'ringing');
  if (!ringing) return { ...call, attempts, ringTimeoutSec: timeoutSec };

  const ringDeadline = now + timeoutSec * 1000;
  return {
    ...call,
    attempts: [...attempts, ringing],
    ringTimeoutSec: timeoutSec,
    ringDeadline,
    nextUserId: following?.userId ?? null,
    expiresAt: ringDeadline + RING_GRACE_MS,
  };
}

export function findRingingAttempt(call: Pick<Call, 'attempts'>): RingAttempt | undefined {
  return call.attempts.find(({ result }) => result === 'ringing');
}

/** Returns the ring that answered the PBX's request `step`, or a later request if that one was overtaken. */
export function findStepAttempt(call: Pick<Call, 'attempts'>, step: number): RingAttempt | undefined {
  return call.attempts.find((attempt) => attempt.step >= step && attempt.extension !== '');
}
