import {createFakeStorage} from '@test/fakes/fakeStorage';

import {runMigrations} from './migrations';

test('new storage starts at the latest version without migrating', () => {
  const storage = createFakeStorage();
  const migration = jest.fn();

  runMigrations(storage, [migration]);

  expect(migration).not.toHaveBeenCalled();
  expect(storage.get('formatVersion')).toBe('2');
});

test('runs the migrations after the stored version, in order', () => {
  const storage = createFakeStorage();
  const reachedVersions: number[] = [];
  storage.set('formatVersion', '2');

  runMigrations(
    storage,
    [2, 3, 4].map(version => () => reachedVersions.push(version)),
  );

  expect(reachedVersions).toEqual([3, 4]);
  expect(storage.get('formatVersion')).toBe('4');
});

test('refuses storage written by a later release', () => {
  const storage = createFakeStorage();
  storage.set('formatVersion', '2');

  expect(() => runMigrations(storage, [])).toThrow(
    'Stored formatVersion 2 is newer than the supported version 1.',
  );
});
