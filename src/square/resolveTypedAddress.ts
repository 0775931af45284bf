import type {LatLon, Square} from '@/types/geo';

import {isSameSquare} from './grid';
import {type AddressContext, matchAddress} from './matchAddress';
import {getSquareDistanceM} from './nearbySquares';
import {
  countKnownWords,
  parseTypedAddresses,
  type TypedAddress,
} from './parseTypedAddress';

/** From best to worst. SquaresByKind describes each. */
const MATCH_KINDS = ['exact', 'known', 'suggestion', 'guess'] as const;

/** Punctuation that no street name has: `·`, a leading or inner `?`, or `word.word.`. */
const ADDRESS_PUNCTUATION = /·|\?\W*\w|[a-z]\.[a-z]+\.\w/i;

export interface AddressMatch {
  kind: (typeof MATCH_KINDS)[number];
  square: Square;
  /** From the map center. */
  distanceM: number;
}

export type AddressProblem = 'addressNamesNoSquare' | 'unknownWord';

export interface AddressResolution {
  /** Best first. */
  matches: AddressMatch[];
  problem: AddressProblem | null;
  /** The name to look up and pass back as `placePosition`. */
  placeName: string | null;
  /** False when the text could also be a street address, as `market square 12` could. */
  isLocationOnly: boolean;
}

function getProblem(
  address: TypedAddress,
  matches: AddressMatch[],
  isLocationOnly: boolean,
): AddressProblem | null {
  const {firstWord, secondWord, blockNumber, placeName} = address;
  const wordCount = firstWord && secondWord ? 2 : 1;
  if (matches[0]?.kind === 'exact') {
    return null;
  }
  if (countKnownWords(address) < wordCount) {
    return isLocationOnly ? 'unknownWord' : null;
  }
  const isComplete = wordCount === 2 && blockNumber !== null;
  const awaitsPlacePosition = placeName !== null && matches.length > 0;
  return isComplete && !awaitsPlacePosition ? 'addressNamesNoSquare' : null;
}

/** Resolves an address as people type, dictate or paste it. Returns null when `text` is not one. */
export function resolveTypedAddress(
  text: string,
  mapCenter: LatLon,
  context: AddressContext = {},
): AddressResolution | null {
  const addresses = parseTypedAddresses(text);
  const [firstAddress] = addresses;
  if (!firstAddress) {
    return null;
  }
  const results = addresses.map(address =>
    matchAddress(address, mapCenter, context),
  );
  const matches: AddressMatch[] = [];
  for (const kind of MATCH_KINDS) {
    for (const square of results.flatMap(result => result[kind] ?? [])) {
      if (!matches.some(match => isSameSquare(match.square, square))) {
        const distanceM = getSquareDistanceM(square, mapCenter);
        matches.push({kind, square, distanceM});
      }
    }
  }

  const isLocationOnly =
    firstAddress.areaCode !== null || ADDRESS_PUNCTUATION.test(text);
  const problem = getProblem(firstAddress, matches, isLocationOnly);
  return matches.length > 0 || problem
    ? {matches, problem, placeName: firstAddress.placeName, isLocationOnly}
    : null;
}
