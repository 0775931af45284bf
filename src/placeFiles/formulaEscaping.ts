// Text that already starts with apostrophes gains one too, so that unescaping is exact.
const FORMULA_START = /^'*[=+\-@\t\r]/;

/** A leading apostrophe makes a spreadsheet show `text` rather than evaluate it. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell)
    ? cell.slice(1)
    : cell;
}
