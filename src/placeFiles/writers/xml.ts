import escape from 'lodash/escape';

import {encodeDescription} from '../kmlDescription';
import {type ExportedPlace, formatDegrees} from './ExportedPlace';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const FORBIDDEN_CHARACTERS =
  // eslint-disable-next-line no-control-regex -- XML 1.0 cannot represent these characters
  /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

function escapeXml(text: string): string {
  return escape(text).replace(FORBIDDEN_CHARACTERS, '').replace(/\r/g, '&#13;');
}

/** Empty when `text` is. */
function formatElement(tagName: string, text: string): string {
  return text && `<${tagName}>${escapeXml(text)}</${tagName}>`;
}

function formatWaypoint({
  name,
  note,
  lat,
  lon,
  squareCode,
}: ExportedPlace): string {
  return [
    `  <wpt lat="${formatDegrees(lat)}" lon="${formatDegrees(lon)}">`,
    formatElement('name', name),
    formatElement('desc', note),
    `<extensions>${formatElement('squarely:square_address', squareCode)}</extensions>`,
    '</wpt>',
  ].join('');
}

export function formatGpx(
  places: readonly ExportedPlace[],
  title: string,
): string {
  return [
    XML_DECLARATION,
    '<gpx version="1.1" creator="Squarely" xmlns="http://www.topografix.com/GPX/1/1" xmlns:squarely="urn:squarely:gpx:1">',
    `  <metadata>${formatElement('name', title)}</metadata>`,
    ...places.map(formatWaypoint),
    '</gpx>\n',
  ].join('\n');
}

function formatPlacemark({
  name,
  note,
  lat,
  lon,
  squareCode,
}: ExportedPlace): string {
  return [
    '    <Placemark>',
    formatElement('name', name),
    formatElement('description', encodeDescription(note)),
    `<ExtendedData><Data name="square_address">${formatElement('value', squareCode)}</Data></ExtendedData>`,
    `<Point><coordinates>${formatDegrees(lon)},${formatDegrees(lat)}</coordinates></Point>`,
    '</Placemark>',
  ].join('');
}

export function formatKml(
  places: readonly ExportedPlace[],
  title: string,
): string {
  return [
    XML_DECLARATION,
    '<kml xmlns="http://www.opengis.net/kml/2.2">',
    '  <Document>',
    `    ${formatElement('name', title)}`,
    ...places.map(formatPlacemark),
    '  </Document>',
    '</kml>\n',
  ].join('\n');
}
