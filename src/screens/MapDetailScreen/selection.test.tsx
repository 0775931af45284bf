import {fireEvent, screen} from '@testing-library/react-native';
import times from 'lodash/times';

import {fillField, press, pressUndo, renderApp} from '@test/renderApp';
import {openMapDetail, seedTwoMaps} from '@test/support/maps';

/** Deliveries is shared: two places are the user's own, and one is Mika's. */
async function renderSharedMap(seed = seedTwoMaps()) {
  const {server, deliveries} = seed;
  const mika = server.addUser({displayName: 'Mika'});
  server.addMember(deliveries, mika);
  server.addPlace(deliveries, {name: 'Yard door', visibility: 'crew'});
  server.addPlace(deliveries, {name: 'Stage door', visibility: 'private'});
  server.addPlace(deliveries, {
    name: 'Taxi corner',
    ownerId: mika.id,
    visibility: 'crew',
  });
  await renderApp(seed);
  await openMapDetail('Deliveries');

  /** The visibility of each place that the server has on a map, by place name. */
  function getVisibilities(mapTitle: string) {
    const {maps, places} = server.database;
    return Object.fromEntries(
      [...places.values()]
        .filter(place => maps.get(place.mapId)?.title === mapTitle)
        .map(place => [place.name, place.visibility]),
    );
  }
  return {getVisibilities};
}

async function selectPlaces(...names: string[]) {
  await press('Select');
  for (const name of names) {
    await press(new RegExp(`^${name}`), 'checkbox');
  }
}

test('a long press starts a selection with that place', async () => {
  await renderSharedMap();

  fireEvent(screen.getByRole('button', {name: /^Yard door/}), 'longPress');

  expect(screen.getByRole('checkbox', {name: /^Yard door/})).toBeChecked();
});

test('Select all takes only the places that match the search', async () => {
  await renderSharedMap();
  await press('Search this map');
  await fillField('Search this map', 'door');
  await press('Select');

  await press('Select all');

  expect(screen.getByText('2 selected')).toBeVisible();
});

test('moved places become private', async () => {
  const {getVisibilities} = await renderSharedMap();
  await selectPlaces('Yard door', 'Stage door');

  await press('Move');
  await press(/^Corners/);

  expect(getVisibilities('Corners')).toEqual({
    'Yard door': 'private',
    'Stage door': 'private',
  });
  expect(getVisibilities('Deliveries')).toEqual({'Taxi corner': 'crew'});
});

test('places can move to a map that is created in the sheet', async () => {
  const {getVisibilities} = await renderSharedMap();
  await selectPlaces('Stage door');
  await press('Move');

  await press('New map');
  await fillField('Map name', 'Theatres');
  await press('Create map');

  expect(getVisibilities('Theatres')).toEqual({'Stage door': 'private'});
});

test('a map without room for the selection cannot be chosen', async () => {
  const seed = seedTwoMaps();
  times(1999, () => seed.server.addPlace(seed.corners));
  await renderSharedMap(seed);
  await selectPlaces('Yard door', 'Stage door');

  await press('Move');

  expect(screen.getByText('Only has room for 1 more place')).toBeVisible();
  expect(screen.queryByRole('button', {name: /^Corners/})).toBeNull();
});

test('copying another member’s place leaves the original', async () => {
  const {getVisibilities} = await renderSharedMap();
  await selectPlaces('Taxi corner');

  await press('Copy');
  await press(/^Corners/);

  expect(getVisibilities('Corners')).toEqual({'Taxi corner': 'private'});
  expect(getVisibilities('Deliveries')).toHaveProperty('Taxi corner', 'crew');
});

test.each(['Move', 'Visibility', 'Delete'])(
  '%s is disabled while another member’s place is selected',
  async name => {
    await renderSharedMap();

    await selectPlaces('Yard door', 'Taxi corner');

    expect(screen.getByRole('button', {name})).toBeDisabled();
  },
);

test('Only mine drops other members’ places from the selection', async () => {
  await renderSharedMap();
  await selectPlaces('Yard door', 'Taxi corner');

  await press('Only mine');

  expect(screen.getByRole('checkbox', {checked: true})).toHaveTextContent(
    /^Yard door/,
  );
});

test('Delete removes the selected places', async () => {
  const {getVisibilities} = await renderSharedMap();
  await selectPlaces('Yard door', 'Stage door');

  await press('Delete');

  expect(getVisibilities('Deliveries')).toEqual({'Taxi corner': 'crew'});
});

test('Undo restores deleted places with their visibility', async () => {
  const {getVisibilities} = await renderSharedMap();
  await selectPlaces('Yard door', 'Stage door');
  await press('Delete');

  await pressUndo();

  expect(getVisibilities('Deliveries')).toMatchObject({
    'Yard door': 'crew',
    'Stage door': 'private',
  });
});

test.each([
  ['Crew', 'crew'],
  ['Only me', 'private'],
])('choosing %s applies to every selected place', async (label, expected) => {
  const {getVisibilities} = await renderSharedMap();
  await selectPlaces('Yard door', 'Stage door');

  await press('Visibility');
  await press(new RegExp(`^${label}`));

  expect(getVisibilities('Deliveries')).toMatchObject({
    'Yard door': expected,
    'Stage door': expected,
  });
});

test('Undo after sharing hides only the places that were private', async () => {
  const {getVisibilities} = await renderSharedMap();
  await selectPlaces('Yard door', 'Stage door');
  await press('Visibility');
  await press(/^Crew/);

  await pressUndo();

  expect(getVisibilities('Deliveries')).toMatchObject({
    'Yard door': 'crew',
    'Stage door': 'private',
  });
});
