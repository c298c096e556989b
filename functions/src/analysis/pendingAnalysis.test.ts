import fc from 'fast-check';
import { expect, test } from 'vitest';
import { choosePendingAction } from './pendingAnalysis';

const MINUTE_MS = 60_000;

test.each([
  ['a recording that may still come', null, null, 1, 'wait'],
  ['a recording that never came', null, null, 3, 'fail'],
  ['a recording without a job', 'key', null, 0, 'enqueue'],
  ['the running job of a late recording', 'key', 59 * MINUTE_MS, 60, 'wait'],
  ['a job that never finished', 'key', 0, 11, 'fail'],
])('%s', (_, recordingKey, jobCreatedAt, elapsedMinutes, expected) => {
  expect(choosePendingAction({ recordingKey, endedAt: 0 }, jobCreatedAt, elapsedMinutes * MINUTE_MS)).toBe(expected);
});

test('no call waits more than ten minutes after its last event', () => {
  fc.assert(
    fc.property(fc.option(fc.constant('key')), fc.nat(), fc.option(fc.nat()), (recordingKey, endedAt, jobCreatedAt) => {
      const now = Math.max(endedAt, jobCreatedAt ?? 0) + 10 * MINUTE_MS + 1;
      return choosePendingAction({ recordingKey, endedAt }, jobCreatedAt, now) !== 'wait';
    }),
  );
});
