import {projectToScreen, unprojectFromScreen} from '@/geo';
import {getSquareAt, getSquareCenter} from '@/square';

import {
  getBboxCamera,
  getCenteredCamera,
  getSquareCamera,
  getSquareWidth,
  getTransitionDurationMs,
} from './camera';

const HELSINKI = {lat: 60.1738, lon: 24.9455};
const FRAME = {
  width: 400,
  height: 800,
  padding: {top: 100, right: 0, bottom: 300, left: 0},
};
const CLOSE_CAMERA = {center: HELSINKI, zoom: 18.5};

function getRoundedPoint(position, camera) {
  const {x, y} = projectToScreen(position, {...FRAME, ...camera});
  return {x: Math.round(x), y: Math.round(y)};
}

function getSquareAtPoint(point) {
  return getSquareAt(unprojectFromScreen(point, {...FRAME, ...CLOSE_CAMERA}));
}

test('centers a position in the area inside the padding', () => {
  const camera = getCenteredCamera({center: HELSINKI, zoom: 15}, FRAME);

  expect(getRoundedPoint(HELSINKI, camera)).toEqual({x: 200, y: 300});
});

describe('getBboxCamera', () => {
  test('fits the bbox inside the padding and the margin', () => {
    const camera = getBboxCamera([25, 60, 25, 61], FRAME, {margin: 20});

    expect(getRoundedPoint({lat: 61, lon: 25}, camera)).toEqual({
      x: 200,
      y: 120,
    });
    expect(getRoundedPoint({lat: 60, lon: 25}, camera)).toEqual({
      x: 200,
      y: 480,
    });
  });

  test('stops at maxZoom for a single point', () => {
    expect(getBboxCamera([25, 60, 25, 60], FRAME).zoom).toBe(17);
  });

  test('gives a finite zoom when the padding covers the whole view', () => {
    const camera = getBboxCamera([25, 60, 25.01, 60.01], {
      ...FRAME,
      height: 300,
    });

    expect(camera.zoom).toBeCloseTo(5.1, 1);
  });
});

describe('getSquareCamera', () => {
  test.each([0, 60])(
    'zooms in until a square at latitude %d is 28 pixels wide',
    lat => {
      const center = {lat, lon: 25};

      const {zoom} = getSquareCamera(
        getSquareAt(center),
        {center, zoom: 14},
        FRAME,
      );

      expect(getSquareWidth(lat, zoom)).toBeCloseTo(28);
    },
  );

  test('keeps the camera when the square is already clearly visible', () => {
    const square = getSquareAtPoint({x: 100, y: 200});

    expect(getSquareCamera(square, CLOSE_CAMERA, FRAME)).toBe(CLOSE_CAMERA);
  });

  test('pans a square just clear of the bottom padding', () => {
    const square = getSquareAtPoint({x: 100, y: 700});
    const {x} = getRoundedPoint(getSquareCenter(square), CLOSE_CAMERA);

    const camera = getSquareCamera(square, CLOSE_CAMERA, FRAME);

    expect(getRoundedPoint(getSquareCenter(square), camera)).toEqual({
      x,
      y: 446,
    });
  });

  test('centers a square that is off the screen', () => {
    const square = getSquareAtPoint({x: 2000, y: 200});

    const camera = getSquareCamera(square, CLOSE_CAMERA, FRAME);

    expect(getRoundedPoint(getSquareCenter(square), camera)).toEqual({
      x: 200,
      y: 300,
    });
  });
});

describe('getTransitionDurationMs', () => {
  test('takes longer for a larger change of zoom', () => {
    expect(
      getTransitionDurationMs(CLOSE_CAMERA, {center: HELSINKI, zoom: 16.5}),
    ).toBe(430);
  });

  test('jumps to another city', () => {
    const leeds = {center: {lat: 53.8, lon: -1.55}, zoom: 18.5};

    expect(getTransitionDurationMs(CLOSE_CAMERA, leeds)).toBe(0);
  });
});
