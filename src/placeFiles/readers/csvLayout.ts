import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';

import {type FieldKind, matchField} from '../fields';
import {PlaceFileError} from '../PlaceFileError';
import {parseFullAddress} from '../positions';
import {truncateText} from '../text';

const DELIMITERS = [',', ';', '\t', '|'];
const PREVIEW_ROW_COUNT = 30;
const PREVIEW_LENGTH = 50_000;
const MAX_HEADER_LENGTH = 60;
/** One column of these kinds can locate a row, directly or through search. */
const LOCATING_KINDS: FieldKind[] = [
  'square',
  'coordinates',
  'link',
  'address',
  'location',
];

interface CsvLayout {
  delimiter: string;
  header: string[];
  /** The index of the first row after the header. */
  dataRowIndex: number;
}

/** `rowLimit` 0 parses every row. */
export function parseRows(text: string, delimiter: string, rowLimit = 0) {
  // Splitting on LF also reads CRLF and a mix of both, since cells are trimmed later.
  const newline = text.includes('\n') ? '\n' : '\r';
  return Papa.parse<string[]>(text, {delimiter, newline, preview: rowLimit});
}

export function isBlankRow(cells: string[]): boolean {
  return cells.every(cell => cell.trim() === '');
}

function getKinds(cells: string[]): Set<FieldKind> {
  return new Set(
    cells
      .filter(cell => cell.length <= MAX_HEADER_LENGTH)
      .flatMap(cell => matchField(cell)?.kind ?? []),
  );
}

/** The number of field kinds that `cells` name, or 0 when none of them locates a row. */
function scoreHeader(cells: string[]): number {
  const kinds = getKinds(cells);
  const canLocate =
    (kinds.has('lat') && kinds.has('lon')) ||
    LOCATING_KINDS.some(kind => kinds.has(kind));
  return canLocate ? kinds.size : 0;
}

function findBestLayout(layouts: CsvLayout[]): CsvLayout | undefined {
  const best = maxBy(layouts, ({header}) => scoreHeader(header));
  return best && scoreHeader(best.header) > 0 ? best : undefined;
}

/** Full square addresses identify their own column, under any header or none. */
function findAddressLayout(rows: string[][], delimiter: string): CsvLayout[] {
  const dataRowIndex = rows.findIndex(cells => cells.some(parseFullAddress));
  const firstRow = rows[dataRowIndex];
  if (!firstRow) {
    return [];
  }
  const addressIndex = firstRow.findIndex(parseFullAddress);
  const headerIndex = rows
    .slice(0, dataRowIndex)
    .findIndex(cells => cells.length > 1 && getKinds(cells).has('name'));
  if (headerIndex >= 0) {
    const header = [...rows[headerIndex]!];
    header[addressIndex] = 'square';
    return [{delimiter, header, dataRowIndex: headerIndex + 1}];
  }
  const header: string[] = firstRow
    .slice(1)
    .map((_, index) => (index === 0 ? 'name' : 'note'));
  header.splice(addressIndex, 0, 'square');
  // Earlier rows may be titles or mistyped addresses, so they are listed, not dropped.
  return [{delimiter, header, dataRowIndex: 0}];
}

/**
 * Finds the delimiter and the header together. Papa Parse's own guess counts cells, which
 * title rows and decimal commas mislead.
 */
export function findCsvLayout(text: string): CsvLayout {
  const previews = DELIMITERS.map(delimiter => ({
    delimiter,
    rows: parseRows(text.slice(0, PREVIEW_LENGTH), delimiter, PREVIEW_ROW_COUNT)
      .data,
  }));
  const headerLayouts = previews.flatMap(({delimiter, rows}) =>
    rows.map((header, index) => ({delimiter, header, dataRowIndex: index + 1})),
  );
  const layout =
    findBestLayout(headerLayouts) ??
    findBestLayout(
      previews.flatMap(({delimiter, rows}) =>
        findAddressLayout(rows, delimiter),
      ),
    );
  if (!layout) {
    const firstLine = truncateText(
      /\S.*/.exec(text)?.[0] ?? '',
      MAX_HEADER_LENGTH,
    );
    throw new PlaceFileError(
      'missingHeader',
      `No header row names latitude and longitude columns; the first line is "${firstLine}"`,
      {firstLine},
    );
  }
  return layout;
}
