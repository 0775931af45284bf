import {MAX_EVENT_AREA_KM2} from '@/api/curator';
import {getVisibleCenter, type MapFrame} from '@/basemap';
import {
  getBboxAreaKm2,
  projectToMercator,
  unprojectFromScreen,
  type Viewport,
} from '@/geo';
import type {Bbox} from '@/types/geo';
import type {Size} from '@/types/mapView';

/** Leaves room for the map's attribution below the frame. */
export const FRAME_MARGIN = 28;

export interface FrameRect extends Size {
  left: number;
  top: number;
}

/** Width divided by height, as drawn on the map. */
export function getAspectRatio([minLon, minLat, maxLon, maxLat]: Bbox): number {
  const southWest = projectToMercator({lat: minLat, lon: minLon});
  const northEast = projectToMercator({lat: maxLat, lon: maxLon});
  return (northEast.x - southWest.x) / (southWest.y - northEast.y);
}

/** The largest rectangle of `aspectRatio` in the visible part of the map. */
export function getFrameRect(
  mapFrame: MapFrame,
  aspectRatio: number,
): FrameRect {
  const center = getVisibleCenter(mapFrame);
  const maxWidth = 2 * (center.x - mapFrame.padding.left - FRAME_MARGIN);
  const maxHeight = 2 * (center.y - mapFrame.padding.top - FRAME_MARGIN);
  const width = Math.min(maxWidth, maxHeight * aspectRatio);
  const height = width / aspectRatio;
  return {
    left: center.x - width / 2,
    top: center.y - height / 2,
    width,
    height,
  };
}

export function getFramedBbox(
  {left, top, width, height}: FrameRect,
  viewport: Viewport,
): Bbox {
  const southWest = unprojectFromScreen({x: left, y: top + height}, viewport);
  const northEast = unprojectFromScreen({x: left + width, y: top}, viewport);
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

export function findAreaProblem(
  bbox: Bbox,
): 'crossesAntimeridian' | 'tooLarge' | null {
  const [minLon, , maxLon] = bbox;
  if (minLon >= maxLon) {
    return 'crossesAntimeridian';
  }
  return getBboxAreaKm2(bbox) > MAX_EVENT_AREA_KM2 ? 'tooLarge' : null;
}
