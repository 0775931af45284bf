import type {Credentials} from '@/api/types';
import {type Session, SessionManager, type SyncNotice} from '@/sync';

import {connectThroughNetwork, type Transport} from './transport';
import {FakeNetwork} from '../fakes/FakeNetwork';
import {createFakeSecureStorage, createFakeStorage} from '../fakes/fakeStorage';

const runningManagers = new Set<SessionManager>();

export function stopAllDevices(): void {
  runningManagers.forEach(manager => manager.stop());
  runningManagers.clear();
}

afterEach(stopAllDevices);

/** One phone's storage and network, running the sync layer without any screen. */
export class TestDevice {
  readonly storage = createFakeStorage();
  readonly secureStorage = createFakeSecureStorage();
  readonly network = new FakeNetwork();
  readonly notices: SyncNotice[] = [];
  manager: SessionManager;

  constructor(private readonly transport: Transport) {
    this.manager = this.createManager();
  }

  /** A signed-in device that has finished its first pull. */
  static async start(
    transport: Transport,
    credentials: Credentials,
  ): Promise<TestDevice> {
    const device = new TestDevice(transport);
    await device.manager.start();
    await device.signIn(credentials);
    return device;
  }

  get session(): Session {
    const state = this.manager.getState();
    if (state.status !== 'signedIn') {
      throw new Error(`Expected status signedIn, got ${state.status}.`);
    }
    return state.session;
  }

  get store() {
    return this.session.store;
  }

  get maps() {
    return this.session.maps;
  }

  get places() {
    return this.session.places;
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.manager.signIn(credentials);
    await this.sync();
  }

  /** Kills the app and starts it again on the same storage. */
  async restart(): Promise<void> {
    this.manager.stop();
    this.manager = this.createManager();
    await this.manager.start();
  }

  /** Resolves when no cycle is left running, to whether the last one succeeded. */
  async sync(): Promise<boolean> {
    const {engine} = this.session;
    let hasSucceeded = await engine.syncNow();
    while (hasSucceeded && engine.getStatus() === 'syncing') {
      hasSucceeded = await engine.syncNow();
    }
    return hasSucceeded;
  }

  goOffline(): void {
    this.network.setOnline(false);
  }

  goOnline(): Promise<boolean> {
    this.network.setOnline(true);
    return this.sync();
  }

  /** Place names, sorted, by map title. */
  getPlaceNames(): Record<string, string[]> {
    const getNames = (mapId: string) =>
      this.store
        .getPlaces(mapId)
        .map(place => place.name)
        .sort();
    return Object.fromEntries(
      this.store.getMaps().map(map => [map.title, getNames(map.id)]),
    );
  }

  /** Every key and value in ordinary storage. */
  dumpStorage(): string {
    return this.storage
      .getKeys()
      .map(key => `${key}=${this.storage.get(key)}`)
      .join('\n');
  }

  private createManager(): SessionManager {
    const {storage, secureStorage, network} = this;
    const manager = new SessionManager({
      ...connectThroughNetwork(this.transport, network),
      storage,
      secureStorage,
      network,
      defaultMapTitle: 'My places',
    });
    const recordNotice = (notice: SyncNotice) => this.notices.push(notice);
    manager.subscribe(() => {
      const state = manager.getState();
      if (state.status === 'signedIn') {
        state.session.engine.subscribeToNotices(recordNotice);
      }
    });
    runningManagers.add(manager);
    return manager;
  }
}
