import { isEqual } from 'es-toolkit';
import type { Entity } from '@/domain/query';

/**
 * Returns `nextItems` with each unchanged item replaced by its instance in `previousItems`, so that memoized rows
 * skip rendering. Items are matched by id: react-query's own sharing matches by index, which an insert defeats.
 */
export function reuseEqualItems<Item extends Entity>(previousItems: Item[], nextItems: Item[]): Item[] {
  const previousById = new Map(previousItems.map((item) => [item.id, item]));
  const items = nextItems.map((item) => {
    const previousItem = previousById.get(item.id);
    return previousItem && isEqual(previousItem, item) ? previousItem : item;
  });
  const isUnchanged =
    items.length === previousItems.length && items.every((item, index) => item === previousItems[index]);
  return isUnchanged ? previousItems : items;
}
