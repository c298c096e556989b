import { mapValues } from 'es-toolkit';
import type { z } from 'zod';
import type { Entity } from '@/domain/query';
import { isTimeValue } from '@/domain/timeValue';
import { findCachedItem } from './cachedItems';
import { splitDocumentPath } from './documentPath';
import type { QueuedEdit } from './queuedEdit';

function getDisplayedFields(edit: QueuedEdit) {
  return mapValues({ ...edit.derived, ...edit.changes }, (value) => {
    if (!isTimeValue(value)) return value;
    return value.$time === 'server' ? edit.queuedAt : value.$time;
  });
}

function hasServerApplied(item: Entity, edit: QueuedEdit): boolean {
  return 'operationIds' in item && Array.isArray(item.operationIds) && item.operationIds.includes(edit.id);
}

/**
 * Returns `items` as they will be once `edits` are sent. Created items are appended, so the caller filters and sorts.
 * A conflicting edit stays visible, with the user's values, until it is resolved.
 */
export function applyEdits<Item extends Entity>(
  collectionPath: string,
  items: readonly Item[],
  schema: z.ZodType<Item>,
  edits: readonly QueuedEdit[],
): Item[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const edit of edits) {
    const target = splitDocumentPath(edit.path);
    if (target.collectionPath !== collectionPath) continue;
    const item = itemsById.get(target.id);
    const isApplicable = edit.kind === 'create' ? !item : item && !hasServerApplied(item, edit);
    const editedItem = isApplicable && schema.safeParse({ ...item, ...getDisplayedFields(edit), id: target.id }).data;
    if (editedItem) itemsById.set(target.id, editedItem);
  }
  return [...itemsById.values()];
}

/** Returns the cached items that `edits` write. An edit can move an item into a query that the server's copy is not in. */
export function findEditTargets<Item extends Entity>(
  collectionPath: string,
  schema: z.ZodType<Item>,
  edits: readonly QueuedEdit[],
): Item[] {
  return edits
    .map((edit) => splitDocumentPath(edit.path))
    .filter((target) => target.collectionPath === collectionPath)
    .flatMap(({ id }) => findCachedItem(collectionPath, id, schema) ?? []);
}
