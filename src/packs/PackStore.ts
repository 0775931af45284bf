import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';

import type {EventMap} from '@/api/events';
import {Emitter} from '@/sync/Emitter';
import {createScopedStorage, readJson, writeJson} from '@/sync/storage';
import type {KeyValueStorage} from '@/types/services';

import type {InstalledPack, OfflinePack, PackProgress} from './types';

// Raise the format version, and migrate the old keys, when OfflinePack changes.
const STORAGE_PREFIX = 'packs/v1/';

const NO_PROGRESS = {bytesDone: 0, unpackedPercent: null, failure: null};

/** The state of every pack on this device. Each change is one durable write. */
export class PackStore {
  private readonly storage: KeyValueStorage;
  private readonly emitter = new Emitter();
  private packs: OfflinePack[] = [];
  private installedPacks: InstalledPack[] = [];

  constructor(deviceStorage: KeyValueStorage) {
    this.storage = createScopedStorage(deviceStorage, STORAGE_PREFIX);
    this.setPacks(
      this.storage
        .getKeys()
        .flatMap(key => readJson<OfflinePack>(this.storage, key) ?? []),
    );
  }

  subscribe = this.emitter.subscribe;

  /** Ordered by start date. */
  getPacks = (): OfflinePack[] => this.packs;

  /** Keeps its identity while downloads progress. */
  getInstalledPacks = (): InstalledPack[] => this.installedPacks;

  getPack(eventId: string): OfflinePack | undefined {
    return this.packs.find(pack => pack.event.id === eventId);
  }

  markQueued(event: EventMap): void {
    const {bytesDone = 0, installed = null} = this.getPack(event.id) ?? {};
    this.savePack({
      ...NO_PROGRESS,
      event,
      state: 'queued',
      bytesDone,
      installed,
    });
  }

  markInstalled(event: EventMap, installed: InstalledPack): void {
    const isStale = event.version > installed.manifest.event.version;
    const state = isStale ? 'stale' : 'ready';
    this.savePack({...NO_PROGRESS, event, state, installed});
  }

  updatePack(eventId: string, changes: PackProgress): void {
    const pack = this.getPack(eventId);
    if (!pack) {
      return;
    }
    const updatedPack = {...pack, ...changes};
    try {
      this.savePack(updatedPack);
    } catch {
      // A full disk must still be reported. The stored state resumes at the next start.
      this.setPacks([...this.getOtherPacks(eventId), updatedPack]);
    }
  }

  /** A pack whose event is not in `events` is left as it is. */
  applyCatalog(events: EventMap[]): void {
    for (const event of events) {
      const pack = this.getPack(event.id);
      if (pack && event.version >= pack.event.version) {
        const isOutdated =
          pack.state === 'ready' && event.version > pack.event.version;
        this.savePack({
          ...pack,
          event,
          state: isOutdated ? 'stale' : pack.state,
        });
      }
    }
  }

  deletePack(eventId: string): void {
    this.storage.remove(eventId);
    this.setPacks(this.getOtherPacks(eventId));
  }

  private savePack(pack: OfflinePack): void {
    writeJson(this.storage, pack.event.id, pack);
    this.setPacks([...this.getOtherPacks(pack.event.id), pack]);
  }

  private getOtherPacks(eventId: string): OfflinePack[] {
    return this.packs.filter(pack => pack.event.id !== eventId);
  }

  private setPacks(packs: OfflinePack[]): void {
    this.packs = sortBy(packs, ['event.startsAt', 'event.id']);
    const installedPacks = this.packs.flatMap(pack => pack.installed ?? []);
    if (xor(installedPacks, this.installedPacks).length > 0) {
      this.installedPacks = installedPacks;
    }
    this.emitter.emit();
  }
}
