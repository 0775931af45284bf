import type {AxiosAdapter} from 'axios';

import {type ApiClient, createApiClient} from '@/api/client';
import type {Ping, SocketMessage} from '@/api/types';
import type {KeyValueStorage, Services, Unsubscribe} from '@/types/services';

import {MapEditor} from '../edits/MapEditor';
import {PlaceEditor} from '../edits/PlaceEditor';
import {Emitter} from '../Emitter';
import {SyncEngine} from '../engine/SyncEngine';
import {LiveSocket, type SocketConnection} from '../LiveSocket';
import {PingOutbox} from '../pings/PingOutbox';
import {createScopedStorage} from '../storage';
import {getAccountKeyPrefix, getSyncKeyPrefix} from './CredentialStore';
import {LocalStore} from '../store/LocalStore';

export interface SessionOptions extends Pick<
  Services,
  'serverUrl' | 'storage' | 'secureStorage' | 'network'
> {
  defaultMapTitle: string;
  adapter?: AxiosAdapter;
  createSocket?: (url: string) => SocketConnection;
}

/** Everything that belongs to one sign-in. After `stop` it sends and stores nothing. */
export class Session {
  readonly client: ApiClient;
  /** For the account's preferences. Signing out clears it. */
  readonly storage: KeyValueStorage;
  readonly store: LocalStore;
  readonly maps: MapEditor;
  readonly places: PlaceEditor;
  readonly engine: SyncEngine;
  readonly pingOutbox: PingOutbox;

  private readonly abortController = new AbortController();
  private readonly incomingPings = new Emitter<Ping>();
  private readonly socket: LiveSocket;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly options: SessionOptions,
    readonly accountId: string,
    token: string,
    onExpired: () => void,
  ) {
    const {serverUrl, adapter, createSocket} = options;
    const {signal} = this.abortController;
    const syncStorage = createScopedStorage(
      options.storage,
      getSyncKeyPrefix(accountId),
      signal,
    );
    const onUnauthorized = () => {
      if (!signal.aborted) {
        onExpired();
      }
    };

    this.client = createApiClient({
      serverUrl,
      adapter,
      signal,
      getToken: () => token,
      onUnauthorized,
    });
    this.storage = createScopedStorage(
      options.storage,
      `${getAccountKeyPrefix(accountId)}app/`,
      signal,
    );
    this.store = new LocalStore(syncStorage);
    this.maps = new MapEditor(this.store, accountId, options.defaultMapTitle);
    this.places = new PlaceEditor(this.store, accountId, this.maps);
    this.engine = new SyncEngine(this, options.network);
    this.pingOutbox = new PingOutbox(this.client, this.store, syncStorage);
    this.socket = new LiveSocket({
      serverUrl,
      token,
      createSocket,
      onMessage: message => this.handleMessage(message),
      // A sync tells a revoked session (401) from a lost connection.
      onConnectionLost: this.engine.requestSync,
    });
  }

  /** Reports other members' pings as they arrive over the socket. */
  subscribeToPings = this.incomingPings.subscribe;

  start(): void {
    let previousUnsentCount = this.store.getUnsentCount();
    const syncNewEdits = () => {
      if (this.store.getUnsentCount() > previousUnsentCount) {
        this.engine.requestSync();
      }
      previousUnsentCount = this.store.getUnsentCount();
    };
    this.subscriptions = [
      this.store.subscribe(syncNewEdits),
      this.options.network.subscribe(this.reconnect),
    ];
    this.reconnect();
  }

  /** Reopens the socket and syncs. Call it when the app returns to the foreground. */
  reconnect = (): void => {
    if (
      this.options.network.isOnline() &&
      !this.abortController.signal.aborted
    ) {
      this.socket.connect();
    } else {
      this.socket.disconnect();
    }
    this.pingOutbox.retryNow();
    this.engine.requestSync();
  };

  stop(): void {
    this.abortController.abort();
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.socket.disconnect();
    this.engine.stop();
    this.pingOutbox.stop();
  }

  private handleMessage(message: SocketMessage): void {
    if (message.type === 'pingSent') {
      this.store.addPing(message.ping);
      if (message.ping.senderId !== this.accountId) {
        this.incomingPings.emit(message.ping);
      }
    }
    this.engine.requestSync();
  }
}
