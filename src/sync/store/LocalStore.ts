import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';

import type {MapContent, Member, Ping, Place, PlaceMap} from '@/api/types';
import type {KeyValueStorage} from '@/types/services';

import {Emitter} from '../Emitter';
import {type Migration, runMigrations} from '../migrations';
import {type Edit, isMapEdit, isPlaceEdit, replaceMapIds} from './edit';
import {EditQueue} from './EditQueue';
import {OptimisticView} from './OptimisticView';
import {ServerCache} from './ServerCache';

const MIGRATIONS: Migration[] = [];

/** Whether sending the queued edits needs the storage key `key`. */
export function isQueueKey(key: string): boolean {
  return /^(formatVersion$|queueCursor$|queue\/|alias\/)/.test(key);
}

export interface PulledContent {
  mapId: string;
  content: MapContent;
  pings: Ping[];
}

export interface PullResult {
  maps: PlaceMap[];
  contents: PulledContent[];
  /** Whether `contents` covers every map whose revision changed. */
  isComplete: boolean;
}

/**
 * One account's maps, places and pings. A getter returns the same reference
 * until its value changes, as `useSyncExternalStore` requires.
 */
export class LocalStore {
  private readonly changes = new Emitter();
  private readonly results = new Map<
    string,
    {version: number; value: unknown}
  >();
  private readonly cache: ServerCache;
  private readonly queue: EditQueue;
  private view: OptimisticView;
  private version = 0;

  constructor(storage: KeyValueStorage) {
    runMigrations(storage, MIGRATIONS);
    this.cache = new ServerCache(storage);
    this.queue = new EditQueue(storage);
    this.view = new OptimisticView(this.cache, this.getQueuedEdits());
  }

  subscribe = this.changes.subscribe;

  hasPulled = (): boolean => this.cache.hasPulled();

  /** The server's id for a default map that was merged into an existing one. */
  resolveMapId = (mapId: string): string => this.cache.resolveMapId(mapId);

  getMaps = (): PlaceMap[] =>
    this.memoize('maps', () =>
      this.view.getMapIds().flatMap(mapId => this.getMap(mapId) ?? []),
    );

  getMap = (mapId: string): PlaceMap | undefined =>
    this.memoize(`map/${mapId}`, () =>
      this.view.getMap(this.resolveMapId(mapId)),
    );

  getPlaces = (mapId: string): Place[] =>
    this.memoize(`places/${mapId}`, () =>
      this.view.getPlaces(this.resolveMapId(mapId)),
    );

  getPlace = (placeId: string): Place | undefined =>
    this.memoize(`place/${placeId}`, () => this.view.getPlace(placeId));

  // An interrupted pull can leave a moved place in both of its maps.
  getAllPlaces = (): Place[] =>
    this.memoize('allPlaces', () =>
      uniqBy(
        this.getMaps().flatMap(map => this.getPlaces(map.id)),
        place => place.id,
      ),
    );

  getMembers = (mapId: string): Member[] =>
    this.memoize(`members/${mapId}`, () =>
      this.cache.getMembers(this.resolveMapId(mapId)),
    );

  /** The pings of every map. Filter them with `isPingActive`. */
  getPings = (): Ping[] => this.memoize('pings', () => this.view.getPings());

  getUnsentCount = (): number => this.queue.getUnsentCount();

  /** The ids of the maps and places that have an unsent edit. */
  getUnsyncedIds = (): ReadonlySet<string> =>
    this.memoize(
      'unsyncedIds',
      () => collectRecordIds(this.getUnsentEdits()),
      areSetsEqual,
    );

  getRevision(mapId: string): string | undefined {
    return this.cache.getRevision(mapId);
  }

  /** Unsent edits, preceded by the sent ones that no pull reflects yet. */
  getQueuedEdits(): Edit[] {
    return this.queue
      .getAll()
      .map(edit => replaceMapIds(edit, this.resolveMapId));
  }

  getUnsentEdits(): Edit[] {
    return this.queue
      .getUnsent()
      .map(edit => replaceMapIds(edit, this.resolveMapId));
  }

  enqueue(edits: Edit[]): void {
    if (edits.length > 0) {
      this.queue.commit(edits, 0);
      edits.forEach(edit => this.view.applyEdit(edit));
      this.publishChange();
    }
  }

  /** Marks the oldest `count` unsent edits as sent and queues their replacements, atomically. */
  markSent(count: number, replacementEdits: Edit[] = []): void {
    this.queue.commit(replacementEdits, count);
    if (replacementEdits.length > 0) {
      this.rebuildView();
    }
    this.publishChange();
  }

  /** Records the server's reply to the creation of the map `requestedMapId`. */
  addCreatedMap(requestedMapId: string, map: PlaceMap): void {
    this.cache.addMap(map);
    if (map.id !== requestedMapId) {
      this.cache.setAlias(requestedMapId, map.id);
      this.rebuildView();
    }
    this.publishChange();
  }

  /** Shows `ping` ahead of the next pull, replacing its sender's previous one. */
  addPing(ping: Ping): void {
    const otherPings = this.cache
      .getPings()
      .filter(
        ({mapId, senderId}) =>
          mapId === ping.mapId && senderId !== ping.senderId,
      );
    if (this.getMap(ping.mapId)) {
      this.cache.setPings(ping.mapId, [...otherPings, ping]);
      this.publishChange();
    }
  }

  applyPull({maps, contents, isComplete}: PullResult): void {
    this.cache.setMaps(maps);
    contents.forEach(({mapId, content, pings}) =>
      this.cache.setContent(mapId, content, pings),
    );
    const reflectsSentEdits = isComplete && this.queue.getSentCount() > 0;
    if (reflectsSentEdits) {
      this.queue.removeSent();
    }
    if (isComplete) {
      this.cache.markPulled();
    }
    if (reflectsSentEdits || contents.length > 0) {
      this.rebuildView();
    }
    this.publishChange();
  }

  private rebuildView(): void {
    this.view = this.view.rebuild(this.getQueuedEdits());
  }

  private publishChange(): void {
    this.version += 1;
    this.changes.emit();
  }

  private memoize<Value>(
    key: string,
    compute: () => Value,
    areEqual: (a: Value, b: Value) => boolean = isEqual,
  ): Value {
    const previous = this.results.get(key) as
      {version: number; value: Value} | undefined;
    if (previous?.version === this.version) {
      return previous.value;
    }
    const computed = compute();
    const value =
      previous && areEqual(previous.value, computed)
        ? previous.value
        : computed;
    this.results.set(key, {version: this.version, value});
    return value;
  }
}

function collectRecordIds(edits: Edit[]): Set<string> {
  return new Set([
    ...edits.filter(isMapEdit).map(edit => edit.map.id),
    ...edits.filter(isPlaceEdit).map(edit => edit.place.id),
  ]);
}

// lodash compares sets in quadratic time.
function areSetsEqual(a: Set<string>, b: Set<string>): boolean {
  return a.size === b.size && Array.from(a).every(id => b.has(id));
}
