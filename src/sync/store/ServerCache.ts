import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import union from 'lodash/union';

import type {MapContent, Member, Ping, Place, PlaceMap} from '@/api/types';
import type {KeyValueStorage} from '@/types/services';

import {readJson, writeJson} from '../storage';

// The revision is first, so an interrupted removal cannot leave it without content.
const MAP_KEY_PREFIXES = ['revision', 'map', 'places', 'members'];

/** The last known server state. Each key is parsed on first use. */
export class ServerCache {
  private readonly values = new Map<string, unknown>();

  constructor(private readonly storage: KeyValueStorage) {}

  hasPulled(): boolean {
    return this.read<boolean>('hasPulled') ?? false;
  }

  getMapIds(): string[] {
    return this.read<string[]>('mapIds') ?? [];
  }

  getMap(mapId: string): PlaceMap | undefined {
    return this.read(`map/${mapId}`);
  }

  /** The revision of the cached content, which can trail the map's own. */
  getRevision(mapId: string): string | undefined {
    return this.read(`revision/${mapId}`);
  }

  getPlaces(mapId: string): Place[] {
    return this.read<Place[]>(`places/${mapId}`) ?? [];
  }

  getMembers(mapId: string): Member[] {
    return this.read<Member[]>(`members/${mapId}`) ?? [];
  }

  getPings(): Ping[] {
    return this.read<Ping[]>('pings') ?? [];
  }

  resolveMapId(mapId: string): string {
    return this.read<string>(`alias/${mapId}`) ?? mapId;
  }

  markPulled(): void {
    this.write('hasPulled', true);
  }

  setAlias(localMapId: string, serverMapId: string): void {
    this.write(`alias/${localMapId}`, serverMapId);
  }

  addMap(map: PlaceMap): void {
    this.write('mapIds', union(this.getMapIds(), [map.id]));
    this.write(`map/${map.id}`, map);
  }

  /** Replaces the map list, and removes everything cached for other maps. */
  setMaps(maps: PlaceMap[]): void {
    const mapIds = maps.map(map => map.id);
    for (const mapId of difference(this.getMapIds(), mapIds)) {
      MAP_KEY_PREFIXES.forEach(prefix => this.remove(`${prefix}/${mapId}`));
      this.setPings(mapId, []);
    }
    this.write('mapIds', mapIds);
    maps.forEach(map => this.write(`map/${map.id}`, map));
  }

  setContent(mapId: string, content: MapContent, pings: Ping[]): void {
    this.write(
      `places/${mapId}`,
      reuseEqualPlaces(this.getPlaces(mapId), content.places),
    );
    this.write(`members/${mapId}`, content.members);
    this.setPings(mapId, pings);
    // Written last, so that an interrupted update is fetched again.
    this.write(`revision/${mapId}`, content.revision);
  }

  setPings(mapId: string, pings: Ping[]): void {
    const otherPings = this.getPings().filter(ping => ping.mapId !== mapId);
    this.write('pings', [...otherPings, ...pings]);
  }

  private read<Value>(key: string): Value | undefined {
    if (!this.values.has(key)) {
      this.values.set(key, readJson(this.storage, key));
    }
    return this.values.get(key) as Value | undefined;
  }

  private write(key: string, value: unknown): void {
    if (!isEqual(this.read(key), value)) {
      writeJson(this.storage, key, value);
      this.values.set(key, value);
    }
  }

  private remove(key: string): void {
    this.storage.remove(key);
    this.values.delete(key);
  }
}

/** Keeps the identity of unchanged places, so that their rows do not re-render. */
function reuseEqualPlaces(oldPlaces: Place[], newPlaces: Place[]): Place[] {
  const oldPlacesById = new Map(oldPlaces.map(place => [place.id, place]));
  return newPlaces.map(place => {
    const oldPlace = oldPlacesById.get(place.id);
    return oldPlace && isEqual(oldPlace, place) ? oldPlace : place;
  });
}
