import type {Bbox, LatLon} from '@/types/geo';

import {METERS_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude} from './distance';

// Worklets are not hoisted, so each function here precedes its callers.

/** MapLibre's world is 512 points wide at zoom 0. */
const TILE_SIZE = 512;
const MAX_LATITUDE = 85.051129;

interface Point {
  x: number;
  y: number;
}

/** A north-up map view. `center` is the position at the middle of its `width` and `height`. */
export interface Viewport {
  center: LatLon;
  zoom: number;
  width: number;
  height: number;
}

/** Projects to the unit square, whose origin is the world's north-west corner. */
export function projectToMercator({lat, lon}: LatLon): Point {
  'worklet';
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  const northing = Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE));
  return {x: lon / 360 + 0.5, y: 0.5 - northing / (2 * Math.PI)};
}

export function unprojectFromMercator({x, y}: Point): LatLon {
  'worklet';
  const northing = (0.5 - y) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}

function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

/** Projects onto the copy of the world nearest the center, so it holds across the antimeridian. */
export function projectToScreen(position: LatLon, viewport: Viewport): Point {
  'worklet';
  const worldSize = getWorldSize(viewport.zoom);
  const deltaX = wrapLongitude(position.lon - viewport.center.lon) / 360;
  const deltaY =
    projectToMercator(position).y - projectToMercator(viewport.center).y;
  return {
    x: viewport.width / 2 + deltaX * worldSize,
    y: viewport.height / 2 + deltaY * worldSize,
  };
}

export function unprojectFromScreen(point: Point, viewport: Viewport): LatLon {
  'worklet';
  const worldSize = getWorldSize(viewport.zoom);
  const center = projectToMercator(viewport.center);
  const {lat, lon} = unprojectFromMercator({
    x: center.x + (point.x - viewport.width / 2) / worldSize,
    y: center.y + (point.y - viewport.height / 2) / worldSize,
  });
  return {lat, lon: wrapLongitude(lon)};
}

export function getMetersPerPoint(lat: number, zoom: number): number {
  'worklet';
  const parallelLengthM =
    360 * METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  return parallelLengthM / getWorldSize(zoom);
}

/** The greatest zoom that fits the bbox in `width` × `height` points; Infinity for a single point. */
export function getZoomToFitBbox(
  [minLon, minLat, maxLon, maxLat]: Bbox,
  {width, height}: Pick<Viewport, 'width' | 'height'>,
): number {
  const southWest = projectToMercator({lat: minLat, lon: minLon});
  const northEast = projectToMercator({lat: maxLat, lon: maxLon});
  const worldSize = Math.min(
    width / (northEast.x - southWest.x),
    height / (southWest.y - northEast.y),
  );
  return Math.log2(worldSize / TILE_SIZE);
}
