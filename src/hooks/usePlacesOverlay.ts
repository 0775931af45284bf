import {useMemo} from 'react';

import {isHiddenFromOthers} from '@/api/places';
import type {PlaceMap} from '@/api/types';
import {buildPlacesOverlay} from '@/basemap';
import type {MapOverlay} from '@/types/mapView';

import {usePlaces} from './useLocalStore';
import {useTheme} from './useTheme';

export function usePlacesOverlay(
  map: PlaceMap | undefined,
  selectedId?: string,
): MapOverlay {
  const {scheme} = useTheme();
  const places = usePlaces(map?.id);
  const {kind = 'personal', colour = 'blue'} = map ?? {};
  const pins = useMemo(
    () =>
      places.map(place => ({
        id: place.id,
        name: place.name,
        lat: place.lat,
        lon: place.lon,
        isLocked: isHiddenFromOthers(place, kind),
      })),
    [places, kind],
  );
  return useMemo(
    () => buildPlacesOverlay({pins, color: colour, scheme, selectedId}),
    [pins, colour, scheme, selectedId],
  );
}
