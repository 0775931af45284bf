import {buildPlaceDraft, buildSquare} from '@test/factories';
import {flushPromises, setUpCrew, setUpDevice} from '@test/server/setUpDevice';

jest.useFakeTimers();

const errorWithCode = (code: string) => expect.objectContaining({code});

test('a save without a map creates "My places" once', async () => {
  const {device} = await setUpDevice();

  device.places.save(buildPlaceDraft());
  device.places.save(buildPlaceDraft());

  expect(device.store.getMaps()).toMatchObject([
    {title: 'Deliveries'},
    {title: 'My places', placeCount: 2},
  ]);
});

test('two places with one name stay two', async () => {
  const {device, map} = await setUpDevice();

  device.places.save(buildPlaceDraft({name: 'Gate'}), map.id);
  await device.sync();

  expect(device.getPlaceNames()).toEqual({Deliveries: ['Gate', 'Gate']});
});

test('a new place in a shared map is private', async () => {
  const {ownerDevice, map} = await setUpCrew();

  expect(ownerDevice.places.save(buildPlaceDraft(), map.id).visibility).toBe(
    'private',
  );
});

test('crew becomes private in a personal map', async () => {
  const {device, map} = await setUpDevice();

  expect(
    device.places.save(buildPlaceDraft({visibility: 'crew'}), map.id)
      .visibility,
  ).toBe('private');
});

test('counts an emoji as one character of a name', async () => {
  const {device} = await setUpDevice();

  expect(() =>
    device.places.save(buildPlaceDraft({name: '🚪'.repeat(80)})),
  ).not.toThrow();
});

test('removes NUL characters and surrounding spaces from a name', async () => {
  const {device} = await setUpDevice();

  expect(device.places.save(buildPlaceDraft({name: ' Ga\0te '})).name).toBe(
    'Gate',
  );
});

test('one invalid draft saves none of an import', async () => {
  const {device} = await setUpDevice();
  const drafts = [buildPlaceDraft(), buildPlaceDraft({name: '  '})];

  expect(() => device.places.saveMany(drafts)).toThrow(
    errorWithCode('invalid_request'),
  );
  expect(device.getPlaceNames()).toEqual({Deliveries: ['Gate']});
});

test('refuses the 2,001st place of a map', async () => {
  const {device, map} = await setUpDevice();
  device.goOffline();
  device.places.saveMany(Array(1999).fill(buildPlaceDraft()), map.id);

  expect(() => device.places.save(buildPlaceDraft(), map.id)).toThrow(
    errorWithCode('place_limit_reached'),
  );
});

test('an update sends only the changed fields', async () => {
  const {server, device, map, place} = await setUpDevice();
  jest.setSystemTime(new Date('2027-06-01T12:00:00Z'));

  device.places.update(place.id, {
    name: 'Gate',
    note: 'Ring twice',
    square: buildSquare(),
    mapId: map.id,
    visibility: 'private',
  });
  await device.sync();

  expect(server.getRequests('POST /places/batch')[0].body).toEqual({
    sentAt: new Date().toISOString(),
    operations: [
      {
        type: 'update',
        id: place.id,
        changes: {note: 'Ring twice', updatedAt: '2027-06-01T12:00:00.000Z'},
      },
    ],
  });
});

test('an update that changes nothing queues nothing', async () => {
  const {device, place} = await setUpDevice();

  device.places.update(place.id, {name: 'Gate '});

  expect(device.store.getUnsentCount()).toBe(0);
});

test('an edit applies when the device clock is years behind', async () => {
  const {device, place} = await setUpDevice();

  jest.setSystemTime(new Date('2001-01-01T00:00:00Z'));
  device.places.update(place.id, {name: 'Side gate'});
  jest.setSystemTime(new Date('2027-06-01T12:00:00Z'));
  await device.sync();

  expect(place.name).toBe('Side gate');
});

test('moving a crew place to another shared map makes it private', async () => {
  const {server, owner, ownerDevice, map} = await setUpCrew();
  const place = server.addPlace(map, {visibility: 'crew'});
  const targetMap = server.addMap(owner, {kind: 'shared'});
  await flushPromises();

  ownerDevice.places.moveToMap([place.id], targetMap.id);

  expect(ownerDevice.store.getPlace(place.id)).toMatchObject({
    mapId: targetMap.id,
    visibility: 'private',
  });
});

test('a change to crew does not follow a place into another map', async () => {
  const {server, owner, ownerDevice, map} = await setUpCrew();
  const place = server.addPlace(map);
  await flushPromises();
  ownerDevice.goOffline();
  ownerDevice.places.setVisibility([place.id], 'crew');
  place.mapId = server.addMap(owner, {kind: 'shared'}).id;

  await ownerDevice.goOnline();

  expect(place.visibility).toBe('private');
});

test("refuses to edit another member's place", async () => {
  const {server, memberDevice, map} = await setUpCrew();
  const place = server.addPlace(map, {visibility: 'crew'});
  await flushPromises();

  expect(() => memberDevice.places.update(place.id, {name: 'Mine'})).toThrow(
    errorWithCode('permission_denied'),
  );
});

test("a copy of another member's place is private and one's own", async () => {
  const {server, member, memberDevice, map} = await setUpCrew();
  const place = server.addPlace(map, {name: 'Tent', visibility: 'crew'});

  const copies = memberDevice.places.copyToMap([place], map.id);

  expect(copies).toMatchObject([
    {name: 'Tent', ownerId: member.id, visibility: 'private'},
  ]);
});

test('restore recreates a deleted place under a new id', async () => {
  const {server, device, place} = await setUpDevice();
  const deletedPlaces = device.places.delete([place.id]);
  await device.sync();

  device.places.restore(deletedPlaces);
  await device.sync();

  expect(device.getPlaceNames()).toEqual({Deliveries: ['Gate']});
  expect(server.database.places.has(place.id)).toBe(false);
});

test('ignores a street found for a square that the place has left', async () => {
  const {device} = await setUpDevice();
  const place = device.places.save(buildPlaceDraft({street: undefined}));
  device.places.update(place.id, {square: buildSquare(5)});

  device.places.fillStreet(place, 'Kaivokatu');

  expect(device.store.getPlace(place.id)?.street).toBe('');
});

test('dates the places of a batch in their order', async () => {
  const {device} = await setUpDevice();

  const [first, second] = device.places.saveMany([
    buildPlaceDraft(),
    buildPlaceDraft(),
  ]);

  expect(Date.parse(second.createdAt) - Date.parse(first.createdAt)).toBe(1);
});
