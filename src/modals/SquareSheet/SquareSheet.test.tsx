import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {decodeSquareCode, getSquareCenter} from '@/square';
import {buildPosition} from '@test/factories';
import {fakeMap} from '@test/fakes/FakeMapView';
import {advanceTime, press, renderApp} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';

const SQUARE = decodeSquareCode('river.lantern.27.XU093')!;

let server: InMemoryServer;

beforeEach(() => {
  server = new InMemoryServer();
});

async function openSquare(account = server.addUser()) {
  const services = await renderApp({server, account});
  fakeMap.pressGround(getSquareCenter(SQUARE));
  await advanceTime();
  return services;
}

function touchMask(eventName: string, locationX: number, locationY: number) {
  fireEvent(screen.getByTestId('map-mask'), eventName, {
    nativeEvent: {locationX, locationY},
  });
}

test('shows the address of the tapped square', async () => {
  await openSquare();

  expect(screen.getByText('river · lantern · 27')).toBeVisible();
});

test('shows the nearest street', async () => {
  await openSquare();

  expect(screen.getByText('Near Mikonkatu, 00100')).toBeVisible();
});

test('says "No connection" when the street lookup fails', async () => {
  server.faults.failNext('GET /reverse', 503, 'service_unavailable');

  await openSquare();

  expect(screen.getByText('Street name unavailable')).toBeVisible();
});

test('copies the full address', async () => {
  const {clipboard} = await openSquare();

  await press('Copy address');

  expect(clipboard.text).toBe('river.lantern.27.XU093');
});

test.each([
  ['north', 1, 0],
  ['south', -1, 0],
  ['east', 0, 1],
  ['west', 0, -1],
])('nudges the square %s', async (direction, rowOffset, columnOffset) => {
  await openSquare();

  await press(`One square ${direction}`);

  expect(fakeMap.getFeatures('selection')).toMatchObject([
    {row: SQUARE.row + rowOffset, column: SQUARE.column + columnOffset},
  ]);
});

test('selects the square under a tap on the mask', async () => {
  await openSquare();

  touchMask('responderGrant', 10, 10);
  touchMask('responderRelease', 10, 10);
  await advanceTime();

  expect(fakeMap.getFeatures('selection')[0].row).toBeGreaterThan(SQUARE.row);
});

test('closes on a drag over the mask', async () => {
  await openSquare();

  touchMask('responderGrant', 10, 10);
  touchMask('responderMove', 10, 60);
  await advanceTime(1000);

  expect(screen.queryByText('river · lantern · 27')).toBeNull();
});

test('says when the square is already saved on any map', async () => {
  const account = server.addUser();
  server.addMap(account, {title: 'My places'});
  const otherMap = server.addMap(account, {title: 'Deliveries'});
  server.addPlace(otherMap, {name: 'Yard door', ...buildPosition(SQUARE)});

  await openSquare(account);

  expect(
    screen.getByText('Already saved as “Yard door” in Deliveries'),
  ).toBeVisible();
});

test('spells each word when the address is pressed', async () => {
  await openSquare();

  await press('river · lantern · 27');

  expect(
    screen.getByText('Romeo · India · Victor · Echo · Romeo'),
  ).toBeVisible();
});

test('hands the square to the map app of the phone', async () => {
  const {share} = await openSquare();

  await press('Say it');
  await press('Open in maps');

  expect(share.mapTargets).toEqual([
    {position: getSquareCenter(SQUARE), label: 'river · lantern · 27'},
  ]);
});

test('says so when the phone has no maps app', async () => {
  const {share} = await openSquare();
  share.openInMaps = () => Promise.reject(new Error('No Activity found'));

  await press('Say it');
  await press('Open in maps');

  expect(
    screen.getByText('This phone has no maps app to open.'),
  ).toBeOnTheScreen();
});

test('announces the address that an arrow moves to', async () => {
  await openSquare();
  await press('One square north');
  AccessibilityInfo.announceForAccessibility.mockClear();

  await press('One square south');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['river · lantern · 27'],
  ]);
});
