import {offsetPosition} from '@/geo';

import {
  decodeSquareCode,
  getSquareCenter,
  isSameSquare,
  resolveTypedAddress,
} from '.';
import wordList from './wordList.json';

const SQUARE = decodeSquareCode('river.lantern.27.XU093');
const POSITION = getSquareCenter(SQUARE);
const NEARBY = offsetPosition(POSITION, 300, 400);
const SAME_CITY = offsetPosition(POSITION, 20_000, 0);
const AUCKLAND = {lat: -36.86, lon: 174.78};

/** The kind of match under which `text` offers SQUARE, if it does. */
function getMatchKind(text, mapCenter, context?) {
  return resolveTypedAddress(text, mapCenter, context)?.matches.find(
    ({square}) => isSameSquare(square, SQUARE),
  )?.kind;
}

describe('a short address', () => {
  test.each([
    'river lantern 27',
    'river · lantern · 27',
    ' RIVER.Lantern.27. ',
    'river, lantern, 27',
    'river-lantern-27',
    '///river/lantern/27',
    '“river lantern27”',
    'river\u00a0lan\u00adtern\u200b ２７',
    'rivér lantern 27',
    'River lantern twenty-seven',
    'river lantern twenty 7',
    'river lantern two seven',
    'river lantern number 27',
    'river lantern no. 27',
    'river dot lantern dot 27',
    'river lantern #27?',
    'Tent: river.lantern.27',
    'Meet at river · lantern · 27',
    'river lantern 27 👍',
  ])('%j names the square alone', text => {
    expect(resolveTypedAddress(text, NEARBY).matches).toEqual([
      {kind: 'exact', square: SQUARE, distanceM: expect.closeTo(500, 0)},
    ]);
  });

  test.each(['7', '07', 'seven', 'oh seven'])(
    'reads %j as number 7',
    number => {
      const square = decodeSquareCode('river.lantern.7.XU093');

      const {matches} = resolveTypedAddress(
        `river lantern ${number}`,
        getSquareCenter(square),
      );

      expect(matches[0].square).toEqual(square);
    },
  );

  test('can use every word of the list', () => {
    const unreadWords = wordList.filter(
      word =>
        resolveTypedAddress(`${word} lantern 27`, NEARBY)?.matches[0]?.kind !==
        'exact',
    );

    expect(unreadWords).toEqual([]);
  });

  test('also lists a distant saved place that has it', () => {
    const knownSquares = [{row: 1, column: 1}, SQUARE];

    const {matches} = resolveTypedAddress('river lantern 27', AUCKLAND, {
      knownSquares,
    });

    expect(matches.slice(0, 2)).toMatchObject([
      {kind: 'exact'},
      {kind: 'known', square: SQUARE},
    ]);
  });

  test.each([
    ['contains', -0.01, 'known'],
    ['excludes', 0.005, undefined],
  ])('with an event area that %s its square', (_, southOffset, expected) => {
    const {lat, lon} = POSITION;
    const areas = [[lon - 0.01, lat + southOffset, lon + 0.01, lat + 0.01]];

    expect(getMatchKind('river lantern 27', AUCKLAND, {areas})).toBe(expected);
  });

  test('lists a nearby saved place once', () => {
    const context = {knownSquares: [SQUARE]};

    expect(
      resolveTypedAddress('river lantern 27', NEARBY, context).matches,
    ).toHaveLength(1);
  });
});

