import { onDocumentWritten, type DocumentOptions } from 'firebase-functions/firestore';
import type { z } from 'zod';
import { FUNCTIONS_REGION } from '@/domain/action';
import { parseSnapshot } from './firestore';

export interface DocumentChange<Item> {
  companyId: string;
  /** The wildcards of the trigger's path. */
  params: Record<string, string>;
  /** Identical on every delivery of the same write. */
  eventId: string;
  before: Item | null;
  after: Item | null;
}

/**
 * Creates a trigger for writes to `path`, relative to the company document.
 * Deliveries are retried, repeated and unordered, so `handleChange` must be idempotent.
 */
export function createTrigger<Item>(
  path: string,
  schema: z.ZodType<Item>,
  handleChange: (change: DocumentChange<Item>) => Promise<void>,
  options: Omit<DocumentOptions, 'document'> = {},
) {
  const document: string = `companies/{companyId}/${path}`;
  return onDocumentWritten({ document, region: FUNCTIONS_REGION, retry: true, ...options }, (event) =>
    handleChange({
      companyId: String(event.params.companyId),
      params: event.params,
      eventId: event.id,
      before: parseSnapshot(event.data?.before, schema),
      after: parseSnapshot(event.data?.after, schema),
    }),
  );
}
