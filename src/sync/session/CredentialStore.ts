import type {Account, Credentials} from '@/api/types';
import type {KeyValueStorage, SecureStorage} from '@/types/services';

import {type Migration, runMigrations} from '../migrations';
import {createScopedStorage, readJson, writeJson} from '../storage';
import {isQueueKey} from '../store/LocalStore';

const MIGRATIONS: Migration[] = [];
const RECORD_KEY = 'record';

interface SessionRecord {
  current?: {account: Account; tokenKey: string};
  /** The secure storage keys of tokens that the server has yet to revoke. */
  endedTokenKeys: string[];
  /** Set while a signed-out account's data is being removed. */
  accountIdToClear?: string;
  /** Whether that removal skips the edit queue. */
  keepsQueue?: boolean;
}

export const getAccountKeyPrefix = (accountId: string) =>
  `account/${accountId}/`;

export const getSyncKeyPrefix = (accountId: string) =>
  `${getAccountKeyPrefix(accountId)}sync/`;

/**
 * Tokens are in secure storage, and one record in ordinary storage says what
 * each is for. The Keychain outlives an uninstall but the record does not, so
 * an earlier install's token is never read, and the next sign-in overwrites it.
 */
export class CredentialStore {
  private readonly recordStorage: KeyValueStorage;
  private record: SessionRecord;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly secureStorage: SecureStorage,
  ) {
    this.recordStorage = createScopedStorage(storage, 'session/');
    runMigrations(this.recordStorage, MIGRATIONS);
    this.record = readJson<SessionRecord>(this.recordStorage, RECORD_KEY) ?? {
      endedTokenKeys: [],
    };
    this.finishClearingAccount();
  }

  getAccount(): Account | undefined {
    return this.record.current?.account;
  }

  async readToken(): Promise<string | undefined> {
    const {current} = this.record;
    return current && this.secureStorage.get(current.tokenKey);
  }

  async save({token, user}: Credentials): Promise<void> {
    const tokenKey = this.findFreeTokenKey();
    // The key may be the current one, and must never pair with the wrong account.
    this.updateRecord({current: undefined});
    await this.secureStorage.set(tokenKey, token);
    this.updateRecord({current: {account: user, tokenKey}});
  }

  setAccount(account: Account): void {
    const {current} = this.record;
    this.updateRecord({current: current && {...current, account}});
  }

  endSession({keepsQueue}: {keepsQueue: boolean}): void {
    const {current, endedTokenKeys} = this.record;
    if (current) {
      this.updateRecord({
        current: undefined,
        endedTokenKeys: [...endedTokenKeys, current.tokenKey],
        accountIdToClear: current.account.id,
        keepsQueue,
      });
      this.finishClearingAccount();
    }
  }

  clearAccount(accountId: string): void {
    this.updateRecord({accountIdToClear: accountId, keepsQueue: false});
    this.finishClearingAccount();
  }

  /** Removes each ended session's token once `revokeToken` resolves for it. */
  async removeEndedTokens(
    revokeToken: (token: string) => Promise<void>,
  ): Promise<void> {
    for (const tokenKey of this.record.endedTokenKeys) {
      const token = await this.secureStorage.get(tokenKey);
      if (token) {
        await revokeToken(token);
        await this.secureStorage.remove(tokenKey);
      }
      this.updateRecord({
        endedTokenKeys: this.record.endedTokenKeys.filter(
          key => key !== tokenKey,
        ),
      });
    }
  }

  private findFreeTokenKey(): string {
    let index = 0;
    while (this.record.endedTokenKeys.includes(`sessionToken${index}`)) {
      index += 1;
    }
    return `sessionToken${index}`;
  }

  private finishClearingAccount(): void {
    const {accountIdToClear, keepsQueue} = this.record;
    if (accountIdToClear) {
      const syncPrefix = getSyncKeyPrefix(accountIdToClear);
      const isKept = (key: string) =>
        keepsQueue &&
        key.startsWith(syncPrefix) &&
        isQueueKey(key.slice(syncPrefix.length));
      this.storage
        .getKeys()
        .filter(
          key =>
            key.startsWith(getAccountKeyPrefix(accountIdToClear)) &&
            !isKept(key),
        )
        .forEach(key => this.storage.remove(key));
      this.updateRecord({accountIdToClear: undefined});
    }
  }

  private updateRecord(changes: Partial<SessionRecord>): void {
    const record = {...this.record, ...changes};
    writeJson(this.recordStorage, RECORD_KEY, record);
    this.record = record;
  }
}
