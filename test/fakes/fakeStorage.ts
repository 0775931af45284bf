import type {KeyValueStorage, SecureStorage} from '@/types/services';

export function createFakeStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    get: key => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
    getKeys: () => [...values.keys()],
  };
}

export function createFakeSecureStorage(): SecureStorage {
  const storage = createFakeStorage();
  return {
    get: async key => storage.get(key),
    set: async (key, value) => storage.set(key, value),
    remove: async key => storage.remove(key),
  };
}
