import {getBboxCenter} from '@/geo';
import type {Bbox, LatLon, Square} from '@/types/geo';

import {getSquareAt, getSquareBounds} from './grid';

/** From coarsest to finest. A spot is one square. */
export const CELL_LEVELS = ['region', 'sector', 'patch', 'spot'] as const;

export type CellLevel = (typeof CELL_LEVELS)[number];

export const CELL_SIZES_M: Record<CellLevel, number> = {
  region: 10_000,
  sector: 1_000,
  patch: 100,
  spot: 3,
};

/** A rectangle of squares. Both corner squares belong to it. */
export interface Cell {
  level: CellLevel;
  southWest: Square;
  northEast: Square;
}

/**
 * The index of the cell that holds the center of row or column `squareIndex`.
 * A zone is a whole number of cells, so cells start at each zone's south-west corner.
 */
export function getCellIndex(squareIndex: number, level: CellLevel): number {
  const centerM = (squareIndex + 0.5) * CELL_SIZES_M.spot;
  return Math.floor(centerM / CELL_SIZES_M[level]);
}

/** The first row or column whose center lies in the cell at `cellIndex`. */
export function getFirstSquareIndex(
  cellIndex: number,
  level: CellLevel,
): number {
  return Math.round((cellIndex * CELL_SIZES_M[level]) / CELL_SIZES_M.spot);
}

export function getCellOfSquare(square: Square, level: CellLevel): Cell {
  const rowIndex = getCellIndex(square.row, level);
  const columnIndex = getCellIndex(square.column, level);
  return {
    level,
    southWest: {
      row: getFirstSquareIndex(rowIndex, level),
      column: getFirstSquareIndex(columnIndex, level),
    },
    northEast: {
      row: getFirstSquareIndex(rowIndex + 1, level) - 1,
      column: getFirstSquareIndex(columnIndex + 1, level) - 1,
    },
  };
}

export function getCellAt(position: LatLon, level: CellLevel): Cell {
  return getCellOfSquare(getSquareAt(position), level);
}

export function getCellBounds(cell: Cell): Bbox {
  const [minLon, minLat] = getSquareBounds(cell.southWest);
  const [, , maxLon, maxLat] = getSquareBounds(cell.northEast);
  return [minLon, minLat, maxLon, maxLat];
}

export function isSquareInCell({row, column}: Square, cell: Cell): boolean {
  return (
    row >= cell.southWest.row &&
    row <= cell.northEast.row &&
    column >= cell.southWest.column &&
    column <= cell.northEast.column
  );
}

/** Returns null for a spot. */
export function getChildLevel(level: CellLevel): CellLevel | null {
  return CELL_LEVELS[CELL_LEVELS.indexOf(level) + 1] ?? null;
}

/** Requests send this instead of the map center, which can equal the device position. */
export function getRegionCenter(position: LatLon): LatLon {
  return getBboxCenter(getCellBounds(getCellAt(position, 'region')));
}
