import type {LatLon, Square} from '@/types/geo';

import {getSquareAddress} from './address';
import type {AddressIndexes} from './codec';
import {findNearbySquares} from './nearbySquares';
import {findSimilarWords, getEditCount, MAX_EDIT_COUNT} from './spelling';
import {VOCABULARY} from './vocabulary';

export interface ShortAddress {
  firstWord: string;
  secondWord: string;
  blockNumber: number;
}

interface Respelling {
  indexes: AddressIndexes;
  editCount: number;
}

/** Bounds the combinations when both words are misspelled. */
const MAX_SIMILAR_WORD_COUNT = 8;

/** The squares near `center` that differ by a swap, the number, or one word within two edits. */
export function findNearbyRepairs(
  address: ShortAddress,
  center: LatLon,
): Square[] {
  const {blockNumber} = address;
  const firstWordIndex = VOCABULARY.wordIndexes.get(address.firstWord);
  const secondWordIndex = VOCABULARY.wordIndexes.get(address.secondWord);
  const hasSimilarWord = (square: Square, part: 'firstWord' | 'secondWord') =>
    getEditCount(address[part], getSquareAddress(square)[part]) <=
    MAX_EDIT_COUNT;

  const wordRepairs = [
    ...findNearbySquares({secondWordIndex, blockNumber}, center).filter(
      square => hasSimilarWord(square, 'firstWord'),
    ),
    ...findNearbySquares({firstWordIndex, blockNumber}, center).filter(square =>
      hasSimilarWord(square, 'secondWord'),
    ),
  ];
  if (firstWordIndex === undefined || secondWordIndex === undefined) {
    return wordRepairs;
  }
  const swappedIndexes = {
    firstWordIndex: secondWordIndex,
    secondWordIndex: firstWordIndex,
    blockNumber,
  };
  return [
    ...wordRepairs,
    ...findNearbySquares(swappedIndexes, center),
    ...findNearbySquares({firstWordIndex, secondWordIndex}, center),
  ];
}

/**
 * Replaces each unknown word with similar known words, within MAX_EDIT_COUNT in total.
 * With more edits, ordinary text such as `first aid 1` would resemble an address.
 */
export function findRespellings(address: ShortAddress): Respelling[] {
  const findCandidates = (word: string) =>
    findSimilarWords(word).slice(0, MAX_SIMILAR_WORD_COUNT);
  const secondCandidates = findCandidates(address.secondWord);
  return findCandidates(address.firstWord)
    .flatMap(first =>
      secondCandidates.map(second => ({
        indexes: {
          firstWordIndex: first.wordIndex,
          secondWordIndex: second.wordIndex,
          blockNumber: address.blockNumber,
        },
        editCount: first.editCount + second.editCount,
      })),
    )
    .filter(({editCount}) => editCount <= MAX_EDIT_COUNT);
}
