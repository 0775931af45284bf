import {getDistanceM, isValidPosition} from '@/geo';
import {extractMapLinks, normalizeText, parseCoordinates} from '@/search';
import {decodeSquareCode, getSquareCenter} from '@/square';
import type {LatLon} from '@/types/geo';

import type {Fields} from './fields';
import type {UnresolvedReason} from './types';

const DECIMAL = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
/** Rejects what the coordinate parser would skip, losing the sign: `0.12-`, or `0.12 O` for west. */
const ANGLE =
  /^[NSEW+\u2010-\u2015\u2212－-]?[\d０-９\s.．:°º˚'′’"″”]+[NSEW]?$/i;
/** Matches normalized text, so any separator and letter case will do. */
const FULL_ADDRESS =
  /\b([a-z]+) ([a-z]+) 0?(\d\d?) (?:area )?([a-z]{2} ?\d{3})\b/;
/** Allows for a spreadsheet that rounds coordinates to four decimals. */
const MAX_ADDRESS_OFFSET_M = 15;
/** Longer than any map link. It bounds the time that the patterns can take. */
const MAX_POSITION_TEXT_LENGTH = 2000;
const INVALID_POSITION = {lat: NaN, lon: NaN};

/** The center of the square whose full address is in `text`. */
export function parseFullAddress(text: string): LatLon | null {
  const parts = FULL_ADDRESS.exec(normalizeText(text));
  const square =
    parts && decodeSquareCode(parts.slice(1).join('.').replace(' ', ''));
  return square && getSquareCenter(square);
}

/** Spreadsheets put an apostrophe before a number that is stored as text. */
function normalizeNumber(text: string): string {
  return text.trim().replace(/^'/, '').replace(',', '.');
}

/** Reads two separate values. Check the result with isValidPosition. */
export function parseLatLon(latText: string, lonText: string): LatLon {
  const lat = normalizeNumber(latText);
  const lon = normalizeNumber(lonText);
  if (DECIMAL.test(lat) && DECIMAL.test(lon)) {
    return {lat: Number(lat), lon: Number(lon)};
  }
  if (ANGLE.test(lat) && ANGLE.test(lon)) {
    return parsePositionText(`${lat}; ${lon}`) ?? INVALID_POSITION;
  }
  return INVALID_POSITION;
}

/** Reads a full square address, a map link or a coordinate pair. */
export function parsePositionText(text: string): LatLon | null {
  if (text.length > MAX_POSITION_TEXT_LENGTH) {
    return null;
  }
  const {links, remainingText} = extractMapLinks(text);
  return (
    parseFullAddress(text) ??
    links.find(link => link.kind === 'position')?.position ??
    parseCoordinates(remainingText)
  );
}

/** Google and many geocoders write 0,0 for an unknown position. */
function isPresent(position: LatLon | null | undefined): position is LatLon {
  return !!position && (position.lat !== 0 || position.lon !== 0);
}

/** The first position that the record states, which may be invalid. */
function findPosition(fields: Fields, geometry?: LatLon): LatLon | undefined {
  if (isPresent(geometry)) {
    return geometry;
  }
  const {lat = [], lon = [], coordinates = []} = fields;
  const {link = [], location = [], address = []} = fields;
  // Placeholders such as `n/a` have no digit.
  const pair = [...lat, ...lon].some(text => /[\d０-９]/.test(text))
    ? parseLatLon(lat[0] ?? '', lon[0] ?? '')
    : null;
  return isPresent(pair)
    ? pair
    : [...coordinates, ...link, ...location, ...address]
        .map(parsePositionText)
        .find(isPresent);
}

/** Returns a record's position, or the reason that it has none. */
export function resolvePosition(
  fields: Fields,
  geometry?: LatLon,
): LatLon | UnresolvedReason {
  const position = findPosition(fields, geometry);
  const squareCenter = fields.square?.map(parseFullAddress).find(isPresent);
  if (!position || !isValidPosition(position)) {
    return squareCenter ?? (position ? 'invalidPosition' : 'noPosition');
  }
  if (!squareCenter) {
    return position;
  }
  return getDistanceM(position, squareCenter) <= MAX_ADDRESS_OFFSET_M
    ? squareCenter
    : 'conflictingPositions';
}
