import {screen} from '@testing-library/react-native';

import {getDistanceM} from '@/geo';
import type {FakeServices} from '@test/fakes/createFakeServices';
import {fakeMap} from '@test/fakes/FakeMapView';
import {press, renderApp} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';

let location: FakeServices['location'];

beforeEach(async () => {
  const server = new InMemoryServer();
  ({location} = await renderApp({server, account: server.addUser()}));
});

test('does not ask for the permission at start-up', () => {
  expect(location.promptCount).toBe(0);
});

test('centers the map on the device', async () => {
  location.position = {lat: 51.508, lon: -0.128};

  await press('Centre on me');

  expect(
    getDistanceM(fakeMap.getCamera().center, location.position),
  ).toBeLessThan(1);
});

test('explains a denied permission', async () => {
  location.promptResult = 'denied';

  await press('Centre on me');

  expect(screen.getByText('Squarely can’t see where you are')).toBeVisible();
});

test('leads to system settings when the permission is blocked', async () => {
  location.permission = 'blocked';

  await press('Centre on me');
  await press('Open settings');

  expect(location.openSettingsCount).toBe(1);
});

test('says when there is no fix', async () => {
  location.position = null;

  await press('Centre on me');

  expect(screen.getByText('We couldn’t find you')).toBeVisible();
});
