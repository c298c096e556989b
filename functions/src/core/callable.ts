import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { z } from 'zod';
import { FUNCTIONS_REGION, type Action } from '@/domain/action';
import { AppError, parseInput, type ErrorCode } from '@/domain/errors';
import type { Access } from '@/domain/linking/access';
import { parseRequestInput } from './requestInput';

export interface ActionHandler<Caller = Access> {
  action: Action;
  run(input: unknown, caller: Caller): Promise<unknown>;
}

/** Implements `action`. `run` receives the validated input and the caller's current access. */
export function handleAction<Input extends z.ZodType, Output extends z.ZodType, Caller = Access>(
  action: Action<Input, Output>,
  run: (input: z.output<Input>, caller: Caller) => Promise<z.output<Output>>,
): ActionHandler<Caller> {
  return { action, run: (input, caller) => run(parseRequestInput(action.input, input), caller) };
}

const CALLABLE_CODE_BY_CODE: Record<ErrorCode, FunctionsErrorCode> = {
  invalid_argument: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  not_found: 'not-found',
  conflict: 'aborted',
  not_configured: 'failed-precondition',
  too_large: 'out-of-range',
  rate_limited: 'resource-exhausted',
  internal: 'internal',
  unavailable: 'unavailable',
};

const envelopeSchema = z.object({ action: z.string().max(100), input: z.unknown() });

/** Creates one callable Function for many actions, so that they share warm instances. */
export function createCallable<Caller>(
  authenticate: (request: CallableRequest) => Promise<Caller>,
  handlers: readonly ActionHandler<Caller>[],
  options: CallableOptions = {},
) {
  return onCall({ region: FUNCTIONS_REGION, ...options }, async (request) => {
    try {
      const caller = await authenticate(request);
      const { action, input } = parseInput(envelopeSchema, request.data);
      const handler = handlers.find((candidate) => candidate.action.name === action);
      if (!handler) throw new AppError('not_found', `action: ${action} does not exist`);
      return await handler.run(input, caller);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      throw new HttpsError(CALLABLE_CODE_BY_CODE[error.code], error.message, {
        code: error.code,
        reason: error.reason,
      });
    }
  });
}
