import {act, screen} from '@testing-library/react-native';

import {press, pressUndo, renderApp} from '@test/renderApp';
import {
  getHeadings,
  getSelectedSquareCode,
  openSearch,
  pressSearchKey,
  renderSearch,
  searchText,
} from '@test/support/search';

/** Opens the result of each text, and returns to search. */
async function openResults(...texts) {
  for (const text of texts) {
    await searchText(text);
    await pressSearchKey();
    await press('Close');
    await openSearch();
  }
}

function getRecentNames() {
  return screen
    .queryAllByRole('button', {name: /^Remove /})
    .map(({props}) => props.accessibilityLabel.match(/^Remove (.+) from/)[1]);
}

test('teaches what can be typed on first use', async () => {
  await renderSearch();

  expect(getHeadings()).toEqual(['What you can type']);
});

test('offers the drill picker', async () => {
  await renderSearch();

  await press(/Step by step/);

  expect(screen.getByText('Drag, then tap one')).toBeOnTheScreen();
});

test('lists each opened result once, newest first', async () => {
  await renderSearch();

  await openResults('ateneum', 'mikonkatu', 'ateneum');

  expect(getRecentNames()).toEqual(['Ateneum', 'Mikonkatu']);
});

test('keeps recent searches after a restart', async () => {
  const {server, services} = await renderSearch();
  await openResults('ateneum');

  screen.unmount();
  await renderApp({server, services});
  await openSearch();

  expect(getRecentNames()).toEqual(['Ateneum']);
});

test('shows another account none of them', async () => {
  const {server, services} = await renderSearch();
  await openResults('ateneum');

  screen.unmount();
  await renderApp({server, services, account: server.addUser()});
  await openSearch();

  expect(getRecentNames()).toEqual([]);
});

test('reopens a short address on the same square after the map has moved away', async () => {
  await renderSearch();
  await openResults('stealthy audacious 88', '-33.8568, 151.2153');

  await press(/^stealthy/);

  expect(getSelectedSquareCode()).toBe('stealthy.audacious.88.XU093');
});

test('reopens a street offline', async () => {
  const {services} = await renderSearch();
  await openResults('mikonkatu');
  act(() => services.network.setOnline(false));

  await press(/^Mikonkatu/);

  expect(screen.getByRole('button', {name: 'Copy address'})).toBeOnTheScreen();
});

test('removes one recent search', async () => {
  await renderSearch();
  await openResults('ateneum', 'mikonkatu');

  await press('Remove Ateneum from recent searches');

  expect(getRecentNames()).toEqual(['Mikonkatu']);
});

test('clears all recent searches', async () => {
  await renderSearch();
  await openResults('ateneum', 'mikonkatu');

  await press('Clear all recent searches');

  expect(getRecentNames()).toEqual([]);
});

test('restores cleared searches with Undo', async () => {
  await renderSearch();
  await openResults('ateneum');
  await press('Clear all recent searches');

  await pressUndo();

  expect(getRecentNames()).toEqual(['Ateneum']);
});

test('drops a place that has been deleted', async () => {
  await renderSearch((server, account) =>
    server.addPlace(server.addMap(account), {name: 'Yard door'}),
  );
  await openResults('yard door');
  await press(/^Yard door/);

  await press('More actions');
  await press(/^Delete place/);
  await openSearch();

  expect(getRecentNames()).toEqual([]);
});
