import {useMemo} from 'react';

import type {Facility} from '@/api/events';
import {buildFacilitiesOverlay} from '@/basemap';
import type {MapOverlay} from '@/types/mapView';

import {useTheme} from './useTheme';

interface Options {
  selectedId?: string;
  /** Dims every pin but the selected one. */
  isDimmed?: boolean;
}

export function useFacilitiesOverlay(
  facilities: Facility[] | undefined,
  {selectedId, isDimmed}: Options = {},
): MapOverlay {
  const {scheme} = useTheme();
  return useMemo(
    () =>
      buildFacilitiesOverlay({
        facilities: facilities ?? [],
        scheme,
        selectedId,
        isDimmed,
      }),
    [facilities, scheme, selectedId, isDimmed],
  );
}
