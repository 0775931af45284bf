import {atom} from 'jotai';

import type {SearchResult} from '@/api/types';
import type {Square} from '@/types/geo';

import {accountStorageAtom, createStoredAtom} from './storage';

const MAX_RECENT_SEARCH_COUNT = 10;

/**
 * A result that the user opened. A place or facility is kept by `id` alone, so
 * nothing of it remains here once it is deleted or hidden.
 */
export type RecentSearch =
  | {kind: 'square'; id: string; square: Square; name?: string}
  | {kind: 'gazetteer'; id: string; result: SearchResult}
  | {kind: 'place' | 'facility'; id: string};

/** Newest first. */
export const recentSearchesAtom = createStoredAtom<RecentSearch[]>(
  accountStorageAtom,
  'recentSearches',
  [],
);

export const addRecentSearchAtom = atom(
  null,
  (get, set, search: RecentSearch) => {
    const others = get(recentSearchesAtom).filter(({id}) => id !== search.id);
    set(
      recentSearchesAtom,
      [search, ...others].slice(0, MAX_RECENT_SEARCH_COUNT),
    );
  },
);
