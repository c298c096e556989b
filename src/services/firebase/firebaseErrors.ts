import { FirebaseError } from 'firebase/app';
import { z } from 'zod';
import { AppError, errorCodeSchema, type ErrorCode } from '@/domain/errors';

const CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'permission-denied': 'forbidden',
  unauthenticated: 'unauthenticated',
  'not-found': 'not_found',
  'already-exists': 'conflict',
  aborted: 'conflict',
  'failed-precondition': 'conflict',
  'invalid-argument': 'invalid_argument',
  'resource-exhausted': 'rate_limited',
  'functions/unauthenticated': 'unauthenticated',
  'auth/invalid-custom-token': 'internal',
  'auth/custom-token-mismatch': 'internal',
};

const refusalSchema = z.object({ details: z.object({ code: errorCodeSchema, reason: z.string().nullable() }) });

/** Converts a Firebase SDK error. Codes that are not listed are transport failures. Other errors pass through. */
export function convertFirebaseError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error;
  const details = refusalSchema.safeParse(error).data?.details;
  return new AppError(
    details?.code ?? CODE_BY_FIREBASE_CODE[error.code] ?? 'unavailable',
    error.message,
    details?.reason,
  );
}

export function rethrowAsAppError(error: unknown): never {
  throw convertFirebaseError(error);
}
