import {act, screen} from '@testing-library/react-native';

import {fetchGuide, publishGuide} from '@/api/guides';
import {deleteMap} from '@/api/maps';
import {
  advanceTime,
  fillField,
  openLink,
  press,
  renderApp,
} from '@test/renderApp';
import {respond} from '@test/server/http';
import {InMemoryServer} from '@test/server/InMemoryServer';
import {addGuide, GUIDE_LINK} from '@test/support/guides';

async function openEditor() {
  const server = new InMemoryServer();
  const account = server.addUser();
  const guide = addGuide(server, account);
  const client = server.createClient(account);
  await openLink(await renderApp({server, account}), GUIDE_LINK);
  await press('Edit guide');
  return {server, client, ...guide};
}

test('changes nothing that the author left alone', async () => {
  const {client, map} = await openEditor();

  await press('Update guide');

  expect(screen.getByText('Your guide is up to date')).toBeVisible();
  expect(map.listed).toBe(true);
  expect(await fetchGuide(client, 'quiet')).toMatchObject({
    introduction: 'Hear yourself think.',
    places: [{name: 'Pond bench'}, {name: 'Palm house'}],
  });
});

test('adds a newly ticked place at the end', async () => {
  const {client} = await openEditor();

  await press(/^My door/, 'checkbox');
  await press('Update guide');

  expect((await fetchGuide(client, 'quiet')).places[2].name).toBe('My door');
});

test('removes an unticked place from the open reader', async () => {
  await openEditor();

  await press(/^Pond bench/, 'checkbox');
  await press('Update guide');
  await press('Done');

  expect(screen.getByText('Palm house')).toBeVisible();
  expect(screen.queryByText('Pond bench')).toBeNull();
});

test('does not undo what another device hid during the edit', async () => {
  const {client, map, palmHouse} = await openEditor();
  await press('Details', 'radio');
  await fillField('Introduction', 'Typed here.');
  const changes = {placeIds: [palmHouse.id], introduction: '', listed: false};
  await act(() => publishGuide(client, map.id, changes));
  await advanceTime(1000);

  await press('Update guide');

  expect(map.listed).toBe(false);
  expect(await fetchGuide(client, 'quiet')).toMatchObject({
    introduction: 'Typed here.',
    places: [{name: 'Palm house'}],
  });
});

test('returns to an introduction that is too long', async () => {
  await openEditor();
  await press('Details', 'radio');
  await fillField('Introduction', 'a'.repeat(281));
  await press('Places', 'radio');

  await press('Update guide');

  expect(screen.getByText('Use 280 characters or fewer.')).toBeVisible();
});

test('says when the operator keeps the guide out of the directory', async () => {
  const {server, map} = await openEditor();
  server.addRoutes({
    'POST /maps/:id/publish': ({database}) =>
      respond({...database.describeMap(map), listed: false}),
  });

  await press('Update guide');

  expect(screen.getByText(/^A moderator has taken this guide/)).toBeVisible();
});

test('says when another device deletes the map', async () => {
  const {client, map} = await openEditor();

  await act(() => deleteMap(client, map.id));

  expect(await screen.findByText('This map has gone')).toBeVisible();
});
