import {screen} from '@testing-library/react-native';

import {press, renderApp} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';
import {addGuide} from '@test/support/guides';
import {openMapDetail} from '@test/support/maps';

async function chooseAction(name: RegExp) {
  const server = new InMemoryServer();
  const account = server.addUser();
  const {map} = addGuide(server, account);
  await renderApp({server, account});
  await openMapDetail('Quiet corners');
  await press('More actions');
  await press(name);
  return map;
}

test('unpublishes a guide once that is confirmed', async () => {
  const map = await chooseAction(/^Unpublish guide/);

  await press('Unpublish');

  expect(map).toMatchObject({kind: 'personal', shareSlug: null});
});

test('shows the new link after a reset', async () => {
  const map = await chooseAction(/^Reset link/);

  await press('Reset link');

  expect(map.shareSlug).not.toBe('quiet');
  expect(
    screen.getByText(`https://squarely.test/m/${map.shareSlug}`),
  ).toBeVisible();
});

test('warns that a reset does not hide a listed guide', async () => {
  await chooseAction(/^Reset link/);

  expect(screen.getByText(/Anyone can still find the guide/)).toBeVisible();
});

test.each([/^Unpublish guide/, /^Reset link/])(
  'keeps the link when %s is cancelled',
  async name => {
    const map = await chooseAction(name);

    await press('Cancel');

    expect(map.shareSlug).toBe('quiet');
  },
);
