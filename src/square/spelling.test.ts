import {decodeSquareCode, getSquareCenter, resolveTypedAddress} from '.';
import {findSimilarWords, getEditCount} from './spelling';
import wordList from './wordList.json';

test.each([
  ['lantern', 0],
  ['lantrn', 1],
  ['latnern', 1],
  ['latnerns', 2],
  ['lamterm', 2],
])('%j is %i edits from "lantern"', (typedWord, expected) => {
  expect(getEditCount(typedWord, 'lantern')).toBe(expected);
});

test.each(['rivr', 'latnern', 'zat', 'aaple'])(
  'finds the same words for %j as a full scan',
  typedWord => {
    const expected = wordList.filter(
      word => getEditCount(typedWord, word) <= 2,
    );

    const words = findSimilarWords(typedWord).map(
      ({wordIndex}) => wordList[wordIndex],
    );

    expect(words.sort()).toEqual(expected.sort());
  },
);

test('repairs a word that was mistaken for a similar word of the list', () => {
  const similarWord = wordList.find(word => getEditCount(word, 'river') === 2);
  const square = decodeSquareCode('river.lantern.27.XU093');

  const {matches} = resolveTypedAddress(
    `${similarWord} lantern 27`,
    getSquareCenter(square),
  );

  expect(matches.slice(0, 2)).toMatchObject([
    {kind: 'exact'},
    {kind: 'suggestion', square},
  ]);
});
