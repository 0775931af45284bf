import {useMemo} from 'react';

import type {Place} from '@/api/types';

import {useLocalStore} from './useLocalStore';

/** A place on any map at `squareCode`, other than `excludedPlaceId`. */
export function usePlaceAtSquare(
  squareCode: string,
  excludedPlaceId?: string,
): Place | undefined {
  const places = useLocalStore(store => store.getAllPlaces());
  return useMemo(
    () =>
      places.find(
        place =>
          place.squareCode === squareCode && place.id !== excludedPlaceId,
      ),
    [places, squareCode, excludedPlaceId],
  );
}
