import { z } from 'zod';

/** A document id chosen by a caller. The pattern excludes `/`, `..` and Firestore's reserved `__name__` form. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w.:@-]{0,63}$/, 'must be 1-64 letters, digits or _ . : @ -, starting with a letter or digit');

export const MAX_NAME_LENGTH = 200;
export const nameSchema = z.string().trim().normalize().min(1).max(MAX_NAME_LENGTH);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(/^[^\s@<>,;]+@[^\s@<>,;.]+(\.[^\s@<>,;.]+)+$/, 'must be an email address');

export const httpUrlSchema = z.url({ protocol: /^https?$/ }).max(2000);

export const languageSchema = z.enum(['tr', 'en', 'fr']);
export type Language = z.infer<typeof languageSchema>;

function isFirestoreTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value && typeof value.toMillis === 'function';
}

/** A stored time, read as epoch milliseconds from a Firestore Timestamp or from the cache mirror. */
export const timestampSchema = z.preprocess(
  (value) => (isFirestoreTimestamp(value) ? value.toMillis() : value),
  z.number(),
);

/** An ISO 8601 time with an offset in an HTTP body, read as a Date. */
export const isoTimeSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .refine((date) => date.getUTCFullYear() >= 1900 && date.getUTCFullYear() <= 2200, 'year must be 1900-2200');

/** A field that may be absent or null, and is read as null in both cases. */
export function makeNullable<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

/** A field that is read as `defaultValue` when absent or null. Many back ends serialize an unset field as null. */
export function applyDefault<Schema extends z.ZodType>(schema: Schema, defaultValue: NonNullable<z.output<Schema>>) {
  return schema.nullish().transform((value) => value ?? defaultValue);
}
