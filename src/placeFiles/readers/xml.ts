import {DOMParser, type Document, ParseError} from '@xmldom/xmldom';

import {PlaceFileError} from '../PlaceFileError';
import type {FileContent} from './FileContent';
import {readGpx} from './gpx';
import {readKml} from './kml';

/** Tolerates warnings and a bare `&`, as in `Fish & chips`. After other errors, xmldom skips content. */
function handleParseProblem(level: string, message: string): void {
  if (level !== 'warning' && !/^entity/i.test(message)) {
    throw new Error(message);
  }
}

function parseXml(text: string): Document {
  try {
    // Nothing may precede the XML declaration.
    return new DOMParser({onError: handleParseProblem}).parseFromString(
      text.trimStart(),
      'text/xml',
    );
  } catch (error) {
    const lineNumber =
      (error instanceof ParseError && error.locator?.lineNumber) || 1;
    throw new PlaceFileError(
      'invalidXml',
      `Invalid XML near line ${lineNumber}: ${error}`,
      {lineNumber},
    );
  }
}

/** Reads GPX or KML, whichever the root element names. */
export function readXml(text: string): FileContent {
  if (/^\s*<(?:!doctype )?html/i.test(text)) {
    throw new PlaceFileError('unsupportedFormat', 'File is an HTML page');
  }
  const document = parseXml(text);
  const root = document.documentElement;
  switch (root?.localName) {
    case 'gpx':
      return readGpx(root);
    case 'kml':
    case 'Document':
    case 'Folder':
      return readKml(document);
    default:
      throw new PlaceFileError(
        'unsupportedFormat',
        `XML root element is <${root?.tagName}>, expected <gpx> or <kml>`,
      );
  }
}
