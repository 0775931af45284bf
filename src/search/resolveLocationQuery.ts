import {getDistanceM, isValidPosition, wrapLongitude} from '@/geo';
import {decodeLinkText} from '@/links';
import {
  type AddressContext,
  type AddressMatch,
  type AddressProblem,
  getSquareAt,
  getSquareCenter,
  resolveTypedAddress,
} from '@/square';
import type {LatLon, Square} from '@/types/geo';

import {parseCoordinates} from './coordinates';
import {extractMapLinks, type MapLink} from './mapLinks';

export type LocationContext = AddressContext;

export interface LocationMatch {
  kind: AddressMatch['kind'] | 'coordinates' | 'mapLink';
  square: Square;
  /** From the map center. */
  distanceM: number;
}

export type LocationProblem =
  | AddressProblem
  | 'coordinatesOutOfRange'
  | 'mapLinkWithoutPosition'
  | 'shortenedMapLink';

export interface LocationResult {
  /** Best first. */
  matches: LocationMatch[];
  /** Why the text names no square. Suggestions can accompany it. */
  problem: LocationProblem | null;
  /** The `Leeds` of `river lantern 27 Leeds`: look it up and pass it back as `placePosition`. */
  placeName: string | null;
  /** True when the text cannot be a street or place name, so it need not leave the device. */
  isLocationOnly: boolean;
}

function createResult(
  matches: LocationMatch[],
  problem: LocationProblem | null = null,
): LocationResult {
  const isLocationOnly = matches.length > 0 || problem !== null;
  return {matches, problem, placeName: null, isLocationOnly};
}

function resolvePosition(
  position: LatLon,
  kind: LocationMatch['kind'],
  mapCenter: LatLon,
): LocationResult {
  if (!isValidPosition(position)) {
    return createResult([], 'coordinatesOutOfRange');
  }
  const square = getSquareAt(position);
  const distanceM = getDistanceM(mapCenter, getSquareCenter(square));
  return createResult([{kind, square, distanceM}]);
}

function resolveMapLink(link: MapLink, mapCenter: LatLon): LocationResult {
  switch (link.kind) {
    case 'position':
      return resolvePosition(link.position, 'mapLink', mapCenter);
    case 'shortened':
      return createResult([], 'shortenedMapLink');
    case 'withoutPosition': {
      const suggestions = link.viewCenter
        ? resolvePosition(link.viewCenter, 'suggestion', mapCenter).matches
        : [];
      return createResult(suggestions, 'mapLinkWithoutPosition');
    }
  }
}

/** False for a suggestion or a guess. */
export function isExactMatch({kind}: LocationMatch): boolean {
  return kind !== 'suggestion' && kind !== 'guess';
}

/** Resolves a square address, a map link or coordinates in `text`, without the network. */
export function resolveLocationQuery(
  text: string,
  mapCenter: LatLon,
  context: LocationContext = {},
): LocationResult {
  const center = {lat: mapCenter.lat, lon: wrapLongitude(mapCenter.lon)};
  const {links, remainingText} = extractMapLinks(text);
  const coordinates = parseCoordinates(remainingText);
  const results = [
    resolveTypedAddress(decodeLinkText(text), center, context),
    ...links.map(link => resolveMapLink(link, center)),
    coordinates && resolvePosition(coordinates, 'coordinates', center),
  ].filter(result => result !== null);
  return (
    results.find(({matches}) => matches.some(isExactMatch)) ??
    results[0] ??
    createResult([])
  );
}
