import {setTimeout as sleep} from 'node:timers/promises';

/** Longer than the sync engine's poll interval and its longest backoff. */
const TIMEOUT_MS = 120_000;

/** Repeats `check` until it stops throwing, and rethrows its last error after TIMEOUT_MS. */
export async function waitUntil(
  check: () => unknown,
  intervalMs = 50,
): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      await check();
      return;
    } catch (error) {
      if (Date.now() > deadlineMs) {
        throw error;
      }
    }
    await sleep(intervalMs);
  }
}
