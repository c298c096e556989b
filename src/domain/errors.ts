import { z } from 'zod';

export const errorCodeSchema = z.enum([
  'invalid_argument',
  'unauthenticated',
  'forbidden',
  'not_found',
  'conflict',
  'too_large',
  'rate_limited',
  'not_configured',
  'unavailable',
  'internal',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** An expected failure. It keeps its `code` and `reason` across the callable boundary. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    /** A machine-readable cause that narrows `code`, such as `expired`. */
    readonly reason: string | null = null,
  ) {
    super(message);
    this.name = 'AppError';
  }
}

/** The `reason` of the error thrown when the device cannot store an edit. */
export const STORAGE_FULL_REASON = 'storage_full';

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'internal';
}

export function getErrorReason(error: unknown): string | null {
  return error instanceof AppError ? error.reason : null;
}

/** Parses untrusted `input`, or throws `invalid_argument` with a message that names the first invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new AppError('invalid_argument', `${issue?.path.join('.') || 'body'}: ${issue?.message}`);
}
