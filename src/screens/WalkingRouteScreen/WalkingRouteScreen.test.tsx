import {act, screen} from '@testing-library/react-native';

import {encodeSquareCode, getSquareAt} from '@/square';
import {fakeMap} from '@test/fakes/FakeMapView';
import {advanceTime, press} from '@test/renderApp';
import {renderWithEvents} from '@test/support/events';
import {FACILITIES, getSitePosition} from '@test/support/packs';

const SITE_CENTER = getSitePosition(0, 0);
const OUTSIDE_SITE = getSitePosition(2000, 0);

let app;

beforeEach(async () => {
  app = await renderWithEvents([{}]);
});

async function walkToNorthToilets(mapCenter = SITE_CENTER) {
  await press('Events');
  await press('Open Midnight Garden');
  fakeMap.panTo({center: mapCenter, zoom: 21});
  fakeMap.pressFeature('facilities', FACILITIES.northToilets.id);
  await press('Walk here');
}

async function walkFromMapHome(destination, mapCenter = SITE_CENTER) {
  fakeMap.panTo({center: mapCenter, zoom: 21});
  fakeMap.pressGround(destination);
  await press('Walk here');
}

function grantLocation(position) {
  app.services.location.permission = 'granted';
  app.services.location.position = position;
}

function expectHeading(name) {
  expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
}

describe('inside a pack', () => {
  test('draws a route with its minutes and distance while offline', async () => {
    act(() => app.services.network.setOnline(false));

    await walkToNorthToilets();

    expectHeading('4 min');
    expect(screen.getByText('270 m')).toBeOnTheScreen();
    expect(fakeMap.getFeatures('route')).toContainEqual({part: 'path'});
  });

  test('routes to a plain square from Map home', async () => {
    await walkFromMapHome(getSitePosition(100, 100));

    expectHeading('3 min');
  });

  test('routes to a crew member’s ping', async () => {
    const {server, account} = app;
    const sender = server.addUser({displayName: 'Mika'});
    const map = server.addMap(account);
    server.addMember(map, sender);
    const squareCode = encodeSquareCode(getSquareAt(FACILITIES.mainStage));
    const ping = server.addPing(map, sender, {squareCode});
    await advanceTime(1000);
    grantLocation(SITE_CENTER);

    fakeMap.pressFeature('pings', ping.id);
    await press('Walk here');

    expectHeading('2 min');
  });

  test('says when no path reaches the destination', async () => {
    await walkFromMapHome(getSitePosition(0, -200));

    expect(screen.getByText('No walking path in this area.')).toBeOnTheScreen();
    expectHeading('200 m south');
  });

  test('says when the walk graph cannot be read', async () => {
    await app.services.fileSystem.remove('packs/event-1/v1/walk-graph.json');

    await walkToNorthToilets();

    expect(screen.getByText(/paths can’t be read/)).toBeOnTheScreen();
  });
});

describe('the start', () => {
  test('is the user’s position when permission is already granted', async () => {
    grantLocation(FACILITIES.mainStage);

    await walkToNorthToilets();

    expect(screen.getByText('From you')).toBeOnTheScreen();
    expect(screen.getByText('170 m')).toBeOnTheScreen();
  });

  test('is the earlier map center when the user is outside the pack', async () => {
    grantLocation(OUTSIDE_SITE);

    await walkToNorthToilets();

    expect(screen.getByText('270 m')).toBeOnTheScreen();
  });

  test('never prompts for location permission', async () => {
    await walkToNorthToilets();

    expect(app.services.location.promptCount).toBe(0);
  });

  test('is not sent to the server', async () => {
    grantLocation(FACILITIES.mainStage);
    fakeMap.pressGround(FACILITIES.northToilets);
    await advanceTime();
    app.server.requests = [];

    await press('Walk here');

    expectHeading('3 min');
    expect(app.server.requests).toEqual([]);
  });

  test('is asked for when the map was centered on the destination', async () => {
    await walkToNorthToilets(FACILITIES.northToilets);

    expectHeading('Where do you start?');
  });

  test('is asked for when the map center was outside the pack', async () => {
    await walkToNorthToilets(OUTSIDE_SITE);

    expectHeading('Where do you start?');
  });

  test('moves to a tap after Change', async () => {
    await walkToNorthToilets();

    await press('Change the start');
    fakeMap.pressGround(getSitePosition(100, 120));

    expectHeading('1 min');
  });

  test('ignores a tap before Change', async () => {
    await walkToNorthToilets();

    fakeMap.pressGround(getSitePosition(100, 120));

    expectHeading('4 min');
  });

  test('can be picked from a list', async () => {
    await walkToNorthToilets();

    await press('Change the start');
    await press('Pick from a list');
    await press(/^Medical tent/);

    expect(screen.getByText('310 m')).toBeOnTheScreen();
  });

  test('follows the user on My location', async () => {
    grantLocation(FACILITIES.westToilets);
    await walkToNorthToilets();
    grantLocation(getSitePosition(100, 120));

    await press('Change the start');
    await press('My location');

    expectHeading('1 min');
  });

  test('stays where the user put it when a slow fix arrives', async () => {
    let resolveFix;
    grantLocation(null);
    app.services.location.getPosition = () =>
      new Promise(resolve => (resolveFix = resolve));
    await walkToNorthToilets();
    await press('Change the start');
    fakeMap.pressGround(getSitePosition(100, 120));

    resolveFix(FACILITIES.westToilets);
    await advanceTime();

    expectHeading('1 min');
  });

  test('gives no route when it is moved outside the pack', async () => {
    await walkToNorthToilets();

    await press('Change the start');
    fakeMap.pressGround(OUTSIDE_SITE);

    expect(
      screen.getByText('The start is outside this event’s map.'),
    ).toBeOnTheScreen();
    expectHeading('1.9 km west');
  });
});

describe('outside any pack', () => {
  test('gives the reason, and the straight-line distance and direction', async () => {
    await walkFromMapHome(OUTSIDE_SITE);

    expect(
      screen.getByText(/^Routes need a downloaded event map/),
    ).toBeOnTheScreen();
    expectHeading('2 km east');
  });

  test('measures from a tap when no start is known', async () => {
    await walkFromMapHome(OUTSIDE_SITE, OUTSIDE_SITE);

    fakeMap.pressGround(getSitePosition(2000, 300));

    expectHeading('300 m south');
  });

  test('opens the destination in the maps app, even without a start', async () => {
    await walkFromMapHome(OUTSIDE_SITE, OUTSIDE_SITE);

    await press('Open in maps');

    const [{position}] = app.services.share.mapTargets;
    expect(position.lat).toBeCloseTo(60.1738, 4);
    expect(position.lon).toBeCloseTo(24.9817, 3);
  });
});
