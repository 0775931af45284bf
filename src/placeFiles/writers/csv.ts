import Papa from 'papaparse';

import {escapeFormula} from '../formulaEscaping';
import {type ExportedPlace, formatDegrees} from './ExportedPlace';

/** Without it, Excel reads UTF-8 as a legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const HEADER = ['name', 'note', 'latitude', 'longitude', 'square_address'];

export function formatCsv(places: readonly ExportedPlace[]): string {
  const rows = places.map(({name, note, lat, lon, squareCode}) => [
    escapeFormula(name),
    escapeFormula(note),
    formatDegrees(lat),
    formatDegrees(lon),
    squareCode,
  ]);
  // Text is always quoted, since some spreadsheets also split on semicolons and tabs.
  const table = Papa.unparse([HEADER, ...rows], {quotes: [true, true]});
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
