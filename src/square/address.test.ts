import vectors from '@test/fixtures/squareVectors.json';

import {
  decodeSquareCode,
  encodeSquareCode,
  formatShortAddress,
  getNatoSpelling,
} from '.';
import {
  decodeWithVocabulary,
  encodeWithVocabulary,
  getSquareAddress,
} from './address';
import {createVocabulary} from './vocabulary';
import wordList from './wordList.json';

describe.each(vectors)(
  'row $row, column $column',
  ({row, column, ...vector}) => {
    const code = [
      wordList[vector.firstWordIndex],
      wordList[vector.secondWordIndex],
      vector.blockNumber,
      vector.areaCode,
    ].join('.');

    test('encodes to its code', () => {
      expect(encodeSquareCode({row, column})).toBe(code);
    });

    test('decodes from its code', () => {
      expect(decodeSquareCode(code)).toEqual({row, column});
    });
  },
);

test.each([
  ['no area code', 'river.lantern.27'],
  ['an extra part', 'river.lantern.27.XU093.1'],
  ['an unknown word', 'river.constructor.27.XU093'],
  ['number 0', 'river.lantern.0.XU093'],
  ['number 100', 'river.lantern.100.XU093'],
  ['a band out of range', 'river.lantern.27.ZY001'],
  ['a zone out of range', 'river.lantern.27.XU165'],
  ['an offset outside the block', `river.${wordList[1565]}.1.XU093`],
  ['an offset outside the tile', `river.${wordList[2607]}.9.XU093`],
])('a code with %s decodes to null', (_, code) => {
  expect(decodeSquareCode(code)).toBeNull();
});

test('splits a code of any letter case into its parts', () => {
  expect(getSquareAddress(decodeSquareCode('River.LANTERN.27.xu093'))).toEqual({
    firstWord: 'river',
    secondWord: 'lantern',
    blockNumber: 27,
    areaCode: 'XU093',
  });
});

test('formats the short address without the area code', () => {
  expect(formatShortAddress(decodeSquareCode('river.lantern.27.XU093'))).toBe(
    'river · lantern · 27',
  );
});

test('spells letters in the NATO alphabet and keeps digits', () => {
  expect(getNatoSpelling('XU093')).toEqual(['X-ray', 'Uniform', '0', '9', '3']);
});

describe('a revised word list', () => {
  const revisedWords = wordList.map(word =>
    word === 'river' ? 'replacement' : word,
  );
  const vocabulary = createVocabulary(revisedWords, {
    river: wordList.indexOf('river'),
  });
  const square = decodeSquareCode('river.lantern.27.XU093');

  test.each(['river', 'replacement'])(
    'decodes "%s" to the original square',
    word => {
      expect(
        decodeWithVocabulary(`${word}.lantern.27.XU093`, vocabulary),
      ).toEqual(square);
    },
  );

  test('encodes with the new word', () => {
    expect(encodeWithVocabulary(square, vocabulary).firstWord).toBe(
      'replacement',
    );
  });

  test('cannot reuse a retired word', () => {
    expect(() => createVocabulary(['lantern', 'river'], {river: 0})).toThrow(
      'Word "river" at index 1 already maps to index 0',
    );
  });
});
