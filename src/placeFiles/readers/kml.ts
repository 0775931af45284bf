import {type Folder, kmlWithFolders} from '@tmcw/togeojson';
import type {Document} from '@xmldom/xmldom';
import type {GeoJsonProperties} from 'geojson';

import {decodeDescription} from '../kmlDescription';
import {createFileContent, type FileContent} from './FileContent';
import {addFeature, flattenProperties} from './geoJson';

function readDescription(properties: GeoJsonProperties): string {
  // togeojson wraps a CDATA description as {'@type': 'html', value}.
  const html = String(
    properties?.description?.value ?? properties?.description ?? '',
  );
  return properties?.square_address ? decodeDescription(html) : html;
}

function addChildren(
  content: FileContent,
  children: Folder['children'],
  folderName?: unknown,
): void {
  for (const child of children) {
    if (child.type === 'folder') {
      addChildren(content, child.children, child.meta.name);
    } else if (child.properties?.['@geometry-type'] === 'networklink') {
      // A relative link names another entry of the same KMZ, which is read anyway.
      const isRemote = String(child.properties.href).includes('://');
      content.networkLinkCount += isRemote ? 1 : 0;
    } else {
      const properties = flattenProperties({
        ...child.properties,
        description: readDescription(child.properties),
        folder: folderName,
      });
      addFeature(content, child.geometry, properties);
    }
  }
}

export function readKml(document: Document): FileContent {
  const content = createFileContent();
  addChildren(content, kmlWithFolders(document).children);
  return content;
}
