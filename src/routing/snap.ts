import {visitNearbyEdges} from './edgeIndex';
import type {Edge, PlanePoint, Snap, WalkGraph} from './types';

const MAX_SNAP_DISTANCE_M = 100;
/** Most ends are beside a path, so a small radius usually suffices. */
const SEARCH_RADII_M = [10, 40, MAX_SNAP_DISTANCE_M];

export interface SnapPair {
  startSnap: Snap;
  endSnap: Snap;
}

export function isConnected({startSnap, endSnap}: SnapPair): boolean {
  return startSnap.chain.first.componentId === endSnap.chain.first.componentId;
}

/** Returns null when `edge` is further than `radiusM` from `point`. */
function snapToEdge(
  point: PlanePoint,
  edge: Edge,
  radiusM: number,
): Snap | null {
  const {from, to} = edge;
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const dotProduct = (point.x - from.x) * deltaX + (point.y - from.y) * deltaY;
  let fraction = 0;
  if (dotProduct > 0) {
    fraction = dotProduct < squaredLength ? dotProduct / squaredLength : 1;
  }
  const x = from.x + fraction * deltaX;
  const y = from.y + fraction * deltaY;
  const squaredDistance =
    (point.x - x) * (point.x - x) + (point.y - y) * (point.y - y);
  if (squaredDistance > radiusM * radiusM) {
    return null;
  }
  const offsetM = edge.offsetM + fraction * edge.lengthM;
  return {
    x,
    y,
    chain: edge.chain!,
    positionIndex: edge.positionIndex,
    offsetM,
    offPathM: Math.sqrt(squaredDistance),
  };
}

function findNearestSnap(graph: WalkGraph, point: PlanePoint): Snap | null {
  let nearest: Snap | null = null;
  for (const radiusM of SEARCH_RADII_M) {
    visitNearbyEdges(graph.edgeIndex, point, radiusM, edge => {
      nearest =
        snapToEdge(point, edge, nearest?.offPathM ?? radiusM) ?? nearest;
    });
    if (nearest) {
      break;
    }
  }
  return nearest;
}

/** The nearest snap on each connected component in range, by component id. */
function findComponentSnaps(
  graph: WalkGraph,
  point: PlanePoint,
): Map<number, Snap> {
  const snaps = new Map<number, Snap>();
  visitNearbyEdges(graph.edgeIndex, point, MAX_SNAP_DISTANCE_M, edge => {
    const {componentId} = edge.chain!.first;
    const radiusM = snaps.get(componentId)?.offPathM ?? MAX_SNAP_DISTANCE_M;
    const snap = snapToEdge(point, edge, radiusM);
    if (snap) {
      snaps.set(componentId, snap);
    }
  });
  return snaps;
}

export function getOffPathM({startSnap, endSnap}: SnapPair): number {
  return startSnap.offPathM + endSnap.offPathM;
}

function findConnectedPair(
  graph: WalkGraph,
  start: PlanePoint,
  end: PlanePoint,
): SnapPair | undefined {
  const endSnaps = findComponentSnaps(graph, end);
  return Array.from(findComponentSnaps(graph, start))
    .flatMap(([componentId, startSnap]) => {
      const endSnap = endSnaps.get(componentId);
      return endSnap ? {startSnap, endSnap} : [];
    })
    .sort((first, second) => getOffPathM(first) - getOffPathM(second))[0];
}

/**
 * Snaps each end to its nearest edge, or to the nearest pair of edges that connect when those do not.
 * Returns null when an end has no edge within MAX_SNAP_DISTANCE_M.
 */
export function snapRouteEnds(
  graph: WalkGraph,
  start: PlanePoint,
  end: PlanePoint,
): SnapPair | null {
  const startSnap = findNearestSnap(graph, start);
  const endSnap = findNearestSnap(graph, end);
  if (!startSnap || !endSnap) {
    return null;
  }
  const nearestPair = {startSnap, endSnap};
  return isConnected(nearestPair)
    ? nearestPair
    : (findConnectedPair(graph, start, end) ?? nearestPair);
}
