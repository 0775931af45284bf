import {screen} from '@testing-library/react-native';

import {fakeMap} from '@test/fakes/FakeMapView';
import {advanceTime, press} from '@test/renderApp';
import {renderCuratorEvent} from '@test/support/curator';
import {pressSearchKey, searchText} from '@test/support/search';

async function openAreaPicker() {
  const context = await renderCuratorEvent();
  await press('Details');
  await press('Area: 0.43 km²');
  return context;
}

test('starts with the current area in the frame', async () => {
  const {event} = await openAreaPicker();

  await press('Use this area');
  await press('Save changes');

  expect(event.bbox.map(degrees => degrees.toFixed(5))).toEqual([
    '24.94000',
    '60.17150',
    '24.95150',
    '60.17750',
  ]);
});

test('frames a position that is found in search', async () => {
  await openAreaPicker();

  await press('Find the venue');
  await searchText('61.498, 23.761');
  await pressSearchKey();
  await screen.findByRole('button', {name: 'Use this area'});

  expect(fakeMap.getCamera().center.lon).toBeCloseTo(23.761, 3);
});

test('refuses an area over the limit', async () => {
  await openAreaPicker();

  fakeMap.panTo({center: {lat: 60.17, lon: 24.94}, zoom: 9});
  await advanceTime();

  expect(screen.getByText(/over the 25 km² limit$/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Use this area'})).toBeDisabled();
});

test('refuses an area that crosses the antimeridian', async () => {
  await openAreaPicker();

  fakeMap.panTo({center: {lat: -16.8, lon: 180}, zoom: 15});
  await advanceTime();

  expect(
    screen.getByText('An area can’t cross the 180° meridian'),
  ).toBeVisible();
});
