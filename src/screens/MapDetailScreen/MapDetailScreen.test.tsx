import {act, screen} from '@testing-library/react-native';

import {deleteMap} from '@/api/maps';
import type {MapKind} from '@/api/types';
import {formatShortAddress} from '@/square';
import {buildPosition, buildSquare} from '@test/factories';
import {fakeMap} from '@test/fakes/FakeMapView';
import {
  advanceTime,
  fillField,
  getTexts,
  press,
  renderApp,
} from '@test/renderApp';
import {openMapDetail, seedTwoMaps} from '@test/support/maps';

const PLACE_NAMES = /^(Yard door|Café hatch)$/;

function seedPlaces(kind: MapKind = 'personal') {
  const seed = seedTwoMaps();
  const {server, deliveries} = seed;
  deliveries.kind = kind;
  const yardDoor = server.addPlace(deliveries, {
    name: 'Yard door',
    note: 'Knock twice.',
    createdAt: '2026-01-02T00:00:00Z',
    ...buildPosition(buildSquare(0)),
  });
  const cafeHatch = server.addPlace(deliveries, {
    name: 'Café hatch',
    createdAt: '2026-01-01T00:00:00Z',
    ...buildPosition(buildSquare(10)),
  });
  return {...seed, yardDoor, cafeHatch};
}

async function renderDetail(kind?: MapKind) {
  const seed = seedPlaces(kind);
  const services = await renderApp(seed);
  await openMapDetail('Deliveries');
  return {...seed, services};
}

test('draws the pins of a map that is not active', async () => {
  const seed = seedPlaces();
  seed.server.addPlace(seed.corners, {name: 'Pond bench'});
  await renderApp(seed);

  await openMapDetail('Corners');

  expect(fakeMap.getFeatures('places')).toMatchObject([{name: 'Pond bench'}]);
});

test.each(['Parcels', 'Parcels for the north side of the river'])(
  'shows the title "%s" once',
  async title => {
    const seed = seedPlaces();
    seed.deliveries.title = title;
    await renderApp(seed);

    await openMapDetail(title);

    expect(screen.getAllByRole('heading', {name: title})).toHaveLength(1);
  },
);

test('opens a tapped place on the map', async () => {
  await renderDetail();

  await press(/^Yard door/);

  expect(screen.getByRole('heading', {name: 'Yard door'})).toBeVisible();
});

test.each([
  ['name, without its accent', 'cafe', 'Café hatch'],
  ['note', 'knock', 'Yard door'],
  ['address', formatShortAddress(buildSquare(10)), 'Café hatch'],
])('finds a place by its %s', async (_field, query, expectedName) => {
  await renderDetail();
  await press('Search this map');

  await fillField('Search this map', query);

  expect(getTexts(PLACE_NAMES)).toEqual([expectedName]);
});

test('says so when no place matches', async () => {
  await renderDetail();
  await press('Search this map');

  await fillField('Search this map', 'helipad');

  expect(screen.getByText('No places match')).toBeVisible();
});

test('remembers the sort order', async () => {
  await renderDetail();
  await press('Sort places: Newest');
  await press(/^Name/, 'radio');
  await press('Back');

  await openMapDetail('Deliveries');

  expect(getTexts(PLACE_NAMES)).toEqual(['Café hatch', 'Yard door']);
});

test('sorts by distance from where the map last came to rest', async () => {
  const {cafeHatch} = await renderDetail();
  await press('Sort places: Newest');
  await press(/^Nearest/, 'radio');
  await press('Back');

  fakeMap.panTo({center: cafeHatch, zoom: 18});
  await openMapDetail('Deliveries');

  expect(getTexts(/^\d+ m$/)).toEqual(['0 m', '300 m']);
  expect(getTexts(PLACE_NAMES)).toEqual(['Café hatch', 'Yard door']);
});

test.each([
  ['shared', 'Show Yard door to the crew', 'crew'],
  ['publicGuide', 'Show Yard door to readers', 'public'],
] as const)(
  'shares a place of a %s map in one tap',
  async (kind, label, expectedVisibility) => {
    const {server, yardDoor} = await renderDetail(kind);

    await press(label, 'switch');

    expect(server.database.places.get(yardDoor.id)?.visibility).toBe(
      expectedVisibility,
    );
  },
);

test('has no visibility toggle on a personal map', async () => {
  await renderDetail('personal');

  expect(screen.queryByRole('switch')).toBeNull();
});

test('shows who added another member’s place instead of a toggle', async () => {
  const {server, deliveries} = await renderDetail('shared');
  const mika = server.addUser({displayName: 'Mika'});

  server.addMember(deliveries, mika);
  server.addPlace(deliveries, {
    name: 'Taxi corner',
    ownerId: mika.id,
    visibility: 'crew',
  });
  await advanceTime(1000);

  expect(screen.getByLabelText('Added by Mika')).toBeVisible();
  expect(screen.queryByRole('switch', {name: /Taxi corner/})).toBeNull();
});

test('counts the private places of a guide', async () => {
  await renderDetail('publicGuide');

  expect(
    screen.getByText('2 places are private. Readers don’t see them.'),
  ).toBeVisible();
});

test('marks a place that was changed offline as not synced', async () => {
  const {services} = await renderDetail('shared');
  act(() => services.network.setOnline(false));

  await press('Show Yard door to the crew', 'switch');

  expect(screen.getByRole('button', {name: /^Yard door/})).toHaveTextContent(
    /Not synced/,
  );
});

test('sends the user from an empty map to Map home, with that map active', async () => {
  await renderApp(seedPlaces());
  await openMapDetail('Corners');

  await press('Choose a square');

  expect(screen.getByLabelText('Corners, switch map')).toBeVisible();
});

test('closes after the user deletes the map', async () => {
  await renderDetail();
  await press('More actions');
  await press('Delete map');

  await press('Delete map');

  expect(screen.getByLabelText('Corners, switch map')).toBeVisible();
});

test('explains when the map is deleted on another device', async () => {
  const {server, account, deliveries} = await renderDetail();

  await act(() => deleteMap(server.createClient(account), deliveries.id));
  await advanceTime(1000);

  expect(screen.getByText('This map has gone')).toBeVisible();
});
