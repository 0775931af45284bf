import type {KeyValueStorage} from '@/types/services';

import {readJson, writeJson} from './storage';

const VERSION_KEY = 'formatVersion';

/** Must be idempotent: it runs again if the app is killed part-way. */
export type Migration = (storage: KeyValueStorage) => void;

/** Upgrades `storage` in place. `migrations[0]` turns version 1 into version 2. */
export function runMigrations(
  storage: KeyValueStorage,
  migrations: Migration[],
): void {
  const latestVersion = migrations.length + 1;
  const storedVersion = readJson<number>(storage, VERSION_KEY);
  if (storedVersion === undefined) {
    writeJson(storage, VERSION_KEY, latestVersion);
    return;
  }
  if (storedVersion > latestVersion) {
    throw new Error(
      `Stored formatVersion ${storedVersion} is newer than the supported version ${latestVersion}.`,
    );
  }
  migrations.slice(storedVersion - 1).forEach((migrate, index) => {
    migrate(storage);
    writeJson(storage, VERSION_KEY, storedVersion + index + 1);
  });
}
