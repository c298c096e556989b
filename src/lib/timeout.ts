import pTimeout from 'p-timeout';
import { AppError } from '@/domain/errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Rejects with `unavailable` when `promise` has not settled after `timeoutMs`. The operation is not cancelled. */
export function applyTimeout<Result>(promise: Promise<Result>, timeoutMs = REQUEST_TIMEOUT_MS): Promise<Result> {
  return pTimeout(promise, {
    milliseconds: timeoutMs,
    message: new AppError('unavailable', `No reply within ${timeoutMs} ms`),
  });
}
