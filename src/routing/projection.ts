import {
  getMetersPerLonDegree,
  METERS_PER_DEGREE,
  offsetPosition,
  wrapLongitude,
} from '@/geo';
import type {LatLon} from '@/types/geo';

import type {PlanePoint, Projection} from './types';

/** An equirectangular projection around `origin`, accurate over an event's few kilometers. */
export function createProjection(origin: LatLon): Projection {
  const metersPerLonDegree = getMetersPerLonDegree(origin.lat);
  return {
    project: ({lat, lon}) => ({
      x: wrapLongitude(lon - origin.lon) * metersPerLonDegree,
      y: (lat - origin.lat) * METERS_PER_DEGREE,
    }),
    unproject: ({x, y}) => offsetPosition(origin, x, y),
  };
}

export function getPlaneDistanceM(from: PlanePoint, to: PlanePoint): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}
