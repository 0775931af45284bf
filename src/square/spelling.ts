/* eslint-disable no-bitwise -- letter sets are bit masks */
import {distance as getLevenshteinDistance} from 'fastest-levenshtein';

import {VOCABULARY} from './vocabulary';

export const MAX_EDIT_COUNT = 2;
const CHAR_CODE_A = 97;

interface SimilarWord {
  wordIndex: number;
  editCount: number;
}

/** A bit set of the letters that occur in `word`. */
function getLetterMask(word: string): number {
  let mask = 0;
  for (let index = 0; index < word.length; index++) {
    mask |= 1 << (word.charCodeAt(index) - CHAR_CODE_A);
  }
  return mask;
}

function hasAtMostTwoBits(mask: number): boolean {
  const withoutLowestBit = mask & (mask - 1);
  return (withoutLowestBit & (withoutLowestBit - 1)) === 0;
}

const ENTRIES = Array.from(VOCABULARY.wordIndexes, ([word, wordIndex]) => ({
  word,
  wordIndex,
  letterMask: getLetterMask(word),
}));

/** Levenshtein distance, except that one swap of adjacent letters is one edit. */
export function getEditCount(typedWord: string, word: string): number {
  let editCount = getLevenshteinDistance(typedWord, word);
  if (editCount > MAX_EDIT_COUNT + 1) {
    return editCount;
  }
  for (let index = 0; index + 1 < typedWord.length; index++) {
    const swappedPair = typedWord.charAt(index + 1) + typedWord.charAt(index);
    if (word.includes(swappedPair)) {
      const swappedWord =
        typedWord.slice(0, index) + swappedPair + typedWord.slice(index + 2);
      editCount = Math.min(
        editCount,
        1 + getLevenshteinDistance(swappedWord, word),
      );
    }
  }
  return editCount;
}

/** The words within MAX_EDIT_COUNT of `typedWord`, nearest first. A known word yields only itself. */
export function findSimilarWords(typedWord: string): SimilarWord[] {
  const knownIndex = VOCABULARY.wordIndexes.get(typedWord);
  if (knownIndex !== undefined) {
    return [{wordIndex: knownIndex, editCount: 0}];
  }
  // An edit adds and removes at most one letter, which excludes most words without a comparison.
  const typedMask = getLetterMask(typedWord);
  return ENTRIES.filter(
    ({word, letterMask}) =>
      hasAtMostTwoBits(letterMask & ~typedMask) &&
      hasAtMostTwoBits(typedMask & ~letterMask) &&
      Math.abs(word.length - typedWord.length) <= MAX_EDIT_COUNT,
  )
    .map(({word, wordIndex}) => ({
      wordIndex,
      editCount: getEditCount(typedWord, word),
    }))
    .filter(({editCount}) => editCount <= MAX_EDIT_COUNT)
    .sort((first, second) => first.editCount - second.editCount);
}
