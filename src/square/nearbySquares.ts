import {getDistanceM, offsetPosition} from '@/geo';
import type {LatLon, Square} from '@/types/geo';

import {getZone} from './areaCode';
import {
  type AddressIndexes,
  BLOCK_COUNT,
  decodeIndexes,
  solveSecondWordIndex,
  translateToTile,
} from './codec';
import {
  getColumnAt,
  getColumnCount,
  getSquareAt,
  getSquareCenter,
  ROW_COUNT,
  ZONE_SIZE,
} from './grid';

/** Within this radius, any two parts of a short address identify the square. */
export const NEARBY_RADIUS_M = 800;

const BLOCK_NUMBERS = Array.from(
  {length: BLOCK_COUNT},
  (_, index) => index + 1,
);

export function getSquareDistanceM(square: Square, position: LatLon): number {
  return getDistanceM(getSquareCenter(square), position);
}

/** The square with this short address that is nearest to `position`. */
export function findNearestSquare(
  indexes: AddressIndexes,
  position: LatLon,
): Square | null {
  const sameZoneSquare = decodeIndexes(indexes, getZone(getSquareAt(position)));
  if (!sameZoneSquare) {
    return null;
  }
  const x = sameZoneSquare.column % ZONE_SIZE;
  return [-ZONE_SIZE, 0, ZONE_SIZE]
    .map(rowOffset => sameZoneSquare.row + rowOffset)
    .filter(row => row >= 0 && row < ROW_COUNT)
    .map(row => {
      const columnCount = getColumnCount(row);
      const zoneIndex = Math.round(
        (getColumnAt(position.lon, row) - x) / ZONE_SIZE,
      );
      const column = (zoneIndex * ZONE_SIZE + x + columnCount) % columnCount;
      return {row, column};
    })
    .reduce((nearest, square) =>
      getSquareDistanceM(square, position) <
      getSquareDistanceM(nearest, position)
        ? square
        : nearest,
    );
}

/**
 * Calls `solveTile` with one square of each tile near `center`, and keeps the nearby results.
 * A tile is wider than the circle, so the corners of the circle's bbox reach every such tile.
 */
function solveNearbyTiles(
  center: LatLon,
  solveTile: (tileSquare: Square) => (Square | null)[],
): Square[] {
  const offsetsM = [-NEARBY_RADIUS_M, NEARBY_RADIUS_M];
  return offsetsM
    .flatMap(eastM =>
      offsetsM.map(northM => offsetPosition(center, eastM, northM)),
    )
    .flatMap(corner => solveTile(getSquareAt(corner)))
    .filter(square => square !== null)
    .filter(square => getSquareDistanceM(square, center) <= NEARBY_RADIUS_M);
}

/**
 * The squares within NEARBY_RADIUS_M of `center` that have all the given parts, possibly repeated.
 * Empty when fewer than two parts are given.
 */
export function findNearbySquares(
  {firstWordIndex, secondWordIndex, blockNumber}: Partial<AddressIndexes>,
  center: LatLon,
): Square[] {
  if (firstWordIndex !== undefined && secondWordIndex !== undefined) {
    const numbers = blockNumber === undefined ? BLOCK_NUMBERS : [blockNumber];
    return solveNearbyTiles(center, tileSquare =>
      numbers
        .filter(
          number =>
            solveSecondWordIndex(firstWordIndex, number, tileSquare) ===
            secondWordIndex,
        )
        .map(number =>
          decodeIndexes(
            {firstWordIndex, secondWordIndex, blockNumber: number},
            getZone(tileSquare),
          ),
        ),
    );
  }
  if (firstWordIndex !== undefined && blockNumber !== undefined) {
    return solveNearbyTiles(center, tileSquare => {
      const solvedIndex = solveSecondWordIndex(
        firstWordIndex,
        blockNumber,
        tileSquare,
      );
      const indexes = {
        firstWordIndex,
        secondWordIndex: solvedIndex,
        blockNumber,
      };
      return [decodeIndexes(indexes, getZone(tileSquare))];
    });
  }
  if (secondWordIndex !== undefined && blockNumber !== undefined) {
    // The first word selects only the tile, so any value gives the position within a tile.
    const indexes = {firstWordIndex: 0, secondWordIndex, blockNumber};
    return solveNearbyTiles(center, tileSquare => {
      const square = decodeIndexes(indexes, getZone(tileSquare));
      return [square && translateToTile(square, tileSquare)];
    });
  }
  return [];
}
