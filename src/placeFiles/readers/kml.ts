import type {LatLon} from '@/types/geo';

import type {Properties} from '../fields';
import {decodeDescription} from '../kmlDescription';
import {parseLatLon} from '../positions';
import {createFileContent, type FileContent} from './FileContent';
import {getChildren, getChildText, type XmlElement} from './xmlTree';

const GEOMETRY_NAMES = [
  'Point',
  'LineString',
  'Track',
  'LinearRing',
  'Polygon',
  'Model',
];

function findDescendants(parent: XmlElement, names: string[]): XmlElement[] {
  return parent.children.flatMap(child =>
    names.includes(child.name) ? child : findDescendants(child, names),
  );
}

/** Reads `lon,lat[,altitude]`, or the same with spaces, which a track uses. */
function parsePosition(text: string): LatLon {
  const [lon = '', lat = ''] = text.trim().split(/[\s,]+/);
  return parseLatLon(lat, lon);
}

function parsePositions(text: string): LatLon[] {
  const tuples = text.trim().replace(/,\s+/g, ',').split(/\s+/);
  return tuples.map(parsePosition);
}

function readProperties(placemark: XmlElement, folderName: string): Properties {
  const data: Properties = findDescendants(placemark, [
    'Data',
    'SimpleData',
  ]).map(element => [
    element.attributes.name ?? '',
    element.name === 'Data' ? getChildText(element, 'value') : element.text,
  ]);
  const description = getChildText(placemark, 'description');
  const isOwnExport = data.some(([key]) => key === 'square_address');
  return [
    ['name', getChildText(placemark, 'name')],
    ['description', isOwnExport ? decodeDescription(description) : description],
    ['address', getChildText(placemark, 'address')],
    ['folder', folderName],
    ...data,
  ];
}

function addPlacemark(
  content: FileContent,
  placemark: XmlElement,
  folderName: string,
): void {
  const properties = readProperties(placemark, folderName);
  const geometries = findDescendants(placemark, GEOMETRY_NAMES);
  if (geometries.length === 0) {
    content.records.push({properties});
  }
  for (const geometry of geometries) {
    const coordinates = getChildText(geometry, 'coordinates');
    switch (geometry.name) {
      case 'Point':
        content.records.push({
          properties,
          position: parsePosition(coordinates),
        });
        break;
      case 'LineString':
        content.tracks.push([parsePositions(coordinates)]);
        break;
      case 'Track':
        content.tracks.push([
          getChildren(geometry, 'coord').map(({text}) => parsePosition(text)),
        ]);
        break;
      default:
        content.shapeCount++;
    }
  }
}

function addChildren(
  content: FileContent,
  parent: XmlElement,
  folderName: string,
): void {
  for (const child of parent.children) {
    switch (child.name) {
      case 'Placemark':
      case 'PhotoOverlay':
        addPlacemark(content, child, folderName);
        break;
      case 'GroundOverlay':
        content.shapeCount++;
        break;
      case 'NetworkLink':
        // A relative link names another entry of the same KMZ, which is read anyway.
        content.networkLinkCount += child.text.includes('://') ? 1 : 0;
        break;
      case 'Folder':
        addChildren(content, child, getChildText(child, 'name'));
        break;
      default:
        addChildren(content, child, folderName);
    }
  }
}

export function readKml(document: XmlElement): FileContent {
  const content = createFileContent();
  addChildren(content, document, '');
  return content;
}
