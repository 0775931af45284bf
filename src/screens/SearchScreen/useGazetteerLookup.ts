import {useQuery} from '@tanstack/react-query';
import {useDebounce} from 'use-debounce';

import {fetchSearchResults} from '@/api/geodata';
import {countCharacters, MAX_SEARCH_TEXT_LENGTH} from '@/api/limits';
import type {SearchResult} from '@/api/types';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useSession} from '@/hooks/useSession';
import {getRegionCenter} from '@/square';
import type {LatLon} from '@/types/geo';

const DEBOUNCE_MS = 400;
const MIN_TEXT_LENGTH = 3;
const STALE_TIME_MS = 60_000;
/** Part of a link or of coordinates, which stays on the device even while unfinished. */
const LOCATION_FRAGMENT = /:\/\/|^\W*\d{1,3}(?:[.,]\d{4}|° ?\d)/;

export interface SearchInput {
  text: string;
  mapCenter: LatLon;
  /** The search key was pressed, which skips the debounce. */
  isSubmitted: boolean;
}

export interface GazetteerLookup {
  status: 'idle' | 'offline' | 'loading' | 'error' | 'success';
  /** While loading, the results for the text as it was before the last keystrokes. */
  results: SearchResult[];
  error: unknown;
  retry: () => void;
}

function isSendable(text: string): boolean {
  const length = countCharacters(text);
  return (
    length >= MIN_TEXT_LENGTH &&
    length <= MAX_SEARCH_TEXT_LENGTH &&
    !LOCATION_FRAGMENT.test(text)
  );
}

/** Each text has its own query, so a late reply cannot replace a newer one. */
export function useGazetteerLookup({
  text,
  mapCenter,
  isSubmitted,
}: SearchInput): GazetteerLookup {
  const {client} = useSession();
  const isOnline = useIsOnline();
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  const regionCenter = getRegionCenter(mapCenter);
  const canFetch = isSendable(text) && isOnline;
  const query = useQuery({
    queryKey: ['search', text, regionCenter] as const,
    queryFn: ({signal}) =>
      fetchSearchResults(client, {q: text, ...regionCenter}, signal),
    enabled: canFetch && (isSubmitted || text === debouncedText),
    staleTime: STALE_TIME_MS,
    placeholderData: (previousResults, previousQuery) => {
      const previousText = previousQuery?.queryKey[1] ?? '';
      const isSameSearch =
        text.startsWith(previousText) || previousText.startsWith(text);
      return isSameSearch ? previousResults : undefined;
    },
  });

  function getStatus(): GazetteerLookup['status'] {
    if (!canFetch) {
      return isSendable(text) ? 'offline' : 'idle';
    }
    return query.isPending || query.isPlaceholderData
      ? 'loading'
      : query.status;
  }

  return {
    status: getStatus(),
    results: canFetch ? (query.data ?? []) : [],
    error: query.error,
    retry: () => query.refetch(),
  };
}
