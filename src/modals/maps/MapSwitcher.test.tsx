import {screen} from '@testing-library/react-native';

import {getDistanceM} from '@/geo';
import {getSquareAt} from '@/square';
import {buildPosition} from '@test/factories';
import {createFakeServices} from '@test/fakes/createFakeServices';
import {fakeMap} from '@test/fakes/FakeMapView';
import {fillField, getTexts, press, renderApp} from '@test/renderApp';
import {openSwitcher, seedNumberedMaps, seedTwoMaps} from '@test/support/maps';
import {installPack} from '@test/support/packs';

const LONDON = {lat: 51.508, lon: -0.128};

async function renderSwitcher() {
  const {server, account, deliveries, corners} = seedTwoMaps();
  server.addPlace(deliveries, {name: 'Yard door'});
  server.addPlace(corners, {
    name: 'Pond bench',
    ...buildPosition(getSquareAt(LONDON)),
  });
  const services = createFakeServices();
  await installPack(services, {title: 'Midnight Garden'});
  await renderApp({server, account, services});
  await openSwitcher();
  return {server, services};
}

test('draws the pins of the chosen map', async () => {
  await renderSwitcher();

  await press(/^Corners/);

  expect(fakeMap.getFeatures('places')).toMatchObject([{name: 'Pond bench'}]);
});

test('fits Map home to the chosen map', async () => {
  await renderSwitcher();

  await press(/^Corners/);

  expect(getDistanceM(fakeMap.getCamera().center, LONDON)).toBeLessThan(100);
});

test('remembers the active map after a restart', async () => {
  const {server, services} = await renderSwitcher();
  await press(/^Corners/);

  screen.unmount();
  await renderApp({server, services});

  expect(screen.getByLabelText('Corners, switch map')).toBeVisible();
});

test('opens a downloaded event', async () => {
  await renderSwitcher();

  await press(/^Midnight Garden/);

  expect(screen.getByRole('heading', {name: 'Midnight Garden'})).toBeVisible();
});

test('keeps the active map when an event opens', async () => {
  await renderSwitcher();

  await press(/^Midnight Garden/);

  expect(screen.getByLabelText('Deliveries, switch map')).toBeVisible();
});

test('keeps the camera on an event when the map is switched there', async () => {
  await renderSwitcher();
  await press(/^Midnight Garden/);
  const eventCamera = fakeMap.getCamera();

  await openSwitcher();
  await press(/^Corners/);

  expect(fakeMap.getFeatures('places')).toMatchObject([{name: 'Pond bench'}]);
  expect(fakeMap.getCamera()).toEqual(eventCamera);
});

test('offers a new map when there are none', async () => {
  await renderApp(seedNumberedMaps(0));

  await openSwitcher();

  expect(screen.getByText('No maps yet')).toBeVisible();
  expect(screen.getByRole('button', {name: 'New map'})).toBeVisible();
});

test('finds one of 200 maps by its title', async () => {
  await renderApp(seedNumberedMaps(200));
  await openSwitcher();

  await fillField('Search your maps', 'round 173');

  expect(getTexts(/^Round/)).toEqual(['Round 173']);
});

test('lists the active map first when it is beyond the first page', async () => {
  await renderApp(seedNumberedMaps(9));
  await openSwitcher();
  await press('Show more maps');
  await press(/^Round 9/);

  await openSwitcher();

  expect(getTexts(/^Round/).slice(0, 2)).toEqual(['Round 9', 'Round 1']);
});
