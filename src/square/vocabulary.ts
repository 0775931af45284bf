import retiredWords from './retiredWords.json';
import wordList from './wordList.json';

export interface Vocabulary {
  /** The current word at each index. Encoding uses only these. */
  words: readonly string[];
  /** The index of every current and retired word. */
  wordIndexes: ReadonlyMap<string, number>;
}

/** `retiredWordIndexes` maps each word that a revision replaced to the index that it held. */
export function createVocabulary(
  words: readonly string[],
  retiredWordIndexes: Readonly<Record<string, number>>,
): Vocabulary {
  const wordIndexes = new Map(Object.entries(retiredWordIndexes));
  words.forEach((word, index) => {
    if (wordIndexes.has(word)) {
      throw new Error(
        `Word "${word}" at index ${index} already maps to index ${wordIndexes.get(word)}`,
      );
    }
    wordIndexes.set(word, index);
  });
  return {words, wordIndexes};
}

export const VOCABULARY = createVocabulary(wordList, retiredWords);
