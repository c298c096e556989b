import { expect, test } from 'vitest';
import { buildCall, buildCandidate, NOW } from '@test/support/callFixtures';
import { abandonRing, getSkipReason, ringFirstAvailable } from './ringOrder';

const FIRST_STEP = { step: 0, timeoutSec: 20 };

test.each([
  [{}, null],
  [{ isLinked: false }, 'unlinked'],
  [{ extensionNumber: null }, 'unlinked'],
  [{ isOnline: false }, 'offline'],
  [{ heartbeatAt: null }, 'offline'],
  [{ heartbeatAt: NOW - 90_000 }, null],
  [{ heartbeatAt: NOW - 90_001 }, 'offline'],
  [{ activeCall: { callId: 'other', expiresAt: NOW + 1 } }, 'on_call'],
  [{ activeCall: { callId: 'other', expiresAt: NOW } }, null],
  [{ availability: 'break' }, 'break'],
  [{ availability: 'off_shift' }, 'off_shift'],
  [{ notificationSettings: { calls: false } }, 'alerts_off'],
  [{ hasMicrophone: false }, 'no_microphone'],
])('a candidate with %j has the skip reason %s', (changes, expected) => {
  expect(getSkipReason(buildCandidate('deniz', changes), NOW)).toBe(expected);
});

test('the first available candidate rings, and only those before are logged as skipped', () => {
  const candidates = [
    buildCandidate('deniz', { isOnline: false }),
    buildCandidate('emre'),
    buildCandidate('burak', { availability: 'break' }),
    buildCandidate('selin'),
  ];
  expect(ringFirstAvailable(buildCall(), candidates, FIRST_STEP, NOW)).toMatchObject({
    attempts: [
      { userId: 'deniz', result: 'skipped', skipReason: 'offline' },
      { userId: 'emre', result: 'ringing', endedAt: null },
    ],
    ringDeadline: NOW + 20_000,
    nextUserId: 'selin',
  });
});

test.each([
  [undefined, 3000, 'declined'],
  [undefined, 20_000, 'no_answer'],
  [486, 19_900, 'declined'],
  [408, 3000, 'no_answer'],
  [480, 50, 'skipped'],
  [480, 20_000, 'no_answer'],
])('a ring abandoned with status %s after %i ms is %s', (sipStatus, elapsedMs, expected) => {
  const ringing = ringFirstAvailable(buildCall(), [buildCandidate('deniz')], FIRST_STEP, NOW);
  expect(abandonRing(ringing, sipStatus, NOW + elapsedMs).attempts).toMatchObject([
    { result: expected, endedAt: NOW + elapsedMs },
  ]);
});
