import {
  getBboxAreaKm2,
  getBboxCenter,
  getBboxOfPoints,
  getBearing,
  getCompassDirection,
  getDistanceM,
  getMetersPerPoint,
  getZoomToFitBbox,
  isInBbox,
  offsetPosition,
  projectToScreen,
  unprojectFromScreen,
  wrapLongitude,
} from '.';

const LONDON = {lat: 51.5074, lon: -0.1278};
const PARIS = {lat: 48.8566, lon: 2.3522};

describe('distance and direction', () => {
  test('measures London to Paris as 343.6 km', () => {
    expect(getDistanceM(LONDON, PARIS) / 1000).toBeCloseTo(343.6, 1);
  });

  test('measures across the antimeridian the short way', () => {
    expect(
      getDistanceM({lat: 0, lon: 179.9995}, {lat: 0, lon: -179.9995}),
    ).toBeCloseTo(111.2, 1);
  });

  test('gives the bearing clockwise from north', () => {
    expect(getBearing(LONDON, PARIS)).toBeCloseTo(148.1, 1);
  });

  test.each([
    [-10, 100, 'north'],
    [100, 100, 'northEast'],
    [100, 0, 'east'],
    [0, -100, 'south'],
    [-100, 100, 'northWest'],
  ])('%i m east and %i m north is %s', (eastM, northM, expected) => {
    expect(
      getCompassDirection(LONDON, offsetPosition(LONDON, eastM, northM)),
    ).toBe(expected);
  });

  test.each([
    [180, 180],
    [190, -170],
    [-550, 170],
  ])('wraps longitude %i to %i', (lon, expected) => {
    expect(wrapLongitude(lon)).toBe(expected);
  });
});

describe('bbox', () => {
  test('spans its points', () => {
    expect(getBboxOfPoints([LONDON, PARIS])).toEqual([
      -0.1278, 48.8566, 2.3522, 51.5074,
    ]);
  });

  test('is null without points', () => {
    expect(getBboxOfPoints([])).toBeNull();
  });

  test.each([
    [{lat: 2, lon: 1}, true],
    [{lat: 4.1, lon: 2}, false],
    [{lat: 3, lon: 3.1}, false],
  ])('contains %j: %s', (position, expected) => {
    expect(isInBbox(position, [1, 2, 3, 4])).toBe(expected);
  });

  test('has its center midway between its edges', () => {
    expect(getBboxCenter([1, 2, 3, 6])).toEqual({lat: 4, lon: 2});
  });

  test('has an area that accounts for latitude', () => {
    expect(getBboxAreaKm2([24, 59.95, 24.1, 60.05])).toBeCloseTo(61.8, 1);
  });
});

describe('Web Mercator', () => {
  const world = {center: {lat: 0, lon: 0}, zoom: 0, width: 512, height: 512};

  test('projects north-east to the upper right', () => {
    expect(projectToScreen({lat: 66.51326, lon: 90}, world)).toEqual({
      x: 384,
      y: expect.closeTo(128),
    });
  });

  test('unprojects a screen point', () => {
    expect(unprojectFromScreen({x: 384, y: 128}, world)).toEqual({
      lat: expect.closeTo(66.51326, 5),
      lon: 90,
    });
  });

  test('projects a position across the antimeridian beside the center', () => {
    const viewport = {...world, center: {lat: 0, lon: 135}};

    expect(projectToScreen({lat: 0, lon: -135}, viewport).x).toBe(384);
  });

  test('scales a point to 7.5 cm at zoom 19 and latitude 60', () => {
    expect(getMetersPerPoint(60, 19)).toBeCloseTo(0.0746, 4);
  });

  test('fits a bbox by its tighter dimension', () => {
    expect(getZoomToFitBbox([-45, -1, 45, 1], world)).toBe(2);
  });
});
