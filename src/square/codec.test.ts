import fc from 'fast-check';

import {offsetPosition} from '@/geo';

import {
  decodeSquareCode,
  encodeSquareCode,
  getSquareAt,
  getSquareCenter,
} from '.';
import {encodeIndexes} from './codec';
import {
  findNearbySquares,
  findNearestSquare,
  getSquareDistanceM,
} from './nearbySquares';

const WORD_INDEXES = Array.from({length: 4096}, (_, index) => index);
const BLOCK_NUMBERS = Array.from({length: 99}, (_, index) => index + 1);

const getDegrees = limit =>
  fc
    .noBias(fc.integer({min: -limit * 1e6, max: limit * 1e6}))
    .map(microdegrees => microdegrees / 1e6);

const bandEdgeLatitudes = fc
  .tuple(fc.integer({min: 17, max: 150}), getDegrees(0.01))
  .map(([bandIndex, offset]) => (bandIndex * 180) / 167 - 90 + offset);
const antimeridianLongitudes = getDegrees(0.02).map(
  offset => Math.sign(offset) * 180 - offset,
);

/** Squares up to latitude 72°, with band edges and the antimeridian oversampled. */
const squares = fc
  .record({
    lat: fc.oneof(getDegrees(72), bandEdgeLatitudes),
    lon: fc.oneof(getDegrees(180), antimeridianLongitudes),
  })
  .map(getSquareAt);

const getOffsets = radiusM =>
  fc
    .tuple(fc.nat(radiusM), fc.nat(628))
    .map(([distanceM, centiradians]) => [
      distanceM * Math.cos(centiradians / 100),
      distanceM * Math.sin(centiradians / 100),
    ]);

function getErrorDistanceM(square, indexes) {
  const center = getSquareCenter(square);
  const wrongSquare = findNearestSquare(indexes, center);
  return wrongSquare ? getSquareDistanceM(wrongSquare, center) : Infinity;
}

function getMinErrorDistanceM(square, part, values) {
  const indexes = encodeIndexes(square);
  return Math.min(
    ...values
      .filter(value => value !== indexes[part])
      .map(value => getErrorDistanceM(square, {...indexes, [part]: value})),
  );
}

test('every square survives a round trip through its code', () => {
  const positions = fc.record({lat: getDegrees(90), lon: getDegrees(180)});

  fc.assert(
    fc.property(positions.map(getSquareAt), square => {
      expect(decodeSquareCode(encodeSquareCode(square))).toEqual(square);
    }),
    {seed: 1, numRuns: 5000},
  );
});

test.each(['firstWordIndex', 'secondWordIndex'])(
  'any wrong %s lands at least 1.6 km away',
  part => {
    fc.assert(
      fc.property(
        squares,
        square => getMinErrorDistanceM(square, part, WORD_INDEXES) >= 1600,
      ),
      {seed: 2, numRuns: 15},
    );
  },
);

test('swapped words land at least 1.6 km away', () => {
  fc.assert(
    fc.property(squares, square => {
      const {firstWordIndex, secondWordIndex, blockNumber} =
        encodeIndexes(square);
      fc.pre(firstWordIndex !== secondWordIndex);
      const swapped = {
        firstWordIndex: secondWordIndex,
        secondWordIndex: firstWordIndex,
        blockNumber,
      };
      return getErrorDistanceM(square, swapped) >= 1600;
    }),
    {seed: 3, numRuns: 10_000},
  );
});

test('any wrong number lands at least 9 km away', () => {
  fc.assert(
    fc.property(
      squares,
      square =>
        getMinErrorDistanceM(square, 'blockNumber', BLOCK_NUMBERS) >= 9000,
    ),
    {seed: 4, numRuns: 500},
  );
});

test('a short address resolves to its square from within 50 km', () => {
  fc.assert(
    fc.property(squares, getOffsets(50_000), (square, offset) => {
      const mapCenter = offsetPosition(getSquareCenter(square), ...offset);

      expect(findNearestSquare(encodeIndexes(square), mapCenter)).toEqual(
        square,
      );
    }),
    {seed: 5, numRuns: 2000},
  );
});

test.each(['firstWordIndex', 'secondWordIndex', 'blockNumber'])(
  'within 800 m, the parts other than %s identify the square',
  part => {
    fc.assert(
      fc.property(squares, getOffsets(799), (square, offset) => {
        const mapCenter = offsetPosition(getSquareCenter(square), ...offset);
        const indexes = {...encodeIndexes(square), [part]: undefined};

        const codes = findNearbySquares(indexes, mapCenter).map(
          encodeSquareCode,
        );

        expect(new Set(codes)).toEqual(new Set([encodeSquareCode(square)]));
      }),
      {seed: 6, numRuns: 1000},
    );
  },
);
