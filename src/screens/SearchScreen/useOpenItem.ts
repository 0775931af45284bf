import {StackActions} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {match} from 'ts-pattern';

import {mapFocusAtom} from '@/atoms/mapFocus';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useShowOnMap} from '@/hooks/useShowOnMap';
import {encodeSquareCode} from '@/square';
import type {RouteParams} from '@/types/navigation';

import type {FacilityItem, SearchItem} from './searchItems';
import {useAddRecentSearch} from './useRecentSearches';

/** Returns a function that closes search and shows a result where it belongs. */
export function useOpenItem({
  eventId,
  returnsTo,
}: RouteParams['Search']): (item: SearchItem) => void {
  const navigation = useAppNavigation();
  const {showSquare, showPlace} = useShowOnMap();
  const setMapFocus = useSetAtom(mapFocusAtom);
  const addRecentSearch = useAddRecentSearch();

  function showFacility({square, name, facility, event}: FacilityItem) {
    const selection = {square, name, facilityId: facility.id};
    setMapFocus({kind: 'square', selection});
    if (event.id === eventId) {
      navigation.popTo('EventMap', {eventId});
    } else {
      navigation.replace('EventMap', {eventId: event.id});
    }
  }

  return item => {
    if (returnsTo) {
      const params = {foundSquareCode: encodeSquareCode(item.square)};
      navigation.dispatch(StackActions.popTo(returnsTo, params, {merge: true}));
      return;
    }
    addRecentSearch(item);
    match(item)
      .with({kind: 'facility'}, showFacility)
      .with({kind: 'place'}, ({place}) => showPlace(place))
      .with({kind: 'ping'}, ({square}) => showSquare({square}))
      .otherwise(({square, name}) => showSquare({square, name}));
  };
}
