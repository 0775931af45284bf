import sortBy from 'lodash/sortBy';

import {type FieldKind, matchField, type Properties} from '../fields';
import {unescapeFormula} from '../formulaEscaping';
import {PlaceFileError} from '../PlaceFileError';
import {findCsvLayout, isBlankRow, parseRows} from './csvLayout';
import {createFileContent, type FileContent} from './FileContent';
import {addFeature} from './geoJson';
import {parseWkt} from './wkt';

const INTEGER = /^\s*-?\d+$/;
const UNSIGNED_DECIMAL = /^\s*\d[\d.,]*\s*$/;
const NEGATIVE_HEMISPHERE_TITLE = /[ _([°](?:s|south|w|west)[)\]]?$/i;
const HEMISPHERE_COLUMN_TITLE = /^(?:n\W?s|e\W?w)$/i;

/** The columns of `kind`, best first. */
function findColumns(header: string[], kind: FieldKind) {
  const columns = header
    .map((title, index) => ({title: title.trim(), index, ...matchField(title)}))
    .filter(column => column.kind === kind);
  return sortBy(columns, 'rank');
}

function checkPositionColumns(header: string[]): void {
  for (const kind of ['lat', 'lon', 'coordinates'] as const) {
    const [first, second] = findColumns(header, kind);
    if (first && second && first.rank === second.rank) {
      throw new PlaceFileError(
        'ambiguousColumns',
        `Ambiguous columns: "${first.title}" and "${second.title}" both match ${kind}`,
        {firstColumn: first.title, secondColumn: second.title},
      );
    }
  }
}

/** An unquoted delimiter shifts the cells after it: `51,5,-0,1` would be read as 51, 5. */
function hasShiftedCells(
  cells: string[],
  columnCount: number,
  latIndex: number,
): boolean {
  const extraCells = cells.slice(columnCount);
  return (
    extraCells.length > 0 &&
    (!isBlankRow(extraCells) || INTEGER.test(cells[latIndex] ?? ''))
  );
}

/** Whether a title such as `Longitude (W)`, or an `E/W` column after it, negates a cell. */
function isNegated(cells: string[], titles: string[], index: number): boolean {
  return (
    UNSIGNED_DECIMAL.test(cells[index] ?? '') &&
    (HEMISPHERE_COLUMN_TITLE.test(titles[index + 1] ?? '')
      ? /[sw]/i.test(cells[index + 1]?.trim()[0] ?? '')
      : NEGATIVE_HEMISPHERE_TITLE.test(titles[index] ?? ''))
  );
}

export function readCsv(text: string): FileContent {
  const {delimiter, header, dataRowIndex} = findCsvLayout(text);
  checkPositionColumns(header);
  const latIndex = findColumns(header, 'lat')[0]?.index ?? -1;
  const lonIndex = findColumns(header, 'lon')[0]?.index ?? -1;
  const geometryIndex = findColumns(header, 'coordinates')[0]?.index ?? -1;

  const {data: rows, errors} = parseRows(text, delimiter);
  if (errors[0]) {
    const rowNumber = (errors[0].row ?? 0) + 1;
    throw new PlaceFileError(
      'invalidQuotes',
      `Row ${rowNumber}: ${errors[0].message}`,
      {rowNumber},
    );
  }

  const content = createFileContent();
  const titles = header.map(title => title.trim());
  content.ignoredColumns = titles.filter(title => title && !matchField(title));
  rows.forEach((cells, rowIndex) => {
    const isHeader = cells.every(
      (cell, index) => cell.trim() === titles[index],
    );
    if (rowIndex < dataRowIndex || isHeader || isBlankRow(cells)) {
      return;
    }
    if (hasShiftedCells(cells, titles.length, latIndex)) {
      throw new PlaceFileError(
        'tooManyCells',
        `Row ${rowIndex + 1} has ${cells.length} cells but the header has ${titles.length} columns; a value may hold an unquoted delimiter or decimal comma`,
        {rowNumber: rowIndex + 1},
      );
    }
    for (const index of [latIndex, lonIndex]) {
      if (isNegated(cells, titles, index)) {
        cells[index] = `-${cells[index]?.trim()}`;
      }
    }
    const properties: Properties = cells.map((cell, index) => [
      titles[index] ?? '',
      unescapeFormula(cell),
    ]);
    addFeature(content, parseWkt(cells[geometryIndex] ?? ''), properties);
  });
  return content;
}
