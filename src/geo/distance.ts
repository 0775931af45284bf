import type {LatLon} from '@/types/geo';

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
/** The length of one degree of latitude, or of longitude at the equator. */
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Great-circle distance by the haversine formula. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lonSine *
      lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function getMetersPerLonDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Maps `lon` into [-180, 180]. A map panned around the globe reports values beyond that. */
export function wrapLongitude(lon: number): number {
  'worklet';
  return Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

/** A flat-earth approximation, for offsets of up to a few kilometers. */
export function offsetPosition(
  {lat, lon}: LatLon,
  eastM: number,
  northM: number,
): LatLon {
  return {
    lat: Math.max(-90, Math.min(90, lat + northM / METERS_PER_DEGREE)),
    lon: wrapLongitude(lon + eastM / getMetersPerLonDegree(lat)),
  };
}

/** False for coordinates that are out of range or not finite. */
export function isValidPosition({lat, lon}: LatLon): boolean {
  return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
}
