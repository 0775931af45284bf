import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {getDistanceM} from '@/geo';
import {getSquareAt} from '@/square';
import {buildPosition} from '@test/factories';
import {fakeMap} from '@test/fakes/FakeMapView';
import {advanceTime, press, renderApp} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';

const LONDON = {lat: 51.508, lon: -0.128};

async function renderTwoPlaces() {
  const server = new InMemoryServer();
  const account = server.addUser();
  const map = server.addMap(account, {title: 'Deliveries'});
  const olderPlace = server.addPlace(map, {
    name: 'Loading bay',
    note: 'Height limit 2.8 m.',
    createdAt: '2026-01-01T00:00:00Z',
    ...buildPosition(getSquareAt(LONDON)),
  });
  server.addPlace(map, {
    name: 'Yard door',
    createdAt: '2026-01-02T00:00:00Z',
    ...buildPosition(getSquareAt({lat: 51.51, lon: -0.128})),
  });
  return {olderPlace, services: await renderApp({server, account})};
}

test('opens on the default view when there are no places', async () => {
  const server = new InMemoryServer();

  await renderApp({server, account: server.addUser()});

  const defaultCenter = {lat: 60.1738, lon: 24.9455};
  expect(getDistanceM(fakeMap.getCamera().center, defaultCenter)).toBeLessThan(
    1,
  );
});

test('opens on the places of the active map', async () => {
  await renderTwoPlaces();

  expect(getDistanceM(fakeMap.getCamera().center, LONDON)).toBeLessThan(200);
});

test('highlights the pin of the card that is scrolled to', async () => {
  const {olderPlace} = await renderTwoPlaces();
  const {width} = Dimensions.get('window');

  fireEvent.scroll(screen.getByLabelText('Places in Deliveries'), {
    nativeEvent: {
      contentOffset: {x: width, y: 0},
      contentSize: {width: 2 * width, height: 100},
      layoutMeasurement: {width, height: 100},
    },
  });

  expect(getDistanceM(fakeMap.getCamera().center, olderPlace)).toBeLessThan(1);
});

test('opens a place from its card', async () => {
  await renderTwoPlaces();

  await press(/Loading bay/);

  expect(screen.getByRole('heading', {name: 'Loading bay'})).toBeVisible();
});

test('opens a place from its pin', async () => {
  const {olderPlace} = await renderTwoPlaces();

  fakeMap.pressFeature('places', olderPlace.id);
  await advanceTime();

  expect(screen.getByText('Height limit 2.8 m.')).toBeVisible();
});

test('says so while there is no connection', async () => {
  const {services} = await renderTwoPlaces();

  act(() => services.network.setOnline(false));

  expect(await screen.findByText('No connection')).toBeVisible();
});
