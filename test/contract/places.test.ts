import times from 'lodash/times';
import {randomUUID} from 'node:crypto';

import {sendPlaceOperations} from '@/api/places';
import {buildPlace} from '@test/factories';

import {
  addMap,
  addPlace,
  buildNewPlace,
  fetchPlaces,
  getTimestamp,
  patchPlace,
  setUpMap,
  setUpSharedMap,
} from './fixtures';

test('a place has the fields of the factory', async () => {
  const {client, map} = await setUpMap();
  await addPlace(client, map.id);

  const [place] = await fetchPlaces(client, map.id);

  expect(Object.keys(place!).sort()).toEqual(Object.keys(buildPlace()).sort());
});

test('repeating a creation keeps later edits', async () => {
  const {client, map} = await setUpMap();
  const {id} = await addPlace(client, map.id);
  await patchPlace(client, id, {name: 'Our tent'});

  await addPlace(client, map.id, {id});

  expect(await fetchPlaces(client, map.id)).toMatchObject([{name: 'Our tent'}]);
});

test('an invalid field is named', async () => {
  const {client, map} = await setUpMap();

  await expect(
    addPlace(client, map.id, {name: '🚪'.repeat(81)}),
  ).rejects.toMatchObject({
    code: 'invalid_request',
    fields: {name: [expect.any(String)]},
  });
});

test('an older edit changes only the fields that no newer edit wrote', async () => {
  const {client, map} = await setUpMap();
  const {id} = await addPlace(client, map.id);
  await patchPlace(client, id, {name: 'Newer', updatedAt: getTimestamp(-1)});

  const place = await patchPlace(client, id, {
    name: 'Older',
    note: 'By the oak',
    updatedAt: getTimestamp(-2),
  });

  expect(place).toMatchObject({name: 'Newer', note: 'By the oak'});
});

test('an edit from a fast clock does not block later edits', async () => {
  const {client, map} = await setUpMap();
  const {id} = await addPlace(client, map.id);
  await patchPlace(client, id, {
    name: 'Fast clock',
    updatedAt: getTimestamp(600),
  });

  expect(
    await patchPlace(client, id, {name: 'Later', updatedAt: getTimestamp(1)}),
  ).toMatchObject({name: 'Later'});
});

test('a deleted place cannot be created again', async () => {
  const {client, map} = await setUpMap();
  const {id} = await addPlace(client, map.id);
  await client.delete(`/places/${id}`);

  await expect(addPlace(client, map.id, {id})).rejects.toMatchObject({
    code: 'place_deleted',
  });
});

test('crew is stored as private in a personal map', async () => {
  const {client, map} = await setUpMap();

  expect(await addPlace(client, map.id, {visibility: 'crew'})).toMatchObject({
    visibility: 'private',
  });
});

test('a change to private applies however old it is', async () => {
  const {owner, map} = await setUpSharedMap();
  const {id} = await addPlace(owner.client, map.id, {visibility: 'crew'});

  const place = await patchPlace(owner.client, id, {
    visibility: 'private',
    updatedAt: getTimestamp(-600),
  });

  expect(place.visibility).toBe('private');
});

test('a change to crew applies only in the map it was made for', async () => {
  const {owner, map} = await setUpSharedMap();
  const {id} = await addPlace(owner.client, map.id);

  const place = await patchPlace(owner.client, id, {
    visibility: 'crew',
    visibilityMapId: randomUUID(),
  });

  expect(place.visibility).toBe('private');
});

test('a moved place becomes private', async () => {
  const {owner, map} = await setUpSharedMap();
  const {id} = await addPlace(owner.client, map.id, {visibility: 'crew'});
  const {id: mapId} = await addMap(owner.client);

  expect(await patchPlace(owner.client, id, {mapId})).toMatchObject({
    mapId,
    visibility: 'private',
  });
});

test('each operation of a batch succeeds or fails alone', async () => {
  const {client, map} = await setUpMap();
  const place = buildNewPlace(map.id);
  const changes = {name: 'Our tent', updatedAt: getTimestamp(0)};

  const results = await sendPlaceOperations(client, [
    {type: 'create', place: buildNewPlace(randomUUID())},
    {type: 'create', place: buildNewPlace(map.id, {name: ''})},
    {type: 'update', id: randomUUID(), changes},
    {type: 'create', place},
    {type: 'update', id: place.id, changes},
    {type: 'delete', id: place.id},
    {type: 'update', id: place.id, changes},
  ]);

  expect(results.map(result => result.error?.code ?? result.status)).toEqual([
    'map_not_found',
    'invalid_request',
    'place_not_found',
    201,
    200,
    204,
    'place_deleted',
  ]);
});

test('the 2,001st place of a map is refused', async () => {
  const {client, map} = await setUpMap();
  const buildBatch = () =>
    times(200, () => ({type: 'create' as const, place: buildNewPlace(map.id)}));
  for (const batch of times(10, buildBatch)) {
    await sendPlaceOperations(client, batch);
  }

  await expect(addPlace(client, map.id)).rejects.toMatchObject({
    code: 'place_limit_reached',
  });
});
