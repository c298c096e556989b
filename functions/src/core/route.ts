import { match } from 'path-to-regexp';
import { z } from 'zod';
import { AppError, parseInput } from '@/domain/errors';
import { idSchema } from '@/domain/fields';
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
  handle(request: RouteRequest): Promise<RouteReply>;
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
  handle(request: RouteRequest<Params, Body, Query>): Promise<RouteReply>;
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
    handle: (request) =>
      definition.handle({
        ...request,
        params: parseInput(params, request.params),
        body: parseRequestInput(body, request.body),
        query: parseInput(query, request.query),
      }),
  };
}
