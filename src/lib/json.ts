import { attempt } from 'es-toolkit';
import type { z } from 'zod';

/** Returns the value that `text` encodes, or null when `text` is absent, not JSON or not valid for `schema`. */
export function parseStoredJson<Value>(text: string | null | undefined, schema: z.ZodType<Value>): Value | null {
  if (!text) return null;
  const [, json] = attempt((): unknown => JSON.parse(text));
  return schema.safeParse(json).data ?? null;
}
