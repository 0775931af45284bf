import {parseLink, type LinkTarget} from '@/links';

const SURROUNDING_PUNCTUATION = /^[(<"“]+|[)>"”.,!?]+$/g;

/** The first Squarely link in `text`, which may be a whole pasted message. */
export function findSquarelyLink(
  text: string,
  serverUrl: string,
): LinkTarget | null {
  for (const word of text.split(/\s+/)) {
    const target =
      parseLink(word, serverUrl) ??
      parseLink(word.replace(SURROUNDING_PUNCTUATION, ''), serverUrl);
    if (target) {
      return target;
    }
  }
  return null;
}
