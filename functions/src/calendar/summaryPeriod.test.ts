import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, getSummaryPeriod } from './summaryPeriod';

const getPeriodId = (start: string, end: string) =>
  getSummaryPeriod({ start: Date.parse(start), end: Date.parse(end) }).periodId;

test('a period contains its event', () => {
  const starts = fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2200, 0) });
  const durations = fc.oneof(fc.integer({ min: 1, max: DAY_MS }), fc.integer({ min: 1, max: 4000 * DAY_MS }));
  fc.assert(
    fc.property(starts, durations, (start, durationMs) => {
      const period = getSummaryPeriod({ start, end: start + durationMs });
      expect(period.start).toBeLessThanOrEqual(start);
      expect(period.end).toBeGreaterThanOrEqual(start + durationMs);
    }),
  );
});

test('the events of one UTC day share a period', () => {
  expect(getPeriodId('2027-01-07T23:00Z', '2027-01-08T00:00Z')).toBe(
    getPeriodId('2027-01-07T00:00Z', '2027-01-07T01:00Z'),
  );
});

test('nearby events of several days share a period', () => {
  expect(getPeriodId('2027-01-04', '2027-01-06')).toBe(getPeriodId('2027-01-07', '2027-01-10'));
});
