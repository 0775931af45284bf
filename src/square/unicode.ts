const COMBINING_MARKS = /[\u0300-\u036f]/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Replaces full-width and other compatibility characters, and drops zero-width and direction marks. */
export function normalizePastedText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '');
}

export function removeDiacritics(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_MARKS, '');
}
