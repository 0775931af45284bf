import {type AxiosAdapter, AxiosError} from 'axios';

import {type ApiClient, createApiClient} from '@/api/client';
import type {Account, Credentials, Ping, Place} from '@/api/types';

import {buildPing, buildPlace} from '../factories';
import {Database, type StoredInvite, type StoredMap} from './Database';
import {Faults} from './Faults';
import type {Routes} from './http';
import {InMemorySocket} from './InMemorySocket';
import {dispatchRequest, parseRequest, type RecordedRequest} from './router';
import {accountRoutes} from './routes/accounts';
import {geodataRoutes} from './routes/geodata';
import {guideRoutes} from './routes/guides';
import {inviteRoutes} from './routes/invites';
import {mapRoutes} from './routes/maps';
import {pingRoutes} from './routes/pings';
import {placeRoutes} from './routes/places';
import {
  insertInvite,
  insertMap,
  insertMembership,
  insertSession,
  insertUser,
} from './writes';

/** The backend's routes, without timers or I/O. The contract suite keeps it faithful. */
export class InMemoryServer {
  readonly serverUrl = 'https://squarely.test';
  readonly database = new Database();
  readonly faults = new Faults();
  /** Every request that reached the server, oldest first. */
  requests: RecordedRequest[] = [];

  private routes: Routes = {
    ...accountRoutes,
    ...mapRoutes,
    ...placeRoutes,
    ...guideRoutes,
    ...inviteRoutes,
    ...pingRoutes,
    ...geodataRoutes,
  };
  private readonly sockets: InMemorySocket[] = [];
  private isReachable = true;

  adapter: AxiosAdapter = async config => {
    const networkError = new AxiosError(
      'Network Error',
      AxiosError.ERR_NETWORK,
      config,
    );
    if (!this.isReachable) {
      throw networkError;
    }
    const request = parseRequest(config, this.routes);
    this.requests.push(request);
    const handleRequest = () => {
      const {status, body, headers} = dispatchRequest(
        request,
        this.routes,
        this.database,
      );
      if (config.method !== 'get') {
        this.signalChanges();
      }
      return {status, headers, body: JSON.stringify(body)};
    };
    const fault = this.faults.takeNext(request.route);
    const reply = fault ? await fault(handleRequest) : handleRequest();
    if (!reply) {
      throw networkError;
    }
    const response = {
      status: reply.status,
      statusText: '',
      data: reply.body,
      headers: reply.headers ?? {},
      config,
    };
    if (response.status >= 400) {
      throw new AxiosError(
        `Status ${response.status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };

  createSocket = (url: string): InMemorySocket => {
    const socket = new InMemorySocket(url, this.database);
    this.sockets.push(socket);
    if (this.isReachable) {
      socket.openFromServer();
    } else {
      socket.closeFromServer();
    }
    return socket;
  };

  /** Adds routes, or replaces those with the same key. */
  addRoutes(routes: Routes): void {
    this.routes = {...this.routes, ...routes};
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable) {
      this.getOpenSockets().forEach(socket => socket.closeFromServer());
    }
  }

  getOpenSockets(): InMemorySocket[] {
    return this.sockets.filter(socket => !socket.isClosed);
  }

  getRequests(route: string): RecordedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  /** Tells open sockets about a direct change to `database`. */
  signalChanges(): void {
    this.getOpenSockets().forEach(socket => socket.signalChanges());
  }

  createCredentials(user: Account): Credentials {
    return insertSession(this.database, user);
  }

  /** A client with its own session, for acting as another person or device. */
  createClient(user: Account): ApiClient {
    const {token} = this.createCredentials(user);
    return createApiClient({
      serverUrl: this.serverUrl,
      adapter: this.adapter,
      getToken: () => token,
    });
  }

  addUser(fields: Partial<Account> = {}): Account {
    return insertUser(this.database, fields);
  }

  addMap(owner: Account, fields: Partial<StoredMap> = {}): StoredMap {
    const map = insertMap(this.database, owner.id, fields);
    this.signalChanges();
    return map;
  }

  addMember(map: StoredMap, user: Account): void {
    map.kind = 'shared';
    insertMembership(this.database, map.id, user.id);
    this.signalChanges();
  }

  addPlace(map: StoredMap, fields: Partial<Place> = {}): Place {
    const place = buildPlace({mapId: map.id, ownerId: map.ownerId, ...fields});
    this.database.places.set(place.id, place);
    this.signalChanges();
    return place;
  }

  addInvite(map: StoredMap, fields: Partial<StoredInvite> = {}): StoredInvite {
    map.kind = 'shared';
    return insertInvite(this.database, map.id, fields);
  }

  addPing(map: StoredMap, sender: Account, fields: Partial<Ping> = {}): Ping {
    const ping = buildPing({
      mapId: map.id,
      senderId: sender.id,
      senderName: sender.displayName,
      ...fields,
    });
    this.database.pings.set(ping.id, ping);
    this.signalChanges();
    return ping;
  }
}
