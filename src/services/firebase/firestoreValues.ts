import { isPlainObject, mapValues } from 'es-toolkit';
import { isTimeValue } from '@/domain/timeValue';
import type { DocumentFields } from '../backend';

/** Converts `TimeValue`s for one Firestore SDK. Each SDK recognizes only its own timestamps. */
export function createValueEncoder(serverTimestamp: () => unknown, toTimestamp: (epochMs: number) => unknown) {
  function encodeValue(value: unknown): unknown {
    if (isTimeValue(value)) return value.$time === 'server' ? serverTimestamp() : toTimestamp(value.$time);
    if (Array.isArray(value)) return value.map(encodeValue);
    return isPlainObject(value) ? encodeFields(value) : value;
  }

  function encodeFields(fields: DocumentFields): DocumentFields {
    return mapValues(fields, encodeValue);
  }

  return { encodeValue, encodeFields };
}
