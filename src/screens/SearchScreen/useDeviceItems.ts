import {useMemo} from 'react';

import {useLocalStore} from '@/hooks/useLocalStore';
import {useInstalledPacks} from '@/hooks/usePacks';
import {useActivePings} from '@/hooks/usePings';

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

/** Everything on the device that search can find. */
export function useDeviceItems(): DeviceItems {
  const savedPlaces = useLocalStore(store => store.getAllPlaces());
  const activePings = useActivePings();
  const packs = useInstalledPacks();

  const places = useMemo(() => savedPlaces.map(createPlaceItem), [savedPlaces]);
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
