import {getSquareAt} from '@/square';
import type {LatLon} from '@/types/geo';

import type {ImportedPlace} from './types';

type NamedPosition = LatLon & {name: string};

function getIdentityKey(place: NamedPosition): string {
  const {row, column} = getSquareAt(place);
  return `${row}:${column}:${place.name.toLowerCase()}`;
}

/** Leaves out each of `places` that has the square and the name of a saved place. */
export function removeDuplicates(
  places: ImportedPlace[],
  savedPlaces: NamedPosition[],
): ImportedPlace[] {
  const savedKeys = new Set(savedPlaces.map(getIdentityKey));
  return places.filter(place => !savedKeys.has(getIdentityKey(place)));
}
