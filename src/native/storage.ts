import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStorage} from '@/types/services';

export function createStorage(): KeyValueStorage {
  const mmkv = createMMKV();
  return {
    get: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: key => mmkv.remove(key),
    getKeys: () => mmkv.getAllKeys(),
  };
}
