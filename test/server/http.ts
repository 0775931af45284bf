import * as v from 'valibot';

import {countCharacters} from '@/api/limits';
import type {Account, ApiErrorBody, ServerErrorCode} from '@/api/types';

import type {Database} from './Database';

export interface RouteRequest {
  database: Database;
  body: unknown;
  query: Record<string, string | undefined>;
  token: string;
  /** Throws a 401 unless the request carries a valid token. */
  requireUser(): Account;
}

export interface RouteResponse<Body = unknown> {
  status: number;
  body?: Body;
  headers?: Record<string, string>;
}

/** Keyed like `'GET /maps/:id/places'`. Path parameters follow the request, in order. */
export type Routes = Record<
  string,
  (request: RouteRequest, ...pathParams: string[]) => RouteResponse
>;

export class HttpError extends Error {
  readonly body: ApiErrorBody;

  constructor(
    readonly status: number,
    code: ServerErrorCode,
    fields?: ApiErrorBody['fields'],
  ) {
    super(`${status} ${code}`);
    this.body = {code, message: this.message, fields};
  }
}

export const NO_CONTENT: RouteResponse = {status: 204};

export function respond<Body>(body: Body, status = 200): RouteResponse<Body> {
  return {status, body};
}

export function parseBody<Schema extends v.GenericSchema>(
  schema: Schema,
  body: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, body ?? {});
  if (!result.success) {
    const fields = result.issues.map(issue => [
      v.getDotPath(issue),
      [issue.message],
    ]);
    throw new HttpError(400, 'invalid_request', Object.fromEntries(fields));
  }
  return result.output;
}

export function createTextSchema(minLength: number, maxLength: number) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.minLength(minLength),
    v.check(text => countCharacters(text) <= maxLength),
  );
}

export const squareCodeSchema = v.pipe(
  v.string(),
  v.regex(/^[a-z]+\.[a-z]+\.[1-9]\d?\.[A-Z]{2}\d{3}$/),
);
