import {fireEvent, screen} from '@testing-library/react-native';

import {getRegionCenter} from '@/square';
import {fakeMap} from '@test/fakes/FakeMapView';
import {advanceTime, fillField, press, renderApp} from '@test/renderApp';
import {HttpError, respond} from '@test/server/http';
import {InMemoryServer} from '@test/server/InMemoryServer';
import {addGuide} from '@test/support/guides';

const MAP_CENTER = {lat: 60.1638, lon: 24.9455};

let server: InMemoryServer;

beforeEach(() => {
  server = new InMemoryServer();
});

async function openDirectory(center = MAP_CENTER) {
  await renderApp({server, account: server.addUser()});
  fakeMap.panTo({center, zoom: 20});
  await press('Guides');
}

async function searchGuides(text: string) {
  await fillField('Search guides', text);
  await advanceTime(400);
  await advanceTime();
}

async function scrollToEnd() {
  fireEvent(screen.getByLabelText('Search guides'), 'endReached');
  await advanceTime();
}

function buildSummary(title: string, lat = 60.2) {
  return {
    slug: title,
    title,
    colour: 'green',
    introduction: '',
    authorName: 'Mika',
    placeCount: 1,
    bbox: [24.9455, lat, 24.9455, lat],
  };
}

function getCards() {
  return screen.getAllByRole('button', {name: /By Mika/});
}

test('sends the center of the region, never that of the map', async () => {
  const {lat, lon} = getRegionCenter(MAP_CENTER);

  await openDirectory();

  expect(server.getRequests('GET /guides').map(({query}) => query)).toEqual([
    {lat: String(lat), lon: String(lon), page: '1'},
  ]);
});

test.each([
  [60.1638, '1.1 km away'],
  [60.1739, 'In this area'],
])('from latitude %d, labels the guide "%s"', async (lat, expectedLabel) => {
  addGuide(server, server.addUser());

  await openDirectory({lat, lon: 24.9455});

  expect(screen.getByText(expectedLabel)).toBeVisible();
});

test('puts the guide nearest the map center first', async () => {
  const guides = [buildSummary('Far', 60.2), buildSummary('Near', 60.17)];
  server.addRoutes({'GET /guides': () => respond({guides, nextPage: null})});

  await openDirectory();

  expect(getCards()[0]).toHaveTextContent(/Near/);
});

test('opens a guide from its card', async () => {
  addGuide(server, server.addUser());
  await openDirectory();

  await press(/Quiet corners/);

  expect(screen.getByText('Pond bench')).toBeVisible();
});

test('searches once typing pauses', async () => {
  await openDirectory();

  await fillField('Search guides', 'qui');
  await searchGuides(' quiet ');

  const requests = server.getRequests('GET /guides');
  expect(requests.map(({query}) => query.q)).toEqual([undefined, 'quiet']);
});

test('offers all guides when a search matches none', async () => {
  addGuide(server, server.addUser());
  await openDirectory();
  await searchGuides('sauna');

  await press('Show all guides');

  expect(await screen.findByText('Quiet corners')).toBeVisible();
});

test('refuses search text of over 200 characters', async () => {
  await openDirectory();

  await searchGuides('a'.repeat(201));

  expect(screen.getByText('Use 200 characters or fewer.')).toBeVisible();
  expect(server.getRequests('GET /guides')).toHaveLength(1);
});

test('invites the user to publish the first guide', async () => {
  await openDirectory();

  expect(screen.getByText('No guides yet')).toBeVisible();
});

test('loads on Retry after a failure', async () => {
  addGuide(server, server.addUser());
  server.faults.failNext('GET /guides', 500, 'server_error');
  await openDirectory();

  await press('Retry');

  expect(screen.getByText('Quiet corners')).toBeVisible();
});

describe('paging', () => {
  let isSecondPageFailing: boolean;

  beforeEach(() => {
    isSecondPageFailing = false;
    server.addRoutes({
      'GET /guides': ({query}) => {
        if (query.page === '1') {
          return respond({guides: [buildSummary('First')], nextPage: 2});
        }
        if (isSecondPageFailing) {
          throw new HttpError(500, 'server_error');
        }
        const guides = [buildSummary('First'), buildSummary('Second')];
        return respond({guides, nextPage: null});
      },
    });
  });

  test('appends the next page without repeating a guide', async () => {
    await openDirectory();

    await scrollToEnd();

    expect(getCards()).toHaveLength(2);
  });

  test('keeps the first page when the second fails', async () => {
    isSecondPageFailing = true;
    await openDirectory();
    await scrollToEnd();
    expect(getCards()).toHaveLength(1);
  });

  test('retries a page that failed', async () => {
    isSecondPageFailing = true;
    await openDirectory();
    await scrollToEnd();
    isSecondPageFailing = false;

    await press('Retry');

    expect(getCards()).toHaveLength(2);
  });
});
