import type {LatLon} from '@/types/geo';

import {RADIANS_PER_DEGREE} from './distance';

const COMPASS_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

/** The initial great-circle bearing, in degrees clockwise from north, in [0, 360). */
export function getBearing(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function getCompassDirection(
  from: LatLon,
  to: LatLon,
): CompassDirection {
  const octant = Math.round(getBearing(from, to) / 45) % 8;
  return COMPASS_DIRECTIONS[octant]!;
}
