import { isPlainObject, mapValues } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

/** Returns a stored value as the panel API shows it: times in ISO 8601 at any depth, and null for an absent value. */
export function toJsonValue(value: unknown): unknown {
  if (value instanceof Timestamp) return new Date(value.toMillis()).toISOString();
  if (value instanceof Date) return value.toISOString();
  if (Array.isArray(value)) return value.map(toJsonValue);
  return isPlainObject(value) ? mapValues(value, toJsonValue) : (value ?? null);
}
