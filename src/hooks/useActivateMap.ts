import {useSetAtom} from 'jotai';

import {activeMapIdAtom} from '@/atoms/activeMap';
import {mapFocusAtom} from '@/atoms/mapFocus';

import {useAppNavigation} from './useAppNavigation';

/**
 * Returns a function that makes a map active without navigating. Map home then
 * fits its places, but an open event keeps its camera.
 */
export function useActivateMap(): (mapId: string) => void {
  const navigation = useAppNavigation();
  const setActiveMapId = useSetAtom(activeMapIdAtom);
  const setMapFocus = useSetAtom(mapFocusAtom);

  return mapId => {
    setActiveMapId(mapId);
    const {routes} = navigation.getState();
    if (!routes.some(route => route.name === 'EventMap')) {
      setMapFocus({kind: 'map', mapId});
    }
  };
}
