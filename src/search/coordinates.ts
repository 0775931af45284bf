import {normalizePastedText} from '@/square';
import type {LatLon} from '@/types/geo';

// geo-coordinates-parser misreads `51.5, -0.1`, and it and coordinate-parser drop the sign of `-0 07 41`.

const NUMBER = '\\d+(?:\\.\\d+)?';
/** Decimal degrees, or degrees with optional minutes and seconds. Unit signs are optional. */
const ANGLE = `[+-]?\\d{1,3}(?:\\.\\d+|[° :]+\\d{1,2}(?:\\.\\d+|[' :]+${NUMBER})?)?(?: ?[°'"])?`;
/** Inside other text, only an angle with a degree sign or three decimals counts. */
const DISTINCT_ANGLE = `[+-]?\\d{1,3}(?:\\.\\d{3,}°?|\\.\\d+°|° ?${NUMBER}(?:'(?: ?${NUMBER}"?)?)?)`;
const SEPARATOR = '(?:[ ,;/|]+|(?=[+-])|(?<=[NSEW])|(?=[NSEW]))';
/** A letter that follows an angle belongs to it, not to the next one. */
const NOT_AFTER_ANGLE = `(?<!(?:\\d[°'"]|\\.\\d{3,9}) ?)`;

const LATITUDE_LABEL = new RegExp(
  `\\blat(?:itude)?[ "':=.]*(${ANGLE}(?: ?[NS]\\b)?)`,
  'i',
);
const LONGITUDE_LABEL = new RegExp(
  `\\b(?:lng|lon|long|longitude)[ "':=.]*(${ANGLE}(?: ?[EW]\\b)?)`,
  'i',
);
/** Not when another word follows: in `60.1738, 24.9455 west gate`, `west` is no hemisphere. */
const HEMISPHERE_WORD =
  /(?<![a-z]'?)(?:north|south|east|west|[nsew])(?!\W*[a-z])/gi;
/** Once the latitude has a hemisphere, the word after the longitude is one too. */
const HEMISPHERE_PAIR =
  /(\d[ °'"]*)(north|south|[ns])([ ,;/]+\d[\d .°'":]*)(east|west|[ew])\b/i;
const WKT_POINT = /\bPOINT ?\( ?([\d.-]+) ([\d.-]+) ?\)/i;

function getSuffixedPair(angle: string): string {
  return `(${angle}(?: ?[NSEW])?)${SEPARATOR}(${angle}(?: ?[NSEW])?)`;
}

/** Each captures two coordinates with their hemisphere letters. The first that matches applies. */
const PAIR_PATTERNS = [
  new RegExp(`^${getSuffixedPair(ANGLE)}$`, 'i'),
  new RegExp(
    `^([NSEW][ :]*${ANGLE})${SEPARATOR}((?:[NSEW][ :]*)?${ANGLE})$`,
    'i',
  ),
  ...[
    // Both letters are required here: in `Gate S 60.1738, 24.9455`, `S` is no hemisphere.
    `${NOT_AFTER_ANGLE}([NS] ?${DISTINCT_ANGLE})${SEPARATOR}([EW] ?${DISTINCT_ANGLE})`,
    `(${ANGLE} ?[NS])${SEPARATOR}(${ANGLE} ?[EW])`,
    getSuffixedPair(DISTINCT_ANGLE),
  ].map(pair => new RegExp(`(?<![\\w.'°+-])${pair}(?![\\w°]|\\.\\d)`)),
];

function normalizeSymbols(input: string): string {
  // These two go first because NFKC turns them into a letter and a space.
  const text = normalizePastedText(
    input.replace(/[º˚]/g, '°').replace(/´/g, "'"),
  )
    .replace(/\s+/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’′`]/g, "'")
    .replace(/[“”]|''/g, '"')
    .replace(/(\d) ?deg(?:rees)?\b/gi, '$1°')
    .replace(/(\d)d ?(\d+)m ?([\d.]+)s/g, '$1°$2\'$3"')
    .replace(/([,;] ?-) (?=\d)/g, '$1');
  const hasDecimalPoint = /\d\.\d/.test(text);
  return hasDecimalPoint ? text : text.replace(/(\d),(\d+)/g, '$1.$2');
}

function getHemisphereLetter(word: string): string {
  return word.charAt(0).toUpperCase();
}

/** Rewrites labelled values, WKT and spelled-out hemispheres as a plain pair without brackets. */
function normalizeLayout(text: string): string {
  const lat = LATITUDE_LABEL.exec(text)?.[1] ?? WKT_POINT.exec(text)?.[2];
  const lon = LONGITUDE_LABEL.exec(text)?.[1] ?? WKT_POINT.exec(text)?.[1];
  if (lat && lon) {
    return `${lat}, ${lon}`;
  }
  return text
    .replace(
      HEMISPHERE_PAIR,
      (_, latEnd, latWord, lonText, lonWord) =>
        latEnd +
        getHemisphereLetter(latWord) +
        lonText +
        getHemisphereLetter(lonWord),
    )
    .replace(HEMISPHERE_WORD, getHemisphereLetter)
    .replace(/^[ ([{<"']+|[ )\]}>.,;/]{1,4}$/g, '');
}

function getAngleParts(coordinate: string): number[] {
  return (coordinate.match(/[\d.]+/g) ?? []).map(Number);
}

/** Returns NaN when the minutes or seconds are out of range. */
function parseDegrees(coordinate: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = getAngleParts(coordinate);
  if (minutes >= 60 || seconds > 60) {
    return NaN;
  }
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return /[-SW]/i.test(coordinate) ? -magnitude : magnitude;
}

function parsePair([
  pair,
  first = '',
  second = '',
]: RegExpExecArray): LatLon | null {
  const isLongitudeFirst = /[EW]/i.test(first) && /[NS]/i.test(second);
  const [lat, lon] = isLongitudeFirst ? [second, first] : [first, second];
  if (/[EW]/i.test(lat) || /[NS]/i.test(lon)) {
    return null;
  }
  // Otherwise postcodes and phone numbers, such as `114 55`, would be coordinates.
  const hasHemispheres = /[NS]/i.test(lat) && /[EW]/i.test(lon);
  const isPunctuatedPair =
    /[.,°]/.test(pair) &&
    getAngleParts(lat).length === getAngleParts(lon).length;
  return hasHemispheres || isPunctuatedPair
    ? {lat: parseDegrees(lat), lon: parseDegrees(lon)}
    : null;
}

/** Finds a coordinate pair in `input`. It may be out of range: check it with isValidPosition. */
export function parseCoordinates(input: string): LatLon | null {
  const text = normalizeLayout(normalizeSymbols(input));
  for (const pattern of PAIR_PATTERNS) {
    const match = pattern.exec(text);
    if (match) {
      return parsePair(match);
    }
  }
  return null;
}
