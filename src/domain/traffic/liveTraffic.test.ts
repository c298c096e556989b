import { expect, test } from 'vitest';
import { getLiveTraffic } from './liveTraffic';

const TIME_ZONE = 'Europe/Istanbul';
const NOW = Date.parse('2027-01-08T00:01:00+03:00');

const buildSnapshot = (date: string, changes = {}) => ({
  date,
  visitors: 120,
  liveVisitors: 38,
  updatedAt: NOW,
  ...changes,
});

test('a recent report of today is live', () => {
  expect(getLiveTraffic([buildSnapshot('2027-01-08')], NOW, TIME_ZONE)).toEqual({
    liveVisitors: 38,
    measuredAt: NOW,
    isStale: false,
    todayVisitors: 120,
  });
});

test('a report older than five minutes is stale', () => {
  const snapshots = [buildSnapshot('2027-01-07', { updatedAt: NOW - 6 * 60_000 })];
  expect(getLiveTraffic(snapshots, NOW, TIME_ZONE).isStale).toBe(true);
});

test('just after midnight the count stays live, without the total of the previous day', () => {
  const snapshots = [buildSnapshot('2027-01-07', { updatedAt: NOW - 2 * 60_000 })];
  expect(getLiveTraffic(snapshots, NOW, TIME_ZONE)).toMatchObject({ isStale: false, todayVisitors: null });
});

test('an old date that was imported just now is stale', () => {
  expect(getLiveTraffic([buildSnapshot('2027-01-02')], NOW, TIME_ZONE).isStale).toBe(true);
});

test('a date that has not begun for the company is ignored', () => {
  expect(getLiveTraffic([buildSnapshot('2027-01-09')], NOW, TIME_ZONE)).toBeNull();
});
