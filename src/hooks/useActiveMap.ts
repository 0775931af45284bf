import {useAtomValue} from 'jotai';

import type {PlaceMap} from '@/api/types';
import {activeMapIdAtom} from '@/atoms/activeMap';

import {useLocalStore} from './useLocalStore';

/** The chosen map if it still exists, else the first. Undefined with no maps. */
export function useActiveMap(): PlaceMap | undefined {
  const activeMapId = useAtomValue(activeMapIdAtom);
  return useLocalStore(
    store =>
      (activeMapId ? store.getMap(activeMapId) : undefined) ??
      store.getMaps()[0],
  );
}
