import {Element} from '@xmldom/xmldom';

import type {LatLon} from '@/types/geo';

import type {Properties} from '../fields';
import {parseLatLon} from '../positions';
import {createFileContent, type FileContent} from './FileContent';

// Not togeojson's gpx(): it drops a waypoint that has no position, and reads lat="51,5" as 51.

function getChildren(parent: Element, localName?: string): Element[] {
  const children: Element[] = [];
  for (let node = parent.firstChild; node; node = node.nextSibling) {
    if (
      node instanceof Element &&
      (!localName || node.localName === localName)
    ) {
      children.push(node);
    }
  }
  return children;
}

function readWaypoint(waypoint: Element): Properties {
  const properties: Properties = [
    ['lat', waypoint.getAttribute('lat') ?? ''],
    ['lon', waypoint.getAttribute('lon') ?? ''],
  ];
  for (const child of getChildren(waypoint)) {
    if (child.localName === 'extensions') {
      for (const {tagName, textContent} of getChildren(child)) {
        properties.push([tagName, textContent ?? '']);
      }
    } else {
      properties.push([child.localName ?? '', child.textContent ?? '']);
    }
  }
  return properties;
}

function readSegment(parent: Element, pointName: string): LatLon[] {
  return getChildren(parent, pointName).map(point =>
    parseLatLon(
      point.getAttribute('lat') ?? '',
      point.getAttribute('lon') ?? '',
    ),
  );
}

export function readGpx(root: Element): FileContent {
  const records = getChildren(root, 'wpt').map(waypoint => ({
    properties: readWaypoint(waypoint),
  }));
  const routes = getChildren(root, 'rte').map(route => [
    readSegment(route, 'rtept'),
  ]);
  const tracks = getChildren(root, 'trk').map(track =>
    getChildren(track, 'trkseg').map(segment => readSegment(segment, 'trkpt')),
  );
  return {...createFileContent(), records, tracks: [...routes, ...tracks]};
}
