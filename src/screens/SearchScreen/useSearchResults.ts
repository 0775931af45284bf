import {useTranslation} from 'react-i18next';

import {countCharacters, MAX_SEARCH_TEXT_LENGTH} from '@/api/limits';
import type {LinkTarget} from '@/links';
import {isExactMatch} from '@/search';

import {buildSections, type SearchSection} from './buildSections';
import {createGazetteerItem} from './searchItems';
import type {DeviceItems} from './useDeviceItems';
import {useDeviceMatches} from './useDeviceMatches';
import {
  type GazetteerLookup,
  type SearchInput,
  useGazetteerLookup,
} from './useGazetteerLookup';
import {useLocationMatches} from './useLocationMatches';

export const STREETS_SECTION_ID = 'streets';

export interface SearchResults {
  /** The streets section is last, and is empty while its lookup has no results to show. */
  sections: SearchSection[];
  streetLookup: GazetteerLookup;
  problem?: {message: string; retry?: () => void};
  isLoading: boolean;
}

interface Options extends SearchInput {
  deviceItems: DeviceItems;
  link: LinkTarget | null;
  eventId?: string;
}

export function useSearchResults({
  deviceItems,
  link,
  eventId,
  ...input
}: Options): SearchResults {
  const {t} = useTranslation();
  const {text, mapCenter} = input;
  const isTooLong = countCharacters(text) > MAX_SEARCH_TEXT_LENGTH;
  const location = useLocationMatches(input, deviceItems);
  const exactSquares = location.matches
    .filter(isExactMatch)
    .map(({square}) => square);
  const deviceMatches = useDeviceMatches(
    deviceItems,
    isTooLong ? '' : text,
    exactSquares,
  );
  const streetLookup = useGazetteerLookup({
    ...input,
    text: location.isLocationOnly ? '' : text,
  });

  const sections = buildSections(
    {location, deviceMatches, link, mapCenter, eventId},
    t,
  );
  const streets = streetLookup.results.map(createGazetteerItem);
  const isUnanswered = !['idle', 'success'].includes(streetLookup.status);
  if (streets.length > 0 || isUnanswered) {
    sections.push({
      id: STREETS_SECTION_ID,
      title: t('search.section.streets'),
      items: streets,
    });
  }

  // A pasted message may be longer than the limit, as long as it holds a location.
  const problem =
    location.problem ??
    (isTooLong && exactSquares.length === 0 ? 'tooLong' : null);
  // Text that finds a street was a street address, not a faulty square address.
  const hasProblem = problem !== null && streets.length === 0;

  return {
    sections,
    streetLookup,
    problem: hasProblem
      ? {
          message: t(`search.problem.${problem}`, {
            placeName: location.placeName ?? '',
            maxLength: MAX_SEARCH_TEXT_LENGTH,
          }),
          retry: location.retry,
        }
      : undefined,
    isLoading: location.isLoading || streetLookup.status === 'loading',
  };
}
