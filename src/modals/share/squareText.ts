import {buildWebLink, formatCoordinates} from '@/links';
import {encodeSquareCode, getSquareCenter} from '@/square';
import type {Square} from '@/types/geo';

/** The name, the full address and plain coordinates, one to a line. */
export function describeSquare(square: Square, name?: string): string {
  return [
    name,
    encodeSquareCode(square),
    formatCoordinates(getSquareCenter(square)),
  ]
    .filter(Boolean)
    .join('\n');
}

export function buildSquareLink(
  serverUrl: string,
  square: Square,
  name?: string,
): string {
  const squareCode = encodeSquareCode(square);
  return buildWebLink(serverUrl, {kind: 'square', squareCode, name});
}

/** A complete message, which is of use even to a recipient with no connection. */
export function buildSquareText(
  serverUrl: string,
  square: Square,
  name?: string,
): string {
  return `${describeSquare(square, name)}\n${buildSquareLink(serverUrl, square, name)}`;
}
