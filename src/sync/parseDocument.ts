import type { z } from 'zod';
import type { StoredDocument } from '@/services/backend';
import { getServices } from '@/services/services';

/** Returns the entity with its `id`. A malformed document is reported and read as null, so it never blanks a list. */
export function parseDocument<Item>(document: StoredDocument | null, schema: z.ZodType<Item>): Item | null {
  if (!document) return null;
  const result = schema.safeParse({ ...document.fields, id: document.id });
  if (result.success) return result.data;
  getServices().reportError(
    new Error(`Document ${document.id} has an invalid ${result.error.issues[0]?.path.join('.')}`),
  );
  return null;
}
