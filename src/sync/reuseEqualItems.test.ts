import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reuseEqualItems } from './reuseEqualItems';

const itemArbitrary = fc.record({ id: fc.constantFrom(...'abcdef'), tags: fc.array(fc.nat(1), { maxLength: 1 }) });
const itemsArbitrary = fc.uniqueArray(itemArbitrary, { selector: ({ id }) => id });

test('the result always equals the next items', () => {
  fc.assert(
    fc.property(itemsArbitrary, itemsArbitrary, (previousItems, nextItems) => {
      expect(reuseEqualItems(previousItems, nextItems)).toEqual(nextItems);
    }),
  );
});

test('an unchanged item keeps its instance when another is inserted before it', () => {
  const previousItem = { id: 'a', tags: [1] };
  const items = reuseEqualItems([previousItem], [{ id: 'b', tags: [] }, structuredClone(previousItem)]);
  expect(items[1]).toBe(previousItem);
});

test('an unchanged list keeps its instance', () => {
  const previousItems = [{ id: 'a', tags: [1] }];
  expect(reuseEqualItems(previousItems, structuredClone(previousItems))).toBe(previousItems);
});
