import {MAX_MAP_COUNT} from '@/api/limits';

import {useLocalStore} from './useLocalStore';

export function useCanCreateMap(): boolean {
  return useLocalStore(store => store.getMaps().length < MAX_MAP_COUNT);
}
