import {StackActions, type Route} from '@react-navigation/native';
import {useSetAtom} from 'jotai';

import type {Place} from '@/api/types';
import {activeMapIdAtom} from '@/atoms/activeMap';
import {
  mapFocusAtom,
  type MapFocus,
  type SquareSelection,
} from '@/atoms/mapFocus';
import {isInBbox} from '@/geo';
import {getSquareAt, getSquareCenter} from '@/square';
import type {LatLon} from '@/types/geo';
import type {RouteParams} from '@/types/navigation';

import {useAppNavigation} from './useAppNavigation';
import {useInstalledPacks} from './usePacks';

/** Each function returns to the nearest map screen that can show its argument. */
export function useShowOnMap() {
  const navigation = useAppNavigation();
  const packs = useInstalledPacks();
  const setMapFocus = useSetAtom(mapFocusAtom);
  const setActiveMapId = useSetAtom(activeMapIdAtom);

  function canShowPosition(route: Route<string>, position?: LatLon): boolean {
    if (route.name !== 'EventMap' || !position) {
      return route.name === 'MapHome';
    }
    const {eventId} = route.params as RouteParams['EventMap'];
    return packs.some(
      ({manifest: {event}}) =>
        event.id === eventId && isInBbox(position, event.bbox),
    );
  }

  function focusMap(focus: MapFocus, position?: LatLon) {
    // Outside a screen there is no state until the first navigation.
    const routes = navigation.getState()?.routes ?? [];
    const popCount = [...routes]
      .reverse()
      .findIndex(route => canShowPosition(route, position));
    setMapFocus(focus);
    if (popCount > 0) {
      navigation.dispatch(StackActions.pop(popCount));
    }
  }

  function showSquare(selection: SquareSelection) {
    focusMap({kind: 'square', selection}, getSquareCenter(selection.square));
  }

  return {
    showSquare,
    showPlace(place: Place) {
      setActiveMapId(place.mapId);
      showSquare({square: getSquareAt(place), placeId: place.id});
    },
    /** Highlights the place's pin without opening its sheet. */
    showPin(place: Place) {
      setActiveMapId(place.mapId);
      focusMap({kind: 'pin', placeId: place.id}, place);
    },
    showMap(mapId: string) {
      setActiveMapId(mapId);
      focusMap({kind: 'map', mapId});
    },
  };
}
