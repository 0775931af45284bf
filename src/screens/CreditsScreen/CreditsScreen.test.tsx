import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {press, renderApp} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';

beforeEach(async () => {
  const server = new InMemoryServer();
  await renderApp({server, account: server.addUser()});
  await press('Settings');
  await press('Credits');
});

test('links to the map data that the server credits', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();

  await press('© OpenStreetMap contributors', 'link');

  expect(openUrl).toHaveBeenCalledWith(
    'https://www.openstreetmap.org/copyright',
  );
});

test('shows the address of a link that cannot be opened', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler.'));

  await press('Lucide', 'link');

  expect(
    screen.getByText('No browser could open https://lucide.dev/'),
  ).toBeOnTheScreen();
});
