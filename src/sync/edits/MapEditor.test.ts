import times from 'lodash/times';

import {setUpCrew, setUpDevice} from '@test/server/setUpDevice';

jest.useFakeTimers();

test('a new order shows at once and reaches another device', async () => {
  const {device, startDevice, map} = await setUpDevice();
  const newMap = device.maps.create({title: 'Cafes', colour: 'amber'});

  device.maps.reorder([newMap.id, map.id]);
  expect(device.store.getMaps()).toMatchObject([
    {title: 'Cafes'},
    {title: 'Deliveries'},
  ]);

  await device.sync();
  expect((await startDevice()).store.getMaps()).toMatchObject([
    {title: 'Cafes'},
    {title: 'Deliveries'},
  ]);
});

test("a rename keeps another device's new colour", async () => {
  const {device, map} = await setUpDevice();
  map.colour = 'pink';

  device.maps.update(map.id, {title: 'Rounds', colour: 'blue'});
  await device.sync();

  expect(device.store.getMap(map.id)).toMatchObject({
    title: 'Rounds',
    colour: 'pink',
  });
});

test('deleting a map hides its places at once', async () => {
  const {device, map, place} = await setUpDevice();

  device.maps.delete(map.id);

  expect(device.store.getPlace(place.id)).toBeUndefined();
});

test('refuses the 201st map', async () => {
  const {device} = await setUpDevice();
  const createMap = () => device.maps.create({title: 'Cafes', colour: 'amber'});
  device.goOffline();
  times(199, createMap);

  expect(createMap).toThrow(
    expect.objectContaining({code: 'map_limit_reached'}),
  );
});

test("refuses a member's rename", async () => {
  const {memberDevice, map} = await setUpCrew();

  expect(() => memberDevice.maps.update(map.id, {title: 'Mine'})).toThrow(
    expect.objectContaining({code: 'permission_denied'}),
  );
});

test('refuses to queue the deletion of a shared map', async () => {
  const {ownerDevice, map} = await setUpCrew();

  expect(() => ownerDevice.maps.delete(map.id)).toThrow(
    expect.objectContaining({code: 'map_kind_conflict'}),
  );
});
