import type {FacilityCategory} from '@/api/events';
import {normalizeText} from '@/search';

/** In order of precedence: "Main stage toilets" are toilets. */
const CATEGORY_PATTERNS: [FacilityCategory, RegExp][] = [
  [
    'toilet',
    /\b(toilet|wc|(porta)?loo|(rest|bath|wash) ?room|urinal|lavatory|lavatories)s?\b/,
  ],
  [
    'firstAid',
    /\b(first ?aid|(para)?medic|medical|welfare|ambulance|red cross|defibrillator)s?\b/,
  ],
  [
    'water',
    /\b(drinking|refill|water (point|tap|station)s?)\b|\bwater( \d+)?$/,
  ],
  ['exit', /\b(exit|entrance|way out)s?\b|\bgate( \w{1,2})?$/],
  ['soundSystem', /\b(sound ?system|sound|dj|disco|speaker)s?\b/],
  ['stage', /\b((main)?stage|arena|bandstand|theatre|theater)s?\b/],
];

function findCategory(text: string): FacilityCategory | undefined {
  const normalizedText = normalizeText(text);
  return CATEGORY_PATTERNS.find(([, pattern]) =>
    pattern.test(normalizedText),
  )?.[0];
}

/** The file's own `type` for the point takes precedence over its `name`. */
export function guessCategory(
  name: string,
  type = '',
): FacilityCategory | null {
  return findCategory(type) ?? findCategory(name) ?? null;
}
