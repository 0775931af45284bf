import {act, fireEvent, screen} from '@testing-library/react-native';

import {fakeMap} from '@test/fakes/FakeMapView';
import {advanceTime, press} from '@test/renderApp';
import {renderWithEvents} from '@test/support/events';
import {FACILITIES} from '@test/support/packs';

async function openEvent() {
  await press('Events');
  await press('Open Midnight Garden');
}

function getPinNames(overlayId = 'facilities') {
  return fakeMap.getFeatures(overlayId).map(pin => pin.name);
}

let app;

beforeEach(async () => {
  app = await renderWithEvents([{}]);
});

test('takes its labels from the pack even while online', async () => {
  await openEvent();

  expect(fakeMap.getStyle().glyphs).toBe(
    'file:///files/packs/event-1/v1/glyphs/{fontstack}/{range}.pbf',
  );
});

test('draws the paths that the curator drew', async () => {
  await openEvent();

  expect(fakeMap.getFeatures('drawn-paths')).toHaveLength(1);
});

test('shows only the categories whose chips are on', async () => {
  await openEvent();

  await press('Toilets', 'checkbox');
  await press('First aid', 'checkbox');

  expect(getPinNames()).toEqual([
    'North toilets',
    'West toilets',
    'Medical tent',
  ]);
});

test('shows every facility once the last chip is off', async () => {
  await openEvent();

  await press('Toilets', 'checkbox');
  await press('Toilets', 'checkbox');

  expect(getPinNames()).toHaveLength(4);
});

test('has no chip for a category that the event lacks', async () => {
  await openEvent();

  expect(screen.queryByRole('checkbox', {name: 'Exits'})).toBeNull();
});

test('offers the filtered facility that is nearest to the map center', async () => {
  await openEvent();
  await press('Toilets', 'checkbox');

  fakeMap.panTo({center: FACILITIES.medicalTent, zoom: 18});

  expect(
    screen.getByRole('button', {name: 'Walk to West toilets'}),
  ).toBeOnTheScreen();
});

test('lists facilities nearest first', async () => {
  await openEvent();
  fakeMap.panTo({center: FACILITIES.westToilets, zoom: 21});

  await press('List facilities, nearest first');

  const rows = screen.getAllByText(/ · (Toilet|First aid|Stage)$/);
  expect(rows.map(row => row.props.children)).toEqual([
    'Right here · Toilet',
    '80 m east · First aid',
    '220 m east · Stage',
    '280 m north-east · Toilet',
  ]);
});

test('opens the sheet of a facility chosen from the list', async () => {
  await openEvent();
  await press('List facilities, nearest first');

  await press(/^Main stage/);

  expect(screen.getByRole('heading', {name: 'Main stage'})).toBeOnTheScreen();
});

test('names a tapped facility and its category in the Square sheet', async () => {
  await openEvent();

  fakeMap.pressFeature('facilities', FACILITIES.medicalTent.id);
  await advanceTime();

  expect(screen.getByRole('heading', {name: 'Medical tent'})).toBeOnTheScreen();
  expect(screen.getByText('First aid')).toBeOnTheScreen();
});

test('finds a facility by name with no connection', async () => {
  await openEvent();
  act(() => app.services.network.setOnline(false));

  await press('Search this event');
  fireEvent.changeText(screen.getByRole('searchbox'), 'medical');
  await press(/^Medical tent/);

  expect(screen.getByRole('heading', {name: 'Medical tent'})).toBeOnTheScreen();
});

test('draws the active map’s places too', async () => {
  app.server.addPlace(app.server.addMap(app.account), {name: 'Our tent'});
  await advanceTime(1000);

  await openEvent();

  expect(getPinNames('places')).toEqual(['Our tent']);
});

test('swaps in an update without leaving the map', async () => {
  app.catalog.publishEvent({version: 2, facilities: [FACILITIES.mainStage]});
  await openEvent();

  await press('Update map');

  expect(getPinNames()).toEqual(['Main stage']);
});
