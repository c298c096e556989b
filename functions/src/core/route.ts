import { match } from 'path-to-regexp';
import { z } from 'zod';
import { AppError, parseInput } from '@/domain/errors';
import { idSchema } from '@/domain/fields';
import type { OptimisticTransaction } from './optimisticTransaction';
import { parseRequestInput } from './requestInput';

type Method = 'GET' | 'PUT' | 'PATCH' | 'POST' | 'DELETE';

interface RouteRequest<Params = unknown, Body = unknown, Query = unknown> {
  companyId: string;
  params: Params;
  body: Body;
  query: Query;
  /** The request's Content-Type header. */
  contentType: string | undefined;
}

/** An object is sent as JSON, and a string as plain text. */
type RouteReply = object | string;

export interface Route {
  method: Method;
  path: string;
  /** Returns the path parameters, or null when `requestPath` belongs to another route. */
  matchPath(requestPath: string): object | null;
  /** Validates the request and runs its prefetch, which changes nothing. Returns the function that handles it. */
  prepare(request: RouteRequest, transaction: OptimisticTransaction): Promise<() => Promise<RouteReply>>;
}

/** The parameters of a path that has a single `:id`. */
export const idParamsSchema = z.object({ id: idSchema });

function decodeSegment(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    throw new AppError('invalid_argument', 'path: invalid percent-encoding');
  }
}

/** Declares an HTTP route. `handle` receives the parts of the request that have a schema, already validated. */
export function defineRoute<Params = unknown, Body = unknown, Query = unknown>(definition: {
  method: Method;
  path: string;
  params?: z.ZodType<Params>;
  body?: z.ZodType<Body>;
  query?: z.ZodType<Query>;
  /** Reads into the transaction that `handle` receives. It runs while the key is checked, so it must not write. */
  prefetch?(request: RouteRequest<Params, Body, Query>, transaction: OptimisticTransaction): Promise<unknown>;
  handle(request: RouteRequest<Params, Body, Query>, prefetched: OptimisticTransaction): Promise<RouteReply>;
}): Route {
  const { method, path, params = z.custom<Params>(), body = z.custom<Body>(), query = z.custom<Query>() } = definition;
  const matchPattern = match(path, { decode: decodeSegment });
  return {
    method,
    path,
    matchPath(requestPath) {
      const result = matchPattern(requestPath);
      return result ? result.params : null;
    },
    async prepare(rawRequest, transaction) {
      const request = {
        ...rawRequest,
        params: parseInput(params, rawRequest.params),
        body: parseRequestInput(body, rawRequest.body),
        query: parseInput(query, rawRequest.query),
      };
      await definition.prefetch?.(request, transaction);
      return () => definition.handle(request, transaction);
    },
  };
}
