import {
  type AddressMatch,
  type AddressResolution,
  encodeSquareCode,
  formatShortAddress,
  getSquareAddress,
  resolveTypedAddress,
} from '@/square';
import type {LatLon} from '@/types/geo';

const AREA_CODE_PATTERN = /\b[a-z]{2} ?\d{3}\b/i;

const MATCH_PREFIXES: Record<AddressMatch['kind'], string> = {
  exact: '',
  known: '',
  suggestion: 'Did you mean this? ',
  guess: 'A guess, if it’s near here. ',
};

const PROBLEM_MESSAGES = {
  addressNamesNoSquare:
    'No square has that address. Check the words and the number.',
  unknownWord: 'One of those words isn’t in any address. Check the spelling.',
};

export interface LookupRow {
  squareCode: string;
  title: string;
  detail: string;
  isExact: boolean;
}

function formatDistance(distanceM: number): string {
  const [value, unit] =
    distanceM < 995 ? [Math.round(distanceM), 'm'] : [distanceM / 1000, 'km'];
  return `${value.toLocaleString('en-GB', {maximumSignificantDigits: 2})}\u00a0${unit}`;
}

function createRow(
  {kind, square, distanceM}: AddressMatch,
  hasMap: boolean,
): LookupRow {
  const address = getSquareAddress(square);
  const distance = hasMap
    ? ` · ${formatDistance(distanceM)} from the map centre`
    : '';
  return {
    squareCode: encodeSquareCode(square),
    title: formatShortAddress(square),
    detail: `${MATCH_PREFIXES[kind]}Area ${address.areaCode}${distance}`,
    isExact: kind === 'exact',
  };
}

function getMessage(resolution: AddressResolution | null): string {
  if (!resolution) {
    return 'Type two words and a number. Add the area code if the spot is far from this map.';
  }
  if (resolution.problem) {
    return PROBLEM_MESSAGES[resolution.problem];
  }
  return resolution.placeName
    ? `To look near “${resolution.placeName}”, move the map there or add the area code.`
    : '';
}

/** `mapCenter` is null when the map failed to load. A short address then has nothing to be near. */
export function lookUpAddress(
  text: string,
  mapCenter: LatLon | null,
): {rows: LookupRow[]; message: string} {
  if (!text.trim()) {
    return {rows: [], message: ''};
  }
  if (!mapCenter && !AREA_CODE_PATTERN.test(text)) {
    return {rows: [], message: 'Type two words, a number and the area code.'};
  }
  const resolution = resolveTypedAddress(text, mapCenter ?? {lat: 0, lon: 0});
  return {
    rows:
      resolution?.matches.map(match => createRow(match, mapCenter !== null)) ??
      [],
    message: getMessage(resolution),
  };
}
