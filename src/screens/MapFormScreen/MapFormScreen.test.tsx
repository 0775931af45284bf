import {act, screen} from '@testing-library/react-native';

import {updateMap} from '@/api/maps';
import {advanceTime, fillField, press, renderApp} from '@test/renderApp';
import {openMapList, openSwitcher, seedTwoMaps} from '@test/support/maps';

async function renderNewMapForm() {
  const seed = seedTwoMaps();
  await renderApp(seed);
  await openSwitcher();
  await press('New map');
  return seed;
}

async function renderEditForm() {
  const seed = seedTwoMaps();
  await renderApp(seed);
  await openMapList();
  await press('More actions for Deliveries');
  await press('Rename or recolour');
  return seed;
}

test('creates a map with the trimmed title and the chosen color', async () => {
  const {server} = await renderNewMapForm();

  await fillField('Map name', '  Market ');
  await press('Pink', 'radio');
  await press('Create map');

  expect([...server.database.maps.values()].at(-1)).toMatchObject({
    title: 'Market',
    colour: 'pink',
    kind: 'personal',
  });
});

test('makes a new map active', async () => {
  await renderNewMapForm();

  await fillField('Map name', 'Market');
  await press('Create map');

  expect(screen.getByLabelText('Market, switch map')).toBeVisible();
});

test('suggests a color that no map has yet', async () => {
  await renderNewMapForm();

  expect(screen.getByRole('radio', {name: 'Green'})).toBeChecked();
});

test.each([
  ['a blank title', '   ', 'Give this map a name.'],
  ['a title of 61 characters', 'x'.repeat(61), 'Use 60 characters or fewer.'],
])('refuses %s', async (_description, title, expectedMessage) => {
  await renderNewMapForm();

  await fillField('Map name', title);
  await press('Create map');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('asks before discarding a typed title', async () => {
  await renderNewMapForm();
  await fillField('Map name', 'Market');

  await press('Close');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('shows a renamed map in the list', async () => {
  await renderEditForm();

  await fillField('Map name', 'Parcels');
  await press('Save changes');

  expect(screen.getByLabelText('More actions for Parcels')).toBeVisible();
});

test('keeps a rename from another device when only the color is changed', async () => {
  const {server, account, deliveries} = await renderEditForm();
  await act(() =>
    updateMap(server.createClient(account), deliveries.id, {
      title: 'Parcels',
      updatedAt: new Date().toISOString(),
    }),
  );
  await advanceTime(1000);

  await press('Teal', 'radio');
  await press('Save changes');

  expect(deliveries).toMatchObject({title: 'Parcels', colour: 'teal'});
});
