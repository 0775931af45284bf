import {createInvite} from '@/api/invites';
import {buildPlaceDraft, buildSquare} from '@test/factories';
import {InMemoryServer} from '@test/server/InMemoryServer';
import {flushPromises, setUpDevice} from '@test/server/setUpDevice';
import {TestDevice} from '@test/server/TestDevice';

jest.useFakeTimers();

const BATCH_ROUTE = 'POST /places/batch';

test('a place saved offline survives a restart and arrives once when the first reply is lost', async () => {
  const server = new InMemoryServer();
  const device = await TestDevice.start(
    server,
    server.createCredentials(server.addUser()),
  );
  device.goOffline();
  device.places.save(buildPlaceDraft({name: 'Tent'}));
  await device.restart();
  expect(device.getPlaceNames()).toEqual({'My places': ['Tent']});

  server.faults.loseNextReply(BATCH_ROUTE);
  device.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.getRequests(BATCH_ROUTE)).toHaveLength(2);
  expect([...server.database.places.values()]).toMatchObject([{name: 'Tent'}]);
  expect(device.getPlaceNames()).toEqual({'My places': ['Tent']});
});

test('sends an edit without being asked to sync', async () => {
  const {device, place} = await setUpDevice();

  device.places.update(place.id, {name: 'Side gate'});
  await flushPromises();

  expect(place.name).toBe('Side gate');
});

test('a sync with nothing changed is one request', async () => {
  const {server, device} = await setUpDevice();
  server.requests = [];

  await device.sync();

  expect(server.requests.map(request => request.route)).toEqual(['GET /maps']);
});

test('sends 2,000 imported places in 10 requests', async () => {
  const {server, device} = await setUpDevice();

  device.places.saveMany(Array(2000).fill(buildPlaceDraft()));
  await device.sync();

  expect(server.getRequests(BATCH_ROUTE)).toHaveLength(10);
  expect(server.database.places.size).toBe(2001);
});

test('keeps each batch of the longest places within the body limit', async () => {
  const {server, device} = await setUpDevice();
  const sixByteCharacter = '\u0001';
  const draft = buildPlaceDraft({
    name: sixByteCharacter.repeat(80),
    note: sixByteCharacter.repeat(500),
    street: sixByteCharacter.repeat(255),
  });

  device.places.saveMany(Array(200).fill(draft));
  await device.sync();

  expect(server.database.places.size).toBe(201);
});

test.each([
  [500, 'server_error'],
  [503, 'service_unavailable'],
  [429, 'throttled'],
] as const)('retries an edit after a %i', async (status, code) => {
  const {server, device, place} = await setUpDevice();
  server.faults.failNext(BATCH_ROUTE, status, code);
  device.places.update(place.id, {name: 'Side gate'});
  await flushPromises();
  expect(device.session.engine.getStatus()).toBe('retrying');

  await jest.advanceTimersByTimeAsync(1000);

  expect(place.name).toBe('Side gate');
  expect(device.session.engine.getStatus()).toBe('synced');
});

test.each([200, 404])(
  "keeps an edit that a proxy's %i page answered",
  async status => {
    const {server, device, place} = await setUpDevice();
    server.faults.replaceNextReply(BATCH_ROUTE, {
      status,
      body: '<h1>Guest Wi-Fi</h1>',
    });

    device.places.update(place.id, {name: 'Side gate'});
    await jest.advanceTimersByTimeAsync(1000);

    expect(place.name).toBe('Side gate');
  },
);

test('sends nothing until Retry-After has passed, even after another edit', async () => {
  const {server, device, place} = await setUpDevice();
  server.faults.failNext(BATCH_ROUTE, 429, 'throttled', {'retry-after': '30'});
  device.places.update(place.id, {name: 'Side gate'});
  await flushPromises();
  server.requests = [];

  device.places.update(place.id, {note: 'Ring twice'});
  await jest.advanceTimersByTimeAsync(29_999);
  expect(server.requests).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);
  expect(place).toMatchObject({name: 'Side gate', note: 'Ring twice'});
});

test('still pulls while the server fails on an edit', async () => {
  const {server, device, map, place} = await setUpDevice();
  server.faults.failNext(BATCH_ROUTE, 500, 'server_error');
  map.title = 'Rounds';

  device.places.update(place.id, {name: 'Side gate'});
  await flushPromises();

  expect(device.store.getUnsentCount()).toBe(1);
  expect(device.getPlaceNames()).toEqual({Rounds: ['Side gate']});
});

test('pulls an unsignalled change within a minute', async () => {
  const {device, place} = await setUpDevice();

  place.name = 'Side gate';
  await jest.advanceTimersByTimeAsync(60_000);

  expect(device.getPlaceNames()).toEqual({Deliveries: ['Side gate']});
});

test('reports offline while the server is unreachable', async () => {
  const {server, device} = await setUpDevice();

  server.setReachable(false);
  await flushPromises();

  expect(device.session.engine.getStatus()).toBe('offline');
});

describe('runOnline', () => {
  test('sends the queue before the action and pulls after it', async () => {
    const {device} = await setUpDevice();
    const {engine, client} = device.session;
    const map = device.maps.create({title: 'Crew', colour: 'red'});

    await engine.runOnline(() => createInvite(client, map.id));

    expect(device.store.getMap(map.id)?.kind).toBe('shared');
  });

  test('rejects offline without running the action', async () => {
    const {device} = await setUpDevice();
    const action = jest.fn();
    device.goOffline();

    await expect(device.session.engine.runOnline(action)).rejects.toMatchObject(
      {code: 'no_connection'},
    );
    expect(action).not.toHaveBeenCalled();
  });
});

describe('streets', () => {
  test('fills in the street of a place saved offline', async () => {
    const {server, device} = await setUpDevice();
    device.goOffline();
    const {id} = device.places.save(buildPlaceDraft({street: undefined}));
    await device.restart();

    await device.goOnline();

    expect(server.database.places.get(id)?.street).toBe('Mikonkatu');
  });

  test('looks the street up again after a move to another square', async () => {
    const {device} = await setUpDevice();
    const {id} = device.places.save(buildPlaceDraft({street: 'Kaivokatu'}));

    device.places.update(id, {square: buildSquare(5)});
    await device.sync();

    expect(device.store.getPlace(id)?.street).toBe('Mikonkatu');
  });

  test('makes no lookup for imported places', async () => {
    const {server, device} = await setUpDevice();

    device.places.saveMany([buildPlaceDraft({street: undefined})]);
    await device.sync();

    expect(server.getRequests('GET /reverse')).toEqual([]);
  });

  test('a failed lookup does not fail the sync', async () => {
    const {server, device} = await setUpDevice();
    server.faults.failNext('GET /reverse', 503, 'service_unavailable');

    device.places.save(buildPlaceDraft({street: undefined}));

    expect(await device.session.engine.syncNow()).toBe(true);
  });
});
