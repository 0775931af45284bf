import {useEffect, useMemo, type RefObject} from 'react';

import {buildRouteOverlay} from '@/basemap';
import type {MapCanvasHandle} from '@/components/map/types';
import {getBboxOfPoints} from '@/geo';
import {useTheme} from '@/hooks/useTheme';
import type {LatLon} from '@/types/geo';
import type {MapOverlay} from '@/types/mapView';

import type {WalkPlan} from './useWalkPlan';

// The margin clears the destination's pin.
const FIT_OPTIONS = {margin: 64, maxZoom: 18.5};

/** Draws the route, or a dashed straight line without one, and keeps it in view. */
export function useRouteOverlay(
  mapRef: RefObject<MapCanvasHandle | null>,
  {route, problem}: WalkPlan,
  start: LatLon | undefined,
  destination: LatLon,
): MapOverlay | undefined {
  const {scheme} = useTheme();
  const lines = useMemo(() => {
    if (!start || !(route || problem)) {
      return undefined;
    }
    return {
      start,
      path: route?.pathLine ?? [],
      offPathSegments: route?.offPathLines ?? [[start, destination]],
    };
  }, [route, problem, start, destination]);

  useEffect(() => {
    const bbox =
      lines && getBboxOfPoints([lines.start, destination, ...lines.path]);
    if (bbox) {
      mapRef.current?.fitBounds(bbox, FIT_OPTIONS);
    }
  }, [mapRef, lines, destination]);

  return useMemo(
    () => lines && buildRouteOverlay({...lines, scheme}),
    [lines, scheme],
  );
}
