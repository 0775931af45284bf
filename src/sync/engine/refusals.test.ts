import times from 'lodash/times';

import {deleteMap, removeMember} from '@/api/maps';
import {sendPlaceOperations} from '@/api/places';
import {buildPlaceDraft} from '@test/factories';
import {setUpCrew, setUpDevice} from '@test/server/setUpDevice';

jest.useFakeTimers();

/** An offline device that has yet to learn that "Deliveries" is deleted. */
async function setUpDeletedMap() {
  const context = await setUpDevice();
  context.device.goOffline();
  await deleteMap(context.server.createClient(context.user), context.map.id);
  return context;
}

describe('a new place that its map refuses', () => {
  test('is saved in "My places" when the map was deleted', async () => {
    const {device, map} = await setUpDeletedMap();
    device.places.save(buildPlaceDraft({name: 'Tent'}), map.id);

    await device.goOnline();

    expect(device.getPlaceNames()).toEqual({'My places': ['Tent']});
    expect(device.notices).toMatchObject([
      {
        type: 'placesRescued',
        code: 'map_not_found',
        count: 1,
        name: 'Tent',
        mapTitle: 'My places',
      },
    ]);
  });

  test('becomes private when its owner was removed from the map', async () => {
    const {server, ownerDevice, memberDevice, member, map} = await setUpCrew();
    memberDevice.goOffline();
    const {id} = memberDevice.places.save(
      buildPlaceDraft({name: 'Tent', visibility: 'crew'}),
      map.id,
    );
    await removeMember(ownerDevice.session.client, map.id, member.id);

    await memberDevice.goOnline();

    expect(memberDevice.getPlaceNames()).toEqual({'My places': ['Tent']});
    expect(server.database.places.get(id)?.visibility).toBe('private');
  });

  test('is saved in "My places" when others\' private places fill the map', async () => {
    const {server, ownerDevice, memberDevice, map} = await setUpCrew();
    ownerDevice.goOffline();
    memberDevice.goOffline();
    times(2000, () => server.addPlace(map));
    memberDevice.places.save(buildPlaceDraft({name: 'Tent'}), map.id);

    await memberDevice.goOnline();

    expect(memberDevice.getPlaceNames()).toEqual({
      Crew: [],
      'My places': ['Tent'],
    });
  });

  test('goes to a new "My places" when the old one was deleted', async () => {
    const {server, device, user} = await setUpDevice();
    const {mapId} = device.places.save(buildPlaceDraft({name: 'Car'}));
    await device.sync();
    device.goOffline();
    await deleteMap(server.createClient(user), mapId);
    device.places.save(buildPlaceDraft({name: 'Tent'}));

    await device.goOnline();

    expect(device.getPlaceNames()['My places']).toEqual(['Tent']);
  });

  test('keeps the edits queued after it, with one notice', async () => {
    const {device, map} = await setUpDeletedMap();
    const {id} = device.places.save(buildPlaceDraft({name: 'Tent'}), map.id);
    device.places.update(id, {name: 'Our tent'});
    device.maps.reorder([map.id]);
    device.places.update(id, {note: 'By the oak'});

    await device.goOnline();

    expect(device.store.getPlace(id)).toMatchObject({
      name: 'Our tent',
      note: 'By the oak',
    });
    expect(device.notices).toMatchObject([{type: 'placesRescued'}]);
  });

  test('goes to the map that it was later moved to', async () => {
    const {device, map} = await setUpDeletedMap();
    const {id} = device.places.save(buildPlaceDraft({name: 'Tent'}), map.id);
    device.places.moveToMap(
      [id],
      device.maps.create({title: 'Camp', colour: 'red'}).id,
    );

    await device.goOnline();

    expect(device.getPlaceNames()).toEqual({Camp: ['Tent']});
    expect(device.notices).toEqual([]);
  });

  test('stays deleted when it was later deleted', async () => {
    const {device, map} = await setUpDeletedMap();
    device.places.delete([device.places.save(buildPlaceDraft(), map.id).id]);

    await device.goOnline();

    expect(device.getPlaceNames()).toEqual({});
    expect(device.notices).toEqual([]);
  });

  test('stays deleted when its map was later deleted here too', async () => {
    const {device, map} = await setUpDeletedMap();
    device.places.save(buildPlaceDraft(), map.id);
    device.maps.delete(map.id);

    await device.goOnline();

    expect(device.getPlaceNames()).toEqual({});
  });

  test('is saved in a second default map when "My places" itself is full', async () => {
    const {server, device, user} = await setUpDevice();
    const defaultMap = server.addMap(user, {
      title: 'My places',
      isDefault: true,
    });
    await device.sync();
    device.goOffline();
    times(2000, () => server.addPlace(defaultMap));
    device.places.save(buildPlaceDraft({name: 'Tent'}));

    await device.goOnline();

    expect(device.getPlaceNames()['My places 2']).toEqual(['Tent']);
    expect(device.notices).toMatchObject([
      {
        type: 'placesRescued',
        code: 'place_limit_reached',
        mapTitle: 'My places 2',
      },
    ]);
  });

  test('is counted in one notice with the rest of its import', async () => {
    const {device, map} = await setUpDeletedMap();
    device.places.saveMany(Array(450).fill(buildPlaceDraft()), map.id);

    await device.goOnline();

    expect(device.notices).toMatchObject([{type: 'placesRescued', count: 450}]);
  });
});

