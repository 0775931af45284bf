import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';

import {createPackSource, type BasemapSource} from '@/basemap';
import {findPackAt, type InstalledPack} from '@/packs';
import type {LatLon} from '@/types/geo';
import type {Camera} from '@/types/mapView';

import {useBasemap} from './useBasemap';
import {useIsOnline} from './useIsOnline';
import {useInstalledPacks} from './usePacks';
import {useServices} from './useServices';
import {useSession} from './useSession';

/** Draws from `pack`, or from the server when there is none. */
export function usePackSource(pack: InstalledPack | undefined): BasemapSource {
  const {fileSystem} = useServices();
  const onlineSource = useBasemap().source;
  const packSource = useMemo(
    () =>
      pack &&
      createPackSource(pack.manifest.basemap, fileSystem.getUrl(pack.path)),
    [pack, fileSystem],
  );
  return packSource ?? onlineSource;
}

function useIsServerAvailable(): boolean {
  const {engine} = useSession();
  const isOnline = useIsOnline();
  const isSyncFailing = useSyncExternalStore(engine.subscribe, () =>
    ['offline', 'retrying'].includes(engine.getStatus()),
  );
  return isOnline && !isSyncFailing;
}

/**
 * MapCanvas props that draw from the server, or from the pack under the map
 * center while the server is unavailable. A pan re-renders the caller only when
 * it changes the source.
 */
export function useMapSource(initialCenter: LatLon): {
  source: BasemapSource;
  onCameraIdle: (camera: Camera) => void;
} {
  const packs = useInstalledPacks();
  const isServerAvailable = useIsServerAvailable();
  const centerRef = useRef(initialCenter);
  const choosePack = useCallback(
    (center: LatLon) =>
      isServerAvailable ? undefined : findPackAt(packs, center),
    [isServerAvailable, packs],
  );
  const [pack, setPack] = useState(() => choosePack(initialCenter));

  useEffect(() => setPack(choosePack(centerRef.current)), [choosePack]);

  function trackCenter({center}: Camera) {
    centerRef.current = center;
    const nextPack = choosePack(center);
    if (nextPack !== pack) {
      setPack(nextPack);
    }
  }

  return {source: usePackSource(pack), onCameraIdle: trackCenter};
}
