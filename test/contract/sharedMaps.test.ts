import {
  createInvite,
  fetchInvitePreview,
  fetchInvites,
  joinMap,
  revokeInvite,
} from '@/api/invites';
import {
  deleteMap,
  fetchMapContent,
  fetchMaps,
  leaveMap,
  removeMember,
} from '@/api/maps';
import {TestDevice} from '@test/server/TestDevice';

import {backend, createClient, signIn} from './backend';
import {
  addMap,
  addPlace,
  fetchPlaces,
  patchPlace,
  setUpMap,
  setUpSharedMap,
} from './fixtures';

test('the first invite makes a map shared', async () => {
  const {client, map} = await setUpMap();

  const invite = await createInvite(client, map.id);

  expect(await fetchMaps(client)).toMatchObject([{kind: 'shared'}]);
  expect(await fetchInvites(client, map.id)).toEqual([invite]);
});

test('an invite can be previewed without signing in', async () => {
  const {invite} = await setUpSharedMap();

  expect(await fetchInvitePreview(createClient(), invite.token)).toEqual({
    status: 'open',
    mapTitle: 'Camp',
    colour: 'red',
    inviterName: '',
    memberCount: 2,
    mapId: null,
  });
});

test('a revoked invite admits nobody', async () => {
  const {owner, map, invite} = await setUpSharedMap();
  await revokeInvite(owner.client, map.id, invite.id);
  const {client} = await signIn();

  await expect(joinMap(client, invite.token)).rejects.toMatchObject({
    code: 'invite_revoked',
  });
});

test('a member sees crew places only', async () => {
  const {owner, member, map} = await setUpSharedMap();
  await addPlace(owner.client, map.id, {name: 'Car'});
  await addPlace(owner.client, map.id, {name: 'Tent', visibility: 'crew'});

  expect(await fetchPlaces(member.client, map.id)).toMatchObject([
    {name: 'Tent'},
  ]);
});

test("a private edit leaves another member's revision unchanged", async () => {
  const {owner, member, map} = await setUpSharedMap();
  const {revision} = await fetchMapContent(member.client, map.id);

  await addPlace(owner.client, map.id);

  expect(await fetchMaps(member.client)).toMatchObject([{revision}]);
});

test("a member cannot edit another's place", async () => {
  const {owner, member, map} = await setUpSharedMap();
  const {id} = await addPlace(owner.client, map.id, {visibility: 'crew'});

  await expect(
    patchPlace(member.client, id, {name: 'Mine'}),
  ).rejects.toMatchObject({code: 'permission_denied'});
});

test('a member who leaves keeps their places in a personal map', async () => {
  const {member, map} = await setUpSharedMap();
  await addPlace(member.client, map.id, {visibility: 'crew'});

  await leaveMap(member.client, map.id);

  expect(await fetchMaps(member.client)).toMatchObject([
    {title: 'Camp', kind: 'personal', placeCount: 1},
  ]);
});

test('the owner cannot leave', async () => {
  const {owner, map} = await setUpSharedMap();

  await expect(leaveMap(owner.client, map.id)).rejects.toMatchObject({
    code: 'owner_cannot_leave',
  });
});

test('a removed member cannot rejoin with the old invite', async () => {
  const {owner, member, map, invite} = await setUpSharedMap();

  await removeMember(owner.client, map.id, member.user.id);

  await expect(joinMap(member.client, invite.token)).rejects.toMatchObject({
    code: 'invite_revoked',
  });
});

test('a queued deletion is refused once the map has members', async () => {
  const {owner, map} = await setUpSharedMap();

  await expect(
    deleteMap(owner.client, map.id, {knownPlaceIds: []}),
  ).rejects.toMatchObject({code: 'map_has_members'});
});

test('a device can move a crew place and share it in the new map at once', async () => {
  const {owner, map} = await setUpSharedMap();
  const {id} = await addPlace(owner.client, map.id, {visibility: 'crew'});
  const {id: mapId} = await addMap(owner.client);
  await createInvite(owner.client, mapId);
  const device = await TestDevice.start(backend, owner);

  device.places.update(id, {mapId, visibility: 'crew'});
  await device.sync();

  expect(await fetchPlaces(owner.client, mapId)).toMatchObject([
    {id, visibility: 'crew'},
  ]);
});
