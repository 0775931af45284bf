import type {Bbox, LatLon} from '@/types/geo';

import {getMetersPerLonDegree, METERS_PER_DEGREE} from './distance';

/** Returns null when `points` is empty. */
export function getBboxOfPoints(points: readonly LatLon[]): Bbox | null {
  if (points.length === 0) {
    return null;
  }
  const bbox: Bbox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const {lat, lon} of points) {
    bbox[0] = Math.min(bbox[0], lon);
    bbox[1] = Math.min(bbox[1], lat);
    bbox[2] = Math.max(bbox[2], lon);
    bbox[3] = Math.max(bbox[3], lat);
  }
  return bbox;
}

/** A position on an edge of the bbox is inside it. */
export function isInBbox(
  {lat, lon}: LatLon,
  [minLon, minLat, maxLon, maxLat]: Bbox,
): boolean {
  return lon >= minLon && lon <= maxLon && lat >= minLat && lat <= maxLat;
}

export function getBboxCenter([minLon, minLat, maxLon, maxLat]: Bbox): LatLon {
  return {lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2};
}

export function getBboxAreaKm2(bbox: Bbox): number {
  const [minLon, minLat, maxLon, maxLat] = bbox;
  const widthM =
    (maxLon - minLon) * getMetersPerLonDegree(getBboxCenter(bbox).lat);
  const heightM = (maxLat - minLat) * METERS_PER_DEGREE;
  return (widthM * heightM) / 1e6;
}
