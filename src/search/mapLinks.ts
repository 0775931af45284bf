import {decodeLinkText} from '@/links';
import type {LatLon} from '@/types/geo';

import {parseCoordinates} from './coordinates';
import {decodeOsmShortCode} from './osmShortLink';

export type MapLink =
  /** The marker or destination, or the view's center when the link has neither. */
  | {kind: 'position'; position: LatLon}
  /** The link identifies its place only by a name or an id. */
  | {kind: 'withoutPosition'; viewCenter: LatLon | null}
  /** Only the provider's server knows where the link leads. */
  | {kind: 'shortened'};

const SHORTENED_LINK =
  /\b(?:goo\.gl|g\.co|g\.page|share\.google|maps\.apple(?:\.com)?\/p)\//i;
const GEO_URI = /\bgeo:[\d -]/i;
const GOOGLE_LINK =
  /\b(?:maps\.google\.|google(?:\.[a-z]+){1,2}\/maps|google\.navigation:|comgooglemaps:)/i;
const APPLE_LINK = /\b(?:maps\.apple\.com|maps:\/\/)/i;
const OSM_LINK = /\b(?:openstreetmap|osm)\.org\b/i;
const ANY_LINK = /[a-z]:\/\//i;

function getParameter(url: string, ...names: string[]): string | undefined {
  return names
    .map(name => new RegExp(`[?&#:;]${name}=([^&#]+)`, 'i').exec(url)?.[1])
    .find(value => value !== undefined);
}

function getLastMatch(url: string, pattern: RegExp): string[] {
  return Array.from(url.matchAll(pattern)).pop() ?? [];
}

function createPosition(lat?: string, lon?: string): LatLon | null {
  return lat && lon ? {lat: parseFloat(lat), lon: parseFloat(lon)} : null;
}

/** Reads `lat,lon`, `loc:lat,lon`, `lat,lon(label)`, `label@lat,lon` or sexagesimal coordinates. */
function parsePlace(place = ''): LatLon | null {
  const [, lat, lon] =
    /(?:^|@|loc:) ?(-?\d[\d.]*), *(-?\d[\d.]*)(?![\w.]| \w)/.exec(place) ?? [];
  return createPosition(lat, lon) ?? parseCoordinates(place);
}

function createLink(
  position: LatLon | null,
  viewCenter: LatLon | null = null,
): MapLink {
  return position
    ? {kind: 'position', position}
    : {kind: 'withoutPosition', viewCenter};
}

/** `place` is the link's marker or search text, if it has one. */
function createPlaceLink(
  place: string | undefined,
  viewCenter: LatLon | null,
): MapLink {
  return place === undefined
    ? createLink(viewCenter)
    : createLink(parsePlace(place), viewCenter);
}

function parseGeoUri(url: string): MapLink {
  const position = parsePlace(/geo:([^?;]*)/i.exec(url)?.[1]);
  // Android writes 0,0 when the place is in the query.
  const isPlaceholder = position?.lat === 0 && position.lon === 0;
  const query = getParameter(url, 'q');
  return createLink(
    parsePlace(query) ?? (query && isPlaceholder ? null : position),
  );
}

function parseGoogleLink(url: string): MapLink {
  const destination = getParameter(url, 'destination', 'daddr');
  if (destination) {
    return createLink(parsePlace(destination.split(' to:').pop()));
  }
  const waypoints = /\/dir\/(.*?)\/?(?:\/@|\/data=|\?|$)/.exec(url)?.[1];
  if (waypoints) {
    // The data of a named waypoint has the longitude first.
    const [, lon, lat] = getLastMatch(url, /!1d(-?[\d.]+)!2d(-?[\d.]+)/g);
    return createLink(
      parsePlace(waypoints.split('/').pop()) ?? createPosition(lat, lon),
    );
  }
  // Earlier pairs are places that were viewed before the marked one.
  const [, lat, lon] = getLastMatch(url, /!3d(-?[\d.]+)!4d(-?[\d.]+)/g);
  if (lat) {
    return createLink(createPosition(lat, lon));
  }
  const place =
    getParameter(url, 'q', 'query') ??
    /\/(?:place|search)\/([^/?@]+)/.exec(url)?.[1];
  const view =
    /\/@([\d.,-]+)/.exec(url)?.[1] ??
    getParameter(url, 'll', 'center', 'viewpoint');
  return createPlaceLink(place, parsePlace(view));
}

function parseAppleLink(url: string): MapLink {
  const destination = getParameter(url, 'destination', 'daddr');
  if (destination) {
    return createLink(parsePlace(destination));
  }
  // `ll` is the marker here, and beside it `q` is only a label.
  const query = getParameter(url, 'q', 'query', 'address');
  const marker = getParameter(url, 'coordinate', 'll');
  const place = marker ?? query;
  return createPlaceLink(place, parsePlace(getParameter(url, 'center', 'sll')));
}

function parseOsmLink(url: string): MapLink {
  const shortCode = /\/go\/([\w~]+)/.exec(url)?.[1];
  const marker = createPosition(
    getParameter(url, 'mlat'),
    getParameter(url, 'mlon'),
  );
  if (marker) {
    return createLink(marker);
  }
  const route = getParameter(url, 'route', 'to');
  if (route) {
    return createLink(parsePlace(route.split(';').pop()));
  }
  const place =
    getParameter(url, 'marker', 'query') ??
    /\/(node|way|relation)\//.exec(url)?.[1];
  const [, lat, lon] = /map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/.exec(url) ?? [];
  const viewCenter = shortCode
    ? decodeOsmShortCode(shortCode)
    : createPosition(
        getParameter(url, 'lat') ?? lat,
        getParameter(url, 'lon') ?? lon,
      );
  return createPlaceLink(place, viewCenter);
}

const LINK_PARSERS: [RegExp, (url: string) => MapLink][] = [
  [GOOGLE_LINK, parseGoogleLink],
  [SHORTENED_LINK, () => ({kind: 'shortened'})],
  [APPLE_LINK, parseAppleLink],
  [OSM_LINK, parseOsmLink],
  [GEO_URI, parseGeoUri],
  // Other providers are not guessed at: some write the longitude first.
  [ANY_LINK, () => createLink(null)],
];

/** Splits `text` into its links, parsed, and the text around them. */
export function extractMapLinks(text: string): {
  links: MapLink[];
  remainingText: string;
} {
  const links: MapLink[] = [];
  // A space after the comma of a coordinate pair does not end a link.
  const remainingText = text.replace(/(?:\d, (?=-?\d)|\S)+/g, word => {
    const url = decodeLinkText(word).replace(/\+/g, ' ');
    const [, parse] = LINK_PARSERS.find(([pattern]) => pattern.test(url)) ?? [];
    if (!parse) {
      return word;
    }
    links.push(parse(url));
    return '';
  });
  return {links, remainingText};
}
