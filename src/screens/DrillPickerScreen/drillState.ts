import {getBboxCenter} from '@/geo';
import {
  type Cell,
  getCellAt,
  getCellBounds,
  getCellOfSquare,
  getChildLevel,
  getNeighborSquare,
  getSquareAt,
  isSquareInCell,
} from '@/square';
import type {LatLon, Square} from '@/types/geo';

type ArrowDirection = 'north' | 'east' | 'south' | 'west';

export interface DrillState {
  /** One cell for each finished level, coarsest first. */
  chosenCells: Cell[];
  /** The highlighted cell of the current level. */
  cursor: Cell;
}

export function getCellCenter(cell: Cell): LatLon {
  return getBboxCenter(getCellBounds(cell));
}

export function isPositionInCell(position: LatLon, cell: Cell): boolean {
  return isSquareInCell(getSquareAt(position), cell);
}

export function createDrillState(origin: LatLon): DrillState {
  return {chosenCells: [], cursor: getCellAt(origin, 'region')};
}

/** The current level's cell that holds `square`, or null outside the last chosen cell. */
export function findCell(
  {chosenCells, cursor}: DrillState,
  square: Square,
): Cell | null {
  const parent = chosenCells.at(-1);
  return !parent || isSquareInCell(square, parent)
    ? getCellOfSquare(square, cursor.level)
    : null;
}

export function findNeighborCell(
  state: DrillState,
  direction: ArrowDirection,
): Cell | null {
  const {northEast, southWest} = state.cursor;
  const corner =
    direction === 'north' || direction === 'east' ? northEast : southWest;
  return findCell(state, getNeighborSquare(corner, direction));
}

/** Returns null for a spot. The cursor starts at `origin` if `cell` holds it, else in the middle. */
export function enterCell(
  {chosenCells}: DrillState,
  cell: Cell,
  origin: LatLon,
): DrillState | null {
  const childLevel = getChildLevel(cell.level);
  if (!childLevel) {
    return null;
  }
  const position = isPositionInCell(origin, cell)
    ? origin
    : getCellCenter(cell);
  return {
    chosenCells: [...chosenCells, cell],
    cursor: getCellAt(position, childLevel),
  };
}

/** Reopens the level of `cell`, which is one of `chosenCells`, with the cursor on it. */
export function leaveCell({chosenCells}: DrillState, cell: Cell): DrillState {
  return {
    chosenCells: chosenCells.slice(0, chosenCells.indexOf(cell)),
    cursor: cell,
  };
}
