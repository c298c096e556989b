import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { layOutOverlaps } from './overlapLayout';

const UNLIMITED = { maxLaneCount: Infinity, minMinutes: 1 };

const entriesArbitrary = fc
  .array(fc.tuple(fc.nat(1439), fc.integer({ min: 1, max: 300 })), { maxLength: 40, size: 'max' })
  .map((spans) => spans.map(([startMinute, duration], id) => ({ id, startMinute, endMinute: startMinute + duration })));
const limitsArbitrary = fc.record({
  maxLaneCount: fc.constantFrom(1, 2, 3, Infinity),
  minMinutes: fc.constantFrom(1, 45),
});

const overlapsInTime = (first, second) => first.startMinute < second.endMinute && second.startMinute < first.endMinute;

test('back-to-back entries each keep the full width', () => {
  const entries = [
    { startMinute: 540, endMinute: 600 },
    { startMinute: 600, endMinute: 660 },
  ];
  expect(layOutOverlaps(entries, UNLIMITED).map(({ laneCount }) => laneCount)).toEqual([1, 1]);
});

test('every entry is in exactly one block', () => {
  fc.assert(
    fc.property(entriesArbitrary, limitsArbitrary, (entries, limits) => {
      const placedEntries = layOutOverlaps(entries, limits).flatMap((block) => block.entries);
      expect(sortBy(placedEntries, ['id']).map(({ id }) => id)).toEqual(entries.map(({ id }) => id));
    }),
  );
});

test('blocks that overlap in time are side by side', () => {
  fc.assert(
    fc.property(entriesArbitrary, limitsArbitrary, (entries, limits) => {
      const blocks = layOutOverlaps(entries, limits);
      const collidingBlocks = blocks.filter((block) =>
        blocks.some(
          (other) =>
            other !== block &&
            overlapsInTime(block, other) &&
            (other.laneIndex === block.laneIndex || other.laneCount !== block.laneCount),
        ),
      );
      expect(collidingBlocks).toEqual([]);
    }),
  );
});

test('no block breaks the limits', () => {
  fc.assert(
    fc.property(entriesArbitrary, limitsArbitrary, (entries, limits) => {
      for (const block of layOutOverlaps(entries, limits)) {
        expect(block.laneIndex).toBeLessThan(block.laneCount);
        expect(block.laneCount).toBeLessThanOrEqual(limits.maxLaneCount);
        expect(block.endMinute - block.startMinute).toBeGreaterThanOrEqual(limits.minMinutes);
      }
    }),
  );
});

test('without a lane limit, each block has exactly the times of its one entry', () => {
  fc.assert(
    fc.property(entriesArbitrary, (entries) => {
      for (const { startMinute, endMinute, entries: blockEntries } of layOutOverlaps(entries, UNLIMITED)) {
        expect(blockEntries).toMatchObject([{ startMinute, endMinute }]);
      }
    }),
  );
});

test('there are no more lanes than simultaneous entries', () => {
  fc.assert(
    fc.property(entriesArbitrary, (entries) => {
      const countEntriesAt = (minute) =>
        entries.filter(({ startMinute, endMinute }) => startMinute <= minute && minute < endMinute).length;
      const laneCounts = layOutOverlaps(entries, UNLIMITED).map(({ laneCount }) => laneCount);
      expect(Math.max(...laneCounts)).toBe(Math.max(...entries.map(({ startMinute }) => countEntriesAt(startMinute))));
    }),
  );
});
