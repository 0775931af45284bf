// prettier-ignore
const SMALL_NUMBER_WORDS = [
  'zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine',
  'ten', 'eleven', 'twelve', 'thirteen', 'fourteen', 'fifteen', 'sixteen',
  'seventeen', 'eighteen', 'nineteen',
];
// prettier-ignore
const TENS_WORDS = [
  'twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety',
];
const UNIT_SUFFIXES = ['', ...SMALL_NUMBER_WORDS.slice(1, 10)];

/** Every number from 0 to 99 as one word, such as `twentyseven`. */
const NUMBER_WORD_VALUES = new Map(
  [
    ...SMALL_NUMBER_WORDS,
    ...TENS_WORDS.flatMap(tens => UNIT_SUFFIXES.map(unit => tens + unit)),
  ].map((word, value) => [word, value]),
).set('oh', 0);

interface SpokenNumber {
  value: number;
  tokenCount: number;
}

function parseNumberToken(token: string): number | undefined {
  return /^\d+$/.test(token) ? Number(token) : NUMBER_WORD_VALUES.get(token);
}

/** Reads `27`, `07`, `twenty seven`, `two seven` or `oh seven` from lower-case tokens. */
export function parseSpokenNumber(
  firstToken = '',
  secondToken = '',
): SpokenNumber | null {
  const first = parseNumberToken(firstToken);
  if (first === undefined) {
    return null;
  }
  const unit = parseNumberToken(secondToken);
  // After two digits, a number starts a place name, as in `20 5th Avenue`.
  if (unit !== undefined && unit < 10 && !/\d\d/.test(firstToken)) {
    if (first < 10) {
      return {value: first * 10 + unit, tokenCount: 2};
    }
    if (TENS_WORDS.includes(firstToken)) {
      return {value: first + unit, tokenCount: 2};
    }
  }
  return {value: first, tokenCount: 1};
}
