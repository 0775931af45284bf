import {flushPromises, setUpCrew, setUpDevice} from '@test/server/setUpDevice';

jest.useFakeTimers();

test('connects with no token in its URL', async () => {
  const {server} = await setUpDevice();

  expect(server.getOpenSockets().map(socket => socket.url)).toEqual([
    'wss://squarely.test/api/socket',
  ]);
});

test('pulls when the server signals a change', async () => {
  const {server, device, map} = await setUpDevice();

  server.addPlace(map, {name: 'Ramp'});
  await flushPromises();

  expect(device.getPlaceNames()).toEqual({Deliveries: ['Gate', 'Ramp']});
});

test('reconnects after an outage and pulls what it missed', async () => {
  const {server, device, map} = await setUpDevice();
  server.setReachable(false);
  server.addPlace(map, {name: 'Ramp'});
  await jest.advanceTimersByTimeAsync(600_000);

  server.setReachable(true);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.getOpenSockets()).toHaveLength(1);
  expect(device.getPlaceNames()).toEqual({Deliveries: ['Gate', 'Ramp']});
});

test('replaces a connection that never becomes ready', async () => {
  const {server, device} = await setUpDevice();
  device.session.reconnect();
  const [silentSocket] = server.getOpenSockets();
  silentSocket.send = () => {};

  await jest.advanceTimersByTimeAsync(21_000);

  expect(silentSocket.isClosed).toBe(true);
  expect(server.getOpenSockets()).toHaveLength(1);
});

test('returns to sign-in when the server closes a revoked session', async () => {
  const {server, device} = await setUpDevice();

  server.database.sessions.clear();
  server.signalChanges();
  await flushPromises();

  expect(device.manager.getState().status).toBe('signedOut');
});

test('stays signed in when the socket is refused but the token is valid', async () => {
  const {server, device} = await setUpDevice();

  server.getOpenSockets()[0].closeFromServer(4401);
  await flushPromises();

  expect(device.manager.getState().status).toBe('signedIn');
});

test("reports other members' pings only", async () => {
  const {server, owner, member, memberDevice, map} = await setUpCrew();
  const senderNames: string[] = [];
  memberDevice.session.subscribeToPings(ping =>
    senderNames.push(ping.senderName),
  );

  server.addPing(map, owner);
  server.addPing(map, member);
  await flushPromises();

  expect(senderNames).toEqual(['Aino']);
});