test('drops a 201st map with the limit notice', async () => {
  const {server, device, user} = await setUpDevice();
  device.goOffline();
  const {id} = device.maps.create({title: 'Camp', colour: 'red'});
  times(199, () => server.addMap(user));

  await device.goOnline();

  expect(device.store.getMap(id)).toBeUndefined();
  expect(device.notices).toEqual([
    {type: 'editsDropped', code: 'map_limit_reached', count: 1, name: 'Camp'},
  ]);
});

test('brings back a deleted map that another device added a place to', async () => {
  const {server, device, map} = await setUpDevice();
  device.goOffline();
  device.maps.delete(map.id);
  server.addPlace(map, {name: 'Ramp'});

  await device.goOnline();

  expect(device.getPlaceNames()).toEqual({Deliveries: ['Gate', 'Ramp']});
  expect(device.notices).toMatchObject([
    {code: 'map_has_new_places', name: 'Deliveries'},
  ]);
});

test('drops an edit to a place that another device deleted', async () => {
  const {server, device, user, place} = await setUpDevice();
  device.goOffline();
  device.places.update(place.id, {note: 'Ring twice'});
  await sendPlaceOperations(server.createClient(user), [
    {type: 'delete', id: place.id},
  ]);

  await device.goOnline();

  expect(device.getPlaceNames()).toEqual({Deliveries: []});
  expect(device.notices).toMatchObject([{code: 'place_deleted', name: 'Gate'}]);
});

test('returns a place to its map when the target of its move is deleted', async () => {
  const {server, device, user, place} = await setUpDevice();
  const targetMap = device.maps.create({title: 'Camp', colour: 'red'});
  await device.sync();
  device.goOffline();
  device.places.moveToMap([place.id], targetMap.id);
  await deleteMap(server.createClient(user), targetMap.id);

  await device.goOnline();

  expect(device.getPlaceNames()).toEqual({Deliveries: ['Gate']});
});

test.each([
  [400, 'invalid_request'],
  [403, 'permission_denied'],
] as const)(
  'a %i undoes its edit and the queue continues',
  async (status, code) => {
    const {server, device, map, place} = await setUpDevice();
    server.faults.failNext('POST /places/batch', status, code);
    device.places.update(place.id, {name: 'Side gate'});
    device.maps.update(map.id, {title: 'Rounds'});

    await device.sync();

    expect(device.getPlaceNames()).toEqual({Rounds: ['Gate']});
    expect(device.notices).toMatchObject([{type: 'editsDropped', code}]);
  },
);

test('a refused move still applies the changes made with it', async () => {
  const {server, owner, ownerDevice, map} = await setUpCrew();
  const place = server.addPlace(map, {visibility: 'crew'});
  const targetMap = server.addMap(owner);
  await ownerDevice.sync();
  ownerDevice.goOffline();
  ownerDevice.places.update(place.id, {
    note: 'Door code 4711',
    mapId: targetMap.id,
  });
  await deleteMap(server.createClient(owner), targetMap.id);

  await ownerDevice.goOnline();

  expect(place).toMatchObject({note: 'Door code 4711', visibility: 'private'});
});

test('resending a batch that saves and deletes a place shows no notice', async () => {
  const {server, device, map} = await setUpDevice();
  server.faults.loseNextReply('POST /places/batch');

  device.places.delete([device.places.save(buildPlaceDraft(), map.id).id]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.getRequests('POST /places/batch')).toHaveLength(2);
  expect(device.notices).toEqual([]);
});
