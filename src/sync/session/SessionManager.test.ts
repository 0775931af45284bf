import {flushPromises, setUpDevice} from '@test/server/setUpDevice';

jest.useFakeTimers();

test('restores the session and its data offline', async () => {
  const {device} = await setUpDevice();
  device.goOffline();

  await device.restart();

  expect(device.getPlaceNames()).toEqual({Deliveries: ['Gate']});
});

test('keeps the token out of ordinary storage', async () => {
  const {server, device} = await setUpDevice();
  const [token] = server.database.sessions.keys();

  expect(device.dumpStorage()).not.toContain(token);
});

test('does not use a token that an earlier install left in the Keychain', async () => {
  const {server, device} = await setUpDevice();
  device.storage.getKeys().forEach(device.storage.remove);
  server.requests = [];

  await device.restart();
  await flushPromises();

  expect(device.manager.getState()).toEqual({status: 'signedOut'});
  expect(server.requests).toEqual([]);
});

test('asks for a new sign-in when the token cannot be read', async () => {
  const {device, user} = await setUpDevice();
  jest
    .spyOn(device.secureStorage, 'get')
    .mockRejectedValue(new Error('Keystore key invalidated'));

  await device.restart();

  expect(device.manager.getState()).toEqual({
    status: 'signedOut',
    expiredAccount: user,
  });
});

test('picks up a display name changed on another device at start-up', async () => {
  const {device, user} = await setUpDevice();
  user.displayName = 'Aino K';

  await device.restart();
  await flushPromises();

  expect(device.manager.getState()).toMatchObject({
    account: {displayName: 'Aino K'},
  });
});

test('remembers a new display name offline', async () => {
  const {device} = await setUpDevice();
  await device.manager.updateDisplayName('Aino K');
  device.goOffline();

  await device.restart();

  expect(device.manager.getState()).toMatchObject({
    account: {displayName: 'Aino K'},
  });
});

describe('after a 401', () => {
  async function setUpExpiredSession() {
    const context = await setUpDevice();
    context.server.database.sessions.clear();
    context.device.places.update(context.place.id, {name: 'Side gate'});
    await flushPromises();
    return context;
  }

  test('returns to sign-in', async () => {
    const {device, user} = await setUpExpiredSession();

    expect(device.manager.getState()).toEqual({
      status: 'signedOut',
      expiredAccount: user,
    });
  });

  test('sends the queue when the same account signs in', async () => {
    const {server, device, user, place} = await setUpExpiredSession();
    await device.restart();

    await device.signIn(server.createCredentials(user));

    expect(place.name).toBe('Side gate');
  });

  test('clears the cached maps', async () => {
    const {device} = await setUpExpiredSession();

    expect(device.dumpStorage()).not.toContain('Deliveries');
  });

  test('with no unsent edit, leaves nothing of the account', async () => {
    const {device, user, startDevice} = await setUpDevice();
    const otherDevice = await startDevice();
    device.session.storage.set('recentSearches', '["Ateneum"]');

    await otherDevice.manager.deleteAccount([]);
    await flushPromises();

    expect(device.dumpStorage()).not.toContain(user.id);
  });

  test('another account neither sees nor sends the queue', async () => {
    const {server, device} = await setUpExpiredSession();
    device.goOffline();

    await device.signIn(server.createCredentials(server.addUser()));

    expect(device.getPlaceNames()).toEqual({});
    expect(device.store.getUnsentCount()).toBe(0);
  });
});

describe('sign-out', () => {
  test("clears the account's data and preferences", async () => {
    const {device, user} = await setUpDevice();
    device.session.storage.set('recentSearches', '["Ateneum"]');

    await device.manager.signOut();

    expect(device.dumpStorage()).not.toMatch(
      new RegExp(`Gate|Ateneum|${user.id}`),
    );
  });

  test('leaves another device signed in and syncing', async () => {
    const {server, device, startDevice} = await setUpDevice();
    const otherDevice = await startDevice();

    await device.manager.signOut();

    expect(server.database.sessions.size).toBe(1);
    expect(await otherDevice.sync()).toBe(true);
  });

  test('offline, revokes the session at the next connection', async () => {
    const {server, device} = await setUpDevice();
    device.goOffline();
    await device.manager.signOut();
    await device.restart();
    expect(server.database.sessions.size).toBe(1);

    device.network.setOnline(true);
    await flushPromises();

    expect(server.database.sessions.size).toBe(0);
  });

  test('a delayed revocation spares the next session', async () => {
    const {server, device, user} = await setUpDevice();
    server.faults.failNext('POST /auth/sign-out', 503, 'service_unavailable');
    await device.manager.signOut();
    const credentials = server.createCredentials(user);
    await device.signIn(credentials);

    await jest.advanceTimersByTimeAsync(1000);
    await device.restart();

    expect([...server.database.sessions.keys()]).toEqual([credentials.token]);
    expect(await device.sync()).toBe(true);
  });

  test('a reply that arrives afterwards stores nothing', async () => {
    const {server, device, map} = await setUpDevice();
    const reply = server.faults.holdNextReply('GET /maps/:id/places');
    server.addPlace(map, {name: 'Ramp'});
    await reply.handled;

    await device.manager.signOut();
    reply.release();
    await flushPromises();

    expect(device.dumpStorage()).not.toMatch(/Ramp|Deliveries/);
  });

  test('a 401 for the old session does not end the next one', async () => {
    const {server, device, user} = await setUpDevice();
    const oldClient = device.session.client;
    await device.manager.signOut();
    await device.signIn(server.createCredentials(user));

    await expect(
      oldClient.get('/search', {signal: new AbortController().signal}),
    ).rejects.toMatchObject({code: 'not_authenticated'});

    expect(device.manager.getState().status).toBe('signedIn');
  });

  test('leaves no socket or timer running', async () => {
    const {server, device, place} = await setUpDevice();
    server.faults.failNext('POST /places/batch', 503, 'service_unavailable');
    device.places.update(place.id, {name: 'Side gate'});
    await flushPromises();

    await device.manager.signOut();

    expect(server.getOpenSockets()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });
});

test('deleting the account clears its data when the socket closes before the reply', async () => {
  const {server, device, user} = await setUpDevice();
  const reply = server.faults.holdNextReply('DELETE /account');
  const deletion = device.manager.deleteAccount([]);
  await flushPromises();

  reply.release();
  await deletion;

  expect(device.manager.getState()).toEqual({status: 'signedOut'});
  expect(device.dumpStorage()).not.toContain(user.id);
});
