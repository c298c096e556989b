import type { z } from 'zod';
import type { Action } from '@/domain/action';
import { applyTimeout, REQUEST_TIMEOUT_MS } from '@/lib/timeout';
import { getServices } from '@/services/services';

/** Runs `action` on the server. Rejects with an `AppError`; its code is `unavailable` when no reply arrives. */
export async function callAction<Input extends z.ZodType, Output extends z.ZodType>(
  action: Action<Input, Output>,
  input: z.input<Input>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<z.output<Output>> {
  const request = getServices().backend.callFunction(action.callable, { action: action.name, input }, timeoutMs);
  // The SDK's own timeout starts only after it has refreshed the ID token.
  return action.output.parse(await applyTimeout(request, timeoutMs));
}
