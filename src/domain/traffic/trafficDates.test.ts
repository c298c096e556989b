import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, getDateInZone } from './trafficDates';

test.each([
  ['2027-01-07T20:59:59Z', 'Europe/Istanbul', '2027-01-07'],
  ['2027-01-07T21:00:00Z', 'Europe/Istanbul', '2027-01-08'],
  ['2027-01-01T03:00:00Z', 'America/Montreal', '2026-12-31'],
  ['2027-03-28T22:30:00Z', 'Europe/Paris', '2027-03-29'],
])('%s in %s is on %s', (time, timeZone, expected) => {
  expect(getDateInZone(Date.parse(time), timeZone)).toBe(expected);
});

test('adding a day reaches a leap day', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
});

test('subtracting the added days gives the date back', () => {
  fc.assert(
    fc.property(fc.integer({ min: -9999, max: 9999 }), (dayCount) => {
      expect(addDays(addDays('2027-03-28', dayCount), -dayCount)).toBe('2027-03-28');
    }),
  );
});
