import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import xor from 'lodash/xor';

import {normalizeText} from '@/search';
import {isSameSquare} from '@/square';

import type {SearchItem} from './searchItems';

function getWords(text = ''): string[] {
  return normalizeText(text).split(' ').filter(Boolean);
}

/** Ignores case, accents, word order and a postcode's space. */
export function isSameName(name: string | undefined, text: string): boolean {
  const nameWords = getWords(name);
  const words = getWords(text);
  return (
    words.length > 0 &&
    (xor(nameWords, words).length === 0 ||
      nameWords.join('') === words.join(''))
  );
}

function hasEveryWord(item: SearchItem, text: string): boolean {
  const words = getWords(text);
  const nameWords = getWords(item.name);
  const contextWords = getWords(
    item.kind === 'gazetteer' ? item.result.context : '',
  );
  return (
    intersection(words, nameWords).length > 0 &&
    difference(words, nameWords, contextWords).length === 0
  );
}

/** Undefined beside a suggestion or a saved place elsewhere, which the user may have meant. */
function findUnambiguousSquare(items: SearchItem[]): SearchItem | undefined {
  const exact = items.find(item => item.kind === 'square' && item.isExact);
  const isUnambiguous =
    exact &&
    items.every(
      ({kind, square}) =>
        kind === 'gazetteer' || isSameSquare(square, exact.square),
    );
  return isUnambiguous ? exact : undefined;
}

/** The item that `text` identifies by its full name, address or coordinates. */
export function findExactItem(
  items: SearchItem[],
  text: string,
): SearchItem | undefined {
  return (
    items.find(item => isSameName(item.name, text)) ??
    findUnambiguousSquare(items)
  );
}

/** The first item that has every word of `text` in full, so never a completion or a correction. */
export function findWholeWordItem(
  items: SearchItem[],
  text: string,
): SearchItem | undefined {
  return items.find(item => hasEveryWord(item, text));
}
