import {act, screen} from '@testing-library/react-native';

import {decodeSquareCode, getSquareAt} from '@/square';
import {buildPosition} from '@test/factories';
import {createFakeServices} from '@test/fakes/createFakeServices';
import {fakeMap} from '@test/fakes/FakeMapView';
import {press, skipMinutes} from '@test/renderApp';
import {getSitePosition, installPack} from '@test/support/packs';
import {
  getHeadings,
  getSelectedSquareCode,
  openSearch,
  pressSearchKey,
  renderSearch,
  searchText,
} from '@test/support/search';

const YARD_CODE = 'stealthy.audacious.88.XU093';
const SYDNEY_CODE = 'marimba.aviation.66.LA256';

function addDeliveries(server, account) {
  const map = server.addMap(account, {title: 'Deliveries'});
  server.addPlace(map, {
    name: 'Yard door',
    note: 'Behind the toilets.',
    ...buildPosition(decodeSquareCode(YARD_CODE)),
  });
  server.addPlace(map, {
    name: 'Opera steps',
    ...buildPosition(decodeSquareCode(SYDNEY_CODE)),
  });
}

function addCrewPing(server, account) {
  const sender = server.addUser({displayName: 'Mika'});
  const map = server.addMap(account, {kind: 'shared'});
  server.addMember(map, sender);
  server.addPing(map, sender, {
    message: 'By the flag',
    squareCode: SYDNEY_CODE,
  });
}

describe('saved places', () => {
  test.each(['DOOR yard', 'toilets', 'stealthy aud', YARD_CODE])(
    'finds a place by %p',
    async text => {
      await renderSearch(addDeliveries);

      await searchText(text);

      expect(screen.getByText('Yard door')).toBeOnTheScreen();
      expect(screen.queryByText('Opera steps')).toBeNull();
    },
  );

  test('finds a place on another continent by its spoken address', async () => {
    await renderSearch(addDeliveries);
    await searchText('marimba aviation sixty-six');

    await press(/^Opera steps/);

    expect(getSelectedSquareCode()).toBe(SYDNEY_CODE);
  });

  test('lists places beside the "No connection" notice offline', async () => {
    const {services} = await renderSearch(addDeliveries);
    act(() => services.network.setOnline(false));

    await searchText('yard');

    expect(screen.getByText('Yard door')).toBeOnTheScreen();
    expect(screen.getByText(/^No connection\./)).toBeOnTheScreen();
  });

  test('opens the place sheet with the search key', async () => {
    await renderSearch(addDeliveries);
    await searchText('yard');

    await pressSearchKey();

    expect(screen.getByRole('button', {name: 'Edit'})).toBeOnTheScreen();
  });

  test('lists equally good matches nearest first', async () => {
    await renderSearch((server, account) => {
      const map = server.addMap(account);
      for (const [name, eastM] of [
        ['Gate A', -200],
        ['Gate B', 0],
        ['Gate C', 200],
      ]) {
        server.addPlace(map, {
          name,
          ...buildPosition(getSquareAt(getSitePosition(eastM, 0))),
        });
      }
    });

    await searchText('gate');

    expect(screen.getAllByText(/^Gate /)[0]).toHaveTextContent('Gate B');
  });

  test('shows the rest of a long section on request', async () => {
    await renderSearch((server, account) => {
      const map = server.addMap(account);
      [...'ABCDEF'].forEach(letter =>
        server.addPlace(map, {name: `Gate ${letter}`}),
      );
    });
    await searchText('gate');

    await press('Show 2 more');

    expect(screen.getAllByText(/^Gate /)).toHaveLength(6);
  });
});

describe('pings', () => {
  test.each(['mika', 'flag', 'marimba aviation 66'])(
    'finds an active ping by %p',
    async text => {
      await renderSearch(addCrewPing);
      await searchText(text);

      await press(/15 min left · By the flag/);

      expect(getSelectedSquareCode()).toBe(SYDNEY_CODE);
    },
  );

  test('drops a ping when it expires', async () => {
    await renderSearch(addCrewPing);
    await searchText('flag');

    await skipMinutes(16);

    expect(getHeadings()).toEqual(['Nothing found']);
  });
});

describe('facilities', () => {
  async function renderWithPack(seed?) {
    const services = createFakeServices();
    await installPack(services, {});
    await renderSearch(seed, services);
  }

  async function renderEventSearch() {
    await renderWithPack(addDeliveries);
    await press('Back');
    await press('Events');
    await press('Open Midnight Garden');
    await openSearch();
  }

  test('finds a facility by its category', async () => {
    await renderWithPack();

    await searchText('first aid');

    expect(screen.getByText('Medical tent')).toBeOnTheScreen();
  });

  test('opens the nearest facility with the search key', async () => {
    await renderWithPack();
    await searchText('toilets');

    await pressSearchKey();

    expect(screen.getByText('West toilets')).toBeOnTheScreen();
    expect(screen.queryByText('North toilets')).toBeNull();
  });

  test('opens the event of a facility that is found from Map home', async () => {
    await renderWithPack();
    await searchText('main stage');

    await press(/^Main stage/);
    await press('Close');

    expect(
      await screen.findByRole('button', {name: 'Search this event'}),
    ).toBeOnTheScreen();
  });

  test('lists facilities after places on Map home', async () => {
    await renderWithPack(addDeliveries);

    await searchText('toilets');

    expect(getHeadings()).toEqual(['Your places', 'Midnight Garden']);
  });

  test('lists facilities first in their event', async () => {
    await renderEventSearch();

    await searchText('toilets');

    expect(getHeadings()).toEqual(['Midnight Garden', 'Your places']);
  });

  test('leaves the event for a result outside its area', async () => {
    await renderEventSearch();
    await searchText(SYDNEY_CODE);

    await pressSearchKey();

    expect(getSelectedSquareCode()).toBe(SYDNEY_CODE);
    expect(fakeMap.getOverlay('facilities')).toBeUndefined();
  });
});
