import {StackActions} from '@react-navigation/native';
import {useSetAtom} from 'jotai';

import type {Place} from '@/api/types';
import {activeMapIdAtom} from '@/atoms/activeMap';
import {
  mapFocusAtom,
  type MapFocus,
  type SquareSelection,
} from '@/atoms/mapFocus';
import {getSquareAt} from '@/square';
import type {Square} from '@/types/geo';

import {useAppNavigation} from './useAppNavigation';

/** Each function returns to the nearest map screen and shows its argument. */
export function useShowOnMap() {
  const navigation = useAppNavigation();
  const setMapFocus = useSetAtom(mapFocusAtom);
  const setActiveMapId = useSetAtom(activeMapIdAtom);

  function focusMap(focus: MapFocus) {
    // Outside a screen there is no state until the first navigation.
    const routes = navigation.getState()?.routes ?? [];
    const popCount = [...routes]
      .reverse()
      .findIndex(({name}) => name === 'MapHome' || name === 'EventMap');
    setMapFocus(focus);
    if (popCount > 0) {
      navigation.dispatch(StackActions.pop(popCount));
    }
  }

  return {
    showSquare(selection: SquareSelection) {
      focusMap({kind: 'square', selection});
    },
    /** Brings `square` into view without selecting it. */
    panToSquare(square: Square) {
      focusMap({kind: 'camera', square});
    },
    showPlace(place: Place) {
      setActiveMapId(place.mapId);
      focusMap({
        kind: 'square',
        selection: {square: getSquareAt(place), placeId: place.id},
      });
    },
    /** Highlights the place's pin without opening its sheet. */
    showPin(place: Place) {
      setActiveMapId(place.mapId);
      focusMap({kind: 'pin', placeId: place.id});
    },
    showMap(mapId: string) {
      setActiveMapId(mapId);
      focusMap({kind: 'map', mapId});
    },
  };
}
