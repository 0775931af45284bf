import {screen} from '@testing-library/react-native';

import {getSquareAt} from '@/square';
import {fakeMap} from '@test/fakes/FakeMapView';
import {advanceTime, fillField, press, pressUndo} from '@test/renderApp';
import {MAIN_STAGE, renderCuratorEvent} from '@test/support/curator';

const LAWN = {lat: 60.174, lon: 24.946};
const NEAR_LAWN = {
  lat: expect.closeTo(60.174, 4),
  lon: expect.closeTo(24.946, 4),
};

async function openEditor(facilities = [MAIN_STAGE]) {
  const context = await renderCuratorEvent({facilities});
  await press('Facilities');
  await advanceTime();
  return context;
}

test('adds a facility where the map is tapped', async () => {
  const {event} = await openEditor([]);

  fakeMap.pressGround(LAWN);
  await press('First aid', 'radio');
  await fillField('Name', 'Medical tent');
  await press('Add');

  expect(event.facilities).toMatchObject([
    {category: 'firstAid', name: 'Medical tent', ...NEAR_LAWN},
  ]);
});

test('names an unnamed facility after its category', async () => {
  const {event} = await openEditor([]);

  await press('Add a facility in the middle of the map');
  await press('Drinking water', 'radio');
  await press('Add');

  expect(event.facilities[0].name).toBe('Drinking water');
});

test('refuses a name over 80 characters', async () => {
  await openEditor();

  fakeMap.pressGround(LAWN);
  await fillField('Name', 'a'.repeat(81));
  await press('Add');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use 80 characters or fewer.',
  );
});

test('moves a facility to a tapped position', async () => {
  const {event} = await openEditor();

  fakeMap.pressFeature('facilities', 'main-stage');
  fakeMap.pressGround(LAWN);
  await press('Save');

  expect(event.facilities).toMatchObject([{name: 'Main stage', ...NEAR_LAWN}]);
});

test('moves a facility by one square with an arrow', async () => {
  const {event} = await openEditor();

  fakeMap.pressFeature('facilities', 'main-stage');
  await press('One square north');
  await press('Save');

  expect(
    getSquareAt(event.facilities[0]).row - getSquareAt(MAIN_STAGE).row,
  ).toBe(1);
});

test('warns at once about a position outside the area', async () => {
  await openEditor();

  fakeMap.pressGround({lat: 60.16, lon: 24.946});

  expect(await screen.findByText('Outside the event area')).toBeVisible();
});

test('removes a facility from the map', async () => {
  await openEditor();

  fakeMap.pressFeature('facilities', 'main-stage');
  await press('Remove facility');

  expect(fakeMap.getFeatures('facilities')).toEqual([]);
});

test('restores a removed facility with Undo', async () => {
  const {event} = await openEditor();
  fakeMap.pressFeature('facilities', 'main-stage');
  await press('Remove facility');

  await pressUndo();

  expect(event.facilities).toEqual([MAIN_STAGE]);
});

test('keeps the input when a save fails', async () => {
  const {server} = await openEditor();
  server.faults.failNext(
    'POST /curator/events/:id/facilities',
    409,
    'facility_limit_reached',
  );

  fakeMap.pressGround(LAWN);
  await fillField('Name', 'East toilets');
  await press('Add');

  expect(
    screen.getByText('An event holds up to 2,000 facilities.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('East toilets');
});

test('saves a change made after the reply to the first attempt was lost', async () => {
  const {server, event} = await openEditor([]);
  server.faults.loseNextReply('POST /curator/events/:id/facilities');
  fakeMap.pressGround(LAWN);
  await press('Add');

  await fillField('Name', 'East toilets');
  await press('Add');

  expect(event.facilities).toMatchObject([{name: 'East toilets'}]);
});

test('asks before leaving with unsaved input', async () => {
  await openEditor();
  fakeMap.pressGround(LAWN);
  await fillField('Name', 'East toilets');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('opens a facility from the list', async () => {
  await openEditor();

  await press('List facilities');
  await press(/^Main stage/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Main stage');
});
