import type { FlashListRef } from '@shopify/flash-list';
import type { Entity } from '@/domain/query';

/** A scroll position relative to a row. Unlike an offset, it stays the same when rows above are added or removed. */
export interface ScrollAnchor {
  rowId: string;
  offsetFromRow: number;
}

export function createScrollAnchor<Row extends Entity>(list: FlashListRef<Row>, offset: number): ScrollAnchor | null {
  const rowIndex = list.getFirstVisibleIndex();
  const row = list.props.data?.[rowIndex];
  const layout = list.getLayout(rowIndex);
  return row && layout ? { rowId: row.id, offsetFromRow: offset - layout.y } : null;
}

/** Returns how far `offset` is below `anchor`, or 0 when the anchor's row has left the list. */
export function measureScrollDelta<Row extends Entity>(
  list: FlashListRef<Row>,
  anchor: ScrollAnchor,
  offset: number,
): number {
  const layout = list.getLayout(list.props.data?.findLastIndex(({ id }) => id === anchor.rowId) ?? -1);
  return layout ? offset - layout.y - anchor.offsetFromRow : 0;
}
