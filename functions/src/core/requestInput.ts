import { isPlainObject, mapValues } from 'es-toolkit';
import type { z } from 'zod';
import { AppError, parseInput } from '@/domain/errors';

const MAX_NESTING_DEPTH = 20;

/** Replaces the lone surrogates that remain when a sender cuts text inside an emoji. Firestore cannot store them. */
function repairStrings(value: unknown, depth: number): unknown {
  if (depth > MAX_NESTING_DEPTH)
    throw new AppError('invalid_argument', `body: nested deeper than ${MAX_NESTING_DEPTH} levels`);
  if (typeof value === 'string') return value.toWellFormed();
  if (Array.isArray(value)) return value.map((item) => repairStrings(item, depth + 1));
  return isPlainObject(value) ? mapValues(value, (item) => repairStrings(item, depth + 1)) : value;
}

export function parseRequestInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  return parseInput(schema, repairStrings(input, 0));
}
