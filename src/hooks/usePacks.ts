import {useAtomValue} from 'jotai';
import {useSyncExternalStore} from 'react';

import {packInstallerAtom, packStoreAtom} from '@/atoms/packs';
import type {InstalledPack, OfflinePack, PackInstaller} from '@/packs';

/** Packs in every state. The caller re-renders as downloads progress. */
export function usePacks(): OfflinePack[] {
  const store = useAtomValue(packStoreAtom);
  return useSyncExternalStore(store.subscribe, store.getPacks);
}

/** The packs that can be drawn and routed on, by start date. */
export function useInstalledPacks(): InstalledPack[] {
  const store = useAtomValue(packStoreAtom);
  return useSyncExternalStore(store.subscribe, store.getInstalledPacks);
}

export function useInstalledPack(
  eventId: string | undefined,
): InstalledPack | undefined {
  return useInstalledPacks().find(pack => pack.manifest.event.id === eventId);
}

export function usePackInstaller(): PackInstaller {
  const installer = useAtomValue(packInstallerAtom);
  if (!installer) {
    throw new Error('usePackInstaller requires a signed-in session.');
  }
  return installer;
}
