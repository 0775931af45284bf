import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';

import type {ApiErrorCode} from '@/api/ApiError';
import {createMap} from '@/api/maps';
import type {Place, PlaceMap} from '@/api/types';

import type {SyncContext, SyncNotice} from './context';
import {
  applyPlaceEdit,
  type Edit,
  isPlaceEdit,
  type PlaceEdit,
} from '../store/edit';

const DELETION_TYPES: Edit['type'][] = [
  'deleteMap',
  'deletePlace',
  'cancelPing',
];
const MISSING_RECORD_CODES: ApiErrorCode[] = [
  'not_found',
  'map_not_found',
  'map_deleted',
  'place_not_found',
  'place_deleted',
];
const MAP_REFUSAL_CODES: ApiErrorCode[] = [
  'map_not_found',
  'map_deleted',
  'place_limit_reached',
];

type EditsByPlaceId = Record<string, PlaceEdit[]>;

interface PlaceRefusal {
  edit: PlaceEdit;
  code: ApiErrorCode;
}

export function isAlreadyDeleted(edit: Edit, code: ApiErrorCode): boolean {
  return (
    DELETION_TYPES.includes(edit.type) && MISSING_RECORD_CODES.includes(code)
  );
}

function isRefusedByMap({edit, code}: PlaceRefusal): boolean {
  return edit.type === 'createPlace' && MAP_REFUSAL_CODES.includes(code);
}

/** The queued edits of each place. Deleting a map counts as deleting its places. */
function groupEditsByPlace(edits: Edit[]): EditsByPlaceId {
  const editsByPlaceId = groupBy(
    edits.filter(isPlaceEdit),
    edit => edit.place.id,
  );
  const deletedIds = edits.flatMap(edit =>
    edit.type === 'deleteMap' ? edit.knownPlaceIds : [],
  );
  for (const placeId of deletedIds) {
    const placeEdits = editsByPlaceId[placeId];
    if (placeEdits?.[0]) {
      placeEdits.push({type: 'deletePlace', place: placeEdits[0].place});
    }
  }
  return editsByPlaceId;
}

/** A new place as its queued edits leave it. Undefined if they delete it. */
function replayPlace(
  placeId: string,
  edits: EditsByPlaceId,
): Place | undefined {
  return edits[placeId]?.reduce(applyPlaceEdit, undefined);
}

function needsDefaultMap(
  refusals: PlaceRefusal[],
  edits: EditsByPlaceId,
): boolean {
  return refusals
    .filter(isRefusedByMap)
    .some(
      ({edit: {place}}) => replayPlace(place.id, edits)?.mapId === place.mapId,
    );
}

/** False if the user deleted the place anyway, or its creation was refused first. */
function needsNotice(
  {edit: {place}, code}: PlaceRefusal,
  edits: EditsByPlaceId,
): boolean {
  return !edits[place.id]?.some(
    edit =>
      isAlreadyDeleted(edit, code) ||
      (edit.type === 'createPlace' && code === 'place_not_found'),
  );
}

/** Asks the server, because the cached default map may itself be deleted or full. */
async function fetchDefaultMap({
  client,
  store,
  maps,
}: SyncContext): Promise<PlaceMap> {
  const {id, title, colour} = maps.buildDefaultMap();
  const map = await createMap(client, {id, title, colour, isDefault: true});
  store.addCreatedMap(map.id, map);
  return map;
}

/**
 * Marks a batch of `batchSize` edits as sent. A new place that its map refused
 * is queued again for the default map, and any other refused edit is dropped.
 */
export async function resolveRefusals(
  context: SyncContext,
  batchSize: number,
  refusals: PlaceRefusal[],
): Promise<SyncNotice[]> {
  const {store} = context;
  const defaultMap = needsDefaultMap(
    refusals,
    groupEditsByPlace(store.getQueuedEdits()),
  )
    ? await fetchDefaultMap(context)
    : undefined;
  // Read again, because the user may have edited during that request.
  const queuedEdits = groupEditsByPlace(store.getQueuedEdits());
  const requeuedPlaces: Place[] = [];
  const notices: SyncNotice[] = [];

  for (const refusal of uniqBy(refusals, ({edit}) => edit.place.id)) {
    const {edit, code} = refusal;
    if (!isRefusedByMap(refusal)) {
      if (needsNotice(refusal, queuedEdits)) {
        notices.push({
          type: 'editsDropped',
          code,
          count: 1,
          name: edit.place.name,
        });
      }
      continue;
    }
    const place = replayPlace(edit.place.id, queuedEdits);
    if (!place) {
      continue;
    }
    const isMoved = place.mapId !== edit.place.mapId;
    if (!isMoved && defaultMap && defaultMap.id !== place.mapId) {
      const {id: mapId, title: mapTitle} = defaultMap;
      const details = {code, count: 1, name: place.name};
      requeuedPlaces.push({...place, mapId, visibility: 'private'});
      notices.push({type: 'placesRescued', mapId, mapTitle, ...details});
    } else {
      requeuedPlaces.push(place);
    }
  }

  store.markSent(
    batchSize,
    requeuedPlaces.map(place => ({type: 'createPlace', place})),
  );
  return notices;
}
