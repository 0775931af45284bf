import {act} from '@testing-library/react-native';

import {fakeMap} from '@test/fakes/FakeMapView';
import {advanceTime} from '@test/renderApp';
import {renderWithEvents} from '@test/support/events';
import {getSitePosition} from '@test/support/packs';

const PACK_TILES = 'pmtiles://file:///files/packs/event-1/v1/tiles.pmtiles';
const SERVER_TILES = 'https://squarely.test/api/tiles/{z}/{x}/{y}';
const SYNC_INTERVAL_MS = 60_000;

function getTileUrl() {
  const [source] = Object.values(fakeMap.getStyle().sources);
  return source.url ?? source.tiles[0];
}

async function setOnline({network}, isOnline) {
  act(() => network.setOnline(isOnline));
  await advanceTime();
}

test('draws Map home from the server while online', async () => {
  await renderWithEvents([{}]);

  expect(getTileUrl()).toBe(SERVER_TILES);
});

test('draws Map home from the pack while offline inside its area', async () => {
  const {services} = await renderWithEvents([{}]);

  await setOnline(services, false);

  expect(getTileUrl()).toBe(PACK_TILES);
});

test('draws Map home from the pack when the server stops answering', async () => {
  const {server} = await renderWithEvents([{}]);

  server.setReachable(false);
  await advanceTime(SYNC_INTERVAL_MS);

  expect(getTileUrl()).toBe(PACK_TILES);
});

test('leaves the pack when the map is panned out of its area', async () => {
  const {services} = await renderWithEvents([{}]);
  await setOnline(services, false);

  fakeMap.panTo({center: getSitePosition(5000, 0), zoom: 15});

  expect(getTileUrl()).toBe(SERVER_TILES);
});

test('keeps the same style during a pan inside the area', async () => {
  const {services} = await renderWithEvents([{}]);
  await setOnline(services, false);
  const style = fakeMap.getStyle();

  fakeMap.panTo({center: getSitePosition(100, 0), zoom: 15});

  expect(fakeMap.getStyle()).toBe(style);
});

test('returns to the server when the connection does', async () => {
  const {services} = await renderWithEvents([{}]);
  await setOnline(services, false);

  await setOnline(services, true);

  expect(getTileUrl()).toBe(SERVER_TILES);
});
