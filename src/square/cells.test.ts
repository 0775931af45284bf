import fc from 'fast-check';

import {
  CELL_LEVELS,
  getCellAt,
  getCellBounds,
  getCellOfSquare,
  getChildGridLines,
  getGridLines,
  getRegionCenter,
  getSquareBounds,
  isSquareInCell,
} from '.';

const HELSINKI = {lat: 60.17495, lon: 24.94612};

describe('cells', () => {
  test.each([
    ['patch', 0, 0, 32],
    ['patch', 33, 33, 66],
    ['patch', 67, 67, 99],
    ['sector', 400, 333, 666],
    ['region', 39_999, 36_667, 39_999],
    ['region', 40_000, 40_000, 43_332],
    ['spot', 7, 7, 7],
  ])(
    'the %s of column %i spans columns %i to %i',
    (level, column, first, last) => {
      const cell = getCellOfSquare({row: 3_340_000, column}, level);

      expect([cell.southWest.column, cell.northEast.column]).toEqual([
        first,
        last,
      ]);
    },
  );

  test('a square lies inside its cell at every level', () => {
    const squares = fc.record({
      row: fc.nat(6_679_999),
      column: fc.nat(119_999),
    });

    fc.assert(
      fc.property(squares, fc.constantFrom(...CELL_LEVELS), (square, level) =>
        isSquareInCell(square, getCellOfSquare(square, level)),
      ),
      {seed: 1, numRuns: 2000},
    );
  });

  test('a cell is bounded by the edges of its corner squares', () => {
    const [minLon, minLat] = getSquareBounds({row: 3_340_000, column: 33});
    const [, , maxLon, maxLat] = getSquareBounds({row: 3_340_032, column: 66});
    const patch = getCellOfSquare({row: 3_340_010, column: 50}, 'patch');

    expect(getCellBounds(patch)).toEqual([minLon, minLat, maxLon, maxLat]);
  });

  test('the region center is the same for any position in the region', () => {
    expect(getRegionCenter({lat: 60.11, lon: 25.05})).toEqual(
      getRegionCenter(HELSINKI),
    );
  });
});

describe('grid lines', () => {
  const getMeridianLines = lines =>
    lines.filter(([from, to]) => from[0] === to[0]);

  test('outline each square that the bbox touches', () => {
    expect(getGridLines([0.00001, 0.00001, 0.00006, 0.00004])).toHaveLength(
      4 + 3,
    );
  });

  test('restart their columns at a band edge', () => {
    const lines = getMeridianLines(
      getGridLines([4.40001, 51.1976, 4.40001, 51.19761]),
    );

    expect(lines.map(([[lon]]) => lon.toFixed(6))).toEqual([
      '4.399981',
      '4.400024',
      '4.400000',
      '4.400043',
    ]);
  });

  test('continue across the antimeridian', () => {
    const lines = getMeridianLines(
      getGridLines([179.99999, 0.00001, -179.99999, 0.00001]),
    );

    expect(lines.map(([[lon]]) => lon.toFixed(6))).toEqual([
      '179.999973',
      '180.000000',
      '180.000027',
    ]);
  });

  test('are omitted when too dense to draw', () => {
    expect(getGridLines([-180, -85, 180, 85])).toEqual([]);
  });

  test('divide a region into 10 by 10 sectors', () => {
    expect(getChildGridLines(getCellAt(HELSINKI, 'region'))).toHaveLength(
      11 + 11,
    );
  });

  test('do not divide a spot', () => {
    expect(getChildGridLines(getCellAt(HELSINKI, 'spot'))).toEqual([]);
  });
});
