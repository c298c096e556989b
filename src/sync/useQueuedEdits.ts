import { uniq } from 'es-toolkit';
import { useMemo } from 'react';
import type { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import type { Entity } from '@/domain/query';
import { splitDocumentPath } from './documentPath';
import { applyEdits } from './editOverlay';
import { useEditQueueStore } from './editQueue';
import type { QueuedEdit } from './queuedEdit';

export type SyncState = 'pending' | 'conflict';

/** Returns `items` with the queued edits of `collectionPath` applied. See `applyEdits`. */
export function useEditedItems<Item extends Entity>(
  collectionPath: string,
  items: readonly Item[],
  schema: z.ZodType<Item>,
): Item[] {
  const edits = useEditQueueStore(
    useShallow((state) =>
      [...state.sentEdits, ...state.edits].filter(
        (edit) => splitDocumentPath(edit.path).collectionPath === collectionPath,
      ),
    ),
  );
  return useMemo(() => applyEdits(collectionPath, items, schema, edits), [collectionPath, items, schema, edits]);
}

/** Returns the unsent edits that write the document at `path` or have it as their subject. */
export function useUnsentEdits(path: string): QueuedEdit[] {
  return useEditQueueStore(
    useShallow(({ edits }) => edits.filter((edit) => edit.path === path || edit.subjectPath === path)),
  );
}

export function useIsCreationQueued(path: string | null): boolean {
  return useEditQueueStore(({ edits }) => edits.some((edit) => edit.kind === 'create' && edit.path === path));
}

export function useSyncState(path: string): SyncState | null {
  const edits = useUnsentEdits(path);
  if (edits.length === 0) return null;
  return edits.some((edit) => edit.conflict) ? 'conflict' : 'pending';
}

/** Returns the ids of the collection's documents that are the subject of a refused edit, oldest edit first. */
export function useConflictedIds(collectionPath: string): string[] {
  return useEditQueueStore(
    useShallow(({ edits }) => {
      const subjects = edits.filter((edit) => edit.conflict).map((edit) => splitDocumentPath(edit.subjectPath));
      return uniq(subjects.filter((subject) => subject.collectionPath === collectionPath).map(({ id }) => id));
    }),
  );
}
