import {
  deleteMap,
  fetchMapContent,
  fetchMaps,
  reorderMaps,
  updateMap,
} from '@/api/maps';
import {buildMap} from '@test/factories';

import {signIn} from './backend';
import {addMap, addPlace, getTimestamp, setUpMap} from './fixtures';

test('a map has the fields of the factory', async () => {
  const {map} = await setUpMap();

  expect(Object.keys(map).sort()).toEqual(Object.keys(buildMap()).sort());
});

test('creating a map twice makes one map', async () => {
  const {client, map} = await setUpMap();

  await addMap(client, {id: map.id});

  expect(await fetchMaps(client)).toHaveLength(1);
});

test('a second default map resolves to the first', async () => {
  const {client} = await signIn();
  const {id} = await addMap(client, {isDefault: true});

  expect(await addMap(client, {isDefault: true})).toMatchObject({id});
});

test("another user's map is not found", async () => {
  const {map} = await setUpMap();
  const {client} = await signIn();

  await expect(fetchMapContent(client, map.id)).rejects.toMatchObject({
    code: 'map_not_found',
  });
});

test('the list and the content report the same revision', async () => {
  const {client, map} = await setUpMap();
  await addPlace(client, map.id);

  const {revision} = await fetchMapContent(client, map.id);

  expect(revision).not.toBe(map.revision);
  expect(await fetchMaps(client)).toMatchObject([{revision}]);
});

test('an older edit changes only the fields that no newer edit wrote', async () => {
  const {client, map} = await setUpMap();
  await updateMap(client, map.id, {
    title: 'Newer',
    updatedAt: getTimestamp(-1),
  });

  const updatedMap = await updateMap(client, map.id, {
    title: 'Older',
    colour: 'teal',
    updatedAt: getTimestamp(-2),
  });

  expect(updatedMap).toMatchObject({title: 'Newer', colour: 'teal'});
});

test('maps missing from a new order follow the listed ones', async () => {
  const {client} = await setUpMap();
  await addMap(client, {title: 'Cafes'});
  const {id} = await addMap(client, {title: 'Saunas'});

  await reorderMaps(client, [id]);

  expect((await fetchMaps(client)).map(map => map.title)).toEqual([
    'Saunas',
    'Camp',
    'Cafes',
  ]);
});

test('a deleted map cannot be created again', async () => {
  const {client, map} = await setUpMap();
  await deleteMap(client, map.id);

  await expect(addMap(client, {id: map.id})).rejects.toMatchObject({
    code: 'map_deleted',
  });
});

test('deleting a map twice succeeds', async () => {
  const {client, map} = await setUpMap();
  await deleteMap(client, map.id);

  await expect(deleteMap(client, map.id)).resolves.toBeUndefined();
});

test('a queued deletion is refused when the map has an unknown place', async () => {
  const {client, map} = await setUpMap();
  await addPlace(client, map.id);

  await expect(
    deleteMap(client, map.id, {knownPlaceIds: []}),
  ).rejects.toMatchObject({code: 'map_has_new_places'});
});
