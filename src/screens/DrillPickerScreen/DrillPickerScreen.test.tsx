import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, Dimensions, Platform} from 'react-native';

import {getMetersPerPoint, offsetPosition, projectToScreen} from '@/geo';
import {fakeMap} from '@test/fakes/FakeMapView';
import {advanceTime, press, renderApp} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';
import {getSelectedSquareCode} from '@test/support/search';

const YARD = {lat: 60.17168, lon: 24.94566};
const SYDNEY = {lat: -33.8568, lon: 151.2153};

async function renderPicker() {
  const server = new InMemoryServer();
  await renderApp({server, account: server.addUser()});
  await press('Pick a square');
}

async function fireTouch(eventName, position) {
  const {x, y} = projectToScreen(position, {
    ...fakeMap.getCamera(),
    ...Dimensions.get('window'),
  });
  fireEvent(screen.getByTestId('drill-touch-surface'), eventName, {
    nativeEvent: {pageX: x, pageY: y},
  });
  await advanceTime();
}

async function tapCell(position) {
  await fireTouch('responderGrant', position);
  await fireTouch('responderRelease', position);
}

async function renderSpotLevel(position = YARD) {
  await renderPicker();
  fakeMap.panTo({center: position, zoom: 9});
  fakeMap.pressGround(position);
  await tapCell(position);
  await tapCell(position);
}

function getReopenLabels() {
  return screen
    .queryAllByRole('button', {name: /^Change /})
    .map(({props}) => props.accessibilityLabel);
}

function getVisibleWidthM() {
  const {center, zoom} = fakeMap.getCamera();
  return getMetersPerPoint(center.lat, zoom) * Dimensions.get('window').width;
}

function getGridLineCount() {
  return fakeMap.getOverlay('drill-grid').data.features[0].geometry.coordinates
    .length;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [YARD, 'stealthy.audacious.88.XU093'],
  [SYDNEY, 'marimba.aviation.66.LA256'],
])(
  'opens the Square sheet after four taps on %p',
  async (position, squareCode) => {
    await renderSpotLevel(position);

    await tapCell(position);

    expect(getSelectedSquareCode()).toBe(squareCode);
    expect(screen.getByRole('button', {name: 'Save'})).toBeOnTheScreen();
  },
);

test('zooms to the chosen cell', async () => {
  await renderSpotLevel();

  expect(getVisibleWidthM()).toBeCloseTo(100, -1);
});

test('draws the ten by ten sectors of the chosen region', async () => {
  await renderPicker();

  fakeMap.pressGround(YARD);

  expect(getGridLineCount()).toBe(22);
});

test('draws no region grid when zoomed out too far to tell regions apart', async () => {
  await renderPicker();

  fakeMap.panTo({center: YARD, zoom: 3});

  expect(getGridLineCount()).toBe(0);
});

test('returns to the level of an earlier row', async () => {
  await renderSpotLevel();

  await press('Change sector');

  expect(getReopenLabels()).toEqual(['Change region']);
  expect(getVisibleWidthM()).toBeCloseTo(10_000, -3);
});

test('goes back one level with the Android back button', async () => {
  await renderPicker();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  fakeMap.pressGround(YARD);
  await tapCell(YARD);
  const [, handleBackPress] = addListener.mock.lastCall;

  act(handleBackPress);

  expect(getReopenLabels()).toEqual(['Change region']);
});

describe('sliding at the spot level', () => {
  async function slideToYard() {
    await renderSpotLevel();
    await fireTouch('responderGrant', offsetPosition(YARD, 12, 0));
    await fireTouch('responderMove', YARD);
  }

  test('highlights the square under the finger and shows its address', async () => {
    await slideToYard();

    expect(getSelectedSquareCode()).toBe('stealthy.audacious.88.XU093');
    expect(screen.getByText('stealthy · audacious · 88')).toBeOnTheScreen();
  });

  test('selects the square where the finger is released', async () => {
    await slideToYard();

    await fireTouch('responderRelease', YARD);

    expect(screen.getByRole('button', {name: /^stealthy/})).toBeOnTheScreen();
  });

  test('selects nothing on a release outside the patch', async () => {
    await slideToYard();

    await fireTouch('responderRelease', offsetPosition(YARD, 0, 120));

    expect(getSelectedSquareCode()).toBeUndefined();
  });

  test('selects nothing when the system takes the touch', async () => {
    await slideToYard();

    await fireTouch('responderTerminate', YARD);

    expect(getSelectedSquareCode()).toBeUndefined();
  });
});

describe('arrow buttons', () => {
  async function renderSectorLevel() {
    await renderPicker();
    await press('Use arrow buttons');
    await press('Choose this region');
  }

  test('reach the square at the map center without a touch on the map', async () => {
    await renderSectorLevel();

    await press('Choose this sector');
    await press('Choose this patch');
    await press('Choose this spot');

    expect(getSelectedSquareCode()).toBe('kiln.signify.97.XU093');
  });

  test('describe the highlighted cell in words', async () => {
    await renderSectorLevel();

    await press('Move east');

    expect(
      screen.getByText('Sector 1.5 km east of your start'),
    ).toBeOnTheScreen();
  });

  test('stop at the edge of the chosen cell', async () => {
    await renderSectorLevel();

    expect(screen.getByRole('button', {name: 'Move north'})).toBeDisabled();
  });
});
