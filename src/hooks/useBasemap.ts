import {useQuery} from '@tanstack/react-query';
import {useAtom, useAtomValue} from 'jotai';
import isEqual from 'lodash/isEqual';
import {useMemo} from 'react';

import {fetchBasemap} from '@/api/geodata';
import {basemapAtom} from '@/atoms/basemap';
import {createOnlineSource, type BasemapSource} from '@/basemap';
import type {Camera} from '@/types/mapView';

import {useServices} from './useServices';
import {useSessionManager} from './useSession';

/** Refreshes the stored basemap settings that useBasemap reads. */
export function useBasemapLoader() {
  const {publicClient} = useSessionManager();
  const [storedBasemap, setStoredBasemap] = useAtom(basemapAtom);
  const {error, refetch} = useQuery({
    queryKey: ['basemap'],
    queryFn: async () => {
      const basemap = await fetchBasemap(publicClient);
      setStoredBasemap(stored => (isEqual(stored, basemap) ? stored : basemap));
      return basemap;
    },
  });
  return {isLoaded: storedBasemap !== null, error, retry: refetch};
}

/** Requires that useBasemapLoader has reported `isLoaded`. */
export function useBasemap(): {source: BasemapSource; defaultCamera: Camera} {
  const {serverUrl} = useServices();
  const basemap = useAtomValue(basemapAtom);
  return useMemo(() => {
    if (!basemap) {
      throw new Error('useBasemap was called before the basemap was loaded.');
    }
    const {lat, lon, zoom} = basemap.defaultView;
    return {
      source: createOnlineSource(basemap, serverUrl),
      defaultCamera: {center: {lat, lon}, zoom},
    };
  }, [basemap, serverUrl]);
}
