/**
 * Returns the function that shows `items` in `container`. `createRow(item)` returns `{ element, updateRow }`.
 * A row keeps its element between updates, so polling never closes a menu or moves the focus.
 */
export function createListView(container, createRow) {
  let rowsById = new Map();
  return function showItems(items) {
    const hasSameIds = String([...rowsById.keys()]) === String(items.map(({ id }) => id));
    rowsById = new Map(items.map((item) => [item.id, rowsById.get(item.id) ?? createRow(item)]));
    for (const item of items) rowsById.get(item.id).updateRow?.(item);
    if (!hasSameIds) container.replaceChildren(...[...rowsById.values()].map(({ element }) => element));
  };
}

export function setTag(tag, [label, tone = '']) {
  tag.textContent = label;
  tag.dataset.tone = tone;
}
