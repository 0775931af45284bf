import type {LatLon} from '@/types/geo';

import type {Properties} from '../fields';
import {parseLatLon} from '../positions';
import {createFileContent, type FileContent} from './FileContent';
import {getChildren, type XmlElement} from './xmlTree';

function readWaypoint({attributes, children}: XmlElement): Properties {
  const properties: Properties = children
    .flatMap(child => (child.name === 'extensions' ? child.children : child))
    .map(({name, text}) => [name, text]);
  return [...Object.entries(attributes), ...properties];
}

function readSegment(parent: XmlElement, pointName: string): LatLon[] {
  return getChildren(parent, pointName).map(({attributes}) =>
    parseLatLon(attributes.lat ?? '', attributes.lon ?? ''),
  );
}

export function readGpx(document: XmlElement): FileContent {
  const content = createFileContent();
  for (const element of document.children.flatMap(root => root.children)) {
    switch (element.name) {
      case 'wpt':
        content.records.push({properties: readWaypoint(element)});
        break;
      case 'rte':
        content.tracks.push([readSegment(element, 'rtept')]);
        break;
      case 'trk':
        content.tracks.push(
          getChildren(element, 'trkseg').map(segment =>
            readSegment(segment, 'trkpt'),
          ),
        );
    }
  }
  return content;
}
