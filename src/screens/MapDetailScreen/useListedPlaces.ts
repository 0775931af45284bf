import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {accountStorageAtom, createStoredAtom} from '@/atoms/storage';
import {usePlaces} from '@/hooks/useLocalStore';
import {useMapCenter} from '@/hooks/useMapCenter';
import {createTextIndex, searchTextIndex} from '@/search';

import {sortPlaces, type PlaceOrder} from './sortPlaces';

export const placeOrderAtom = createStoredAtom<PlaceOrder>(
  accountStorageAtom,
  'placeOrder',
  'newest',
);

/** The map's places that match `query`, in the user's chosen order. */
export function useListedPlaces(mapId: string, query: string) {
  const places = usePlaces(mapId);
  const order = useAtomValue(placeOrderAtom);
  const mapCenter = useMapCenter();
  const hasQuery = query.trim() !== '';

  const sortedPlaces = useMemo(
    () => sortPlaces(places, order, mapCenter),
    [places, order, mapCenter],
  );
  const index = useMemo(
    () =>
      hasQuery
        ? createTextIndex(places, place => [
            place.name,
            place.note,
            place.street,
            place.squareCode,
          ])
        : undefined,
    [places, hasQuery],
  );
  const listedPlaces = useMemo(() => {
    if (!index) {
      return sortedPlaces;
    }
    const matches = new Set(searchTextIndex(index, query, index.length));
    return sortedPlaces.filter(place => matches.has(place));
  }, [sortedPlaces, index, query]);

  return {
    listedPlaces,
    distanceOrigin: order === 'nearest' ? mapCenter : undefined,
  };
}
