import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import {
  containsTime,
  getDayRange,
  getDaySpan,
  getDefaultEventStart,
  getTimeAtMinute,
  getWeekRange,
  listWeekDays,
  overlapsRange,
} from './calendarTime';

afterEach(() => vi.unstubAllEnvs());

const parseRange = (start: string, end: string) => ({ start: Date.parse(start), end: Date.parse(end) });

test.each(['Europe/Istanbul', 'Europe/Paris', 'America/Santiago', 'Australia/Lord_Howe'])(
  'in %s, the days of a week cover it without a gap or an overlap',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    fc.assert(
      fc.property(fc.nat(365 * 24), (hourIndex) => {
        const time = Date.UTC(2027, 0, 1, hourIndex);
        const days = listWeekDays(time);
        const week = getWeekRange(time);
        expect([...days.map(({ start }) => start), week.end]).toEqual([week.start, ...days.map(({ end }) => end)]);
        expect(days.filter((day) => containsTime(day, time))).toHaveLength(1);
      }),
      { numRuns: 400 },
    );
  },
);

test.each([
  ['forward', '2027-03-28T10:00+02:00', '2027-03-28T11:00+02:00'],
  ['back', '2027-10-31T10:00+01:00', '2027-10-31T11:00+01:00'],
])('on the day that the clocks go %s, the 10:00 row is 10:00', (_, start, end) => {
  vi.stubEnv('TZ', 'Europe/Paris');
  const event = parseRange(start, end);
  const day = getDayRange(event.start);
  expect(getDaySpan(event, day)).toEqual({ startMinute: 600, endMinute: 660 });
  expect(getTimeAtMinute(day.start, 600)).toBe(event.start);
});

test('an event within the repeated hour does not end before it starts', () => {
  vi.stubEnv('TZ', 'Europe/Paris');
  const event = parseRange('2027-10-31T02:45+02:00', '2027-10-31T02:15+01:00');
  expect(getDaySpan(event, getDayRange(event.start))).toEqual({ startMinute: 165, endMinute: 165 });
});

test('an event over midnight is split between its days', () => {
  vi.stubEnv('TZ', 'Europe/Istanbul');
  const event = parseRange('2027-01-10T23:30+03:00', '2027-01-11T00:30+03:00');
  expect([event.start, event.end].map((time) => getDaySpan(event, getDayRange(time)))).toEqual([
    { startMinute: 1410, endMinute: 1440 },
    { startMinute: 0, endMinute: 30 },
  ]);
});

test('an event that ends at midnight is not on the next day', () => {
  vi.stubEnv('TZ', 'Europe/Istanbul');
  const event = parseRange('2027-01-10T23:00+03:00', '2027-01-11T00:00+03:00');
  expect(overlapsRange(event, getDayRange(event.end))).toBe(false);
});

test.each([
  ['2027-01-07', '2027-01-07T15:00+03:00'],
  ['2027-01-12', '2027-01-12T09:00+03:00'],
])('at 14:32 on 7 January, a new event on %s starts at %s', (date, expected) => {
  vi.stubEnv('TZ', 'Europe/Istanbul');
  const start = getDefaultEventStart(getDayRange(Date.parse(date)), Date.parse('2027-01-07T14:32+03:00'));
  expect(start).toBe(Date.parse(expected));
});
