import {screen} from '@testing-library/react-native';

import {fetchMapContent} from '@/api/maps';
import type {Account, Place, PlaceMap} from '@/api/types';
import {getSquareAt} from '@/square';
import {fakeMap} from '@test/fakes/FakeMapView';
import {advanceTime, press, pressUndo, renderApp} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';

let server: InMemoryServer;
let account: Account;
let member: Account;
let map: PlaceMap;

beforeEach(() => {
  server = new InMemoryServer();
  account = server.addUser();
  member = server.addUser({displayName: 'Mika'});
  map = server.addMap(account, {kind: 'shared', title: 'Festival'});
  server.addMember(map, member);
});

async function openPlace(fields: Partial<Place> = {}) {
  const place = server.addPlace(map, {name: 'Our blanket', ...fields});
  await renderApp({server, account});
  await press(/Our blanket/);
  return {...place};
}

async function fetchPlacesAs(viewer: Account) {
  return (await fetchMapContent(server.createClient(viewer), map.id)).places;
}

test('shares a place with the crew in one tap', async () => {
  await openPlace();

  await press('Crew', 'radio');

  expect(await fetchPlacesAs(member)).toMatchObject([{name: 'Our blanket'}]);
});

test('names the member who added a place', async () => {
  await openPlace({ownerId: member.id, visibility: 'crew'});

  expect(screen.getByText('Festival · Added by Mika')).toBeVisible();
});

test('offers no Edit for the place of another member', async () => {
  await openPlace({ownerId: member.id, visibility: 'crew'});
  expect(screen.queryByRole('button', {name: 'Edit'})).toBeNull();
});

test('offers no Move or Delete for the place of another member', async () => {
  await openPlace({ownerId: member.id, visibility: 'crew'});

  await press('More actions');

  expect(screen.queryByRole('button', {name: /Move|Delete/})).toBeNull();
});

test('stores the street of a place that had none', async () => {
  await openPlace({street: ''});
  await advanceTime();

  expect(await fetchPlacesAs(account)).toMatchObject([{street: 'Mikonkatu'}]);
});

test('moves a place to another square', async () => {
  const {row, column} = getSquareAt(await openPlace());

  await press('More actions');
  await press('Move to another square');
  await press('One square east');
  await press('Move here');

  const [moved] = await fetchPlacesAs(account);
  expect(getSquareAt(moved)).toEqual({row, column: column + 1});
});

test('deletes a place', async () => {
  await openPlace();

  await press('More actions');
  await press('Delete place');

  expect(await fetchPlacesAs(account)).toEqual([]);
});

test('restores a deleted place with Undo', async () => {
  await openPlace({note: 'Yellow flag'});
  await press('More actions');
  await press('Delete place');

  await pressUndo();

  expect(await fetchPlacesAs(account)).toMatchObject([
    {name: 'Our blanket', note: 'Yellow flag'},
  ]);
});

test('hides Undo when the Square sheet opens over it', async () => {
  const place = await openPlace();
  await press('More actions');
  await press('Delete place');

  fakeMap.pressGround(place);
  await advanceTime();

  expect(screen.queryByText('Undo', {includeHiddenElements: true})).toBeNull();
});
