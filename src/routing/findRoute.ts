import {getDistanceM} from '@/geo';
import type {LatLon} from '@/types/geo';

import {findShortestPath} from './aStar';
import {getPathPositions} from './pathLine';
import {getOffPathM, isConnected, snapRouteEnds} from './snap';
import type {Route, WalkGraph} from './types';

const WALKING_SPEED_M_PER_S = 1.3;
/** A shorter stretch is counted but not drawn. */
const MIN_DRAWN_STRETCH_M = 0.1;

/** Rounds up. */
export function getWalkingMinutes(distanceM: number): number {
  return Math.ceil(distanceM / (WALKING_SPEED_M_PER_S * 60));
}

/** Returns null when an end is over 100 m from every path, or no path connects the ends. */
export function findRoute(
  graph: WalkGraph,
  start: LatLon,
  end: LatLon,
): Route | null {
  const {project, unproject} = graph.projection;
  const snaps = snapRouteEnds(graph, project(start), project(end));
  if (!snaps) {
    return null;
  }
  const straightM = getDistanceM(start, end);
  const offPathM = getOffPathM(snaps);
  if (straightM < offPathM) {
    return {
      distanceM: straightM,
      minutes: getWalkingMinutes(straightM),
      pathLine: [],
      offPathLines: [[start, end]],
    };
  }
  if (!isConnected(snaps)) {
    return null;
  }

  const path = findShortestPath(graph, snaps);
  const pathStart = unproject(snaps.startSnap);
  const pathEnd = unproject(snaps.endSnap);
  const offPathLines: Route['offPathLines'] = [];
  if (snaps.startSnap.offPathM >= MIN_DRAWN_STRETCH_M) {
    offPathLines.push([start, pathStart]);
  }
  if (snaps.endSnap.offPathM >= MIN_DRAWN_STRETCH_M) {
    offPathLines.push([pathEnd, end]);
  }
  const distanceM = path.lengthM + offPathM;
  return {
    distanceM,
    minutes: getWalkingMinutes(distanceM),
    pathLine: [pathStart].concat(getPathPositions(graph, path, snaps), pathEnd),
    offPathLines,
  };
}
