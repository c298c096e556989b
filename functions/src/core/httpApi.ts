import { noop } from 'es-toolkit';
import { onRequest, type HttpsOptions, type Request } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { FUNCTIONS_REGION } from '@/domain/action';
import { AppError, type ErrorCode } from '@/domain/errors';
import { authenticateApiKey, findKnownCompanyId, type ApiScope } from './apiKeys';
import { OptimisticTransaction } from './optimisticTransaction';
import { createRateLimiter } from './rateLimit';
import type { Route } from './route';

const MAX_BODY_BYTES = 1024 * 1024;
/** Per company, API and function instance. */
const MAX_REQUESTS_PER_MINUTE = 12_000;

const HTTP_STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_argument: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  not_configured: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

const tryAcquire = createRateLimiter(MAX_REQUESTS_PER_MINUTE, 60_000);

async function prepareRequest(
  scope: ApiScope,
  routes: readonly Route[],
  request: Request,
  companyId: string,
  transaction: OptimisticTransaction,
) {
  if (!tryAcquire(`${companyId}/${scope}`, Date.now())) {
    throw new AppError('rate_limited', `requests: more than ${MAX_REQUESTS_PER_MINUTE} in one minute`);
  }
  if (request.rawBody?.length > MAX_BODY_BYTES)
    throw new AppError('too_large', `body: larger than ${MAX_BODY_BYTES} bytes`);

  for (const route of routes) {
    const params = route.method === request.method ? route.matchPath(request.path) : null;
    if (params) {
      const { body, query } = request;
      return route.prepare({ companyId, params, body, query, contentType: request.get('content-type') }, transaction);
    }
  }
  throw new AppError('not_found', `path: no route for ${request.method} ${request.path}`);
}

/** A known key is checked while the request is prepared, which saves a round trip. Nothing is handled before the check. */
async function dispatchRequest(scope: ApiScope, routes: readonly Route[], request: Request) {
  const authorization = request.get('authorization');
  const transaction = new OptimisticTransaction();
  const prepareForCompany = (companyId: string) => prepareRequest(scope, routes, request, companyId, transaction);
  const knownCompanyId = findKnownCompanyId(authorization, scope);
  const preparation = knownCompanyId ? prepareForCompany(knownCompanyId) : null;
  // Its error is thrown below, and only to the holder of a valid key.
  preparation?.catch(noop);

  const companyId = await authenticateApiKey(authorization, scope, transaction);
  const handleRequest = await (preparation ?? prepareForCompany(companyId));
  return handleRequest();
}

/** Creates the HTTP Function that serves `routes` to holders of a `scope` key. */
export function createHttpApi(scope: ApiScope, routes: readonly Route[], options: HttpsOptions = {}) {
  return onRequest({ region: FUNCTIONS_REGION, ...options }, async (request, response) => {
    try {
      const reply = await dispatchRequest(scope, routes, request);
      response.type(typeof reply === 'string' ? 'text' : 'json').send(reply);
    } catch (error) {
      if (!(error instanceof AppError)) logError(error);
      const { code, message } = error instanceof AppError ? error : new AppError('internal', 'Internal error');
      response.status(HTTP_STATUS_BY_CODE[code]).json({ error: { code, message } });
    }
  });
}
