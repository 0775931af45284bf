import {screen} from '@testing-library/react-native';

import {fillField, press, renderApp} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';

beforeEach(async () => {
  const server = new InMemoryServer();
  await renderApp({server, account: server.addUser({displayName: ''})});
});

test('does not derive a name from the email address', () => {
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('');
});

test('refuses a name of only spaces', async () => {
  await fillField('Display name', '   ');
  await press('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

test('opens Map home once the name is saved', async () => {
  await fillField('Display name', 'Aino');
  await press('Continue');

  expect(screen.getByText('Tap the map to choose a square')).toBeVisible();
});
