import type {KeyValueStorage, SecureStorage} from '@/types/services';

function createPrefixedStorage(prefix: string): KeyValueStorage {
  return {
    get: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: key => localStorage.removeItem(prefix + key),
    getKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

export const storage = createPrefixedStorage('storage:');

const secrets = createPrefixedStorage('secure:');

export const secureStorage: SecureStorage = {
  get: async key => secrets.get(key),
  set: async (key, value) => secrets.set(key, value),
  remove: async key => secrets.remove(key),
};
