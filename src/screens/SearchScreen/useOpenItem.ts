import {StackActions} from '@react-navigation/native';
import {useSetAtom} from 'jotai';

import {mapFocusAtom} from '@/atoms/mapFocus';
import {isInBbox} from '@/geo';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useInstalledPack} from '@/hooks/usePacks';
import {useShowOnMap} from '@/hooks/useShowOnMap';
import {encodeSquareCode, getSquareCenter} from '@/square';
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
  const eventBbox = useInstalledPack(eventId)?.manifest.event.bbox;

  function showFacility({square, name, facility, event}: FacilityItem) {
    const selection = {square, name, facilityId: facility.id};
    if (event.id === eventId) {
      showSquare(selection);
    } else {
      setMapFocus({kind: 'square', selection});
      navigation.replace('EventMap', {eventId: event.id});
    }
  }

  function showOnMap(item: SearchItem) {
    const {square, name} = item;
    // An event's map has no tiles outside its area.
    if (eventBbox && !isInBbox(getSquareCenter(square), eventBbox)) {
      navigation.popTo('MapHome');
    }
    if (item.kind === 'place') {
      showPlace(item.place);
    } else {
      showSquare(item.kind === 'ping' ? {square} : {square, name});
    }
  }

  return item => {
    if (returnsTo) {
      const params = {foundSquareCode: encodeSquareCode(item.square)};
      navigation.dispatch(StackActions.popTo(returnsTo, params, {merge: true}));
      return;
    }
    addRecentSearch(item);
    if (item.kind === 'facility') {
      showFacility(item);
    } else {
      showOnMap(item);
    }
  };
}