describe('a full address', () => {
  test.each([
    'river.lantern.27.XU093',
    'river · lantern · 27 (XU093)',
    'river lantern 27 [xu 093]',
    'river lantern twenty seven X U 0 9 3',
    'river lantern 27 XUO93',
    'river lantern 27 Area XU093',
    'river lantern 27 in XU093',
    'river lantern 27 X-ray Uniform 0 9 3',
    'river lantern 27 xray uniform 093',
    'river lantern 27, area code: xu 093',
    'https://maps.example/s/river.lantern.27.XU093#Back%20door',
    'squarely://s/river.lantern.27.XU093',
    'Gate 4 at 10?\nMeet at river.lantern.27.XU093, by the van.',
  ])('%j names the square from another continent', text => {
    expect(getMatchKind(text, AUCKLAND)).toBe('exact');
  });

  test.each([
    'river.lantern.27.XU999',
    'river.lantern.27.XV093',
    'river.lantern.100.XU093',
  ])('%j is reported as naming no square', text => {
    expect(resolveTypedAddress(text, AUCKLAND)).toMatchObject({
      matches: [],
      problem: 'addressNamesNoSquare',
    });
  });

  test('with a truncated area code is only a suggestion', () => {
    expect(getMatchKind('river.lantern.27.XU09', NEARBY)).toBe('suggestion');
  });

  test('is reported when a word resembles none in the list', () => {
    expect(resolveTypedAddress('river.qqqqqq.27.XU093', NEARBY)).toMatchObject({
      matches: [],
      problem: 'unknownWord',
    });
  });
});

describe('a trailing place name', () => {
  test.each([
    ['river lantern 27 Leeds', 'Leeds'],
    ['river lantern twenty-seven, near Töölö', 'Töölö'],
    ['river lantern 27 (LS2 9JT)', 'LS2 9JT'],
    ['river lantern 27 LE11 3TU', 'LE11 3TU'],
    ['river lantern 27 at 100 High St', '100 High St'],
    ['river lantern 27 東京', '東京'],
  ])('of %j is %j', (text, expected) => {
    expect(resolveTypedAddress(text, AUCKLAND).placeName).toBe(expected);
  });

  test('makes the match near the map a suggestion until it is looked up', () => {
    expect(getMatchKind('river lantern 27 Leeds', NEARBY)).toBe('suggestion');
  });

  test('resolves the address near its position', () => {
    expect(
      getMatchKind('river lantern 27 Helsinki', AUCKLAND, {
        placePosition: SAME_CITY,
      }),
    ).toBe('exact');
  });
});

describe('repair', () => {
  test.each([
    ['swapped words', 'lantern river 27'],
    ['a wrong number', 'river lantern 72'],
    ['a number out of range', 'river lantern 270'],
    ['a misspelled word', 'rivvar lantern 27'],
    ['two misspelled words', 'rivre latnern 27'],
    ['a wrong area code', 'river lantern 27 XU039'],
  ])('suggests the nearby square for %s', (_, text) => {
    expect(getMatchKind(text, NEARBY)).toBe('suggestion');
  });

  test('lists the square as typed above the suggestion', () => {
    const {matches} = resolveTypedAddress('river lantern 23', NEARBY);

    expect(matches.map(({kind}) => kind)).toEqual(['exact', 'suggestion']);
  });

  test('does not suggest another number beyond 800 m', () => {
    expect(
      getMatchKind('river lantern 23', offsetPosition(POSITION, 0, 810)),
    ).toBeUndefined();
  });

  test('does not suggest a word more than two edits away', () => {
    expect(getMatchKind('lantern lantern 27', NEARBY)).toBeUndefined();
  });

  test.each([
    ['river lantren 27', SAME_CITY],
    ['river.lantren.27.XU093', AUCKLAND],
  ])('respells the unknown word of %j at any distance', (text, mapCenter) => {
    expect(getMatchKind(text, mapCenter)).toBe('suggestion');
  });
});

describe('a missing part', () => {
  test.each([
    'river ? 27',
    '? lantern 27',
    'river lantern ?',
    'river 27',
    'lantern twenty seven',
    'river lantern',
    'river.?.27.XU093',
  ])('%j is guessed nearby', text => {
    expect(getMatchKind(text, NEARBY)).toBe('guess');
  });

  test('is not guessed beyond 800 m', () => {
    expect(
      getMatchKind('river ? 27', offsetPosition(POSITION, 0, 810)),
    ).toBeUndefined();
  });

  test('is not guessed outside the typed area code', () => {
    expect(getMatchKind('river ? 27 XU039', NEARBY)).toBeUndefined();
  });
});

test.each([
  '',
  'river',
  '27',
  '? ? 27',
  "king's (road",
  'Mannerheimintie 27',
  'river street 27',
  'riverqq lanternqq 27',
])('%j is not an address', text => {
  expect(resolveTypedAddress(text, NEARBY)).toBeNull();
});
