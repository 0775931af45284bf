import {getBboxCenter, isInBbox} from '@/geo';
import type {Bbox, LatLon, Square} from '@/types/geo';

import {getSquareAddress} from './address';
import {parseAreaCode} from './areaCode';
import {type AddressIndexes, decodeIndexes} from './codec';
import {getSquareCenter, ZONE_SIZE} from './grid';
import {
  findNearbySquares,
  findNearestSquare,
  getSquareDistanceM,
  NEARBY_RADIUS_M,
} from './nearbySquares';
import type {TypedAddress} from './parseTypedAddress';
import {findNearbyRepairs, findRespellings, type ShortAddress} from './repair';
import {VOCABULARY} from './vocabulary';

export interface AddressContext {
  /** The squares of saved places and active pings. */
  knownSquares?: readonly Square[];
  /** The areas of downloaded events. */
  areas?: readonly Bbox[];
  /** The position of the place name that follows a short address, once it is looked up. */
  placePosition?: LatLon;
}

interface SquaresByKind {
  /** The square that the address names. */
  exact?: Square[];
  /** Squares of the context that have the same short address. */
  known?: Square[];
  /** Squares whose address differs from the typed one. */
  suggestion?: Square[];
  /** Nearby squares that complete a partial address. */
  guess?: Square[];
}

/** One mistake moves an address at least this far, so a nearer match needs no repair. */
const MIN_ERROR_DISTANCE_M = 1_600;
const MAX_RESPELLING_COUNT = 4;
/** `baker street 22` is a street address, not a misspelling of `baker sweet 22`. */
const STREET_TYPE = /^(?:street|st|road|rd|avenue|ave|lane|drive|way|place)$/;

function getWordIndex(word: string | null): number | undefined {
  return word === null ? undefined : VOCABULARY.wordIndexes.get(word);
}

/** Returns null when a word is unknown. */
function getIndexes(address: ShortAddress): AddressIndexes | null {
  const firstWordIndex = getWordIndex(address.firstWord);
  const secondWordIndex = getWordIndex(address.secondWord);
  return firstWordIndex === undefined || secondWordIndex === undefined
    ? null
    : {firstWordIndex, secondWordIndex, blockNumber: address.blockNumber};
}

/** Ranks squares near `center` first, then by edit count, then by distance. */
function suggestRespellings(
  address: ShortAddress,
  center: LatLon,
  findSquare: (indexes: AddressIndexes) => Square | null,
): Square[] {
  return findRespellings(address)
    .flatMap(({indexes, editCount}) => {
      const square = findSquare(indexes);
      if (!square) {
        return [];
      }
      const distanceM = getSquareDistanceM(square, center);
      const rank = distanceM <= NEARBY_RADIUS_M ? 0 : editCount;
      return {square, distanceM, rank};
    })
    .sort((a, b) => a.rank - b.rank || a.distanceM - b.distanceM)
    .slice(0, MAX_RESPELLING_COUNT)
    .map(({square}) => square);
}

function findKnownSquares(
  indexes: AddressIndexes,
  {knownSquares = [], areas = []}: AddressContext,
): Square[] {
  const zoneOffset = decodeIndexes(indexes, {bandIndex: 0, zoneIndex: 0});
  const squaresInAreas = areas.flatMap(area => {
    const square = findNearestSquare(indexes, getBboxCenter(area));
    return square && isInBbox(getSquareCenter(square), area) ? square : [];
  });
  return knownSquares
    .filter(
      ({row, column}) =>
        row % ZONE_SIZE === zoneOffset?.row &&
        column % ZONE_SIZE === zoneOffset.column,
    )
    .concat(squaresInAreas);
}

function matchFullAddress(
  address: ShortAddress,
  areaCode: string,
  mapCenter: LatLon,
): SquaresByKind {
  const zone = parseAreaCode(areaCode);
  const findSquare = (candidate: AddressIndexes) =>
    zone && decodeIndexes(candidate, zone);
  const indexes = getIndexes(address);
  if (!indexes) {
    return {suggestion: suggestRespellings(address, mapCenter, findSquare)};
  }
  const square = findSquare(indexes);
  return {
    exact: square ? [square] : [],
    suggestion: findNearbySquares(indexes, mapCenter),
  };
}

function matchShortAddress(
  address: ShortAddress,
  center: LatLon,
  context: AddressContext,
): SquaresByKind {
  const findSquare = (candidate: AddressIndexes) =>
    findNearestSquare(candidate, center);
  const indexes = getIndexes(address);
  if (!indexes) {
    const respellings = STREET_TYPE.test(address.secondWord)
      ? []
      : suggestRespellings(address, center, findSquare);
    return {
      suggestion: [...findNearbyRepairs(address, center), ...respellings],
    };
  }
  const square = findSquare(indexes);
  const needsRepair =
    !square || getSquareDistanceM(square, center) > MIN_ERROR_DISTANCE_M;
  return {
    exact: square ? [square] : [],
    known: findKnownSquares(indexes, context),
    suggestion: needsRepair ? findNearbyRepairs(address, center) : [],
  };
}

function matchPartialAddress(
  {firstWord, secondWord, blockNumber, areaCode}: TypedAddress,
  mapCenter: LatLon,
): SquaresByKind {
  const indexes = {
    firstWordIndex: getWordIndex(firstWord),
    secondWordIndex: getWordIndex(secondWord),
    blockNumber: blockNumber ?? undefined,
  };
  return {
    guess: findNearbySquares(indexes, mapCenter).filter(
      square => !areaCode || getSquareAddress(square).areaCode === areaCode,
    ),
  };
}

/** A square can occur under several kinds. */
export function matchAddress(
  typedAddress: TypedAddress,
  mapCenter: LatLon,
  context: AddressContext,
): SquaresByKind {
  const {firstWord, secondWord, blockNumber, areaCode, placeName} =
    typedAddress;
  if (firstWord === null || secondWord === null || blockNumber === null) {
    return matchPartialAddress(typedAddress, mapCenter);
  }
  const address = {firstWord, secondWord, blockNumber};
  if (areaCode) {
    return matchFullAddress(address, areaCode, mapCenter);
  }
  if (!placeName) {
    return matchShortAddress(address, mapCenter, context);
  }
  if (context.placePosition) {
    return matchShortAddress(address, context.placePosition, context);
  }
  // The named place may be far from the map, so the match nearest the map is not exact.
  const {
    exact = [],
    known,
    suggestion = [],
  } = matchShortAddress(address, mapCenter, context);
  return {known, suggestion: [...exact, ...suggestion]};
}
