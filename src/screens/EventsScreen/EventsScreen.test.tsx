import {act, screen} from '@testing-library/react-native';

import {advanceTime, press, renderApp} from '@test/renderApp';
import {hangUntilAborted, loseConnection} from '@test/server/routes/events';
import {renderWithEvents} from '@test/support/events';

const LARGE_PACK = {tileBytes: 1_300_000};

async function startDownload(handleFourthChunk) {
  const app = await renderWithEvents();
  app.catalog.publishEvent(LARGE_PACK);
  app.catalog.interceptDownload(3, handleFourthChunk);
  await press('Events');
  await press('Download Midnight Garden');
  return app;
}

test('lists an event with its dates and download size', async () => {
  const {catalog} = await renderWithEvents();
  catalog.publishEvent({
    ...LARGE_PACK,
    startsAt: '2099-12-04T10:00Z',
    endsAt: '2099-12-21T18:00Z',
  });

  await press('Events');

  expect(screen.getByText('4–21 Dec 2099 · 1.3 MB')).toBeOnTheScreen();
});

test('says when no event is published', async () => {
  await renderWithEvents();

  await press('Events');

  expect(screen.getByText('No events just now')).toBeOnTheScreen();
});

test('loads the catalogue on Retry after a failure', async () => {
  const {server, catalog} = await renderWithEvents();
  catalog.publishEvent();
  server.faults.failNext('GET /events', 503, 'service_unavailable');
  await press('Events');

  await press('Retry');

  expect(screen.getByText('Midnight Garden')).toBeOnTheScreen();
});

test('shows the progress of a download', async () => {
  await startDownload(hangUntilAborted);

  expect(screen.getByText('0.8 of 1.3 MB')).toBeOnTheScreen();
});

test('offers Download again after Cancel', async () => {
  await startDownload(hangUntilAborted);

  await press('Cancel Midnight Garden');

  expect(
    screen.getByRole('button', {name: 'Download Midnight Garden'}),
  ).toBeOnTheScreen();
});

test('explains a lost connection', async () => {
  await startDownload(loseConnection);

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Connection lost. Your progress is kept.',
  );
});

test('finishes a failed download on Retry', async () => {
  await startDownload(loseConnection);

  await press('Retry Midnight Garden');

  expect(
    screen.getByRole('button', {name: 'Open Midnight Garden'}),
  ).toBeOnTheScreen();
});

test('waits for a connection when Download is pressed offline', async () => {
  const {catalog, services} = await renderWithEvents();
  catalog.publishEvent();
  await press('Events');
  act(() => services.network.setOnline(false));

  await press('Download Midnight Garden');

  expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
});

test('finishes a download after the user has left the screen', async () => {
  let releaseChunk;
  const {catalog} = await startDownload(async request => {
    await new Promise(resolve => (releaseChunk = resolve));
    return catalog.serveRange(request);
  });
  await press('Back');

  releaseChunk();
  await advanceTime();

  expect(
    screen.getByText('Midnight Garden is ready to use offline'),
  ).toBeOnTheScreen();
});

test('finishes an interrupted download at the next launch', async () => {
  const {server, services} = await startDownload(hangUntilAborted);
  screen.unmount();

  await renderApp({server, services});

  expect(
    await screen.findByText('Midnight Garden is ready to use offline'),
  ).toBeOnTheScreen();
});

test('installs a newer version on Update', async () => {
  const {catalog, services} = await renderWithEvents([{}]);
  catalog.publishEvent({version: 2});
  await press('Events');

  await press('Update Midnight Garden');

  expect(await services.fileSystem.listDirectory('packs/event-1')).toEqual([
    'v2',
  ]);
});

test('says that the installed map still works when an update does not fit', async () => {
  const {catalog, services} = await renderWithEvents([{}]);
  catalog.publishEvent({version: 2});
  services.fileSystem.isDiskFull = true;
  await press('Events');

  await press('Update Midnight Garden');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'There isn’t enough space on this phone. Free some, then retry. The map you have still works.',
  );
  expect(
    screen.getByRole('button', {name: 'Open Midnight Garden'}),
  ).toBeOnTheScreen();
});

test('lists an installed event while the server is unreachable', async () => {
  const {server} = await renderWithEvents([{}]);
  server.setReachable(false);

  await press('Events');

  expect(
    screen.getByText('No connection. Downloaded maps still work.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Open Midnight Garden'}),
  ).toBeOnTheScreen();
});

test('lists an installed event after it is withdrawn', async () => {
  const {catalog} = await renderWithEvents([{}]);
  catalog.withdrawEvent('event-1');

  await press('Events');

  expect(screen.getByText('No longer listed')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Open Midnight Garden'}),
  ).toBeOnTheScreen();
});

test('deletes a pack’s files once its removal is confirmed', async () => {
  const {services} = await renderWithEvents([{}]);
  await press('Events');

  await press('Remove Midnight Garden');
  await press('Remove');

  expect(services.fileSystem.files.size).toBe(0);
});
