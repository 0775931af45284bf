import {screen} from '@testing-library/react-native';

import type {Account} from '@/api/types';
import {fakeMap} from '@test/fakes/FakeMapView';
import {fillField, openLink, press, renderApp} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';
import {addGuide, GUIDE_LINK} from '@test/support/guides';

let server: InMemoryServer;
let account: Account;
let guide: ReturnType<typeof addGuide>;

beforeEach(() => {
  server = new InMemoryServer();
  account = server.addUser();
  guide = addGuide(server, server.addUser({displayName: 'Mika'}));
});

async function openGuide(url = GUIDE_LINK) {
  const services = await renderApp({server, account});
  await openLink(services, url);
  return services;
}

function openPondBench() {
  return openGuide(`${GUIDE_LINK}/${guide.pondBench.id}`);
}

function getOwnPlaces() {
  return [...server.database.places.values()].filter(
    place => place.ownerId === account.id,
  );
}

describe('reading', () => {
  test('shows the author and the introduction', async () => {
    await openGuide();

    expect(screen.getByText('By Mika · 2 places')).toBeVisible();
    expect(screen.getByText('Hear yourself think.')).toBeVisible();
  });

  test('gives each row the number of its pin', async () => {
    await openGuide();

    expect(screen.getByRole('button', {name: /Pond bench/})).toHaveTextContent(
      /^1/,
    );
    expect(screen.getByRole('button', {name: /Palm house/})).toHaveTextContent(
      /^2/,
    );
    expect(fakeMap.getFeatures('places')).toMatchObject([
      {name: 'Pond bench', badge: '1'},
      {name: 'Palm house', badge: '2'},
    ]);
  });

  test('selects the pin of a pressed row', async () => {
    await openGuide();

    await press(/Palm house/);

    expect(fakeMap.getFeatures('selected-place')).toMatchObject([{badge: '2'}]);
  });

  test('opens the place of a pressed pin', async () => {
    await openGuide();
    await press('Map');

    fakeMap.pressFeature('places', guide.palmHouse.id);

    expect(screen.getByRole('heading', {name: 'Palm house'})).toBeVisible();
  });

  test('steps through the places in order', async () => {
    await openGuide();
    await press('Map');

    await press('Start at 1');
    await press('Next place');

    expect(screen.getByText('2 of 2')).toBeVisible();
  });

  test('has no next place after the last', async () => {
    await openGuide(`${GUIDE_LINK}/${guide.palmHouse.id}`);

    expect(screen.getByRole('button', {name: 'Next place'})).toBeDisabled();
  });

  test('goes back from a linked place to the whole guide', async () => {
    await openPondBench();

    await press('Back');

    expect(screen.getByText('Palm house')).toBeVisible();
  });

  test('follows a second link while the guide is open', async () => {
    const services = await openPondBench();

    await openLink(services, `${GUIDE_LINK}/${guide.palmHouse.id}`);

    expect(screen.getByRole('heading', {name: 'Palm house'})).toBeVisible();
  });

  test('shares the guide with its title', async () => {
    const {share} = await openGuide();

    await press('Share guide');
    await press('Share with another app');

    expect(share.texts).toEqual([
      `Quiet corners, a guide on Squarely\n${GUIDE_LINK}`,
    ]);
  });
});

describe('a place', () => {
  test('opens in the maps app', async () => {
    const {share} = await openPondBench();
    const {lat, lon} = guide.pondBench;

    await press('More');
    await press('Open in maps');

    expect(share.mapTargets).toEqual([
      {position: {lat, lon}, label: 'Pond bench'},
    ]);
  });

  test('opens in the Square sheet of the user’s map', async () => {
    await openPondBench();

    await press('More');
    await press('Show on my map');

    expect(screen.getByText('Pond bench')).toBeVisible();
    expect(screen.getByText('Move one square')).toBeVisible();
  });

  test('becomes the destination of a walk', async () => {
    await openPondBench();

    await press('Walk here');

    expect(screen.getByLabelText('Map of the walk')).toBeVisible();
    expect(screen.getAllByText(/Pond bench/)[0]).toBeVisible();
  });

  test('is saved as private, with its note', async () => {
    const map = server.addMap(account, {title: 'Weekend', kind: 'publicGuide'});
    await openPondBench();

    await press('Save');
    await press(/^Weekend/);

    expect(getOwnPlaces()).toMatchObject([
      {mapId: map.id, note: 'Morning sun.', visibility: 'private'},
    ]);
  });
});

