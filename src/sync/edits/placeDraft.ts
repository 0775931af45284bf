import type {Place, PlaceMap, Visibility} from '@/api/types';
import {encodeSquareCode, getSquareCenter} from '@/square';
import type {Square} from '@/types/geo';

import {cleanText, getNextUpdatedAt, limitVisibility} from './rules';
import type {Edit} from '../store/edit';

export interface PlaceDraft {
  square: Square;
  name: string;
  note?: string;
  street?: string;
  visibility?: Visibility;
}

export interface PlaceUpdate extends Partial<PlaceDraft> {
  mapId?: string;
}

type PlacePosition = Pick<Place, 'squareCode' | 'lat' | 'lon'>;
export type PlaceContent = PlacePosition & Omit<PlaceDraft, 'square'>;

function getPosition(square: Square): PlacePosition {
  return {squareCode: encodeSquareCode(square), ...getSquareCenter(square)};
}

export function convertDraft(draft: PlaceDraft): PlaceContent {
  return {...draft, ...getPosition(draft.square)};
}

function buildEditIfChanged(
  place: Place,
  changes: Partial<Place>,
  updatedAt: string,
): Edit[] {
  if (Object.keys(changes).length === 0) {
    return [];
  }
  return [
    {
      type: 'updatePlace',
      place,
      changes: {...changes, updatedAt},
      needsStreet: changes.street === '',
    },
  ];
}

/** Edits holding only the fields that `update` changes. `map` is the place's map afterwards. */
export function buildUpdateEdits(
  place: Place,
  update: PlaceUpdate,
  map: PlaceMap,
): Edit[] {
  const name = cleanText('name', update.name ?? place.name);
  const note = cleanText('note', update.note ?? place.note);
  const position = update.square && getPosition(update.square);
  const isNewSquare =
    position !== undefined && position.squareCode !== place.squareCode;
  const street = update.street ?? (isNewSquare ? '' : place.street);
  const isNewMap = map.id !== place.mapId;
  const visibility = limitVisibility(
    update.visibility ?? (isNewMap ? 'private' : place.visibility),
    map,
  );
  const oldMapVisibility = isNewMap ? 'private' : visibility;
  const changes = {
    ...(name !== place.name && {name}),
    ...(note !== place.note && {note}),
    ...(isNewSquare && position),
    ...((isNewSquare || street !== place.street) && {street}),
    ...(oldMapVisibility !== place.visibility && {
      visibility: oldMapVisibility,
    }),
  };
  // A separate edit, so that its refusal does not drop the other changes.
  const move = {
    ...(isNewMap && {mapId: map.id}),
    ...(isNewMap && visibility !== 'private' && {visibility}),
  };
  const updatedAt = getNextUpdatedAt(place);
  const changedPlace = {...place, ...changes, updatedAt};
  return [
    ...buildEditIfChanged(place, changes, updatedAt),
    ...buildEditIfChanged(changedPlace, move, getNextUpdatedAt(changedPlace)),
  ];
}
