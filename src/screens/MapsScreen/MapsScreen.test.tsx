import {act, screen, within} from '@testing-library/react-native';

import {fetchMaps} from '@/api/maps';
import {
  advanceTime,
  fillField,
  getTexts,
  press,
  renderApp,
} from '@test/renderApp';
import {openMapList, seedNumberedMaps, seedTwoMaps} from '@test/support/maps';

async function renderList() {
  const seed = seedTwoMaps();
  seed.server.addPlace(seed.deliveries);
  seed.server.addPlace(seed.deliveries);
  const services = await renderApp(seed);
  await openMapList();
  return {...seed, services};
}

function getRow(title: string) {
  return within(screen.getByRole('button', {name: new RegExp(`^${title}`)}));
}

async function chooseAction(title: string, action: string) {
  await press(`More actions for ${title}`);
  await press(action);
}

test('shows the place count and the role of each map', async () => {
  const {server, account, corners} = await renderList();
  const mika = server.addUser();

  server.addMember(corners, mika);
  server.addMember(server.addMap(mika), account);
  await advanceTime(1000);

  expect(getTexts(/places ·/)).toEqual([
    '2 places · Private',
    '0 places · Owner · 2 people',
    '0 places · Member · 2 people',
  ]);
});

test('makes a tapped map active', async () => {
  await renderList();

  await press(/^Corners/);
  await press('Back');

  expect(getRow('Corners').getByText('On the map')).toBeVisible();
});

test('marks a map that was created offline as not synced', async () => {
  const {services} = await renderList();
  act(() => services.network.setOnline(false));

  await press('New map');
  await fillField('Map name', 'Market');
  await press('Create map');

  expect(getRow('Market').getByText('Not synced')).toBeVisible();
});

test.each([
  ['Move down', 'Deliveries'],
  ['Move up', 'Corners'],
])('%s swaps a map with its neighbor', async (action, title) => {
  const {server, account} = await renderList();

  await chooseAction(title, action);

  expect(await fetchMaps(server.createClient(account))).toMatchObject([
    {title: 'Corners'},
    {title: 'Deliveries'},
  ]);
});

test('keeps the active map when it stops being the first', async () => {
  await renderList();

  await chooseAction('Deliveries', 'Move down');

  expect(getRow('Deliveries').getByText('On the map')).toBeVisible();
});

test('counts the places before deleting a map', async () => {
  await renderList();

  await chooseAction('Deliveries', 'Delete map');

  expect(screen.getByText(/Its 2 places will be deleted too/)).toBeVisible();
});

test('deletes a map once that is confirmed', async () => {
  await renderList();
  await chooseAction('Deliveries', 'Delete map');

  await press('Delete map');

  expect(getTexts(/^(Deliveries|Corners)$/)).toEqual(['Corners']);
});

test('keeps a map when its deletion is cancelled', async () => {
  await renderList();
  await chooseAction('Deliveries', 'Delete map');

  await press('Cancel');

  expect(getTexts(/^(Deliveries|Corners)$/)).toEqual(['Deliveries', 'Corners']);
});

test('asks again when a place arrives during the confirmation', async () => {
  const {server, deliveries} = await renderList();
  await chooseAction('Deliveries', 'Delete map');
  server.addPlace(deliveries);
  await advanceTime(1000);

  await press('Delete map');

  expect(screen.getByText(/Its 3 places will be deleted too/)).toBeVisible();
});

test('replaces New map with the limit at 200 maps', async () => {
  await renderApp(seedNumberedMaps(200));

  await openMapList();

  expect(screen.getByText(/the limit of 200 maps/)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'New map'})).toBeNull();
});
