import {isValidPosition} from '@/geo';
import type {LatLon} from '@/types/geo';

import type {Properties} from '../fields';

/** One waypoint, placemark, feature or row. */
export interface SourceRecord {
  properties: Properties;
  /** From its geometry, unchecked. */
  position?: LatLon;
}

/** What every reader returns, whatever the format. */
export interface FileContent {
  records: SourceRecord[];
  /** Each track is a list of segments. */
  tracks: LatLon[][][];
  shapeCount: number;
  networkLinkCount: number;
  ignoredColumns: string[];
  skippedFileNames: string[];
}

export function createFileContent(): FileContent {
  return {
    records: [],
    tracks: [],
    shapeCount: 0,
    networkLinkCount: 0,
    ignoredColumns: [],
    skippedFileNames: [],
  };
}

export function getValidLines({tracks}: FileContent): LatLon[][] {
  return tracks
    .flat()
    .map(segment => segment.filter(isValidPosition))
    .filter(segment => segment.length >= 2);
}
