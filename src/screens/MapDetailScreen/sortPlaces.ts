import sortBy from 'lodash/sortBy';
import {match} from 'ts-pattern';

import type {Place} from '@/api/types';
import {getDistanceM} from '@/geo';
import type {LatLon} from '@/types/geo';

export const PLACE_ORDERS = ['newest', 'name', 'nearest'] as const;

export type PlaceOrder = (typeof PLACE_ORDERS)[number];

const NAME_COLLATOR = new Intl.Collator(undefined, {numeric: true});

export function sortPlaces(
  places: Place[],
  order: PlaceOrder,
  mapCenter: LatLon,
): Place[] {
  return match(order)
    .with('newest', () => sortBy(places, place => -Date.parse(place.createdAt)))
    .with('name', () =>
      [...places].sort((a, b) => NAME_COLLATOR.compare(a.name, b.name)),
    )
    .with('nearest', () =>
      sortBy(places, place => getDistanceM(mapCenter, place)),
    )
    .exhaustive();
}
