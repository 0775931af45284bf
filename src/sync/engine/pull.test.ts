import {deleteMap} from '@/api/maps';
import {buildPlaceDraft} from '@test/factories';
import {flushPromises, setUpCrew, setUpDevice} from '@test/server/setUpDevice';

jest.useFakeTimers();

test('refetches only the map whose revision changed', async () => {
  const {server, device, user, map, place} = await setUpDevice();
  server.addMap(user, {title: 'Cafes'});
  await flushPromises();
  server.requests = [];

  place.name = 'Side gate';
  await device.sync();

  expect(server.requests.map(request => request.path)).toEqual([
    '/maps',
    `/maps/${map.id}/places`,
  ]);
});

test('a reply fetched before an edit never hides that edit', async () => {
  const {server, device, map, place} = await setUpDevice();
  const reply = server.faults.holdNextReply('GET /maps/:id/places');
  server.addPlace(map, {name: 'Ramp'});
  await reply.handled;
  device.places.update(place.id, {name: 'Side gate'});
  const shownNames = new Set();
  device.store.subscribe(() =>
    shownNames.add(device.store.getPlace(place.id)?.name),
  );

  reply.release();
  await flushPromises();

  expect([...shownNames]).toEqual(['Side gate']);
});

test('a sent place stays visible when the pull after it fails', async () => {
  const {server, device, map} = await setUpDevice();
  const reply = server.faults.holdNextReply('POST /places/batch');
  device.places.save(buildPlaceDraft({name: 'Ramp'}), map.id);
  await reply.handled;

  device.goOffline();
  reply.release();
  await flushPromises();
  await device.restart();

  expect(device.store.getUnsentCount()).toBe(0);
  expect(device.getPlaceNames()).toEqual({Deliveries: ['Gate', 'Ramp']});
});

test('a place moved between two requests of a pull ends up in one map', async () => {
  const {server, device, user, place} = await setUpDevice();
  const reply = server.faults.holdNextReply('GET /maps');
  const targetMap = server.addMap(user, {title: 'Cafes'});
  await reply.handled;

  place.mapId = targetMap.id;
  reply.release();
  await flushPromises();

  expect(device.getPlaceNames()).toEqual({Deliveries: [], Cafes: ['Gate']});
});

test('two devices that each save a first place offline share one "My places"', async () => {
  const {device, startDevice} = await setUpDevice();
  const otherDevice = await startDevice();
  device.goOffline();
  otherDevice.goOffline();
  device.places.save(buildPlaceDraft({name: 'Tent'}));
  otherDevice.places.save(buildPlaceDraft({name: 'Car'}));

  await device.goOnline();
  await otherDevice.goOnline();

  expect(otherDevice.store.getMaps()).toHaveLength(2);
  expect(otherDevice.getPlaceNames()['My places']).toEqual(['Car', 'Tent']);
});

test('the local id of a merged "My places" still finds the map', async () => {
  const {server, device, user} = await setUpDevice();
  device.goOffline();
  const {mapId: localMapId} = device.places.save(buildPlaceDraft());
  const serverMap = server.addMap(user, {title: 'My places', isDefault: true});

  await device.goOnline();
  await device.restart();

  expect(device.store.getMap(localMapId)?.id).toBe(serverMap.id);
});

test('a map deleted on one device stays deleted after another renames it offline', async () => {
  const {device, startDevice, map} = await setUpDevice();
  const otherDevice = await startDevice();
  otherDevice.goOffline();
  device.maps.delete(map.id);
  await device.sync();
  otherDevice.maps.update(map.id, {title: 'Rounds'});

  await otherDevice.goOnline();

  expect(otherDevice.store.getMaps()).toEqual([]);
});

test('removes a deleted map from storage', async () => {
  const {server, device, user, map} = await setUpDevice();

  await deleteMap(server.createClient(user), map.id);
  await flushPromises();

  expect(device.dumpStorage()).not.toMatch(/Gate|Deliveries/);
});

test("a crew place made private leaves a reconnecting member's cache", async () => {
  const {ownerDevice, memberDevice, map} = await setUpCrew();
  const {id} = ownerDevice.places.save(
    buildPlaceDraft({name: 'Tent', visibility: 'crew'}),
    map.id,
  );
  await flushPromises();
  memberDevice.goOffline();
  ownerDevice.places.setVisibility([id], 'private');
  await flushPromises();
  expect(memberDevice.getPlaceNames()).toEqual({Crew: ['Tent']});

  await memberDevice.goOnline();

  expect(memberDevice.getPlaceNames()).toEqual({Crew: []});
  expect(memberDevice.dumpStorage()).not.toContain('Tent');
});
