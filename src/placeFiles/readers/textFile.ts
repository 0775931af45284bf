import {utf8toString} from '@exodus/bytes/utf8.js';

import {getExtension} from '../fileNames';
import {PlaceFileError} from '../PlaceFileError';
import {readCsv} from './csv';
import type {FileContent} from './FileContent';
import {readGeoJson} from './geoJson';
import {readXml} from './xml';

type TextReader = (text: string) => FileContent;

const READERS_BY_EXTENSION = new Map<string, TextReader>([
  ['gpx', readXml],
  ['kml', readXml],
  ['geojson', readGeoJson],
  ['json', readGeoJson],
  ['csv', readCsv],
  ['tsv', readCsv],
]);
/** A failure in one of these may be a wrong encoding or header, rather than a wrong format. */
const PLAIN_TEXT_EXTENSIONS = ['txt', ''];

export function hasPlaceFileExtension(fileName: string): boolean {
  return READERS_BY_EXTENSION.has(getExtension(fileName));
}

/** Null unless `bytes` is UTF-8 text. */
function decodeText(bytes: Uint8Array): string | null {
  try {
    const text = utf8toString(bytes).replace(/^\ufeff/, '');
    return text.includes('\0') ? null : text;
  } catch {
    return null;
  }
}

function getReaderByContent(text: string): TextReader | undefined {
  if (/^\s*<(?:\?xml|!|gpx|kml|html)/i.test(text)) {
    return readXml;
  }
  return /^\s*(?:\[\s*)?\{\s*"/.test(text) ? readGeoJson : undefined;
}

function getReaderByName(fileName: string): TextReader | undefined {
  const extension = getExtension(fileName);
  return PLAIN_TEXT_EXTENSIONS.includes(extension)
    ? readCsv
    : READERS_BY_EXTENSION.get(extension);
}

export function readTextFile(fileName: string, bytes: Uint8Array): FileContent {
  const text = decodeText(bytes);
  // Content comes first, because downloads and messengers rename files.
  const read = getReaderByContent(text ?? '') ?? getReaderByName(fileName);
  if (!read) {
    throw new PlaceFileError(
      'unsupportedFormat',
      `Unsupported format: ${fileName} is not GPX, KML, KMZ, GeoJSON or CSV`,
    );
  }
  if (text === null) {
    throw new PlaceFileError(
      'invalidEncoding',
      `${fileName} is not in UTF-8 encoding`,
    );
  }
  if (!/\S/.test(text)) {
    throw new PlaceFileError('emptyFile', `${fileName} is empty`);
  }
  return read(text);
}
