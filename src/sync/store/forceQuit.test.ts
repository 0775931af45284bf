import attempt from 'lodash/attempt';

import {deleteMap} from '@/api/maps';
import {buildPlaceDraft} from '@test/factories';
import {flushPromises, setUpDevice} from '@test/server/setUpDevice';
import type {TestDevice} from '@test/server/TestDevice';

jest.useFakeTimers();

/**
 * Runs `action`, kills the app after `writeLimit` storage writes and restarts
 * it. Resolves to false if `action` finished within the limit.
 */
async function interruptAfterWrites(
  device: TestDevice,
  writeLimit: number,
  action: () => unknown,
): Promise<boolean> {
  const {storage} = device;
  const {set, remove} = storage;
  let writeCount = 0;
  const limitWrites =
    write =>
    (...args) => {
      writeCount += 1;
      if (writeCount > writeLimit) {
        device.manager.stop();
        throw new Error('The process was killed.');
      }
      write(...args);
    };
  Object.assign(storage, {set: limitWrites(set), remove: limitWrites(remove)});
  attempt(action);
  await flushPromises();
  Object.assign(storage, {set, remove});
  await device.restart();
  return writeCount > writeLimit;
}

/** Runs `scenario` with write limits 0, 1, 2... until it reports no interruption. */
async function runAtEveryWriteLimit(
  scenario: (writeLimit: number) => Promise<boolean>,
) {
  let writeLimit = 0;
  while (await scenario(writeLimit)) {
    writeLimit += 1;
  }
  expect(writeLimit).toBeGreaterThan(1);
}

test('an interrupted import saves all of its places or none', () =>
  runAtEveryWriteLimit(async writeLimit => {
    const {device} = await setUpDevice();
    const drafts = [
      buildPlaceDraft({name: 'Car'}),
      buildPlaceDraft({name: 'Tent'}),
    ];
    device.goOffline();

    const isInterrupted = await interruptAfterWrites(device, writeLimit, () =>
      device.places.saveMany(drafts),
    );
    await device.goOnline();

    expect(device.getPlaceNames()['My places']).toEqual(
      isInterrupted ? undefined : ['Car', 'Tent'],
    );
    return isInterrupted;
  }));

test('a sync interrupted at any write ends in the same state', () =>
  runAtEveryWriteLimit(async writeLimit => {
    const {server, device, user, map, place} = await setUpDevice();
    const deletedMap = server.addMap(user, {title: 'Old'});
    await flushPromises();
    device.goOffline();
    const car = device.places.save(buildPlaceDraft({name: 'Car'}));
    device.places.moveToMap([place.id], car.mapId);
    device.places.save(buildPlaceDraft({name: 'Tent'}), deletedMap.id);
    device.places.update(car.id, {name: 'Van'});
    server.addMap(user, {title: 'My places', isDefault: true});
    server.addPlace(map, {name: 'Ramp'});
    await deleteMap(server.createClient(user), deletedMap.id);

    const isInterrupted = await interruptAfterWrites(device, writeLimit, () =>
      device.network.setOnline(true),
    );
    await flushPromises();

    expect(device.store.getMaps()).toHaveLength(2);
    expect(device.getPlaceNames()).toEqual({
      Deliveries: ['Ramp'],
      'My places': ['Gate', 'Tent', 'Van'],
    });
    expect(server.database.places.size).toBe(4);
    return isInterrupted;
  }));

test('an interrupted sign-out keeps all of the data or none', () =>
  runAtEveryWriteLimit(async writeLimit => {
    const {device, user} = await setUpDevice();
    device.goOffline();

    const isInterrupted = await interruptAfterWrites(device, writeLimit, () =>
      device.manager.signOut(),
    );

    if (writeLimit === 0) {
      expect(device.getPlaceNames()).toEqual({Deliveries: ['Gate']});
    } else {
      expect(device.dumpStorage()).not.toContain(user.id);
    }
    return isInterrupted;
  }));
