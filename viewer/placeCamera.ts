import {getCenteredCamera, type MapFrame} from '@/basemap';
import {getMetersPerPoint} from '@/geo';
import type {LatLon} from '@/types/geo';
import type {Camera} from '@/types/mapView';

const VISIBLE_LENGTH_M = 130;

/** Wider than the app's close-up, because someone opening a link needs the streets around the spot. */
export function getPlaceCamera(center: LatLon, frame: MapFrame): Camera {
  const length = Math.max(frame.width, frame.height);
  const zoom = Math.log2(
    (length * getMetersPerPoint(center.lat, 0)) / VISIBLE_LENGTH_M,
  );
  return getCenteredCamera({center, zoom}, frame);
}
