import type {Bbox} from '@/types/geo';

import {
  type Cell,
  type CellLevel,
  getCellBounds,
  getCellIndex,
  getCellOfSquare,
  getChildLevel,
  getFirstSquareIndex,
} from './cells';
import {
  getBandIndex,
  getColumnAt,
  getColumnLongitude,
  getRowAt,
  getRowLatitude,
  ZONE_SIZE,
} from './grid';

/** The coordinates of a GeoJSON LineString. */
export type GridLine = [lon: number, lat: number][];

/** With more lines than this, they are too dense to distinguish on a screen. */
const MAX_LINE_COUNT = 2_000;

/** `range` spans whole cells of its level, all in one band. */
function getCellIndexRange({level, southWest, northEast}: Cell) {
  const firstRowIndex = getCellIndex(southWest.row, level);
  const firstColumnIndex = getCellIndex(southWest.column, level);
  return {
    firstRowIndex,
    firstColumnIndex,
    rowCount: getCellIndex(northEast.row, level) - firstRowIndex + 1,
    columnCount: getCellIndex(northEast.column, level) - firstColumnIndex + 1,
  };
}

function getRangeLines(range: Cell): GridLine[] {
  const {level, southWest} = range;
  const [minLon, minLat, maxLon, maxLat] = getCellBounds(range);
  const {firstRowIndex, firstColumnIndex, rowCount, columnCount} =
    getCellIndexRange(range);
  const lines: GridLine[] = [];
  for (let offset = 0; offset <= rowCount; offset++) {
    const row = getFirstSquareIndex(firstRowIndex + offset, level);
    const lat = getRowLatitude(row);
    lines.push([
      [minLon, lat],
      [maxLon, lat],
    ]);
  }
  for (let offset = 0; offset <= columnCount; offset++) {
    const column = getFirstSquareIndex(firstColumnIndex + offset, level);
    const lon = getColumnLongitude(column, southWest.row);
    lines.push([
      [lon, minLat],
      [lon, maxLat],
    ]);
  }
  return lines;
}

/** Covers `bbox` with one range of whole cells for each band, since each has its own columns. */
function getBandRanges(bbox: Bbox, level: CellLevel): Cell[] {
  const [minLon, minLat, eastLon, maxLat] = bbox;
  const maxLon = eastLon < minLon ? eastLon + 360 : eastLon;
  const lastRow = getRowAt(maxLat);
  const getCell = (row: number, lon: number) =>
    getCellOfSquare({row, column: getColumnAt(lon, row)}, level);

  const ranges: Cell[] = [];
  let row = Math.max(0, getRowAt(minLat));
  while (row <= lastRow) {
    const nextBandRow = (getBandIndex(row) + 1) * ZONE_SIZE;
    ranges.push({
      level,
      southWest: getCell(row, minLon).southWest,
      northEast: getCell(Math.min(lastRow, nextBandRow - 1), maxLon).northEast,
    });
    row = nextBandRow;
  }
  return ranges;
}

/**
 * The edges of every cell of `level` that intersects `bbox`, which may cross the antimeridian.
 * Empty when there would be more than MAX_LINE_COUNT.
 */
export function getGridLines(
  bbox: Bbox,
  level: CellLevel = 'spot',
): GridLine[] {
  const ranges = getBandRanges(bbox, level);
  const lineCount = ranges
    .map(getCellIndexRange)
    .reduce((sum, range) => sum + range.rowCount + range.columnCount + 2, 0);
  return lineCount > MAX_LINE_COUNT ? [] : ranges.flatMap(getRangeLines);
}

/** The edges of the cells one level below `cell`, its outline included. */
export function getChildGridLines(cell: Cell): GridLine[] {
  const level = getChildLevel(cell.level);
  return level ? getRangeLines({...cell, level}) : [];
}
