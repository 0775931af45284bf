import type {Geometry} from 'geojson';

const WKT_TYPE =
  /^\s*(?:SRID=4326;)?(?:MULTI)?(POINT|LINESTRING|POLYGON)[ ZM]*\(/i;
const INNERMOST_LIST = /\(([^()]*)\)/g;

/** Reads Well-Known Text, which Google My Maps and QGIS write to CSV. Null for other text. */
export function parseWkt(text: string): Geometry | null {
  const type = WKT_TYPE.exec(text)?.[1]?.toUpperCase();
  if (!type) {
    return null;
  }
  const lists = Array.from(text.matchAll(INNERMOST_LIST), ([, list = '']) =>
    list.split(',').map(position => position.trim().split(/\s+/).map(Number)),
  );
  switch (type) {
    case 'POINT':
      return {type: 'MultiPoint', coordinates: lists.flat()};
    case 'LINESTRING':
      return {type: 'MultiLineString', coordinates: lists};
    default:
      return {type: 'Polygon', coordinates: lists};
  }
}
