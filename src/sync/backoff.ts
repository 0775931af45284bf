import {ApiError} from '@/api/ApiError';

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff, with jitter so that a crowd does not retry in step. */
export function getBackoffDelayMs(
  failureCount: number,
  maxDelayMs = MAX_DELAY_MS,
): number {
  const delayMs = Math.min(
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
    maxDelayMs,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

/** The wait that the server asked for, or 0. */
export function getRetryAfterMs(error: unknown): number {
  return error instanceof ApiError ? (error.retryAfterMs ?? 0) : 0;
}
