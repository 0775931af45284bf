import vectors from '@test/fixtures/squareVectors.json';

import {
  getNeighborSquare,
  getSquareAt,
  getSquareBounds,
  getSquareCenter,
} from '.';

test.each(vectors)(
  'finds the square at $lat, $lon',
  ({lat, lon, row, column}) => {
    expect(getSquareAt({lat, lon})).toEqual({row, column});
  },
);

test.each(vectors)('finds the center of row $row, column $column', vector => {
  expect(getSquareCenter(vector)).toEqual({
    lat: expect.closeTo(vector.centerLat, 8),
    lon: expect.closeTo(vector.centerLon, 8),
  });
});

test.each([
  [90.1, 0],
  [0, -180.1],
  [NaN, 0],
  [0, Infinity],
])('rejects lat %d, lon %d', (lat, lon) => {
  expect(() => getSquareAt({lat, lon})).toThrow(RangeError);
});

test('bounds a square by its edges', () => {
  const sideDegrees = expect.closeTo(0.00002695, 8);

  expect(getSquareBounds({row: 3_340_000, column: 6_680_000})).toEqual([
    0,
    0,
    sideDegrees,
    sideDegrees,
  ]);
});

describe('getNeighborSquare', () => {
  test.each([
    ['north', 5_573_160, 3_757_345],
    ['east', 5_573_159, 3_757_346],
    ['south', 5_573_158, 3_757_345],
    ['west', 5_573_159, 3_757_344],
    ['southWest', 5_573_158, 3_757_344],
  ])('steps one square %s', (direction, row, column) => {
    expect(
      getNeighborSquare({row: 5_573_159, column: 3_757_345}, direction),
    ).toEqual({row, column});
  });

  test('keeps the longitude across a band edge', () => {
    expect(
      getNeighborSquare({row: 5_239_999, column: 4_343_644}, 'north'),
    ).toEqual({row: 5_240_000, column: 4_241_200});
  });

  test.each([
    ['east', 12_759_999, 0],
    ['west', 0, 12_759_999],
  ])('wraps %s across the antimeridian', (direction, column, expected) => {
    expect(getNeighborSquare({row: 2_716_532, column}, direction).column).toBe(
      expected,
    );
  });

  test('stops at a pole', () => {
    expect(getNeighborSquare({row: 0, column: 5}, 'south')).toEqual({
      row: 0,
      column: 5,
    });
  });
});
