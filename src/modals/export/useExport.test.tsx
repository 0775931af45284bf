import {act, screen} from '@testing-library/react-native';

import type {Account} from '@/api/types';
import {parsePlaceFile} from '@/placeFiles';
import type {FakeServices} from '@test/fakes/createFakeServices';
import {press, renderApp} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';
import {openMapList} from '@test/support/maps';

let services: FakeServices;

function addCrewMap(server: InMemoryServer, account: Account) {
  const member = server.addUser({displayName: 'Mika'});
  const map = server.addMap(account, {title: 'Crew', kind: 'shared'});
  server.addMember(map, member);
  server.addPlace(map, {name: 'Tent'});
  server.addPlace(map, {name: 'Bar', ownerId: member.id, visibility: 'crew'});
  server.addPlace(map, {
    name: 'Van',
    ownerId: member.id,
    visibility: 'private',
  });
}

beforeEach(async () => {
  const server = new InMemoryServer();
  const account = server.addUser();
  addCrewMap(server, account);
  services = await renderApp({server, account});
});

function getSharedPlaceNames(): string[] {
  return services.share.files
    .flatMap(({fileName, bytes}) => parsePlaceFile(fileName, bytes).places)
    .map(place => place.name)
    .sort();
}

describe('a map export', () => {
  beforeEach(async () => {
    await openMapList();
    await press('More actions for Crew');
    await press('Export places');
  });

  test('shares a file in the chosen format', async () => {
    await press(/^CSV/);

    expect(services.share.files).toMatchObject([
      {fileName: 'Crew.csv', mimeType: 'text/csv'},
    ]);
  });

  test('has only the places that the user can see', async () => {
    await press(/^GPX/);

    expect(getSharedPlaceNames()).toEqual(['Bar', 'Tent']);
  });

  test('warns that private places are included', () => {
    expect(
      screen.getByText('This includes places that only you can see.'),
    ).toBeOnTheScreen();
  });

  test('reports a file that cannot be written', async () => {
    services.share.shareFile = () => Promise.reject(new Error('ENOSPC'));

    await press(/^GPX/);

    expect(screen.getByText(/^The file couldn’t be made/)).toBeOnTheScreen();
  });
});

describe('an account export', () => {
  beforeEach(async () => {
    await press('Settings');
    await press(/^Export all your data/);
  });

  test('has only the user’s own places', async () => {
    await press('Export as zip');

    expect(getSharedPlaceNames()).toEqual(['Tent']);
  });

  test('works offline after a warning', async () => {
    act(() => services.network.setOnline(false));

    await press('Export as zip');
    await press('Export anyway');

    expect(getSharedPlaceNames()).toEqual(['Tent']);
  });
});
