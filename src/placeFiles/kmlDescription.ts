import escape from 'lodash/escape';
import unescape from 'lodash/unescape';

/** KML viewers render a description as HTML, so a note is escaped to stay text. */
export function encodeDescription(note: string): string {
  return escape(note).replace(/\n/g, '<br>');
}

/** The exact inverse of encodeDescription. */
export function decodeDescription(description: string): string {
  return unescape(description.replace(/<br>/g, '\n'));
}
