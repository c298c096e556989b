import { range, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { getScrollTop, layOutGrid } from './gridLayout';

const getTime = (dayIndex: number, minute: number) => new Date(2027, 0, 4 + dayIndex, 0, minute).getTime();
const MONDAY = getTime(0, 0);

function buildItem(assigneeId: string, dayIndex: number, minute: number) {
  return { assigneeId, start: getTime(dayIndex, minute), end: getTime(dayIndex, minute + 60) };
}

test('a team day starts with the user, even without events, then teammates by their first event', () => {
  const items = [buildItem('burak', 0, 600), buildItem('emre', 0, 540)];
  const columns = layOutGrid(items, { mode: 'day', scope: 'team', dayTime: MONDAY }, 'deniz', 300);
  expect(columns.map(({ userId, left, blocks }) => [userId, Math.round(left), blocks.length])).toEqual([
    ['deniz', 0, 0],
    ['emre', 100, 1],
    ['burak', 200, 1],
  ]);
});

test('a week of 5,000 events has a bounded number of blocks, which account for all of them', () => {
  const items = range(5000).map((index) => buildItem(`user-${index % 200}`, index % 7, 480 + ((index * 13) % 600)));
  const columns = layOutGrid(items, { mode: 'week', scope: 'team', dayTime: MONDAY }, 'deniz', 340);
  const blocks = columns.flatMap((column) => column.blocks);
  expect(blocks.length).toBeLessThan(300);
  expect(sumBy(blocks, ({ entries }) => entries.length)).toBe(5000);
});

test.each([10, 420, 720, 1380])('minute %i is in view after scrolling to it', (minute) => {
  const top = getScrollTop(minute, 400);
  expect(minute - top).toBeGreaterThanOrEqual(0);
  expect(minute - top).toBeLessThan(400 - 45);
});
