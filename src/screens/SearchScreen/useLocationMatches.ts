import {useMemo} from 'react';

import type {SearchResult} from '@/api/types';
import {useInstalledPacks} from '@/hooks/usePacks';
import {
  type LocationMatch,
  type LocationProblem,
  resolveLocationQuery,
} from '@/search';

import {isSameName} from './findExactItem';
import type {DeviceItems} from './useDeviceItems';
import {type SearchInput, useGazetteerLookup} from './useGazetteerLookup';

/** Holds any shared message or map link, and keeps a huge paste from blocking the screen. */
const MAX_PARSED_LENGTH = 2000;
/** `river ? 27` or `? lantern 27`. */
const PARTIAL_ADDRESS = /^(?:\?\W*[a-z]+|[a-z]+[\s.·]*\?)\W*\d{1,2}$/i;
/** Largest first. */
const SETTLEMENT_CATEGORIES = ['city', 'town', 'village', 'hamlet'];

export interface LocationMatches {
  matches: LocationMatch[];
  problem:
    | LocationProblem
    | 'noNearbyGuess'
    | 'placeNotFound'
    | 'placeLookupFailed'
    | null;
  isLocationOnly: boolean;
  /** The `Leeds` of `river lantern 27 Leeds`. */
  placeName: string | null;
  /** The gazetteer's name for `placeName`, once it is found. */
  nearName?: string;
  isLoading?: boolean;
  retry?: () => void;
}

/** The gazetteer ranks near results first, which would put a nearby café called Leeds above the city. */
function findNamedPlace(
  results: SearchResult[],
  placeName: string,
): SearchResult | undefined {
  const sameNameResults = results.filter(({name}) =>
    isSameName(name, placeName),
  );
  const settlements = SETTLEMENT_CATEGORIES.flatMap(category =>
    sameNameResults.filter(result => result.category === category),
  );
  return settlements[0] ?? sameNameResults[0] ?? results[0];
}

/** The squares that the text gives as an address, coordinates or a map link. */
export function useLocationMatches(
  input: SearchInput,
  {places, pings}: DeviceItems,
): LocationMatches {
  const packs = useInstalledPacks();
  const context = useMemo(
    () => ({
      knownSquares: [...places, ...pings].map(item => item.square),
      areas: packs.map(pack => pack.manifest.event.bbox),
    }),
    [places, pings, packs],
  );
  const {mapCenter} = input;
  const text = input.text.slice(0, MAX_PARSED_LENGTH);
  const result = useMemo(
    () => resolveLocationQuery(text, mapCenter, context),
    [text, mapCenter, context],
  );
  const placeName = result.placeName ?? '';
  const lookup = useGazetteerLookup({...input, text: placeName});

  if (
    result.matches.length === 0 &&
    !result.problem &&
    PARTIAL_ADDRESS.test(text)
  ) {
    return {...result, problem: 'noNearbyGuess', isLocationOnly: true};
  }
  switch (lookup.status) {
    case 'idle':
      return result;
    case 'loading':
      return {...result, matches: [], problem: null, isLoading: true};
    case 'offline':
      return {...result, problem: 'placeLookupFailed'};
    case 'error':
      return {...result, problem: 'placeLookupFailed', retry: lookup.retry};
    case 'success': {
      const place = findNamedPlace(lookup.results, placeName);
      if (!place) {
        return {...result, problem: 'placeNotFound'};
      }
      return {
        ...resolveLocationQuery(text, mapCenter, {
          ...context,
          placePosition: place,
        }),
        nearName: place.name,
      };
    }
  }
}
