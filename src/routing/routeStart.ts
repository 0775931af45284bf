import {getDistanceM, isInBbox} from '@/geo';
import {getSquareAt} from '@/square';
import type {Bbox, LatLon, Square} from '@/types/geo';

/** A map center this near the destination was put there to view it, not to start from it. */
const MIN_START_DISTANCE_M = 20;

interface RouteStartOptions {
  destination: LatLon;
  packBbox: Bbox;
  /** Null unless location permission was already granted. */
  devicePosition: LatLon | null;
  /** The map center from before the destination was chosen. */
  previousCenter: LatLon | null;
}

/** Returns null when the user must choose the start. */
export function chooseRouteStart({
  destination,
  packBbox,
  devicePosition,
  previousCenter,
}: RouteStartOptions): Square | null {
  if (devicePosition && isInBbox(devicePosition, packBbox)) {
    return getSquareAt(devicePosition);
  }
  if (
    previousCenter &&
    isInBbox(previousCenter, packBbox) &&
    getDistanceM(previousCenter, destination) > MIN_START_DISTANCE_M
  ) {
    return getSquareAt(previousCenter);
  }
  return null;
}
