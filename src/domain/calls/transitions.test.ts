import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildCall, buildCandidate, buildOutgoingCall, NOW } from '@test/support/callFixtures';
import { callSchema } from './call';
import { listReservedUserIds } from './reservation';
import { ringFirstAvailable } from './ringOrder';
import { answerCall, closeCall, endCall, expireCall, leaveCall, renewLease } from './transitions';

const MINUTE_MS = 60_000;
const ringing = ringFirstAvailable(buildCall(), [buildCandidate('deniz')], { step: 0, timeoutSec: 20 }, NOW);
const answered = answerCall(ringing, 'deniz', NOW);

test('an answer and an end give an answered call in any order, however often they come', () => {
  const transitions = {
    answer: (call, now) => answerCall(call, 'deniz', now),
    end: (call, now) => endCall(call, { cause: 16 }, now),
    close: closeCall,
  };
  const sequences = fc
    .array(fc.constantFrom('answer', 'end', 'close'))
    .filter((names) => names.includes('answer') && names.includes('end'));
  fc.assert(
    fc.property(fc.constantFrom(ringing, buildOutgoingCall()), sequences, (initial, names) => {
      const call = names.reduce((current, name, index) => transitions[name](current, NOW + index * 1000), initial);
      expect(call).toMatchObject({ outcome: 'answered', userId: 'deniz', analysisState: 'pending', expiresAt: null });
      expect(call.answeredAt).toBeLessThanOrEqual(call.endedAt);
      expect(listReservedUserIds(call)).toEqual([]);
      expect(callSchema.parse(call)).toEqual(call);
    }),
  );
});

test('an analysis that finished before the end was reported is kept', () => {
  expect(endCall({ ...answered, analysisState: 'ready' }, {}, NOW).analysisState).toBe('ready');
});

test('a renewed call outlives its first lease', () => {
  expect(expireCall(renewLease(answered, NOW + 4 * MINUTE_MS), NOW + 6 * MINUTE_MS).endedAt).toBeNull();
});

test('an expired call ends when it was last known to be live', () => {
  const call = expireCall({ ...answered, updatedAt: NOW + MINUTE_MS }, NOW + 10 * MINUTE_MS);
  expect(call).toMatchObject({ outcome: 'answered', endedAt: NOW + MINUTE_MS });
});

test('a reported end replaces the estimate of an expired call', () => {
  const expired = expireCall(answered, NOW + 10 * MINUTE_MS);
  expect(endCall(expired, {}, NOW + 12 * MINUTE_MS).endedAt).toBe(NOW + 12 * MINUTE_MS);
});

test('leaving an internal call keeps the other user reserved', () => {
  const internal = answerCall(buildOutgoingCall({ calleeId: 'emre' }), null, NOW);
  expect(listReservedUserIds(leaveCall(internal, 'deniz', NOW))).toEqual(['emre']);
});
