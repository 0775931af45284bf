import type {EventMap} from '@/api/events';
import {PackInstaller, PackStore} from '@/packs';

import {FakeFileSystem} from '../fakes/FakeFileSystem';
import {FakeNetwork} from '../fakes/FakeNetwork';
import {createFakeStorage} from '../fakes/fakeStorage';
import {InMemoryServer} from '../server/InMemoryServer';
import {EventCatalog} from '../server/routes/events';

/** The pack layer of one phone, without screens. Jest's fake timers must be on. */
export class PackDevice {
  readonly server = new InMemoryServer();
  readonly catalog = new EventCatalog();
  readonly fileSystem = new FakeFileSystem();
  readonly network = new FakeNetwork();
  readonly storage = createFakeStorage();
  store = new PackStore(this.storage);
  installer = this.startInstaller();

  constructor() {
    this.server.addRoutes(this.catalog.routes);
    this.fileSystem.downloadHandler = this.catalog.handleDownload;
  }

  /** The default event's pack. */
  get pack() {
    return this.store.getPack('event-1');
  }

  async download(event: EventMap): Promise<void> {
    this.installer.download(event);
    await this.waitUntilIdle();
  }

  /** Keeps only what was stored, as a force-quit does. */
  async restart(): Promise<void> {
    this.installer.stop();
    this.store = new PackStore(this.storage);
    this.installer = this.startInstaller();
    await this.waitUntilIdle();
  }

  waitUntilIdle(): Promise<void> {
    return jest.advanceTimersByTimeAsync(0);
  }

  private startInstaller(): PackInstaller {
    const {server, store, fileSystem, network} = this;
    const client = server.createClient(server.addUser());
    const installer = new PackInstaller({store, client, fileSystem, network});
    void installer.start();
    return installer;
  }
}
