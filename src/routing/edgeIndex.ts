import {getPlaneDistanceM} from './projection';
import type {Edge, EdgeIndex, PlanePoint} from './types';

const CELL_SIZE_M = 32;
/** An edge is indexed at the midpoint of each piece of at most this length. */
const MAX_PIECE_LENGTH_M = CELL_SIZE_M;
/** More cells than a meridian has, which makes each key unique. */
const KEYS_PER_COLUMN = 2 ** 21;

function getCellIndex(coordinateM: number): number {
  return Math.floor(coordinateM / CELL_SIZE_M);
}

export function buildEdgeIndex(edges: Edge[]): EdgeIndex {
  const index: EdgeIndex = new Map();
  edges.forEach(edge => {
    const {from, to} = edge;
    const pieceCount =
      Math.floor(getPlaneDistanceM(from, to) / MAX_PIECE_LENGTH_M) + 1;
    for (let piece = 0; piece < pieceCount; piece++) {
      const fraction = (piece + 0.5) / pieceCount;
      const column = getCellIndex(from.x + fraction * (to.x - from.x));
      const row = getCellIndex(from.y + fraction * (to.y - from.y));
      const key = column * KEYS_PER_COLUMN + row;
      const cellEdges = index.get(key);
      if (cellEdges) {
        cellEdges.push(edge);
      } else {
        index.set(key, [edge]);
      }
    }
  });
  return index;
}

/** Visits every edge within `radiusM` of `point`, some more than once, and some beyond it. */
export function visitNearbyEdges(
  index: EdgeIndex,
  {x, y}: PlanePoint,
  radiusM: number,
  visit: (edge: Edge) => void,
): void {
  const rangeM = radiusM + MAX_PIECE_LENGTH_M / 2;
  const lastColumn = getCellIndex(x + rangeM);
  const lastRow = getCellIndex(y + rangeM);
  for (let column = getCellIndex(x - rangeM); column <= lastColumn; column++) {
    for (let row = getCellIndex(y - rangeM); row <= lastRow; row++) {
      index.get(column * KEYS_PER_COLUMN + row)?.forEach(visit);
    }
  }
}
