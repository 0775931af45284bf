import {screen} from '@testing-library/react-native';

import {fakeMap} from '@test/fakes/FakeMapView';
import {fillField, press, renderApp} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';

let server: InMemoryServer;

beforeEach(() => {
  server = new InMemoryServer();
});

test('shows a changed display name', async () => {
  await renderApp({server, account: server.addUser({displayName: 'Aino'})});
  await press('Settings');

  await press('Edit your name');
  await fillField('Display name', 'Aino K');
  await press('Save');

  expect(screen.getByText('Aino K')).toBeVisible();
});

test('leaves no place on the device after sign-out', async () => {
  const account = server.addUser();
  server.addPlace(server.addMap(account), {name: 'Yard door'});
  const {storage} = await renderApp({server, account});
  await press('Settings');

  await press('Sign out');
  await press('Sign out');

  const storedValues = storage.getKeys().map(key => storage.get(key));
  expect(storedValues.join()).not.toContain('Yard door');
});

test('warns about unsent edits before sign-out', async () => {
  const account = server.addUser();
  server.addMap(account);
  await renderApp({server, account});
  server.setReachable(false);
  fakeMap.pressGround({lat: 60.17, lon: 24.94});
  await press('Save');
  await fillField('Name', 'Yard door');
  await press('Save place');

  await press('Settings');
  await press('Sign out');

  expect(screen.getByText('1 change hasn’t synced')).toBeVisible();
});
