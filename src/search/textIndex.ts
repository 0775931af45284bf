import {normalizePastedText, removeDiacritics} from '@/square';

interface IndexEntry<Item> {
  item: Item;
  /** Normalized, with a leading space so that every word starts after one. */
  name: string;
  /** The name and the other fields. */
  text: string;
}

type TextIndex<Item> = readonly IndexEntry<Item>[];

/** Letters that Unicode does not decompose into a base letter and a mark. */
// prettier-ignore
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);
const NON_ASCII = /[\u0080-\uffff]/;
const APOSTROPHES = /['‘’`]/g;
const SEPARATORS = /[\s!-/:-@[-`{-~·\u2010-\u2027]+/g;
const DEFAULT_LIMIT = 50;

function foldLetters(text: string): string {
  return removeDiacritics(normalizePastedText(text))
    .toLowerCase()
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter]!);
}

/** Lower-case words without accents or punctuation, separated by single spaces. */
export function normalizeText(text: string): string {
  // Unicode normalization is the slow step, and most text does not need it.
  const foldedText = NON_ASCII.test(text)
    ? foldLetters(text)
    : text.toLowerCase();
  return foldedText.replace(APOSTROPHES, '').replace(SEPARATORS, ' ').trim();
}

/** `getFields` returns an item's searchable texts, its name first. */
export function createTextIndex<Item>(
  items: readonly Item[],
  getFields: (item: Item) => readonly (string | null | undefined)[],
): TextIndex<Item> {
  return items.map(item => {
    const fields = getFields(item).map(
      field => ` ${normalizeText(field ?? '')}`,
    );
    return {item, name: fields[0] ?? '', text: fields.join('')};
  });
}

/**
 * The items that contain every word of `query`, in any order. Best first: the name equals the
 * query, starts with it, has words that start with its words, contains them, or needs another field.
 */
export function searchTextIndex<Item>(
  index: TextIndex<Item>,
  query: string,
  limit = DEFAULT_LIMIT,
): Item[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') {
    return [];
  }
  const words = normalizedQuery.split(' ');
  const wordPrefixes = words.map(word => ` ${word}`);
  const namePrefix = ` ${normalizedQuery}`;
  const nameTestsByRank: ((name: string) => boolean)[] = [
    name => name === namePrefix,
    name => name.startsWith(namePrefix),
    name => wordPrefixes.every(prefix => name.includes(prefix)),
    name => words.every(word => name.includes(word)),
    () => true,
  ];
  const entries = words.reduce(
    (remaining, word) => remaining.filter(({text}) => text.includes(word)),
    index,
  );

  const items = new Set<Item>();
  for (const testName of nameTestsByRank) {
    for (const {item, name} of entries) {
      if (items.size >= limit) {
        break;
      }
      if (testName(name)) {
        items.add(item);
      }
    }
  }
  return Array.from(items);
}
