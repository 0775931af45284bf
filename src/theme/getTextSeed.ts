import sumBy from 'lodash/sumBy';

/** A number from which to derive the same color or pattern for the same `text`. */
export function getTextSeed(text: string): number {
  return sumBy([...text], character => character.charCodeAt(0));
}
