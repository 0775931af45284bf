import {act, screen} from '@testing-library/react-native';

import {advanceTime, fillField, press} from '@test/renderApp';
import {
  getSelectedSquareCode,
  pressSearchKey,
  renderSearch,
  SEARCH_LABEL,
  searchText,
} from '@test/support/search';

function getSentTexts(server) {
  return server.getRequests('GET /search').map(({query}) => query.q);
}

describe('requests', () => {
  test('sends only the text at which typing pauses for 400 ms', async () => {
    const {server} = await renderSearch();
    await fillField(SEARCH_LABEL, 'mik');
    await advanceTime(340);

    await searchText('mikon');

    expect(getSentTexts(server)).toEqual(['mikon']);
  });

  test('asks for more text instead of sending two characters', async () => {
    const {server} = await renderSearch();

    await searchText('qz ');

    expect(screen.getByText(/^Keep typing/)).toBeOnTheScreen();
    expect(getSentTexts(server)).toEqual([]);
  });

  test('names the limit instead of sending 201 characters', async () => {
    const {server} = await renderSearch();

    await searchText('x'.repeat(201));

    expect(
      screen.getByText('Search takes up to 200 characters.'),
    ).toBeOnTheScreen();
    expect(getSentTexts(server)).toEqual([]);
  });

  test('sends the center of the region, not of the map', async () => {
    const {server} = await renderSearch();

    await searchText('mikon');

    const [{query}] = server.getRequests('GET /search');
    expect(Number(query.lat)).toBeCloseTo(60.1347, 4);
    expect(Number(query.lon)).toBeCloseTo(25.0, 4);
  });

  test.each([
    'stealthy.audacious.88.XU093',
    'river ? 50',
    '60.17168, 24.94566',
    '60.17168,',
    'geo:60.17168,24.94566',
    'squarely://i/',
  ])('never sends the location-only text %p', async text => {
    const {server} = await renderSearch();

    await searchText(text);

    expect(getSentTexts(server)).toEqual([]);
  });

  test('sends a house number that a comma joins to its postcode', async () => {
    const {server} = await renderSearch();

    await searchText('Mikonkatu 8,00100');

    expect(getSentTexts(server)).toEqual(['Mikonkatu 8,00100']);
  });

  test('keeps the newer results when an older reply arrives late', async () => {
    const {server} = await renderSearch();
    const olderReply = server.faults.holdNextReply('GET /search');
    await searchText('mikon');
    await searchText('ateneum');

    olderReply.release();
    await advanceTime();

    expect(screen.getByText('Ateneum')).toBeOnTheScreen();
    expect(screen.queryByText('Mikonkatu')).toBeNull();
  });

  test('keeps the results on screen while typing continues', async () => {
    await renderSearch();
    await searchText('mikon');

    await fillField(SEARCH_LABEL, 'mikonk');

    expect(screen.getByText('Mikonkatu')).toBeOnTheScreen();
  });

  test('shows no results of the previous search for unrelated text', async () => {
    await renderSearch();
    await searchText('mikon');

    await fillField(SEARCH_LABEL, 'ateneum');

    expect(screen.queryByText('Mikonkatu')).toBeNull();
  });
});

describe('results', () => {
  test('shows the category, street and distance of a place', async () => {
    await renderSearch();

    await searchText('aten');

    expect(screen.getByRole('button', {name: /^Ateneum/})).toHaveTextContent(
      'AteneumMuseum · Kaivokatu 2, 00100 Helsinki420 m',
    );
  });

  test('suggests the name of the result when its square is saved', async () => {
    await renderSearch();
    await searchText('aten');
    await press(/^Ateneum/);

    await press('Save');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ateneum');
  });

  test('opens the Square sheet on a postcode', async () => {
    await renderSearch();
    await searchText('00100');

    await press(/Postcode · Helsinki/);

    expect(
      screen.getByRole('button', {name: 'Copy address'}),
    ).toBeOnTheScreen();
  });

  test('says when nothing is found', async () => {
    await renderSearch();

    await searchText("king's (road");

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });
});

describe('the search key', () => {
  test('skips the debounce and opens the street of that name', async () => {
    await renderSearch();
    await fillField(SEARCH_LABEL, 'mikonkatu 8');

    await pressSearchKey();
    await press('Save');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mikonkatu 8');
  });

  test('does not open a completion of the text', async () => {
    await renderSearch();
    await searchText('mikon');

    await pressSearchKey();

    expect(getSelectedSquareCode()).toBeUndefined();
  });

  test('is canceled by typing before the reply', async () => {
    const {server} = await renderSearch();
    server.faults.holdNextReply('GET /search');
    await fillField(SEARCH_LABEL, 'mikonkatu');
    await pressSearchKey();

    await searchText('mikonkatu 8');

    expect(getSelectedSquareCode()).toBeUndefined();
  });
});

describe('failures', () => {
  test('says "No connection" offline', async () => {
    const {services} = await renderSearch();
    act(() => services.network.setOnline(false));

    await searchText('mikon');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('still resolves an address offline', async () => {
    const {services} = await renderSearch();
    act(() => services.network.setOnline(false));
    await searchText('stealthy audacious 88');

    await press(/^stealthy/);

    expect(getSelectedSquareCode()).toBe('stealthy.audacious.88.XU093');
  });

  test('searches when the connection returns', async () => {
    const {services} = await renderSearch();
    act(() => services.network.setOnline(false));
    await searchText('aten');

    act(() => services.network.setOnline(true));

    expect(await screen.findByText('Ateneum')).toBeOnTheScreen();
  });

  test('offers Retry after a server error', async () => {
    const {server} = await renderSearch();
    server.faults.failNext('GET /search', 503, 'service_unavailable');
    await searchText('aten');

    await press('Retry');

    expect(screen.getByText('Ateneum')).toBeOnTheScreen();
  });
});
