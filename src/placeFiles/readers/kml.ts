import {type Folder, kmlWithFolders} from '@tmcw/togeojson';
import type {Document} from '@xmldom/xmldom';

import {createFileContent, type FileContent} from './FileContent';
import {addFeature, flattenProperties} from './geoJson';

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
      // togeojson wraps a CDATA description as {'@type': 'html', value}.
      const description = child.properties?.description;
      const properties = flattenProperties({
        ...child.properties,
        description: description?.value ?? description,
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
