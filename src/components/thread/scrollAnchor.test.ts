import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createScrollAnchor, measureScrollDelta } from './scrollAnchor';

const ROW_HEIGHT = 40;
const ROW_COUNT = 30;

/** A list of consecutive messages that starts at `firstId` and is scrolled to `offset`. */
function createList(firstId, offset) {
  const data = range(firstId, firstId + ROW_COUNT).map((id) => ({ id: String(id) }));
  return {
    props: { data },
    getFirstVisibleIndex: () => Math.floor(offset / ROW_HEIGHT),
    getLayout: (index) => data[index] && { y: index * ROW_HEIGHT },
  };
}

test('the scroll delta excludes the offset correction for rows that were removed above', () => {
  const anchor = createScrollAnchor(createList(0, 610), 610);
  fc.assert(
    fc.property(fc.nat(10), fc.integer({ min: -200, max: 200 }), (removedRowCount, userScrollDelta) => {
      const offset = 610 - removedRowCount * ROW_HEIGHT + userScrollDelta;
      expect(measureScrollDelta(createList(removedRowCount, offset), anchor, offset)).toBe(userScrollDelta);
    }),
  );
});

test('the scroll delta is 0 once the anchor row has left the list', () => {
  const anchor = createScrollAnchor(createList(0, 610), 610);
  expect(measureScrollDelta(createList(100, 300), anchor, 300)).toBe(0);
});
