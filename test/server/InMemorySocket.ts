import {EventEmitter} from 'node:events';

import type {SocketMessage} from '@/api/types';
import type {SocketConnection} from '@/sync';

import type {Database} from './Database';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const ABNORMAL_CLOSE_CODE = 1006;

/** Both ends of one WebSocket. It signals whatever changed for its user since it last looked. */
export class InMemorySocket implements SocketConnection {
  isClosed = false;

  private readonly events = new EventEmitter();
  private token: string | undefined;
  private mapStates = new Map<string, string>();
  private knownPingIds = new Set<string>();

  constructor(
    readonly url: string,
    private readonly database: Database,
  ) {}

  addEventListener: SocketConnection['addEventListener'] = (type, listener) => {
    this.events.on(type, listener);
  };

  send(text: string): void {
    const {token} = JSON.parse(text);
    const user = this.database.getSessionUser(token);
    if (!user) {
      this.closeFromServer(UNAUTHORIZED_CLOSE_CODE);
      return;
    }
    this.token = token;
    this.collectMessages(user.id);
    this.deliver({type: 'ready'});
  }

  close(): void {
    this.isClosed = true;
  }

  openFromServer(): void {
    this.emitLater('open', {});
  }

  closeFromServer(code = ABNORMAL_CLOSE_CODE): void {
    this.close();
    this.emitLater('close', {code});
  }

  signalChanges(): void {
    if (this.token === undefined) {
      return;
    }
    const user = this.database.getSessionUser(this.token);
    if (user) {
      this.collectMessages(user.id).forEach(message => this.deliver(message));
    } else {
      this.closeFromServer(UNAUTHORIZED_CLOSE_CODE);
    }
  }

  private collectMessages(userId: string): SocketMessage[] {
    const mapStates = new Map(
      this.database
        .describeMaps(userId)
        .map(map => [map.id, `${map.revision}/${map.sortIndex}`]),
    );
    const changedMapIds = [
      ...new Set([...mapStates.keys(), ...this.mapStates.keys()]),
    ].filter(mapId => mapStates.get(mapId) !== this.mapStates.get(mapId));
    const newPings = [...this.database.pings.values()].filter(
      ping => mapStates.has(ping.mapId) && !this.knownPingIds.has(ping.id),
    );
    this.mapStates = mapStates;
    this.knownPingIds = new Set(this.database.pings.keys());
    return [
      ...newPings.map(ping => ({type: 'pingSent' as const, ping})),
      ...changedMapIds.map(mapId => ({type: 'mapChanged' as const, mapId})),
    ];
  }

  private deliver(message: SocketMessage): void {
    this.emitLater('message', {data: JSON.stringify(message)});
  }

  private emitLater(type: string, event: object): void {
    void Promise.resolve().then(() => this.events.emit(type, event));
  }
}
