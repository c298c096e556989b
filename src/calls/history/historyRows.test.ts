import { range, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildHistoryRows, countCallsSince, getDayStart } from './historyRows';

const MIDNIGHT = new Date(2027, 0, 8).getTime();
const NO_CALL_BACKS = { items: [], hasMore: false };

const calls = [
  { id: 'missed', startedAt: MIDNIGHT + 60_000 },
  { id: 'first', startedAt: MIDNIGHT },
  { id: 'yesterday', startedAt: MIDNIGHT - 1 },
];
const callBacks = { items: [{ id: 'mert', callIds: ['missed'] }], hasMore: false };
const backlog = { items: range(5).map((index) => ({ id: `number${index}`, callIds: [] })), hasMore: false };

const describeRows = (rows) => rows.map((row) => row.call?.id ?? row.kind).join(' ');

test('a day’s section starts at its midnight', () => {
  expect(describeRows(buildHistoryRows('all', calls, NO_CALL_BACKS))).toBe('day missed first day yesterday');
});

test.each([
  ['all', 'callBackHeader callBack day first day yesterday'],
  ['missed', 'callBackHeader callBack day missed first day yesterday'],
  ['incoming', 'day missed first day yesterday'],
])('%s shows a call that awaits a call-back as: %s', (filter, expected) => {
  expect(describeRows(buildHistoryRows(filter, calls, callBacks))).toBe(expected);
});

test('all shows three call-backs of a backlog and offers the rest', () => {
  expect(describeRows(buildHistoryRows('all', [], backlog))).toBe(
    'callBackHeader callBack callBack callBack moreCallBacks',
  );
});

test('every call is under the one header of its own day', () => {
  const startTimes = fc.array(fc.integer({ min: MIDNIGHT, max: MIDNIGHT + 10 * 86_400_000 }));
  fc.assert(
    fc.property(startTimes, (times) => {
      const sortedCalls = times.sort((a, b) => b - a).map((startedAt, index) => ({ id: `call${index}`, startedAt }));
      const rows = buildHistoryRows('all', sortedCalls, NO_CALL_BACKS);
      const headerDays = rows.flatMap((row, index) =>
        row.kind === 'call' ? rows.slice(0, index).findLast(({ kind }) => kind === 'day').dayStart : [],
      );
      expect(headerDays).toEqual(times.map(getDayStart));
      expect(uniq(rows.map(({ id }) => id))).toHaveLength(rows.length);
    }),
  );
});

test('the day’s count is exact once an earlier call is loaded', () => {
  expect(countCallsSince({ items: calls, hasMore: true }, MIDNIGHT)).toEqual({ count: 2, isLowerBound: false });
});

test('the day’s count is a lower bound while its calls fill the loaded pages', () => {
  expect(countCallsSince({ items: calls.slice(0, 2), hasMore: true }, MIDNIGHT).isLowerBound).toBe(true);
});
