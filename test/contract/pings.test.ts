import {randomUUID} from 'node:crypto';
import {EventEmitter, once} from 'node:events';

import {revokeSession} from '@/api/accounts';
import type {ApiClient} from '@/api/client';
import {fetchMapContent, leaveMap} from '@/api/maps';
import {cancelPing, fetchPings, type NewPing, sendPing} from '@/api/pings';
import {buildPosition} from '@test/factories';

import {backend} from './backend';
import {addPlace, getTimestamp, setUpMap, setUpSharedMap} from './fixtures';

function addPing(
  client: ApiClient,
  mapId: string,
  fields: Partial<NewPing> = {},
) {
  return sendPing(client, {
    id: randomUUID(),
    mapId,
    squareCode: buildPosition().squareCode,
    durationMinutes: 15,
    ...fields,
  });
}

/** Runs `action` with a socket open, and resolves to the first message of `type` or the close code. */
async function receiveAfter(
  token: string,
  type: string,
  action: () => Promise<unknown>,
) {
  const events = new EventEmitter();
  const socket = backend.createSocket(
    `${backend.serverUrl.replace('http', 'ws')}/api/socket`,
  );
  socket.addEventListener('open', () =>
    socket.send(JSON.stringify({type: 'authenticate', token})),
  );
  socket.addEventListener('close', ({code}) => events.emit('close', code));
  socket.addEventListener('message', ({data}) => {
    const message = JSON.parse(String(data));
    events.emit(message.type, message);
  });
  await once(events, 'ready');
  const [[received]] = await Promise.all([once(events, type), action()]);
  socket.close();
  return received;
}

test('a ping expires its duration after the tap', async () => {
  const {owner, map} = await setUpSharedMap();
  const sentAt = getTimestamp(-1);

  const ping = await addPing(owner.client, map.id, {sentAt});

  expect(Date.parse(ping.expiresAt) - Date.parse(sentAt)).toBe(900_000);
});

test("a ping changes other members' revisions", async () => {
  const {owner, member, map} = await setUpSharedMap();
  const {revision} = await fetchMapContent(member.client, map.id);

  await addPing(owner.client, map.id);

  expect(await fetchMapContent(member.client, map.id)).not.toMatchObject({
    revision,
  });
});

test('a retry of a replaced ping does not bring it back', async () => {
  const {owner, member, map} = await setUpSharedMap();
  const {id} = await addPing(owner.client, map.id, {message: 'First'});
  await addPing(owner.client, map.id, {message: 'Second'});

  await addPing(owner.client, map.id, {id, message: 'First'});

  expect(await fetchPings(member.client, map.id)).toMatchObject([
    {message: 'Second'},
  ]);
});

test('a cancelled ping is not listed', async () => {
  const {owner, member, map} = await setUpSharedMap();
  const {id} = await addPing(owner.client, map.id);

  await cancelPing(owner.client, id);

  expect(await fetchPings(member.client, map.id)).toEqual([]);
});

test("a departing member's ping ends", async () => {
  const {owner, member, map} = await setUpSharedMap();
  await addPing(member.client, map.id);

  await leaveMap(member.client, map.id);

  expect(await fetchPings(owner.client, map.id)).toEqual([]);
});

test('a personal map takes no pings', async () => {
  const {client, map} = await setUpMap();

  await expect(addPing(client, map.id)).rejects.toMatchObject({
    code: 'map_kind_conflict',
  });
});

describe('the socket', () => {
  test('delivers a ping', async () => {
    const {owner, member, map} = await setUpSharedMap();

    const message = await receiveAfter(member.token, 'pingSent', () =>
      addPing(owner.client, map.id, {message: 'Here'}),
    );

    expect(message.ping).toMatchObject({mapId: map.id, message: 'Here'});
  });

  test('signals a new crew place', async () => {
    const {owner, member, map} = await setUpSharedMap();

    const message = await receiveAfter(member.token, 'mapChanged', () =>
      addPlace(owner.client, map.id, {visibility: 'crew'}),
    );

    expect(message).toEqual({type: 'mapChanged', mapId: map.id});
  });

  test('closes with 4401 at sign-out', async () => {
    const {client, token} = await setUpMap();

    expect(
      await receiveAfter(token, 'close', () => revokeSession(client)),
    ).toBe(4401);
  });
});
