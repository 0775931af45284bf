import type {BasemapSource} from '@/basemap';
import type {LatLon} from '@/types/geo';
import type {Camera} from '@/types/mapView';

import {useBasemap} from './useBasemap';

export function useMapSource(_initialCenter: LatLon): {
  source: BasemapSource;
  onCameraIdle?: (camera: Camera) => void;
} {
  return {source: useBasemap().source};
}
