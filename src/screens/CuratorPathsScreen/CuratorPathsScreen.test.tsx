import {screen} from '@testing-library/react-native';

import {fakeMap} from '@test/fakes/FakeMapView';
import {advanceTime, fillField, press, pressUndo} from '@test/renderApp';
import {renderCuratorEvent} from '@test/support/curator';

const WEST = {lat: 60.174, lon: 24.944};
const MIDDLE = {lat: 60.174, lon: 24.946};
const EAST = {lat: 60.174, lon: 24.948};
const AVENUE = {
  id: '1_2',
  name: 'Lime avenue',
  points: [WEST, EAST],
  isClosed: false,
};
const PARALLEL_LANE = {
  id: '3_4',
  name: 'Pond lane',
  points: [
    {...WEST, lat: 60.17405},
    {...EAST, lat: 60.17405},
  ],
  isClosed: false,
};
const TRACKWAY = {id: 'trackway', points: [WEST, EAST]};

async function openEditor(fields = {}) {
  const context = await renderCuratorEvent(fields);
  await press('Paths');
  await advanceTime();
  return context;
}

async function drawPoints(points) {
  await press('Draw a path');
  points.forEach(point => fakeMap.pressGround(point));
}

test('saves the tapped points as a path', async () => {
  const {event} = await openEditor();

  await drawPoints([WEST, MIDDLE, EAST]);
  await press('Save path');

  expect(event.drawnPaths).toMatchObject([{points: [WEST, MIDDLE, EAST]}]);
});

test('undoes the last point', async () => {
  await openEditor();
  await drawPoints([WEST, MIDDLE, EAST]);

  await press('Undo last point');

  expect(screen.getByText('2 points · 110 m')).toBeVisible();
});

test('cannot save a single point', async () => {
  await openEditor();

  await drawPoints([WEST]);

  expect(screen.getByRole('button', {name: 'Save path'})).toBeDisabled();
});

test('saves a point added after the reply to the first attempt was lost', async () => {
  const {server, event} = await openEditor();
  server.faults.loseNextReply('POST /curator/events/:id/paths');
  await drawPoints([WEST, MIDDLE]);
  await press('Save path');

  fakeMap.pressGround(EAST);
  await press('Save path');

  expect(event.drawnPaths).toMatchObject([{points: [WEST, MIDDLE, EAST]}]);
});

test('asks before leaving with an unsaved path', async () => {
  await openEditor();
  await drawPoints([WEST, EAST]);

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('closes the nearest of two paths under a tap', async () => {
  const {event} = await openEditor({existingPaths: [PARALLEL_LANE, AVENUE]});

  fakeMap.pressGround({...MIDDLE, lat: 60.17402});
  await press('Close path');

  expect(event.existingPaths.map(path => path.isClosed)).toEqual([false, true]);
});

test('selects nothing when the tap is far from every path', async () => {
  await openEditor({existingPaths: [AVENUE]});

  fakeMap.pressGround({...MIDDLE, lat: 60.176});
  await advanceTime();

  expect(screen.queryByText('Lime avenue')).toBeNull();
});

test('reopens a closed path', async () => {
  const {event} = await openEditor({
    existingPaths: [{...AVENUE, isClosed: true}],
  });

  fakeMap.pressGround(MIDDLE);
  await press('Reopen path');

  expect(event.existingPaths[0].isClosed).toBe(false);
});

test('removes a drawn path from the map', async () => {
  await openEditor({drawnPaths: [TRACKWAY]});

  fakeMap.pressGround(MIDDLE);
  await press('Remove path');

  expect(fakeMap.getFeatures('event-paths')).toEqual([]);
});

test('restores a removed path with Undo', async () => {
  const {event} = await openEditor({drawnPaths: [TRACKWAY]});
  fakeMap.pressGround(MIDDLE);
  await press('Remove path');

  await pressUndo();

  expect(event.drawnPaths).toEqual([TRACKWAY]);
});

test('selects a path that is found by name in the list', async () => {
  await openEditor({existingPaths: [PARALLEL_LANE, AVENUE]});

  await press('List paths');
  await fillField('Search paths', 'lime');
  await press(/Open · 220 m/);

  expect(screen.getByRole('heading', {name: 'Lime avenue'})).toBeVisible();
});
