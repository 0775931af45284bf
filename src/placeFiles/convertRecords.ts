import uniq from 'lodash/uniq';

import {MAX_PLACE_NAME_LENGTH, MAX_PLACE_NOTE_LENGTH} from '@/api/limits';
import {decodeLinkText} from '@/links';
import {formatShortAddress, getSquareAt} from '@/square';
import type {LatLon} from '@/types/geo';

import {createFieldReader, type Fields} from './fields';
import {
  parseFullAddress,
  parsePositionText,
  resolvePosition,
} from './positions';
import type {SourceRecord} from './readers/FileContent';
import {convertHtmlToText, truncateText} from './text';
import type {ImportedPlace, PlaceText, UnresolvedPlace} from './types';

const GOOGLE_PLACEHOLDER_COMMENT =
  'No location information is available for this saved place';
const LINK_QUERY = /(?:[?&](?:q|query)=|\/maps\/place\/)([^&#/]+)/;

/** A place without a name takes its square address. */
export function createImportedPlace(
  text: PlaceText,
  position: LatLon,
): ImportedPlace {
  const name = text.name || formatShortAddress(getSquareAt(position));
  return {...text, name, lat: position.lat, lon: position.lon};
}

function readText(fields: Fields): PlaceText {
  const name =
    fields.name?.[0] ??
    fields.location?.find(text => !parsePositionText(text)) ??
    '';
  // A square address marks a Squarely export, whose text is exactly what the user typed.
  if (fields.square?.some(parseFullAddress)) {
    return {name, note: uniq(fields.note).join('\n')};
  }
  const notes = uniq(fields.note)
    .map(note => convertHtmlToText(note.replace(/\r\n?/g, '\n')))
    .filter(note => !['', name, GOOGLE_PLACEHOLDER_COMMENT].includes(note));
  const streetAddress = fields.address?.find(text => !parseFullAddress(text));
  return {
    name: name.replace(/\s+/g, ' '),
    note: notes.join('\n') || (streetAddress ?? ''),
  };
}

/** The street address, or the text that a map link searches for. */
function readLocationText(fields: Fields): string {
  const query = LINK_QUERY.exec(fields.link?.[0] ?? '')?.[1] ?? '';
  const text =
    (fields.square ?? fields.address ?? fields.location)?.[0] ??
    decodeLinkText(query.replace(/\+/g, ' '));
  return text.replace(/\s+/g, ' ').trim();
}

/** Turns the records of any format into places that the server accepts. */
export function convertRecords(records: SourceRecord[]) {
  const readFields = createFieldReader();
  const places: ImportedPlace[] = [];
  const unresolved: UnresolvedPlace[] = [];
  let shortenedNameCount = 0;
  let shortenedNoteCount = 0;

  for (const record of records) {
    const fields = readFields(record.properties);
    const position = resolvePosition(fields, record.position);
    const isUnresolved = typeof position === 'string';
    const locationText = isUnresolved ? readLocationText(fields) : '';
    const fullText = readText(fields);
    const fullName = fullText.name || locationText;
    const text: PlaceText = {
      name: truncateText(fullName, MAX_PLACE_NAME_LENGTH),
      note: truncateText(fullText.note, MAX_PLACE_NOTE_LENGTH),
      ...(fields.category && {category: fields.category[0]}),
    };
    shortenedNameCount += text.name === fullName ? 0 : 1;
    shortenedNoteCount += text.note === fullText.note ? 0 : 1;

    if (isUnresolved) {
      const searchText = locationText || text.name;
      unresolved.push({...text, reason: position, searchText});
    } else {
      places.push(createImportedPlace(text, position));
    }
  }
  return {places, unresolved, shortenedNameCount, shortenedNoteCount};
}
