import type {KeyValueStorage} from '@/types/services';

export function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Value | undefined {
  const text = storage.get(key);
  return text === undefined ? undefined : JSON.parse(text);
}

export function writeJson(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): void {
  storage.set(key, JSON.stringify(value));
}

/** The keys of `storage` under `prefix`. Writes are ignored once `signal` aborts. */
export function createScopedStorage(
  storage: KeyValueStorage,
  prefix: string,
  signal?: AbortSignal,
): KeyValueStorage {
  return {
    get: key => storage.get(prefix + key),
    set(key, value) {
      if (!signal?.aborted) {
        storage.set(prefix + key, value);
      }
    },
    remove(key) {
      if (!signal?.aborted) {
        storage.remove(prefix + key);
      }
    },
    getKeys: () =>
      storage
        .getKeys()
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
