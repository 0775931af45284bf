import union from 'lodash/union';

import type {Ping, Place, PlaceMap} from '@/api/types';

import {
  applyMapEdit,
  applyPlaceEdit,
  type Edit,
  isMapEdit,
  isPlaceEdit,
  type MapEdit,
  type PlaceEdit,
} from './edit';
import type {ServerCache} from './ServerCache';

type PlacesById = Map<string, Place>;

/** The cached server state with the queue applied. Maps load on first use. */
export class OptimisticView {
  private readonly mapEdits: MapEdit[] = [];
  private readonly placeEdits: PlaceEdit[] = [];
  private readonly mapIdsWithPlaceEdits = new Set<string>();
  private readonly cancelledPingIds = new Set<string>();
  private readonly loadedPlaces = new Map<string, PlacesById>();
  private orderedMapIds: string[] = [];

  constructor(
    private readonly cache: ServerCache,
    edits: Edit[],
  ) {
    edits.forEach(edit => this.applyEdit(edit));
  }

  applyEdit(edit: Edit): void {
    if (isPlaceEdit(edit)) {
      this.addPlaceEdit(edit);
    } else if (isMapEdit(edit)) {
      this.mapEdits.push(edit);
    } else if (edit.type === 'reorderMaps') {
      this.orderedMapIds = union(edit.mapIds, this.orderedMapIds);
    } else {
      this.cancelledPingIds.add(edit.pingId);
    }
  }

  /** In display order. Includes deleted maps, for which `getMap` is undefined. */
  getMapIds(): string[] {
    return union(
      this.orderedMapIds,
      this.cache.getMapIds(),
      this.mapEdits.map(edit => edit.map.id),
    );
  }

  getMap(mapId: string): PlaceMap | undefined {
    const map = this.mapEdits
      .filter(edit => edit.map.id === mapId)
      .reduce(applyMapEdit, this.cache.getMap(mapId));
    return map && this.mapIdsWithPlaceEdits.has(mapId)
      ? {...map, placeCount: this.loadPlaces(mapId).size}
      : map;
  }

  getPlaces(mapId: string): Place[] {
    return this.getMap(mapId)
      ? Array.from(this.loadPlaces(mapId).values())
      : [];
  }

  getPlace(placeId: string): Place | undefined {
    return (
      this.findPlace(placeId, this.getLoadedMapIds()) ??
      this.findPlace(placeId, this.getMapIds())
    );
  }

  getPings(): Ping[] {
    return this.cache
      .getPings()
      .filter(ping => !this.cancelledPingIds.has(ping.id));
  }

  /** A view of the current cache and `edits`, with the same maps loaded. */
  rebuild(edits: Edit[]): OptimisticView {
    const view = new OptimisticView(this.cache, edits);
    this.getLoadedMapIds().forEach(mapId => view.loadPlaces(mapId));
    return view;
  }

  private getLoadedMapIds(): string[] {
    return Array.from(this.loadedPlaces.keys());
  }

  private findPlace(placeId: string, mapIds: string[]): Place | undefined {
    for (const mapId of mapIds) {
      const place = this.loadPlaces(mapId).get(placeId);
      if (place && this.getMap(mapId)) {
        return place;
      }
    }
    return undefined;
  }

  private addPlaceEdit(edit: PlaceEdit): void {
    this.placeEdits.push(edit);
    const mapIds = [edit.place.mapId];
    if (edit.type === 'updatePlace' && edit.changes.mapId) {
      mapIds.push(edit.changes.mapId);
    }
    for (const mapId of mapIds) {
      this.mapIdsWithPlaceEdits.add(mapId);
      const places = this.loadedPlaces.get(mapId);
      if (places) {
        applyEditToMap(places, mapId, edit);
      }
    }
  }

  private loadPlaces(mapId: string): PlacesById {
    const loadedPlaces = this.loadedPlaces.get(mapId);
    if (loadedPlaces) {
      return loadedPlaces;
    }
    const places: PlacesById = new Map();
    this.cache.getPlaces(mapId).forEach(place => places.set(place.id, place));
    // Every edit is replayed: another device may have moved its place to this map.
    this.placeEdits.forEach(edit => applyEditToMap(places, mapId, edit));
    this.loadedPlaces.set(mapId, places);
    return places;
  }
}

function applyEditToMap(
  places: PlacesById,
  mapId: string,
  edit: PlaceEdit,
): void {
  const place = applyPlaceEdit(places.get(edit.place.id), edit);
  if (place?.mapId === mapId) {
    places.set(place.id, place);
  } else {
    places.delete(edit.place.id);
  }
}
