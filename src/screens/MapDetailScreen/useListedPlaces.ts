import {useAtomValue} from 'jotai';
import intersection from 'lodash/intersection';
import {useMemo} from 'react';

import type {Place} from '@/api/types';
import {accountStorageAtom, createStoredAtom} from '@/atoms/storage';
import {usePlaces} from '@/hooks/useLocalStore';
import {useMapCenter} from '@/hooks/useMapCenter';
import {useTextFilter} from '@/hooks/useTextFilter';

import {type PlaceOrder, sortPlaces} from './sortPlaces';

export const placeOrderAtom = createStoredAtom<PlaceOrder>(
  accountStorageAtom,
  'placeOrder',
  'newest',
);

function getSearchFields({name, note, street, squareCode}: Place): string[] {
  return [name, note, street, squareCode];
}

/** The map's places that match `query`, in the user's chosen order. */
export function useListedPlaces(mapId: string, query: string) {
  const places = usePlaces(mapId);
  const order = useAtomValue(placeOrderAtom);
  const mapCenter = useMapCenter();
  const matches = useTextFilter(places, getSearchFields, query);

  const sortedPlaces = useMemo(
    () => sortPlaces(places, order, mapCenter),
    [places, order, mapCenter],
  );
  const listedPlaces = useMemo(
    () => intersection(sortedPlaces, matches),
    [sortedPlaces, matches],
  );

  return {
    listedPlaces,
    distanceOrigin: order === 'nearest' ? mapCenter : undefined,
  };
}
