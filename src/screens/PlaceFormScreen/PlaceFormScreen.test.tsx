import {screen} from '@testing-library/react-native';

import {sendPlaceOperations} from '@/api/places';
import type {Account, Visibility} from '@/api/types';
import {encodeSquareCode, getNeighborSquare, getSquareAt} from '@/square';
import {fakeMap} from '@test/fakes/FakeMapView';
import {
  advanceTime,
  fillField,
  press,
  pressTwice,
  renderApp,
} from '@test/renderApp';
import {respond} from '@test/server/http';
import {InMemoryServer} from '@test/server/InMemoryServer';

const POSITION = {lat: 60.17495, lon: 24.94612};

let server: InMemoryServer;
let account: Account;

beforeEach(() => {
  server = new InMemoryServer();
  account = server.addUser();
});

function getServerPlaces() {
  return [...server.database.places.values()];
}

describe('a new place', () => {
  async function openForm() {
    await renderApp({server, account});
    fakeMap.pressGround(POSITION);
    await press('Save');
  }

  async function savePlace(name: string) {
    await fillField('Name', name);
    await press('Save place');
  }

  test('creates "My places" when there is no map', async () => {
    await openForm();

    await savePlace('Yard door');

    expect([...server.database.maps.values()]).toMatchObject([
      {title: 'My places'},
    ]);
  });

  test('is saved once by a double tap', async () => {
    await openForm();
    await fillField('Name', 'Yard door');

    await pressTwice('Save place');

    expect(getServerPlaces()).toHaveLength(1);
  });

  test('is stored with its nearest street', async () => {
    await openForm();

    await savePlace('Yard door');

    expect(getServerPlaces()).toMatchObject([{street: 'Mikonkatu'}]);
  });

  test('gets its pin without waiting for the server', async () => {
    await openForm();
    server.setReachable(false);

    await savePlace('Yard door');

    expect(screen.getByRole('button', {name: /Yard door/})).toHaveTextContent(
      /Not synced/,
    );
  });

  test('is offered the name of the nearest named place', async () => {
    server.addRoutes({
      'GET /reverse': () =>
        respond({street: null, postcode: null, placeName: 'Ateneum'}),
    });

    await openForm();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ateneum');
  });

  test.each([
    ['  ', 'Give this place a name.'],
    ['x'.repeat(81), 'Use 80 characters or fewer.'],
  ])('refuses the name %j', async (name, expectedMessage) => {
    await openForm();

    await savePlace(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('counts an emoji as one character', async () => {
    await openForm();

    await savePlace('🚪'.repeat(80));

    expect(getServerPlaces()).toHaveLength(1);
  });

  test('starts private in a shared map', async () => {
    server.addMap(account, {kind: 'shared'});

    await openForm();

    expect(screen.getByRole('radio', {name: /Only me/})).toBeChecked();
  });

  test('is private again after another map is chosen', async () => {
    server.addMap(account, {kind: 'shared', title: 'Festival'});
    server.addMap(account, {kind: 'shared', title: 'Market'});
    await openForm();
    await press(/^Crew/, 'radio');

    await press('Market', 'radio');

    expect(screen.getByRole('radio', {name: /Only me/})).toBeChecked();
  });

  test('asks before discarding typed text', async () => {
    await openForm();
    await fillField('Note', 'Knock twice');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Knock twice');
  });

  test('keeps typed text while its square is moved', async () => {
    await openForm();
    await fillField('Name', 'Yard door');

    await press('Move');
    await press('One square north');
    await press('Move here');
    await press('Save place');

    const squareCode = encodeSquareCode(
      getNeighborSquare(getSquareAt(POSITION), 'north'),
    );
    expect(getServerPlaces()).toMatchObject([{name: 'Yard door', squareCode}]);
  });
});

describe('an edit', () => {
  async function openForm(visibility: Visibility = 'crew') {
    const map = server.addMap(account, {kind: 'shared'});
    const place = server.addPlace(map, {name: 'Yard door', visibility});
    await renderApp({server, account});
    await press(/Yard door/);
    await press('Edit');
    return place;
  }

  test('renames the place', async () => {
    await openForm();

    await fillField('Name', 'Back door');
    await press('Save changes');

    expect(getServerPlaces()).toMatchObject([{name: 'Back door'}]);
  });

  test('does not share a place in a map that it moved to while the form was open', async () => {
    const {id} = await openForm('private');
    const mapId = server.addMap(account, {kind: 'shared'}).id;
    const updatedAt = new Date().toISOString();
    void sendPlaceOperations(server.createClient(account), [
      {type: 'update', id, changes: {mapId, updatedAt}},
    ]);
    await advanceTime(1000);

    await press(/^Crew/, 'radio');
    await press('Save changes');

    expect(getServerPlaces()).toMatchObject([{mapId, visibility: 'private'}]);
  });

  test('does not re-share a place made private while the form was open', async () => {
    const {id} = await openForm();
    const updatedAt = new Date().toISOString();
    void sendPlaceOperations(server.createClient(account), [
      {type: 'update', id, changes: {visibility: 'private', updatedAt}},
    ]);
    await advanceTime(1000);

    await fillField('Name', 'Back door');
    await press('Save changes');

    expect(getServerPlaces()).toMatchObject([
      {name: 'Back door', visibility: 'private'},
    ]);
  });
});
