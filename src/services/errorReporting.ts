import { getErrorCode } from '@/domain/errors';
import { getServices } from './services';

/** Sends `error` to the crash reporter unless it is an expected refusal or an outage. */
export function reportUnexpectedError(error: unknown): void {
  if (getErrorCode(error) === 'internal') getServices().reportError(error);
}
