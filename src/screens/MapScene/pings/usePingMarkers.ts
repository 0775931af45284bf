import type {PingMarker} from '@/basemap';

const NO_MARKERS: PingMarker[] = [];

export function usePingMarkers(): PingMarker[] {
  return NO_MARKERS;
}