describe('a copy', () => {
  test('goes in a new map named after the guide', async () => {
    await openGuide();

    await press('Save a copy');
    await press('Create map');

    expect(
      screen.getByText('2 places saved to Quiet corners'),
    ).toBeOnTheScreen();
    expect(getOwnPlaces()).toMatchObject([
      {name: 'Pond bench'},
      {name: 'Palm house'},
    ]);
  });

  test('skips the places that the chosen map already has', async () => {
    const map = server.addMap(account, {title: 'Weekend'});
    server.addPlace(map, {name: 'Pond bench'});
    await openGuide();

    await press('Save a copy');
    await press(/^Weekend/);

    expect(getOwnPlaces()).toHaveLength(2);
  });
});

describe('a report', () => {
  test('carries the reason and the details', async () => {
    await openGuide();

    await press('Report guide');
    await press(/private details/, 'radio');
    await fillField('Details', 'Number 1 is my garden. ');
    await press('Send report');

    expect(server.getRequests('POST /guides/:slug/reports')).toMatchObject([
      {body: {reason: 'privacy', details: 'Number 1 is my garden.'}},
    ]);
  });

  test('needs a reason', async () => {
    await openGuide();

    await press('Report guide');
    await press('Send report');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a reason.');
  });

  test('keeps its details when the user cancels closing it', async () => {
    await openGuide();
    await press('Report guide');
    await fillField('Details', 'Number 1 is my garden.');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByDisplayValue('Number 1 is my garden.')).toBeVisible();
  });

  test('closes when the user discards its details', async () => {
    await openGuide();
    await press('Report guide');
    await fillField('Details', 'Number 1 is my garden.');

    await press('Close');
    await press('Discard');

    expect(screen.queryByText('Send report')).toBeNull();
  });

  test('without details closes at once', async () => {
    await openGuide();
    await press('Report guide');

    await press('Close');

    expect(screen.getByRole('button', {name: 'Save a copy'})).toBeVisible();
  });
});

describe('a link', () => {
  test('that is revoked or unknown says so', async () => {
    await openGuide('https://squarely.test/m/unknown');

    expect(screen.getByText('This link no longer works')).toBeVisible();
  });

  test('to a place that is now private opens the rest of the guide', async () => {
    guide.pondBench.visibility = 'private';

    await openPondBench();

    expect(screen.getByText(/no longer in this guide/)).toBeVisible();
    expect(screen.getByText('Palm house')).toBeVisible();
  });

  test.each([
    ['publicGuide', /^This guide has no public places/],
    ['shared', /ask its owner for an invite/],
  ] as const)(
    'to a %s map without public places says so',
    async (kind, text) => {
      server.addMap(server.addUser(), {kind, shareSlug: 'empty'});

      await openGuide('https://squarely.test/m/empty');

      expect(screen.getByText(text)).toBeVisible();
    },
  );

  test('to a shared map leads its member to the places', async () => {
    const map = server.addMap(server.addUser(), {shareSlug: 'crew'});
    server.addMember(map, account);
    server.addPlace(map, {name: 'Our blanket', visibility: 'crew'});
    await openGuide('https://squarely.test/m/crew');

    await press('Open the map');

    expect(screen.getByText('Our blanket')).toBeVisible();
  });

  test('that failed to load can be retried', async () => {
    server.faults.failNext('GET /guides/:slug', 500, 'server_error');
    await openGuide();

    await press('Retry');

    expect(screen.getByText('Pond bench')).toBeVisible();
  });
});
