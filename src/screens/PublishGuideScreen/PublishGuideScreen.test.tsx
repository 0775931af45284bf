import {act, screen} from '@testing-library/react-native';

import {fetchGuide} from '@/api/guides';
import type {Account} from '@/api/types';
import {fillField, press, renderApp} from '@test/renderApp';
import type {StoredMap} from '@test/server/Database';
import {InMemoryServer} from '@test/server/InMemoryServer';
import {openMapDetail, openMapList} from '@test/support/maps';

let server: InMemoryServer;
let account: Account;
let map: StoredMap;

beforeEach(() => {
  server = new InMemoryServer();
  account = server.addUser();
  map = server.addMap(account, {title: 'Quiet corners'});
  server.addPlace(map, {name: 'Pond bench'});
  server.addPlace(map, {name: 'Palm house'});
  server.addPlace(map, {name: 'My door', note: 'Code 1234'});
});

async function openReview() {
  const services = await renderApp({server, account});
  await openMapList();
  await press('More actions for Quiet corners');
  await press(/^Make public guide/);
  return services;
}

async function openDetails() {
  const services = await openReview();
  await press('Select all');
  await press('Details', 'radio');
  return services;
}

async function publishGuide() {
  await press('Details', 'radio');
  await press('Publish guide');
}

async function fetchPublicNames() {
  const guide = await fetchGuide(server.createClient(account), map.shareSlug!);
  return guide.places.map(place => place.name);
}

test('starts with no place ticked', async () => {
  await openReview();

  expect(screen.getAllByRole('checkbox', {checked: false})).toHaveLength(3);
});

test('requires a ticked place', async () => {
  await openReview();

  expect(
    screen.getByRole('button', {name: 'Tick at least one place'}),
  ).toBeDisabled();
});

test('shows the note that a tick would make public', async () => {
  await openReview();

  expect(screen.getByText('Code 1234')).toBeVisible();
});

test('publishes only the ticked places', async () => {
  await openReview();

  await press(/^Palm house/, 'checkbox');
  await press('Next');
  await press('Next');
  await press('Publish guide');

  expect(await fetchPublicNames()).toEqual(['Palm house']);
});

test('selects only the matches of a search', async () => {
  for (let index = 0; index < 12; index++) {
    server.addPlace(map, {name: `Stall ${index}`});
  }
  await openReview();

  await fillField('Search places', 'POND');
  await press('Select these');
  await publishGuide();

  expect(await fetchPublicNames()).toEqual(['Pond bench']);
});

test('publishes all 2,000 places of a full map', async () => {
  for (let index = 3; index < 2000; index++) {
    server.addPlace(map, {name: `Stall ${index}`});
  }
  await openDetails();

  await press('Publish guide');

  expect(await fetchPublicNames()).toHaveLength(2000);
});

test.each([
  ['Move to the start', 'My door', ['My door', 'Pond bench', 'Palm house']],
  ['Move up', 'My door', ['Pond bench', 'My door', 'Palm house']],
  ['Move down', 'Pond bench', ['Palm house', 'Pond bench', 'My door']],
  ['Move to the end', 'Pond bench', ['Palm house', 'My door', 'Pond bench']],
])('applies "%s" to %s', async (move, name, expectedNames) => {
  await openReview();
  await press('Select all');
  await press('Next');

  await press(new RegExp(`^Move ${name}`));
  await press(move);
  await publishGuide();

  expect(await fetchPublicNames()).toEqual(expectedNames);
});

test('leaves a guide out of the directory by default', async () => {
  await openDetails();

  await press('Publish guide');

  expect(map).toMatchObject({kind: 'publicGuide', listed: false});
});

test('lists a guide when the author chooses to', async () => {
  await openDetails();

  await press(/^List in the Guides directory/, 'radio');
  await press('Publish guide');

  expect(map.listed).toBe(true);
});

test('accepts an introduction of 280 code points', async () => {
  await openDetails();

  await fillField('Introduction', ` ${'🌿'.repeat(280)}\n`);
  await press('Publish guide');

  expect(map.introduction).toBe('🌿'.repeat(280));
});

test('refuses an introduction of 281 characters', async () => {
  await openDetails();

  await fillField('Introduction', 'a'.repeat(281));
  await press('Publish guide');

  expect(screen.getByText('Use 280 characters or fewer.')).toBeVisible();
  expect(map.kind).toBe('personal');
});

test('previews the draft as a reader would see it', async () => {
  await openReview();
  await press(/^Palm house/, 'checkbox');
  await press('Details', 'radio');
  await fillField('Introduction', 'Hear yourself think.');

  await press('Preview');

  expect(screen.getByText('By Aino · 1 place')).toBeVisible();
  expect(screen.getByText('Hear yourself think.')).toBeVisible();
  expect(screen.getByText('Palm house')).toBeVisible();
  expect(screen.queryByText('My door')).toBeNull();
});

test('offers the link once the guide is published', async () => {
  const {clipboard} = await openDetails();
  await press('Publish guide');

  await press('Copy link');

  expect(clipboard.text).toBe(`https://squarely.test/m/${map.shareSlug}`);
});

test('closes without a question once the guide is published', async () => {
  await openDetails();
  await press('Publish guide');

  await press('Done');

  expect(screen.getByText('3 places · Public guide')).toBeVisible();
});

test('asks before it discards a draft', async () => {
  await openDetails();

  await press('Close');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('says that publishing needs a connection', async () => {
  const {network} = await openDetails();
  act(() => network.setOnline(false));

  expect(await screen.findByText(/Publishing needs a signal/)).toBeVisible();
});

test('keeps the draft when publishing fails', async () => {
  await openDetails();
  await fillField('Introduction', 'Hear yourself think.');
  server.faults.failNext('POST /maps/:id/publish', 500, 'server_error');
  await press('Publish guide');

  await press('Publish guide');

  expect(map.introduction).toBe('Hear yourself think.');
});

test('warns that publishing cancels the invites of a shared map', async () => {
  server.addInvite(map);

  await openDetails();

  expect(screen.getByText(/cancels this map’s invites/)).toBeVisible();
});

test('warns that an existing link will show the guide', async () => {
  map.shareSlug = 'quiet';

  await openDetails();

  expect(screen.getByText(/already has this map’s link/)).toBeVisible();
});

test('explains that a map with other members cannot be a guide', async () => {
  server.addMember(map, server.addUser());
  await renderApp({server, account});
  await openMapDetail('Quiet corners');

  await press('Share link');
  await press(/^Publish as a guide/);

  expect(screen.getByText('Other people are on this map')).toBeVisible();
});

test('explains that a guide needs places', async () => {
  server.database.places.clear();

  await openReview();

  expect(screen.getByText('Save some places first')).toBeVisible();
});
