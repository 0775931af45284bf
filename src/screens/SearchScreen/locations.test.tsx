import {act, screen} from '@testing-library/react-native';

import {fillField, press} from '@test/renderApp';
import {respond} from '@test/server/http';
import {addGuide} from '@test/support/guides';
import {
  getHeadings,
  getSelectedSquareCode,
  pressSearchKey,
  renderSearch,
  SEARCH_LABEL,
  searchText,
} from '@test/support/search';

const YARD_CODE = 'stealthy.audacious.88.XU093';
const LEEDS_CODE = 'blanket.glance.52.XJ097';
const LEEDS = {
  id: 'leeds',
  kind: 'place',
  name: 'Leeds',
  category: 'city',
  context: '',
  lat: 53.797,
  lon: -1.544,
};
const LEEDS_PUB = {
  ...LEEDS,
  id: 'pub',
  category: 'pub',
  lat: 60.17,
  lon: 24.94,
};

function renderWithGazetteer(results) {
  return renderSearch(server =>
    server.addRoutes({
      'GET /search': ({query}) =>
        respond({results: query.q === 'Leeds' ? results : []}),
    }),
  );
}

describe('square addresses', () => {
  test('shows the area code and the distance from the map center', async () => {
    await renderSearch();

    await searchText('Stealthy audacious eighty-eight');

    expect(screen.getByRole('button', {name: /^stealthy/})).toHaveTextContent(
      'stealthy · audacious · 88Area XU093240 m',
    );
  });

  test.each([
    ['stealthy audacious 88', ['Square address']],
    ['stealthy audacius 88', ['Did you mean']],
    ['audacious stealthy 88', ['Square address', 'Did you mean']],
    ['stealthy ? 88', ['A guess, if it’s near here']],
    ['60.17168, 24.94566', ['Coordinates']],
    ['https://maps.apple.com/?ll=60.17168,24.94566', ['From the link']],
  ])('lists %p under %p and opens its square', async (text, headings) => {
    await renderSearch();
    await searchText(text);
    expect(getHeadings()).toEqual(headings);

    await press(/^stealthy/);

    expect(getSelectedSquareCode()).toBe(YARD_CODE);
  });

  test('opens an address with the search key, without waiting for the server', async () => {
    const {server} = await renderSearch();
    server.faults.holdNextReply('GET /search');
    await fillField(SEARCH_LABEL, 'stealthy audacious 88');

    await pressSearchKey();

    expect(getSelectedSquareCode()).toBe(YARD_CODE);
  });

  test('keeps "Did you mean" on screen when the search key is pressed', async () => {
    await renderSearch();
    await searchText('stealthy audacious 87');

    await pressSearchKey();

    expect(screen.getByText('Did you mean')).toBeVisible();
  });

  test.each(['stealthy audacius 88', 'stealthy ? 88'])(
    'does not open the inexact match of %p with the search key',
    async text => {
      await renderSearch();
      await searchText(text);

      await pressSearchKey();

      expect(getSelectedSquareCode()).toBeUndefined();
    },
  );

  test.each([
    ['river.lantern.27.ZZ999', /^No square has that address/],
    ['river.zzzzzz.27', /^One of those words isn’t used/],
    ['river ? 50', /^No square within 800 m/],
    ['95.1, 10.2', /^Those coordinates are out of range/],
    ['https://maps.app.goo.gl/abc', /^A shortened link/],
    ['https://www.google.com/maps/search/pizza', /^That link doesn’t mark/],
  ])('explains why %p gives no square', async (text, message) => {
    await renderSearch();

    await searchText(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('finds the address in a pasted message of over 200 characters', async () => {
    await renderSearch();

    await searchText(`${'See you there! '.repeat(20)}${YARD_CODE}`);

    expect(getHeadings()).toEqual(['Square address']);
    expect(screen.queryByText(/200 characters/)).toBeNull();
  });
});

describe('a short address with a place name', () => {
  test('resolves near that place', async () => {
    await renderWithGazetteer([LEEDS]);
    await searchText('blanket glance 52 Leeds');

    await press(/Area XJ097 · Near Leeds/);

    expect(getSelectedSquareCode()).toBe(LEEDS_CODE);
  });

  test('prefers the city to a nearer business of the same name', async () => {
    await renderWithGazetteer([LEEDS_PUB, LEEDS]);
    await fillField(SEARCH_LABEL, 'blanket glance 52 Leeds');

    await pressSearchKey();

    expect(getSelectedSquareCode()).toBe(LEEDS_CODE);
  });

  test('says when the place is not found', async () => {
    await renderWithGazetteer([]);

    await searchText('blanket glance 52 Leeds');

    expect(screen.getByText(/^“Leeds” wasn’t found/)).toBeOnTheScreen();
    expect(getHeadings()).toEqual(['Did you mean']);
  });

  test('says when the place cannot be looked up offline', async () => {
    const {services} = await renderWithGazetteer([LEEDS]);
    act(() => services.network.setOnline(false));

    await searchText('blanket glance 52 Leeds');

    expect(
      screen.getByText(/^No connection to look up “Leeds”/),
    ).toBeOnTheScreen();
  });
});

describe('Squarely links', () => {
  function addOtherUsersGuide(server) {
    addGuide(server, server.addUser());
  }

  test('opens a square link with the name in its fragment', async () => {
    await renderSearch();
    await searchText(`https://squarely.test/s/${YARD_CODE}#Back%20door`);

    await pressSearchKey();

    expect(screen.getByText('Back door')).toBeOnTheScreen();
  });

  test('opens a guide whose link is in a pasted message', async () => {
    await renderSearch(addOtherUsersGuide);

    await searchText('Have a look (https://squarely.test/m/quiet).');

    expect(await screen.findByText('Pond bench')).toBeOnTheScreen();
  });

  test('offers a guide link that is typed, instead of opening it', async () => {
    await renderSearch(addOtherUsersGuide);
    await searchText('https://squarely.test/m/');

    await searchText('https://squarely.test/m/q');

    expect(
      screen.getByRole('button', {name: /^Open this guide/}),
    ).toBeOnTheScreen();
  });

  test('opens a pasted invite', async () => {
    await renderSearch(server => {
      const map = server.addMap(server.addUser(), {title: 'Festival crew'});
      server.addInvite(map, {token: 'crew-token'});
    });

    await searchText('squarely://i/crew-token');

    expect(
      await screen.findByRole('heading', {name: /Festival crew/}),
    ).toBeOnTheScreen();
  });
});
