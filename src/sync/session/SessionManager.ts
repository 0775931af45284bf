import isEqual from 'lodash/isEqual';

import {
  deleteAccount,
  fetchAccount,
  type MapTransfer,
  updateAccount,
} from '@/api/accounts';
import {ApiError} from '@/api/ApiError';
import {type ApiClient, createApiClient} from '@/api/client';
import type {Account, Credentials} from '@/api/types';

import {Emitter} from '../Emitter';
import {CredentialStore} from './CredentialStore';
import {Session, type SessionOptions} from './Session';
import {TokenRevoker} from './TokenRevoker';

export type SessionState =
  | {status: 'restoring'}
  /** `expiredAccount` is set when the session ended without a sign-out. */
  | {status: 'signedOut'; expiredAccount?: Account}
  | {status: 'signedIn'; account: Account; session: Session};

export class SessionManager {
  /** Carries no token: for signing in and for public routes. */
  readonly publicClient: ApiClient;

  private readonly changes = new Emitter();
  private readonly credentials: CredentialStore;
  private readonly revoker: TokenRevoker;
  private state: SessionState = {status: 'restoring'};

  constructor(private readonly options: SessionOptions) {
    const {serverUrl, adapter, storage, secureStorage} = options;
    this.publicClient = createApiClient({serverUrl, adapter});
    this.credentials = new CredentialStore(storage, secureStorage);
    this.revoker = new TokenRevoker(options, this.credentials);
  }

  subscribe = this.changes.subscribe;

  getState = (): SessionState => this.state;

  /** Restores the stored session, without waiting for the network. */
  async start(): Promise<void> {
    const initialState = this.state;
    this.revoker.start();
    const account = this.credentials.getAccount();
    // An unreadable Keychain or Keystore entry needs a new sign-in, like a missing one.
    const token = await this.credentials.readToken().catch(() => undefined);
    if (this.state !== initialState) {
      return;
    }
    if (account && token) {
      this.openSession(account, token);
      void this.refreshAccount();
    } else {
      this.setState({status: 'signedOut', expiredAccount: account});
    }
  }

  /** Releases the socket and all timers. The stored session is kept. */
  stop(): void {
    this.revoker.stop();
    this.getSession()?.stop();
    this.setState({status: 'restoring'});
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.credentials.save(credentials);
    this.openSession(credentials.user, credentials.token);
  }

  /** Takes effect at once. Resolves after the first attempt to revoke the token. */
  signOut(): Promise<void> {
    return this.endSession(undefined);
  }

  async updateDisplayName(displayName: string): Promise<void> {
    const session = this.requireSession();
    this.setAccount(
      session,
      await updateAccount(session.client, {displayName}),
    );
  }

  /** Picks up changes made elsewhere. On failure the stored account stays in use. */
  async refreshAccount(): Promise<void> {
    const {state} = this;
    if (state.status === 'signedIn' && this.options.network.isOnline()) {
      const account = await fetchAccount(state.session.client).catch(
        () => undefined,
      );
      if (account && this.state === state) {
        this.setAccount(state.session, account);
      }
    }
  }

  async deleteAccount(transfers: MapTransfer[]): Promise<void> {
    const {accountId} = this.requireSession();
    const {serverUrl, adapter} = this.options;
    const token = await this.credentials.readToken();
    // The server closes the socket before it replies, which aborts the session's own client.
    await deleteAccount(
      createApiClient({serverUrl, adapter, getToken: () => token}),
      {transfers},
    );
    void this.signOut();
    this.credentials.clearAccount(accountId);
  }

  private getSession(): Session | undefined {
    return this.state.status === 'signedIn' ? this.state.session : undefined;
  }

  private requireSession(): Session {
    const session = this.getSession();
    if (!session) {
      throw new ApiError(
        'not_authenticated',
        `Session status is ${this.state.status}.`,
      );
    }
    return session;
  }

  private openSession(account: Account, token: string): void {
    this.getSession()?.stop();
    const session = new Session(this.options, account.id, token, () =>
      this.endSession(this.credentials.getAccount()),
    );
    session.start();
    this.setState({status: 'signedIn', account, session});
  }

  private endSession(expiredAccount: Account | undefined): Promise<void> {
    const session = this.getSession();
    const hasUnsentEdits = (session?.store.getUnsentCount() ?? 0) > 0;
    session?.stop();
    // A 401 can mean that the account was deleted, so the cache is never kept.
    this.credentials.endSession({
      keepsQueue: expiredAccount !== undefined && hasUnsentEdits,
    });
    this.setState({status: 'signedOut', expiredAccount});
    return this.revoker.revokeEndedTokens();
  }

  private setAccount(session: Session, account: Account): void {
    if (
      session === this.getSession() &&
      !isEqual(account, this.credentials.getAccount())
    ) {
      this.credentials.setAccount(account);
      this.setState({status: 'signedIn', account, session});
    }
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.changes.emit();
  }
}
