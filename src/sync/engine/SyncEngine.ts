import {ApiError, getErrorCode} from '@/api/ApiError';
import type {NetworkStatus} from '@/types/services';

import {getBackoffDelayMs, getRetryAfterMs} from '../backoff';
import {Emitter} from '../Emitter';
import type {SyncContext, SyncNotice} from './context';
import {pullChanges} from './pull';
import {pushEdits} from './push';
import {fillMissingStreets} from './streets';

/** Catches changes that an open but silent socket fails to signal. */
const POLL_INTERVAL_MS = 60_000;

/** `offline`: the server is unreachable. `retrying`: it answered with a temporary error. */
export type SyncStatus = 'synced' | 'syncing' | 'offline' | 'retrying';

/** Runs sync cycles, each a push and then a pull, strictly one at a time. */
export class SyncEngine {
  private readonly statusChanges = new Emitter();
  private readonly notices = new Emitter<SyncNotice>();
  private status: SyncStatus = 'syncing';
  private lastCycle: Promise<unknown> = Promise.resolve();
  private waitingCycle: Promise<boolean> | undefined;
  private lastError: unknown;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isThrottled = false;
  private isStopped = false;

  constructor(
    private readonly context: SyncContext,
    private readonly network: NetworkStatus,
  ) {}

  subscribe = this.statusChanges.subscribe;

  subscribeToNotices = this.notices.subscribe;

  getStatus = (): SyncStatus => this.status;

  /** Resolves to whether a cycle that started after this call succeeded. Never rejects. */
  syncNow = (): Promise<boolean> => {
    this.isThrottled = false;
    return this.scheduleCycle();
  };

  /** Syncs in the background, unless the server's Retry-After is still running. */
  requestSync = (): void => {
    void this.scheduleCycle();
  };

  /** Sends the queue, runs an action that needs a connection, then pulls its effects. */
  runOnline = async <Result>(
    action: () => Promise<Result>,
  ): Promise<Result> => {
    const mustSyncFirst =
      this.context.store.getUnsentCount() > 0 || !this.network.isOnline();
    if (mustSyncFirst && !(await this.syncNow())) {
      throw this.lastError;
    }
    const result = await action();
    await this.syncNow();
    return result;
  };

  stop(): void {
    this.isStopped = true;
    this.lastError = new ApiError(
      'not_authenticated',
      'The session has ended.',
    );
    clearTimeout(this.timer);
  }

  private scheduleCycle(): Promise<boolean> {
    if (!this.waitingCycle) {
      this.waitingCycle = this.lastCycle.then(() => {
        this.waitingCycle = undefined;
        return this.isStopped || this.isThrottled ? false : this.runCycle();
      });
      this.lastCycle = this.waitingCycle;
    }
    return this.waitingCycle;
  }

  private async runCycle(): Promise<boolean> {
    clearTimeout(this.timer);
    if (!this.network.isOnline()) {
      this.lastError = new ApiError('no_connection', 'The device is offline.');
      this.setStatus('offline');
      return false;
    }
    // A retry keeps the failure status, so that "No connection" does not flicker.
    if (this.failureCount === 0) {
      this.setStatus('syncing');
    }
    try {
      await this.pushAndPull();
      this.failureCount = 0;
      this.startTimer(POLL_INTERVAL_MS);
      this.setStatus(this.waitingCycle ? 'syncing' : 'synced');
      return true;
    } catch (error) {
      this.scheduleRetry(error);
      return false;
    }
  }

  private async pushAndPull(): Promise<void> {
    const push = () =>
      pushEdits(this.context, notice => this.notices.emit(notice));
    try {
      await push();
      await fillMissingStreets(this.context);
      await push();
    } catch (error) {
      // An edit that the server fails on must not hide other members' changes.
      if (getErrorCode(error) === 'server_error') {
        await pullChanges(this.context);
      }
      throw error;
    }
    await pullChanges(this.context);
  }

  private scheduleRetry(error: unknown): void {
    if (this.isStopped) {
      return;
    }
    const retryAfterMs = getRetryAfterMs(error);
    this.lastError = error;
    this.failureCount += 1;
    this.isThrottled = retryAfterMs > 0;
    this.startTimer(
      Math.max(retryAfterMs, getBackoffDelayMs(this.failureCount)),
    );
    this.setStatus(
      getErrorCode(error) === 'no_connection' ? 'offline' : 'retrying',
    );
  }

  private startTimer(delayMs: number): void {
    if (!this.isStopped) {
      this.timer = setTimeout(this.syncNow, delayMs);
    }
  }

  private setStatus(status: SyncStatus): void {
    if (status !== this.status) {
      this.status = status;
      this.statusChanges.emit();
    }
  }
}
