import {act, screen} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';

import {cancelPing, sendPing} from '@/api/pings';
import type {Account} from '@/api/types';
import {
  createFakeServices,
  type FakeServices,
} from '@test/fakes/createFakeServices';
import {fakeMap} from '@test/fakes/FakeMapView';
import {advanceTime, press, renderApp, skipMinutes} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';

let server: InMemoryServer;
let services: FakeServices;
let mika: Account;
let jo: Account;
let crewMapId: string;

beforeEach(async () => {
  server = new InMemoryServer();
  const account = server.addUser();
  mika = server.addUser({displayName: 'Mika'});
  jo = server.addUser({displayName: 'Jo'});
  server.addMap(account, {title: 'Deliveries'});
  const crewMap = server.addMap(account, {title: 'Festival crew'});
  server.addMember(crewMap, mika);
  server.addMember(crewMap, jo);
  crewMapId = crewMap.id;
  services = createFakeServices();
  services.push.permission = 'granted';
  await renderApp({server, account, services});
});

async function receivePing(sender = mika, message = 'By the big oak') {
  const ping = await act(() =>
    sendPing(server.createClient(sender), {
      id: randomUUID(),
      mapId: crewMapId,
      squareCode: 'river.lantern.27.XU093',
      message,
      durationMinutes: 15,
    }),
  );
  await advanceTime();
  return ping;
}

test('labels the square with the sender and the time left', async () => {
  await receivePing();

  await skipMinutes(3);

  expect(fakeMap.getFeatures('ping-labels')).toMatchObject([
    {label: 'Mika · 12 min'},
  ]);
});

test('labels a square that two people pinged with the newer ping', async () => {
  await receivePing(mika);
  await advanceTime(1000);

  await receivePing(jo);

  expect(fakeMap.getFeatures('ping-labels')).toMatchObject([
    {label: 'Jo · 15 min'},
  ]);
});

test('names the map of a ping that is not on the active map', async () => {
  await receivePing();

  expect(screen.getByText('Mika in Festival crew')).toBeVisible();
});

test('hides an expired ping without a connection', async () => {
  await receivePing();
  server.setReachable(false);

  await skipMinutes(16);

  expect(screen.queryByText('By the big oak')).toBeNull();
});

test('shows only the newer of two pings from one sender', async () => {
  await receivePing(mika, 'By the big oak');

  await receivePing(mika, 'At the gate');

  expect(
    screen.getByText(/By the big oak|At the gate|more ping/),
  ).toHaveTextContent('At the gate');
});

test('lists the pings of several senders', async () => {
  await receivePing(mika, 'By the big oak');
  await receivePing(jo, 'At the gate');

  await press('1 more ping');

  expect(screen.getByText('By the big oak')).toBeVisible();
});

test('opens the square when the notification is tapped', async () => {
  const ping = await receivePing();

  act(() => services.push.tapNotification(ping.id));

  expect(
    await screen.findByRole('button', {name: 'river · lantern · 27'}),
  ).toBeVisible();
});

test('removes the notification of a cancelled ping', async () => {
  const ping = await receivePing();

  await act(() => cancelPing(server.createClient(mika), ping.id));
  await advanceTime();

  expect(services.push.notifications).toEqual([]);
});

test('uploads the device token', () => {
  expect(server.getRequests('PUT /device-token')).toHaveLength(1);
});

test('unregisters from push at sign-out', async () => {
  await press('Settings');
  await press('Sign out');
  await press('Sign out');

  expect(services.push.calls).toEqual(['register', 'unregister']);
});
