import {useSyncExternalStore} from 'react';

import type {SyncStatus} from '@/sync';

import {useSession} from './useSession';

export function useSyncStatus(): SyncStatus {
  const {engine} = useSession();
  return useSyncExternalStore(engine.subscribe, engine.getStatus);
}
