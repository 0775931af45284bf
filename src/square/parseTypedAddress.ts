import {replaceNatoWords} from './natoSpelling';
import {parseSpokenNumber} from './spokenNumber';
import {normalizePastedText, removeDiacritics} from './unicode';
import {VOCABULARY} from './vocabulary';

/** An address as typed: its words may be misspelled, and a missing part is null. */
export interface TypedAddress {
  firstWord: string | null;
  secondWord: string | null;
  blockNumber: number | null;
  areaCode: string | null;
  /** The text after a short address, such as `Leeds`. */
  placeName: string | null;
}

interface Token {
  text: string;
  endIndex: number;
}

// Accented letters count as letters, since autocorrect turns `cafe` into `café`.
const TOKEN = /[a-z\u00c0-\u024f\u0300-\u036f]+|\d+|\?+/gi;
const LEADING_PUNCTUATION = /^[\s!-/:-@[-`{-~·•\u2010-\u201f]+/;
// No area code has the letter O, so it can only be a zero. `at 100` starts a place name.
const AREA_CODE =
  /^(?!(?:at|in) [1-9])[a-z][ .]?[a-z][\s.-]*[\do] ?[\do] ?[\do](?![a-z\d])/i;
/** A letter or digit of most scripts, but no emoji. */
const ALPHANUMERIC = /[a-z\d\u00c0-\u1fff\u3040-\ud7ff]/i;
const NUMBER_LABEL = /^(?:number|no)$/;
/** The app shows an area code as `Area XU093`, so people read it out that way. */
const AREA_LABEL = /^(?:in (?=[a-z]))?(?:area(?: code)?\W+)?/i;
const SPOKEN_DOT = / dot(?= )/gi;
/** `·`, or the dots of `word.word.27`, which no street address has. */
const ADDRESS_SEPARATORS = /·|[a-z]\.[a-z]+\.\d/i;

function tokenize(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN), match => ({
    text: removeDiacritics(match[0]).toLowerCase(),
    endIndex: match.index + match[0].length,
  }));
}

function isPlaceholder(token: Token | undefined): boolean {
  return token?.text.startsWith('?') ?? false;
}

function readWord(token: Token | undefined): string | null {
  return !token || isPlaceholder(token) || parseSpokenNumber(token.text)
    ? null
    : token.text;
}

/** Reads the number at `tokens[index]`, skipping the label of `number 27`. */
function readNumber(tokens: Token[], index: number) {
  const start = NUMBER_LABEL.test(tokens[index]?.text ?? '')
    ? index + 1
    : index;
  const number = parseSpokenNumber(
    tokens[start]?.text,
    tokens[start + 1]?.text,
  );
  return (
    number && {
      value: number.value,
      endIndex: tokens[start + number.tokenCount - 1]!.endIndex,
    }
  );
}

function readAreaCode(suffix: string): string | undefined {
  const text = replaceNatoWords(suffix.replace(AREA_LABEL, ''));
  const [areaCode] = AREA_CODE.exec(text) ?? [];
  return areaCode?.replace(/\W/g, '').toUpperCase().replace(/O/g, '0');
}

function readSuffix(text: string, startIndex: number) {
  const suffix = text.slice(startIndex).replace(LEADING_PUNCTUATION, '');
  const areaCode = readAreaCode(suffix);
  if (areaCode) {
    return {areaCode, placeName: null};
  }
  const placeName = suffix.replace(/^(?:in|near|at) |[()[\]]/gi, '').trim();
  return {
    areaCode: null,
    placeName: ALPHANUMERIC.test(placeName) ? placeName : null,
  };
}

function readCompleteAddress(
  text: string,
  tokens: Token[],
  index: number,
): TypedAddress | null {
  const firstWord = readWord(tokens[index]);
  const secondWord = readWord(tokens[index + 1]);
  const number = readNumber(tokens, index + 2);
  if (!firstWord || !secondWord || !number) {
    return null;
  }
  const suffix = readSuffix(text, number.endIndex);
  return {firstWord, secondWord, blockNumber: number.value, ...suffix};
}

function readPartialAddresses(text: string, tokens: Token[]): TypedAddress[] {
  const firstWord = readWord(tokens[0]);
  const secondWord = readWord(tokens[1]);
  if (firstWord && secondWord) {
    const suffix = readSuffix(text, tokens[1]!.endIndex);
    return [{firstWord, secondWord, blockNumber: null, ...suffix}];
  }

  const hasPlaceholder = isPlaceholder(tokens[0]) || isPlaceholder(tokens[1]);
  const number = readNumber(tokens, hasPlaceholder ? 2 : 1);
  if (!number || !(firstWord || secondWord)) {
    return [];
  }
  const suffix = readSuffix(text, number.endIndex);
  const address = {firstWord, secondWord, blockNumber: number.value, ...suffix};
  // Without a placeholder, the one word can be the first or the second.
  return hasPlaceholder
    ? [address]
    : [address, {...address, firstWord: null, secondWord: firstWord}];
}

export function countKnownWords({firstWord, secondWord}: TypedAddress): number {
  return [firstWord, secondWord].filter(
    word => word !== null && VOCABULARY.wordIndexes.has(word),
  ).length;
}

/**
 * Returns every reading of `input`. A full address can be anywhere in it, as in a link or a
 * message, and so can a short address written with `·` or dots. Any other address must start it.
 */
export function parseTypedAddresses(input: string): TypedAddress[] {
  const text = normalizePastedText(input).replace(SPOKEN_DOT, '');
  const tokens = tokenize(text);

  const candidates = tokens.flatMap(
    (_, index) => readCompleteAddress(text, tokens, index) ?? [],
  );
  const fullAddresses = candidates.filter(
    address => address.areaCode && countKnownWords(address) > 0,
  );
  if (fullAddresses.length > 0) {
    return fullAddresses;
  }
  const shortAddress = candidates.find(
    address => countKnownWords(address) === 2,
  );
  if (shortAddress && ADDRESS_SEPARATORS.test(text)) {
    return [shortAddress];
  }
  const leadingAddress = readCompleteAddress(text, tokens, 0);
  return leadingAddress
    ? [leadingAddress]
    : readPartialAddresses(text, tokens).filter(({placeName}) => !placeName);
}
