import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

import type {DrawnPath, ExistingPath} from '@/api/curator';
import {getDistanceM, getMetersPerLonDegree, METERS_PER_DEGREE} from '@/geo';
import type {LatLon} from '@/types/geo';

/** In display order. `open` and `closed` paths come from the map data. */
export const PATH_KINDS = ['drawn', 'closed', 'open'] as const;

export type PathKind = (typeof PATH_KINDS)[number];

export interface EventPath extends DrawnPath {
  kind: PathKind;
  name: string;
}

type Segment = [start: LatLon, end: LatLon];

export function mergePaths(
  drawnPaths: DrawnPath[],
  existingPaths: ExistingPath[],
): EventPath[] {
  return [
    ...drawnPaths.map((path): EventPath => ({
      ...path,
      kind: 'drawn',
      name: '',
    })),
    ...existingPaths.map(({isClosed, ...path}): EventPath => ({
      ...path,
      kind: isClosed ? 'closed' : 'open',
    })),
  ];
}

function getSegments(points: LatLon[]): Segment[] {
  return points.slice(1).map((end, index) => [points[index]!, end]);
}

export function getPathLengthM(points: LatLon[]): number {
  return sumBy(getSegments(points), segment => getDistanceM(...segment));
}

/** Measures on a plane around `position`, which is accurate over an event's area. */
function getSegmentDistanceM(position: LatLon, [start, end]: Segment): number {
  const metersPerLonDegree = getMetersPerLonDegree(position.lat);
  const x = (position.lon - start.lon) * metersPerLonDegree;
  const y = (position.lat - start.lat) * METERS_PER_DEGREE;
  const deltaX = (end.lon - start.lon) * metersPerLonDegree;
  const deltaY = (end.lat - start.lat) * METERS_PER_DEGREE;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const fraction =
    squaredLength === 0
      ? 0
      : clamp((x * deltaX + y * deltaY) / squaredLength, 0, 1);
  return Math.hypot(x - fraction * deltaX, y - fraction * deltaY);
}

export function getPathDistanceM(
  position: LatLon,
  {points}: EventPath,
): number {
  return Math.min(
    ...getSegments(points).map(segment =>
      getSegmentDistanceM(position, segment),
    ),
  );
}

export function findNearestPath(
  paths: EventPath[],
  position: LatLon,
  maxDistanceM: number,
): EventPath | undefined {
  const nearestPath = minBy(paths, path => getPathDistanceM(position, path));
  return nearestPath && getPathDistanceM(position, nearestPath) <= maxDistanceM
    ? nearestPath
    : undefined;
}
