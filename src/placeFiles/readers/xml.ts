import {PlaceFileError} from '../PlaceFileError';
import type {FileContent} from './FileContent';
import {readGpx} from './gpx';
import {readKml} from './kml';
import {parseXml} from './xmlTree';

/** Reads GPX or KML, whichever the root element names. */
export function readXml(text: string): FileContent {
  if (/^\s*<(?:!doctype )?html/i.test(text)) {
    throw new PlaceFileError('unsupportedFormat', 'File is an HTML page');
  }
  const document = parseXml(text);
  const rootName = document.children[0]?.name;
  switch (rootName) {
    case 'gpx':
      return readGpx(document);
    case 'kml':
    case 'Document':
    case 'Folder':
      return readKml(document);
    default:
      throw new PlaceFileError(
        'unsupportedFormat',
        `XML root element is ${rootName ?? 'missing'}, expected gpx or kml`,
      );
  }
}
