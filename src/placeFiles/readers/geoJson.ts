import type {LatLon} from '@/types/geo';

import type {Properties} from '../fields';
import {PlaceFileError} from '../PlaceFileError';
import {parseLatLon} from '../positions';
import {createFileContent, type FileContent} from './FileContent';

/** Google's older export has `Location` > `Geo Coordinates` > `Latitude`. */
const MAX_PROPERTY_DEPTH = 3;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function getItems(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

/** Nested values come last, because Google puts the name in `location.name`. */
function flattenProperties(object: unknown, depth = 1): Properties {
  if (!isObject(object) || depth > MAX_PROPERTY_DEPTH) {
    return [];
  }
  const properties: Properties = [];
  for (const [key, value] of Object.entries(object)) {
    if (typeof value === 'string' || typeof value === 'number') {
      properties.push([key, String(value)]);
    }
  }
  return properties.concat(
    Object.values(object)
      .filter(isObject)
      .flatMap(child => flattenProperties(child, depth + 1)),
  );
}

function readPosition(coordinates: unknown): LatLon {
  const [lon, lat] = getItems(coordinates);
  return typeof lat === 'number' && typeof lon === 'number'
    ? {lat, lon}
    : parseLatLon(String(lat), String(lon));
}

function readPositions(coordinates: unknown): LatLon[] {
  return getItems(coordinates).map(readPosition);
}

/** Adds a GeoJSON `geometry` to `content`. A missing or unknown one gives a record without a position. */
export function addFeature(
  content: FileContent,
  geometry: unknown,
  properties: Properties,
): void {
  const {type, coordinates, geometries} = isObject(geometry) ? geometry : {};
  const items = getItems(coordinates ?? geometries);
  switch (items.length > 0 && String(type).toLowerCase()) {
    case 'point':
      content.records.push({properties, position: readPosition(items)});
      break;
    case 'multipoint':
      for (const position of readPositions(items)) {
        content.records.push({properties, position});
      }
      break;
    case 'linestring':
      content.tracks.push([readPositions(items)]);
      break;
    case 'multilinestring':
      content.tracks.push(items.map(readPositions));
      break;
    case 'polygon':
    case 'multipolygon':
      content.shapeCount++;
      break;
    case 'geometrycollection':
      items.forEach(item => addFeature(content, item, properties));
      break;
    default:
      content.records.push({properties});
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new PlaceFileError('invalidJson', `Invalid JSON: ${error}`);
  }
}

/** Reads a FeatureCollection, a feature, a geometry, or an array of features or plain objects. */
export function readGeoJson(text: string): FileContent {
  const root = parseJson(text);
  const isSingleItem = isObject(root) && (root.geometry || root.coordinates);
  const items = isSingleItem ? [root] : isObject(root) ? root.features : root;
  if (!Array.isArray(items)) {
    throw new PlaceFileError(
      'unsupportedFormat',
      'JSON root is neither GeoJSON nor an array',
    );
  }
  const content = createFileContent();
  for (const item of items.filter(isObject)) {
    const isFeature = 'geometry' in item || 'properties' in item;
    const isGeometry = typeof item.type === 'string' && 'coordinates' in item;
    addFeature(
      content,
      isFeature ? item.geometry : item,
      flattenProperties(isFeature || isGeometry ? item.properties : item),
    );
  }
  return content;
}
