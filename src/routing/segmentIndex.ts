import type {PlanePoint, Segment, SegmentIndex} from './types';

const CELL_SIZE_M = 32;
/** More cells than a meridian has, which makes each key unique. */
const KEYS_PER_COLUMN = 2 ** 21;

function getCellIndex(coordinateM: number): number {
  return Math.floor(coordinateM / CELL_SIZE_M);
}

function addToColumn(
  index: SegmentIndex,
  segment: Segment,
  column: number,
  entryY: number,
  exitY: number,
): void {
  const firstRow = getCellIndex(entryY < exitY ? entryY : exitY);
  const lastRow = getCellIndex(entryY < exitY ? exitY : entryY);
  for (let row = firstRow; row <= lastRow; row++) {
    const key = column * KEYS_PER_COLUMN + row;
    const segments = index.get(key);
    if (segments) {
      segments.push(segment);
    } else {
      index.set(key, [segment]);
    }
  }
}

/** Adds `segment` to each cell that it crosses, column by column from west to east. */
export function addSegment(index: SegmentIndex, segment: Segment): void {
  const {from, to} = segment;
  const west = from.x <= to.x ? from : to;
  const east = from.x <= to.x ? to : from;
  const lastColumn = getCellIndex(east.x);
  let entryY = west.y;
  for (let column = getCellIndex(west.x); column < lastColumn; column++) {
    const fraction = ((column + 1) * CELL_SIZE_M - west.x) / (east.x - west.x);
    const exitY = west.y + fraction * (east.y - west.y);
    addToColumn(index, segment, column, entryY, exitY);
    entryY = exitY;
  }
  addToColumn(index, segment, lastColumn, entryY, east.y);
}

/** Visits every segment within `radiusM` of `point`, some more than once, and some beyond it. */
export function visitNearbySegments(
  index: SegmentIndex,
  {x, y}: PlanePoint,
  radiusM: number,
  visit: (segment: Segment) => void,
): void {
  const lastColumn = getCellIndex(x + radiusM);
  const lastRow = getCellIndex(y + radiusM);
  for (let column = getCellIndex(x - radiusM); column <= lastColumn; column++) {
    for (let row = getCellIndex(y - radiusM); row <= lastRow; row++) {
      index.get(column * KEYS_PER_COLUMN + row)?.forEach(visit);
    }
  }
}
