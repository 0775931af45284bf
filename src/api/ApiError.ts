import type {ServerErrorCode} from './types';

export type ApiErrorCode = ServerErrorCode | 'no_connection';

interface ApiErrorDetails {
  fields?: Record<string, string[]>;
  retryAfterMs?: number;
}

const TRANSIENT_CODES: ApiErrorCode[] = [
  'no_connection',
  'throttled',
  'server_error',
  'service_unavailable',
];

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The messages for each invalid field of an `invalid_request`. */
  readonly fields: Record<string, string[]>;
  readonly retryAfterMs: number | undefined;

  constructor(
    code: ApiErrorCode,
    message: string,
    details: ApiErrorDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fields = details.fields ?? {};
    this.retryAfterMs = details.retryAfterMs;
  }
}

/** Whether the server rejected the request itself, so no retry can succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.code !== 'not_authenticated' &&
    !TRANSIENT_CODES.includes(error.code)
  );
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'server_error';
}
