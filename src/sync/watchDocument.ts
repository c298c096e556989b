import type { z } from 'zod';
import type { SnapshotListener, Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import { getServices } from '@/services/services';
import { toAbsolutePath } from './companyDatabase';
import { parseDocument } from './parseDocument';

/** Drops snapshots until the server has confirmed one. Offline, the SDK reports data that it has not cached as absent. */
export function createConfirmedListener<Value>(
  onValue: (value: Value) => void,
  onError: (error: unknown) => void,
): SnapshotListener<Value> {
  let isConfirmed = false;
  return {
    onSnapshot(value, isFromCache) {
      isConfirmed ||= !isFromCache;
      if (isConfirmed) onValue(value);
    },
    onError,
  };
}

/** Listens to one document outside React. `onItem` receives null when it is missing or malformed. */
export function watchDocument<Item>(
  path: string,
  schema: z.ZodType<Item>,
  onItem: (item: Item | null) => void,
  onError: (error: unknown) => void = reportUnexpectedError,
): Unsubscribe {
  return getServices().backend.database.watchDocument(
    toAbsolutePath(path),
    createConfirmedListener((document) => onItem(parseDocument(document, schema)), onError),
  );
}
