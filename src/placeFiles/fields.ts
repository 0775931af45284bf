import lowerCase from 'lodash/lowerCase';
import memoize from 'lodash/memoize';

import {removeInvalidCharacters} from './text';

/** Column headers and property keys, without case, accents or separators. The best of each kind is first. */
// prettier-ignore
const SYNONYMS = {
  name: ['name', 'title', 'placename', 'businessname', 'label', 'place', 'spot', 'venue', 'site', 'poi', 'waypoint', 'entrance', 'stall', 'customer', 'nom', 'nombre', 'nome', 'naam', 'namn', 'nimi', 'titel'],
  note: ['note', 'notes', 'description', 'desc', 'comment', 'comments', 'cmt', 'details', 'info', 'remark', 'remarks', 'memo', 'instructions', 'directions', 'reviewtextpublished', 'notiz', 'beschreibung', 'descripcion', 'kuvaus'],
  category: ['category', 'type', 'kind', 'amenity', 'symbol', 'sym', 'markersymbol', 'folder'],
  lat: ['latitude', 'lat', 'lattitude', 'latitud', 'latitudine', 'breite', 'breitengrad', 'leveysaste'],
  lon: ['longitude', 'lon', 'lng', 'long', 'longtitude', 'longitud', 'longitudine', 'lange', 'langengrad', 'pituusaste'],
  square: ['squareaddress', 'squarecode', 'square'],
  coordinates: ['coordinates', 'coordinate', 'coords', 'position', 'gps', 'geolocation', 'wkt', 'geometry'],
  link: ['googlemapsurl', 'url', 'link'],
  address: ['address', 'streetaddress', 'adresse', 'osoite'],
  /** Files use this one for a name, an address or coordinates. */
  location: ['location'],
};

export type FieldKind = keyof typeof SYNONYMS;

interface FieldMatch {
  kind: FieldKind;
  /** Among keys of one kind, the lowest rank wins. */
  rank: number;
}

/** A record's keys and values as the file has them. */
export type Properties = [key: string, value: string][];

/** A record's non-empty values of each kind, trimmed, best first. */
export type Fields = Partial<Record<FieldKind, string[]>>;

const EXACT_MATCHES = new Map<string, FieldMatch>(
  (Object.keys(SYNONYMS) as FieldKind[]).flatMap(kind =>
    SYNONYMS[kind].map((synonym, rank) => [synonym, {kind, rank}] as const),
  ),
);

/** For keys such as `geo_Longitude` and `Stall name`. The first that matches applies. */
const PARTIAL_PATTERNS: [FieldKind, RegExp][] = [
  ['coordinates', /\blat(itude)? ?(and )?(lng|lon|long|longitude)$/],
  ['lat', /\blat(itude)?\b/],
  ['lon', /\b(lng|lon|longitude)\b|\blong( dd| deg)?$/],
  ['lat', /^(point )?y( coord(inate)?)?$/],
  ['lon', /^(point )?x( coord(inate)?)?$/],
  ['coordinates', / coord(inate)?s$/],
  ['name', / (name|title)$|^name /],
  ['note', / (notes?|description)$/],
  ['link', / (url|link)$/],
  ['address', / address$/],
];

/** Identifies what a column header or property key holds. */
export function matchField(key: string): FieldMatch | undefined {
  // Units and hints, as in `Latitude (WGS84)`, are not part of the key.
  const words = lowerCase(key.replace(/[([][^()[\]]*[)\]]/g, ''));
  const exactMatch = EXACT_MATCHES.get(words.replace(/ /g, ''));
  if (exactMatch) {
    return exactMatch;
  }
  const index = PARTIAL_PATTERNS.findIndex(([, pattern]) =>
    pattern.test(words),
  );
  const kind = PARTIAL_PATTERNS[index]?.[0];
  return kind && {kind, rank: EXACT_MATCHES.size + index};
}

/** Create one for each file: it caches the keys, which every record repeats. */
export function createFieldReader(): (properties: Properties) => Fields {
  const matchCachedField = memoize(matchField);
  return properties => {
    const entries: {match: FieldMatch; text: string}[] = [];
    for (const [key, value] of properties) {
      const match = matchCachedField(key);
      const text = removeInvalidCharacters(value).trim();
      if (match && text) {
        entries.push({match, text});
      }
    }
    entries.sort((first, second) => first.match.rank - second.match.rank);

    const fields: Fields = {};
    for (const {match, text} of entries) {
      (fields[match.kind] ??= []).push(text);
    }
    return fields;
  };
}
