import {decodeSquareCode, encodeSquareCode} from '@/square';

import {decodeLinkText, encodeLinkText} from './percentEncoding';

export const APP_LINK_PREFIX = 'squarely://';

export type LinkTarget =
  | {kind: 'square'; squareCode: string; name?: string}
  | {kind: 'map'; shareSlug: string; placeId?: string}
  | {kind: 'invite'; token: string};

const SQUARE_PATH = /^s\/([^/]+)\/?$/;
const MAP_PATH = /^m\/([\w-]+)(?:\/([\w-]+))?\/?$/;
const INVITE_PATH = /^i\/([\w-]+)\/?$/;
const PATH_AND_FRAGMENT = /^([^?#]*)[^#]*#?(.*)/;

function formatPath(target: LinkTarget): string {
  switch (target.kind) {
    case 'square':
      // Browsers never send the fragment, so the name stays off the server.
      return target.name
        ? `s/${target.squareCode}#${encodeLinkText(target.name)}`
        : `s/${target.squareCode}`;
    case 'map':
      return target.placeId
        ? `m/${target.shareSlug}/${target.placeId}`
        : `m/${target.shareSlug}`;
    case 'invite':
      return `i/${target.token}`;
  }
}

function parsePath(relativeUrl: string): LinkTarget | null {
  const [, path = '', fragment = ''] =
    PATH_AND_FRAGMENT.exec(relativeUrl) ?? [];

  const square = decodeSquareCode(SQUARE_PATH.exec(path)?.[1] ?? '');
  if (square) {
    const name = decodeLinkText(fragment).trim() || undefined;
    return {kind: 'square', squareCode: encodeSquareCode(square), name};
  }
  const [, shareSlug, placeId] = MAP_PATH.exec(path) ?? [];
  if (shareSlug) {
    return {kind: 'map', shareSlug, placeId};
  }
  const token = INVITE_PATH.exec(path)?.[1];
  return token ? {kind: 'invite', token} : null;
}

function getWebLinkPrefix(serverOrigin: string): string {
  return serverOrigin.endsWith('/') ? serverOrigin : `${serverOrigin}/`;
}

/** The link to share: it opens in a browser, and in the app where that is installed. */
export function buildWebLink(serverOrigin: string, target: LinkTarget): string {
  return getWebLinkPrefix(serverOrigin) + formatPath(target);
}

export function buildAppLink(target: LinkTarget): string {
  return APP_LINK_PREFIX + formatPath(target);
}

/** Returns null for another origin, an unknown path, or a code that names no square. */
export function parseLink(
  url: string,
  serverOrigin: string,
): LinkTarget | null {
  const trimmedUrl = url.trim();
  const prefix = [APP_LINK_PREFIX, getWebLinkPrefix(serverOrigin)].find(
    candidate => trimmedUrl.toLowerCase().startsWith(candidate.toLowerCase()),
  );
  return prefix ? parsePath(trimmedUrl.slice(prefix.length)) : null;
}
