import {screen} from '@testing-library/react-native';

import {press, pressTwice, renderApp} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';

test('opens one sheet for a double tap', async () => {
  const server = new InMemoryServer();
  await renderApp({server, account: server.addUser()});
  await pressTwice(/switch map$/);

  await press('Close');

  expect(screen.queryByRole('button', {name: 'New map'})).toBeNull();
});
