import sortBy from 'lodash/sortBy';
import {useMemo} from 'react';

import {getDistanceM} from '@/geo';
import {useLocalStore} from '@/hooks/useLocalStore';
import {useInstalledPacks} from '@/hooks/usePacks';
import {useActivePings} from '@/hooks/usePings';
import type {LatLon} from '@/types/geo';

import {
  createFacilityItem,
  createPingItem,
  createPlaceItem,
  type FacilityItem,
  type PingItem,
  type PlaceItem,
} from './searchItems';

export interface DeviceItems {
  places: PlaceItem[];
  pings: PingItem[];
  facilities: FacilityItem[];
}

/** Everything on the device that search can find. Places come nearest first, which breaks ties between matches. */
export function useDeviceItems(mapCenter: LatLon): DeviceItems {
  const savedPlaces = useLocalStore(store => store.getAllPlaces());
  const activePings = useActivePings();
  const packs = useInstalledPacks();

  const places = useMemo(
    () =>
      sortBy(savedPlaces, place => getDistanceM(mapCenter, place)).map(
        createPlaceItem,
      ),
    [savedPlaces, mapCenter],
  );
  const pings = useMemo(() => activePings.map(createPingItem), [activePings]);
  const facilities = useMemo(
    () =>
      packs.flatMap(({manifest}) =>
        manifest.facilities.map(facility =>
          createFacilityItem(facility, manifest.event),
        ),
      ),
    [packs],
  );
  return {places, pings, facilities};
}
