import {
  deleteAccount,
  fetchAccount,
  registerDeviceToken,
  requestSignInCode,
  revokeSession,
  unregisterDeviceToken,
  updateAccount,
  verifySignInCode,
} from '@/api/accounts';
import {fetchMaps} from '@/api/maps';

import {backend, createClient, generateEmail, signIn} from './backend';
import {addPlace, setUpSharedMap} from './fixtures';

test('a new account has no display name', async () => {
  const {user} = await signIn();

  expect(user).toMatchObject({displayName: '', isCurator: false});
});

test('a wrong code is refused', async () => {
  const email = generateEmail();
  await requestSignInCode(createClient(), {email});
  const code =
    (await backend.readSignInCode(email)) === '000000' ? '111111' : '000000';

  await expect(
    verifySignInCode(createClient(), {email, code}),
  ).rejects.toMatchObject({code: 'code_incorrect'});
});

test('a code works once', async () => {
  const email = generateEmail();
  await requestSignInCode(createClient(), {email});
  const code = await backend.readSignInCode(email);
  await verifySignInCode(createClient(), {email, code});

  await expect(
    verifySignInCode(createClient(), {email, code}),
  ).rejects.toMatchObject({code: 'code_expired'});
});

test('a display name is trimmed', async () => {
  const {client} = await signIn();

  expect(await updateAccount(client, {displayName: ' Aino '})).toMatchObject({
    displayName: 'Aino',
  });
});

test('signing out ends that session only', async () => {
  const first = await signIn();
  const second = await signIn(first.user.email);

  await revokeSession(first.client);

  await expect(fetchAccount(first.client)).rejects.toMatchObject({
    code: 'not_authenticated',
  });
  await expect(fetchAccount(second.client)).resolves.toMatchObject({
    id: first.user.id,
  });
});

test('a device token can be registered and removed', async () => {
  const {client} = await signIn();

  await expect(
    registerDeviceToken(client, {token: 'device-1', platform: 'ios'}),
  ).resolves.toBeUndefined();
  await expect(unregisterDeviceToken(client)).resolves.toBeUndefined();
});

test("deleting an account transfers a map without the owner's places", async () => {
  const {owner, member, map} = await setUpSharedMap();
  await addPlace(owner.client, map.id, {visibility: 'crew'});

  await deleteAccount(owner.client, {
    transfers: [{mapId: map.id, newOwnerId: member.user.id}],
  });

  expect(await fetchMaps(member.client)).toMatchObject([
    {id: map.id, role: 'owner', memberCount: 1, placeCount: 0},
  ]);
});
