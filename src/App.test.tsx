import {screen} from '@testing-library/react-native';

import type {MapViewProps} from '@/types/mapView';
import {createFakeServices} from '@test/fakes/createFakeServices';
import {FakeMapView} from '@test/fakes/FakeMapView';
import {press, renderApp} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';

afterEach(() => jest.restoreAllMocks());

test('starts with its places while the server is unreachable', async () => {
  const server = new InMemoryServer();
  const account = server.addUser();
  server.addPlace(server.addMap(account), {name: 'Yard door'});
  const services = await renderApp({server, account});
  screen.unmount();
  server.setReachable(false);

  await renderApp({server, services});

  expect(screen.getByText('Yard door')).toBeVisible();
});

test('recovers from a render error with Restart', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const server = new InMemoryServer();
  let isBroken = true;
  function MapView(props: MapViewProps) {
    if (isBroken) {
      throw new Error('Render failure.');
    }
    return <FakeMapView {...props} />;
  }
  const services = {...createFakeServices(), MapView};
  await renderApp({server, services, account: server.addUser()});
  isBroken = false;

  await press('Restart Squarely');

  expect(screen.getByText('Tap the map to choose a square')).toBeVisible();
});
