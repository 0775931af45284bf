import {useSyncExternalStore} from 'react';

import type {Member, Place, PlaceMap} from '@/api/types';
import type {LocalStore} from '@/sync';

import {useSession} from './useSession';

const NO_PLACES: Place[] = [];

/** `select` must return a primitive, or a value that the store keeps stable. */
export function useLocalStore<Value>(
  select: (store: LocalStore) => Value,
): Value {
  const {store} = useSession();
  return useSyncExternalStore(store.subscribe, () => select(store));
}

export function useMaps(): PlaceMap[] {
  return useLocalStore(store => store.getMaps());
}

export function useMap(mapId: string | undefined): PlaceMap | undefined {
  return useLocalStore(store => (mapId ? store.getMap(mapId) : undefined));
}

export function usePlaces(mapId: string | undefined): Place[] {
  return useLocalStore(store => (mapId ? store.getPlaces(mapId) : NO_PLACES));
}

export function usePlace(placeId: string | undefined): Place | undefined {
  return useLocalStore(store =>
    placeId ? store.getPlace(placeId) : undefined,
  );
}

export function useMembers(mapId: string): Member[] {
  return useLocalStore(store => store.getMembers(mapId));
}

/** Whether the map or place `id` has an edit that the server has not confirmed. */
export function useIsUnsynced(id: string): boolean {
  return useLocalStore(store => store.getUnsyncedIds().has(id));
}
