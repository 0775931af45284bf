import {atom, type Atom, type Getter, type SetStateAction} from 'jotai';
import {atomWithDefault} from 'jotai/utils';

import {readJson, writeJson} from '@/sync/storage';
import type {KeyValueStorage} from '@/types/services';

/** Outlives sign-out. */
export const deviceStorageAtom = atom<KeyValueStorage | null>(null);

/** Belongs to the signed-in account, and is cleared at sign-out. */
export const accountStorageAtom = atom<KeyValueStorage | null>(null);

/** An atom whose value is kept as JSON under `key` in the given storage. */
export function createStoredAtom<Value>(
  storageAtom: Atom<KeyValueStorage | null>,
  key: string,
  defaultValue: Value,
) {
  function getStorage(get: Getter): KeyValueStorage {
    const storage = get(storageAtom);
    if (!storage) {
      throw new Error(`No storage is set for the atom with key "${key}".`);
    }
    return storage;
  }

  const valueAtom = atomWithDefault<Value>(
    get => readJson<Value>(getStorage(get), key) ?? defaultValue,
  );
  return atom(
    get => get(valueAtom),
    (get, set, update: SetStateAction<Value>) => {
      set(valueAtom, update);
      writeJson(getStorage(get), key, get(valueAtom));
    },
  );
}
