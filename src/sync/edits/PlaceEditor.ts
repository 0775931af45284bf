import groupBy from 'lodash/groupBy';
import {v4 as createUuid} from 'uuid';

import {ApiError} from '@/api/ApiError';
import type {Place, PlaceMap, Visibility} from '@/api/types';

import type {MapEditor} from './MapEditor';
import {
  buildUpdateEdits,
  convertDraft,
  type PlaceContent,
  type PlaceDraft,
  type PlaceUpdate,
} from './placeDraft';
import {
  assertCapacity,
  assertOwner,
  cleanText,
  limitVisibility,
  requireMap,
} from './rules';
import type {Edit} from '../store/edit';
import type {LocalStore} from '../store/LocalStore';

/**
 * Each call is stored in full when it returns, or throws an `ApiError` and
 * stores nothing. Without a `mapId`, places go to the default map.
 */
export class PlaceEditor {
  constructor(
    private readonly store: LocalStore,
    private readonly accountId: string,
    private readonly maps: MapEditor,
  ) {}

  /** A missing street is looked up at the next sync. */
  save(draft: PlaceDraft, mapId?: string): Place {
    const map = this.getTargetMap(mapId);
    const place = this.buildPlace(convertDraft(draft), map);
    this.addToMap(map, [
      {type: 'createPlace', place, needsStreet: !place.street},
    ]);
    return place;
  }

  saveMany(drafts: PlaceDraft[], mapId?: string): Place[] {
    return this.createPlaces(drafts.map(convertDraft), mapId);
  }

  /** Saves private copies of any places, including a guide's or another member's. */
  copyToMap(places: PlaceContent[], mapId?: string): Place[] {
    return this.createPlaces(
      places.map(place => ({...place, visibility: 'private'})),
      mapId,
    );
  }

  /** A new `mapId` resets the visibility, and a new `square` the street, unless given too. */
  update(placeId: string, update: PlaceUpdate): void {
    this.updateMany([placeId], update);
  }

  moveToMap(placeIds: string[], mapId: string): void {
    this.updateMany(placeIds, {mapId});
  }

  setVisibility(placeIds: string[], visibility: Visibility): void {
    this.updateMany(placeIds, {visibility});
  }

  /** Stores the street found for `place`, unless it has since moved or gained one. */
  fillStreet(place: Place, street: string): void {
    const current = this.store.getPlace(place.id);
    if (
      street &&
      current?.ownerId === this.accountId &&
      current.squareCode === place.squareCode &&
      !current.street
    ) {
      // The earliest time that applies, so that a move on another device wins.
      const updatedAt = new Date(
        Date.parse(current.updatedAt) + 1,
      ).toISOString();
      this.store.enqueue([
        {type: 'updatePlace', place: current, changes: {street, updatedAt}},
      ]);
    }
  }

  /** Returns the deleted places, for `restore`. Unknown ids are ignored. */
  delete(placeIds: string[]): Place[] {
    const places = placeIds.flatMap(
      placeId => this.store.getPlace(placeId) ?? [],
    );
    places.forEach(place => assertOwner(place, this.accountId));
    this.store.enqueue(places.map(place => ({type: 'deletePlace', place})));
    return places;
  }

  /** Recreates deleted places under new ids, because a deleted id stays deleted. */
  restore(deletedPlaces: Place[]): Place[] {
    const places = Object.entries(
      groupBy(deletedPlaces, place => place.mapId),
    ).flatMap(([mapId, mapPlaces]) => {
      const map = requireMap(this.store, mapId);
      assertCapacity(map, mapPlaces.length);
      return mapPlaces.map(place => this.buildPlace(place, map));
    });
    this.store.enqueue(places.map(place => ({type: 'createPlace', place})));
    return places;
  }

  private getTargetMap(mapId: string | undefined): PlaceMap {
    if (mapId !== undefined) {
      return requireMap(this.store, mapId);
    }
    return (
      this.store.getMaps().find(map => map.isDefault) ??
      this.maps.buildDefaultMap()
    );
  }

  private createPlaces(
    contents: PlaceContent[],
    mapId: string | undefined,
  ): Place[] {
    const map = this.getTargetMap(mapId);
    // Places are ordered by createdAt, so each gets its own millisecond.
    const firstCreatedAtMs = Date.now() - contents.length + 1;
    const places = contents.map((content, index) =>
      this.buildPlace(content, map, firstCreatedAtMs + index),
    );
    this.addToMap(
      map,
      places.map(place => ({type: 'createPlace', place})),
    );
    return places;
  }

  private addToMap(map: PlaceMap, edits: Edit[]): void {
    assertCapacity(map, edits.length);
    const isNewMap = edits.length > 0 && !this.store.getMap(map.id);
    this.store.enqueue(isNewMap ? [{type: 'createMap', map}, ...edits] : edits);
  }

  private buildPlace(
    content: PlaceContent,
    map: PlaceMap,
    createdAtMs = Date.now(),
  ): Place {
    const createdAt = new Date(createdAtMs).toISOString();
    return {
      id: createUuid(),
      mapId: map.id,
      ownerId: this.accountId,
      squareCode: content.squareCode,
      lat: content.lat,
      lon: content.lon,
      name: cleanText('name', content.name),
      note: cleanText('note', content.note ?? ''),
      street: content.street ?? '',
      visibility: limitVisibility(content.visibility ?? 'private', map),
      guideIndex: null,
      createdAt,
      updatedAt: createdAt,
    };
  }

  private updateMany(placeIds: string[], update: PlaceUpdate): void {
    const places = placeIds.map(placeId => this.requireOwnPlace(placeId));
    if (update.mapId !== undefined) {
      const map = requireMap(this.store, update.mapId);
      assertCapacity(
        map,
        places.filter(place => place.mapId !== map.id).length,
      );
    }
    this.store.enqueue(
      places.flatMap(place =>
        buildUpdateEdits(
          place,
          update,
          requireMap(this.store, update.mapId ?? place.mapId),
        ),
      ),
    );
  }

  private requireOwnPlace(placeId: string): Place {
    const place = this.store.getPlace(placeId);
    if (!place) {
      throw new ApiError('place_not_found', `Place ${placeId} does not exist.`);
    }
    assertOwner(place, this.accountId);
    return place;
  }
}
