import { useMemo } from 'react';
import type { z } from 'zod';
import type { Entity } from '@/domain/query';
import { useLiveDocument, type LiveDocument } from './useLiveDocument';
import { useEditedItems, useIsCreationQueued } from './useQueuedEdits';

/** Returns a document with its queued edits applied as `item`, and as the server has it as `storedItem`. */
export function useEditedRecord<Item extends Entity>(
  collectionPath: string,
  id: string | null,
  schema: z.ZodType<Item>,
): LiveDocument<Item> & { storedItem: Item | null } {
  const path = id && `${collectionPath}/${id}`;
  // The server has nothing to listen to until the record's creation is sent.
  const isCreationQueued = useIsCreationQueued(path);
  const { item: storedItem, ...loadState } = useLiveDocument(isCreationQueued ? null : path, schema);
  const storedItems = useMemo(() => (storedItem ? [storedItem] : []), [storedItem]);
  const item = useEditedItems(collectionPath, storedItems, schema).find((candidate) => candidate.id === id) ?? null;
  return { ...loadState, status: item ? 'ready' : loadState.status, item, storedItem };
}
