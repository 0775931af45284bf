import {revokeSession} from '@/api/accounts';
import {getErrorCode} from '@/api/ApiError';
import {createApiClient} from '@/api/client';
import type {Unsubscribe} from '@/types/services';

import {getBackoffDelayMs} from '../backoff';
import type {CredentialStore} from './CredentialStore';
import type {SessionOptions} from './Session';

/** Revokes the tokens of ended sessions, as soon as the server can be reached. */
export class TokenRevoker {
  private lastAttempt = Promise.resolve();
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribe: Unsubscribe | undefined;

  constructor(
    private readonly options: SessionOptions,
    private readonly credentials: CredentialStore,
  ) {}

  start(): void {
    this.unsubscribe ??= this.options.network.subscribe(this.revokeEndedTokens);
    void this.revokeEndedTokens();
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    clearTimeout(this.retryTimer);
  }

  /** Resolves after one attempt. Never rejects. */
  revokeEndedTokens = (): Promise<void> => {
    this.lastAttempt = this.lastAttempt.then(() => this.attemptRevocation());
    return this.lastAttempt;
  };

  private async attemptRevocation(): Promise<void> {
    clearTimeout(this.retryTimer);
    if (!this.options.network.isOnline()) {
      return;
    }
    try {
      await this.credentials.removeEndedTokens(token =>
        this.revokeToken(token),
      );
      this.failureCount = 0;
    } catch {
      this.failureCount += 1;
      if (this.unsubscribe) {
        this.retryTimer = setTimeout(
          this.revokeEndedTokens,
          getBackoffDelayMs(this.failureCount),
        );
      }
    }
  }

  private async revokeToken(token: string): Promise<void> {
    const {serverUrl, adapter} = this.options;
    try {
      await revokeSession(
        createApiClient({serverUrl, adapter, getToken: () => token}),
      );
    } catch (error) {
      if (getErrorCode(error) !== 'not_authenticated') {
        throw error;
      }
    }
  }
}
