import type {MapChanges} from '@/api/maps';
import type {PlaceChanges} from '@/api/places';
import type {Place, PlaceMap} from '@/api/types';

export type MapEdit =
  | {type: 'createMap'; map: PlaceMap}
  | {type: 'updateMap'; map: PlaceMap; changes: MapChanges}
  | {type: 'deleteMap'; map: PlaceMap; knownPlaceIds: string[]};

export type PlaceEdit =
  | {type: 'createPlace'; place: Place; needsStreet?: boolean}
  | {
      type: 'updatePlace';
      place: Place;
      changes: Omit<PlaceChanges, 'visibilityMapId'>;
      needsStreet?: boolean;
    }
  | {type: 'deletePlace'; place: Place};

/**
 * A queued change, in its stored format. `map` and `place` hold the record as
 * it was before an update or a deletion.
 */
export type Edit =
  | MapEdit
  | PlaceEdit
  | {type: 'reorderMaps'; mapIds: string[]}
  | {type: 'cancelPing'; pingId: string};

export function isMapEdit(edit: Edit): edit is MapEdit {
  return 'map' in edit;
}

export function isPlaceEdit(edit: Edit): edit is PlaceEdit {
  return 'place' in edit;
}

export function applyMapEdit(
  map: PlaceMap | undefined,
  edit: MapEdit,
): PlaceMap | undefined {
  switch (edit.type) {
    case 'createMap':
      return map ?? edit.map;
    case 'updateMap':
      return map && {...map, ...edit.changes};
    case 'deleteMap':
      return undefined;
  }
}

export function applyPlaceEdit(
  place: Place | undefined,
  edit: PlaceEdit,
): Place | undefined {
  switch (edit.type) {
    case 'createPlace':
      return edit.place;
    case 'updatePlace':
      // A move carries its place, so the target map loads without the source map.
      return edit.changes.mapId
        ? {...(place ?? edit.place), visibility: 'private', ...edit.changes}
        : place && {...place, ...edit.changes};
    case 'deletePlace':
      return undefined;
  }
}

export function replaceMapIds(
  edit: Edit,
  resolveMapId: (mapId: string) => string,
): Edit {
  if (edit.type === 'cancelPing') {
    return edit;
  }
  if (edit.type === 'reorderMaps') {
    return {
      ...edit,
      mapIds: Array.from(new Set(edit.mapIds.map(resolveMapId))),
    };
  }
  if (isMapEdit(edit)) {
    return {...edit, map: {...edit.map, id: resolveMapId(edit.map.id)}};
  }
  const place = {...edit.place, mapId: resolveMapId(edit.place.mapId)};
  if (edit.type === 'updatePlace' && edit.changes.mapId) {
    const mapId = resolveMapId(edit.changes.mapId);
    return {...edit, place, changes: {...edit.changes, mapId}};
  }
  return {...edit, place};
}
