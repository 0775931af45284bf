import {useAtom, useSetAtom} from 'jotai';
import unionBy from 'lodash/unionBy';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {
  addRecentSearchAtom,
  recentSearchesAtom,
  type RecentSearch,
} from '@/atoms/recentSearches';
import {showToast} from '@/components/showToast';

import {
  createGazetteerItem,
  createSquareItem,
  type SearchItem,
} from './searchItems';
import type {DeviceItems} from './useDeviceItems';

/** A ping expires, so it is never kept. */
function createRecentSearch(item: SearchItem): RecentSearch | null {
  return match(item)
    .with({kind: 'square'}, ({kind, id, square, name}) => ({
      kind,
      id,
      square,
      name,
    }))
    .with({kind: 'gazetteer'}, ({kind, id, result}) => ({kind, id, result}))
    .with({kind: 'place'}, {kind: 'facility'}, ({kind, id}) => ({kind, id}))
    .with({kind: 'ping'}, () => null)
    .exhaustive();
}

function findItem(
  search: RecentSearch,
  {places, facilities}: DeviceItems,
): SearchItem | undefined {
  const hasSameId = ({id}: SearchItem) => id === search.id;
  return match(search)
    .with({kind: 'square'}, ({square, name}) => createSquareItem(square, name))
    .with({kind: 'gazetteer'}, ({result}) => createGazetteerItem(result))
    .with({kind: 'place'}, () => places.find(hasSameId))
    .with({kind: 'facility'}, () => facilities.find(hasSameId))
    .exhaustive();
}

export function useAddRecentSearch(): (item: SearchItem) => void {
  const addRecentSearch = useSetAtom(addRecentSearchAtom);
  return item => {
    const search = createRecentSearch(item);
    if (search) {
      addRecentSearch(search);
    }
  };
}

export function useRecentSearches(deviceItems: DeviceItems) {
  const {t} = useTranslation();
  const [searches, setSearches] = useAtom(recentSearchesAtom);

  function removeItem(item: SearchItem) {
    setSearches(searches.filter(({id}) => id !== item.id));
  }

  function clearItems() {
    setSearches([]);
    showToast(t('search.recent.cleared'), {
      label: t('common.undo'),
      onPress: () => setSearches(newer => unionBy(newer, searches, 'id')),
    });
  }

  const items = searches.flatMap(search => findItem(search, deviceItems) ?? []);
  return {items, removeItem, clearItems};
}
