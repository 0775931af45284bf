import {useAtomValue} from 'jotai';

import {mapCenterAtom} from '@/atoms/mapCenter';
import type {LatLon} from '@/types/geo';

import {useBasemap} from './useBasemap';

/** Where the map last came to rest, or the default view's center. */
export function useMapCenter(): LatLon {
  const {defaultCamera} = useBasemap();
  return useAtomValue(mapCenterAtom) ?? defaultCamera.center;
}
