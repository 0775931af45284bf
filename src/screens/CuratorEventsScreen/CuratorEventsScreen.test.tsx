import {screen} from '@testing-library/react-native';

import {press, renderApp} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';
import {buildStoredEvent} from '@test/server/routes/curator';
import {renderCuratorEvents} from '@test/support/curator';

test('is not offered to an account without the curator role', async () => {
  const server = new InMemoryServer();
  await renderApp({server, account: server.addUser()});

  await press('Settings');

  expect(screen.queryByText('Curate events')).toBeNull();
});

test('shows an empty state before the first event', async () => {
  await renderCuratorEvents();

  expect(await screen.findByText('No events yet')).toBeVisible();
});

test.each([
  ['Draft', {status: 'draft'}],
  ['Published', {status: 'published', hasUnpublishedChanges: false}],
  ['Unpublished changes', {status: 'published', hasUnpublishedChanges: true}],
  ['Withdrawn', {status: 'withdrawn'}],
])('labels an event as %s', async (expectedLabel, fields) => {
  await renderCuratorEvents([buildStoredEvent(fields)]);

  expect(
    await screen.findByRole('button', {
      name: `Midnight Garden, ${expectedLabel}, 4–6 Jun, 0 facilities`,
    }),
  ).toBeVisible();
});
