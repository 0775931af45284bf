import {useMemo} from 'react';

import type {CuratorEvent} from '@/api/curator';
import type {Facility} from '@/api/events';
import {useFacilitiesOverlay} from '@/hooks/useFacilitiesOverlay';
import {useTheme} from '@/hooks/useTheme';
import type {MapOverlay} from '@/types/mapView';

import type {EventPath} from './eventPaths';
import {
  buildAreaOverlay,
  buildFacilityDotsOverlay,
  buildPathsOverlay,
  buildWarningsOverlay,
  MIN_PIN_ZOOM,
} from './overlays';
import {useFacilityWarnings} from './queries';

export interface EventMapContent {
  event: CuratorEvent;
  /** Undefined while loading, as is `paths`. */
  facilities: Facility[] | undefined;
  paths: EventPath[] | undefined;
  selectedFacilityId?: string;
  /** Draws the open paths too, and dims the facilities. */
  isPathEditor?: boolean;
}

export function useEventOverlays({
  event,
  facilities,
  paths,
  selectedFacilityId,
  isPathEditor = false,
}: EventMapContent): MapOverlay[] {
  const {colors} = useTheme();
  const warnings = useFacilityWarnings(event.id).data;

  const areaOverlay = useMemo(
    () => buildAreaOverlay(event.bbox, colors),
    [event.bbox, colors],
  );
  const pathsOverlay = useMemo(() => {
    const visiblePaths = paths?.filter(
      path => isPathEditor || path.kind !== 'open',
    );
    return buildPathsOverlay(visiblePaths ?? [], colors);
  }, [paths, isPathEditor, colors]);
  const warningsOverlay = useMemo(() => {
    const positions = warnings?.map(warning => warning.facility);
    return buildWarningsOverlay(positions ?? [], colors);
  }, [warnings, colors]);
  const facilitiesOverlay = useFacilitiesOverlay(facilities, {
    selectedId: selectedFacilityId,
    isDimmed: isPathEditor,
  });
  const pinsOverlay = useMemo(() => {
    const layers = facilitiesOverlay.layers.map(layer => ({
      ...layer,
      minzoom: MIN_PIN_ZOOM,
    }));
    return {...facilitiesOverlay, layers};
  }, [facilitiesOverlay]);
  const dotsOverlay = useMemo(
    () => buildFacilityDotsOverlay(facilities ?? []),
    [facilities],
  );
  return [areaOverlay, pathsOverlay, warningsOverlay, dotsOverlay, pinsOverlay];
}
