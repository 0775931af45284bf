import {atom} from 'jotai';

import {PackStore, type PackInstaller} from '@/packs';

import {deviceStorageAtom} from './storage';

/** Packs hold only public data, so they belong to the device and outlive sign-out. */
export const packStoreAtom = atom(get => {
  const storage = get(deviceStorageAtom);
  if (!storage) {
    throw new Error('packStoreAtom requires deviceStorageAtom to be set.');
  }
  return new PackStore(storage);
});

/** Null while signed out. */
export const packInstallerAtom = atom<PackInstaller | null>(null);
