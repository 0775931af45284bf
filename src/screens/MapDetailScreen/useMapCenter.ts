import {useAtomValue} from 'jotai';

import {mapCenterAtom} from '@/atoms/mapCenter';
import {useBasemap} from '@/hooks/useBasemap';
import type {LatLon} from '@/types/geo';

export function useMapCenter(): LatLon {
  const {defaultCamera} = useBasemap();
  return useAtomValue(mapCenterAtom) ?? defaultCamera.center;
}
