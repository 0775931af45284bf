import times from 'lodash/times';

import {buildPlaceDraft} from '@test/factories';
import {flushPromises, setUpDevice} from '@test/server/setUpDevice';

jest.useFakeTimers();

test('a sync with nothing changed keeps every reference and writes nothing', async () => {
  const {device, map} = await setUpDevice();
  const maps = device.store.getMaps();
  const places = device.store.getPlaces(map.id);
  const setSpy = jest.spyOn(device.storage, 'set');

  await device.sync();

  expect(device.store.getMaps()).toBe(maps);
  expect(device.store.getPlaces(map.id)).toBe(places);
  expect(setSpy).not.toHaveBeenCalled();
});

test("a save keeps the reference of another map's places", async () => {
  const {device, map} = await setUpDevice();
  const places = device.store.getPlaces(map.id);

  device.places.save(buildPlaceDraft());

  expect(device.store.getPlaces(map.id)).toBe(places);
});

test('a pull keeps the reference of an unchanged place', async () => {
  const {server, device, map} = await setUpDevice();
  const [place] = device.store.getPlaces(map.id);

  server.addPlace(map);
  await flushPromises();

  expect(device.store.getPlaces(map.id)).toHaveLength(2);
  expect(device.store.getPlaces(map.id)[0]).toBe(place);
});

test('a place is unsynced until the server has it', async () => {
  const {device, map} = await setUpDevice();
  const {id} = device.places.save(buildPlaceDraft(), map.id);
  expect([...device.store.getUnsyncedIds()]).toEqual([id]);

  await device.sync();

  expect([...device.store.getUnsyncedIds()]).toEqual([]);
});

test('an unsent move updates both place counts after a restart', async () => {
  const {device, place} = await setUpDevice();
  device.goOffline();
  device.places.moveToMap(
    [place.id],
    device.maps.create({title: 'Camp', colour: 'red'}).id,
  );

  await device.restart();

  expect(device.store.getMaps().map(map => map.placeCount)).toEqual([0, 1]);
});

test('hasPulled is false until a pull completes', async () => {
  const {server, device, user} = await setUpDevice();
  await device.manager.signOut();
  device.goOffline();
  await device.signIn(server.createCredentials(user));
  expect(device.store.hasPulled()).toBe(false);

  await device.goOnline();

  expect(device.store.hasPulled()).toBe(true);
});

test('a save writes under 1 KB beside a large map and a long queue', async () => {
  const {device, map} = await setUpDevice();
  device.places.saveMany(Array(1000).fill(buildPlaceDraft()), map.id);
  await device.sync();
  device.goOffline();
  device.places.saveMany(Array(990).fill(buildPlaceDraft()), map.id);
  const setSpy = jest.spyOn(device.storage, 'set');

  device.places.save(buildPlaceDraft(), map.id);

  expect(setSpy.mock.calls.flat().join('').length).toBeLessThan(1000);
});

test('opening one map reads no key of another', async () => {
  const {server, device, user, map} = await setUpDevice();
  const otherMapIds = times(3, () => server.addMap(user).id);
  await flushPromises();
  device.goOffline();
  const getSpy = jest.spyOn(device.storage, 'get');

  await device.restart();

  expect(device.store.getPlaces(map.id)).toHaveLength(1);
  expect(getSpy.mock.calls.join()).not.toMatch(
    new RegExp(otherMapIds.join('|')),
  );
});
