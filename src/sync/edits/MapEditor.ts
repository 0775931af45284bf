import {v4 as createUuid} from 'uuid';

import {ApiError} from '@/api/ApiError';
import {MAX_MAP_COUNT} from '@/api/limits';
import type {PlaceMap} from '@/api/types';

import {assertOwner, cleanText, getNextUpdatedAt, requireMap} from './rules';
import type {LocalStore} from '../store/LocalStore';

export type MapDraft = Pick<PlaceMap, 'title' | 'colour'>;

/** Each edit is stored when its method returns. An invalid one throws an `ApiError`. */
export class MapEditor {
  constructor(
    private readonly store: LocalStore,
    private readonly accountId: string,
    private readonly defaultMapTitle: string,
  ) {}

  create(draft: MapDraft): PlaceMap {
    if (this.store.getMaps().length >= MAX_MAP_COUNT) {
      throw new ApiError(
        'map_limit_reached',
        `The account already has ${MAX_MAP_COUNT} maps.`,
      );
    }
    const map = this.buildMap(draft);
    this.store.enqueue([{type: 'createMap', map}]);
    return map;
  }

  update(mapId: string, draft: Partial<MapDraft>): void {
    const map = this.requireOwnMap(mapId);
    const title = cleanText('title', draft.title ?? map.title);
    const colour = draft.colour ?? map.colour;
    if (title === map.title && colour === map.colour) {
      return;
    }
    const changes = {
      ...(title !== map.title && {title}),
      ...(colour !== map.colour && {colour}),
      updatedAt: getNextUpdatedAt(map),
    };
    this.store.enqueue([{type: 'updateMap', map, changes}]);
  }

  reorder(mapIds: string[]): void {
    this.store.enqueue([
      {type: 'reorderMaps', mapIds: mapIds.map(this.store.resolveMapId)},
    ]);
  }

  /** Deletes a personal map or a guide, with its places. */
  delete(mapId: string): void {
    const map = this.requireOwnMap(mapId);
    if (map.kind === 'shared') {
      throw new ApiError(
        'map_kind_conflict',
        `Map ${mapId} is shared, so its deletion cannot be queued.`,
      );
    }
    const knownPlaceIds = this.store.getPlaces(mapId).map(place => place.id);
    this.store.enqueue([{type: 'deleteMap', map, knownPlaceIds}]);
  }

  /** A new default map, which is not yet stored. */
  buildDefaultMap(): PlaceMap {
    return {
      ...this.buildMap({title: this.defaultMapTitle, colour: 'blue'}),
      isDefault: true,
    };
  }

  private requireOwnMap(mapId: string): PlaceMap {
    const map = requireMap(this.store, mapId);
    assertOwner(map, this.accountId);
    return map;
  }

  private buildMap({title, colour}: MapDraft): PlaceMap {
    const now = new Date().toISOString();
    return {
      id: createUuid(),
      ownerId: this.accountId,
      title: cleanText('title', title),
      colour,
      kind: 'personal',
      role: 'owner',
      sortIndex: this.store.getMaps().length,
      isDefault: false,
      shareSlug: null,
      introduction: '',
      listed: false,
      placeCount: 0,
      memberCount: 1,
      revision: '',
      createdAt: now,
      updatedAt: now,
    };
  }
}
