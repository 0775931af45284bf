import type {Place, PlaceMap, Visibility} from '@/api/types';
import {encodeSquareCode, getSquareCenter} from '@/square';
import type {Square} from '@/types/geo';

import {cleanText, limitVisibility} from './rules';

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

/** The fields of `place` that `update` changes. `map` is its map afterwards. */
export function getChanges(
  place: Place,
  update: PlaceUpdate,
  map: PlaceMap,
): Partial<Place> {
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
  // The server makes a moved place private unless the same edit shares it again.
  const sendsVisibility =
    visibility !== place.visibility || (isNewMap && visibility !== 'private');
  return {
    ...(name !== place.name && {name}),
    ...(note !== place.note && {note}),
    ...(isNewSquare && position),
    ...((isNewSquare || street !== place.street) && {street}),
    ...(isNewMap && {mapId: map.id}),
    ...(sendsVisibility && {visibility}),
  };
}
