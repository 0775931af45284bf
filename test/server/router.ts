import type {InternalAxiosRequestConfig} from 'axios';

import {MAX_REQUEST_BYTES} from '@/api/limits';

import type {Database} from './Database';
import {HttpError, type RouteResponse, type Routes} from './http';

export interface RecordedRequest {
  /** The matching key of `Routes`, such as `'GET /maps/:id/places'`. */
  route: string;
  path: string;
  query: Record<string, string>;
  body: unknown;
  token: string;
}

function matchRoute(route: string, requestLine: string): string[] | undefined {
  return new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`)
    .exec(requestLine)
    ?.slice(1);
}

export function parseRequest(
  config: InternalAxiosRequestConfig,
  routes: Routes,
): RecordedRequest {
  const path = config.url ?? '';
  const requestLine = `${config.method?.toUpperCase()} ${path}`;
  const params = Object.entries(config.params ?? {}).filter(
    ([, value]) => value !== undefined,
  );
  return {
    route:
      Object.keys(routes).find(route => matchRoute(route, requestLine)) ??
      requestLine,
    path,
    query: Object.fromEntries(
      params.map(([name, value]) => [name, String(value)]),
    ),
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: String(config.headers.Authorization ?? '').replace('Bearer ', ''),
  };
}

export function dispatchRequest(
  {route, path, query, body, token}: RecordedRequest,
  routes: Routes,
  database: Database,
): RouteResponse {
  const handler = routes[route];
  if (!handler) {
    return new HttpError(404, 'not_found');
  }
  if (Buffer.byteLength(JSON.stringify(body ?? '')) > MAX_REQUEST_BYTES) {
    return new HttpError(413, 'request_too_large');
  }
  const requireUser = () => {
    const user = database.getSessionUser(token);
    if (!user) {
      throw new HttpError(401, 'not_authenticated');
    }
    return user;
  };
  const [method] = route.split(' ');
  const pathParams = matchRoute(route, `${method} ${path}`) ?? [];
  try {
    return handler(
      {database, body, query, token, requireUser},
      ...pathParams.map(decodeURIComponent),
    );
  } catch (error) {
    if (error instanceof HttpError) {
      return error;
    }
    throw error;
  }
}
