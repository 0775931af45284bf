import differenceBy from 'lodash/differenceBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import {v4 as createUuid} from 'uuid';

import {
  type DrawnPath,
  MAX_FACILITY_COUNT,
  MAX_PATH_COUNT,
  MAX_PATH_POINT_COUNT,
} from '@/api/curator';
import type {Facility, FacilityCategory} from '@/api/events';
import type {ImportedPlace, ParsedPlaceFile} from '@/placeFiles';
import {getSquareAt} from '@/square';
import type {LatLon} from '@/types/geo';

import {guessCategory} from './guessCategory';

// At about 55 bytes a point, a batch stays well under MAX_REQUEST_BYTES.
const MAX_BATCH_POINT_COUNT = 10_000;

export interface EventContents {
  facilities: Facility[];
  paths: DrawnPath[];
}

export interface ImportRow extends Omit<Facility, 'category'> {
  /** A row without a category is not imported. */
  category: FacilityCategory | null;
}

/** The ids are fixed here, so that a retried import adds nothing twice. */
export interface EventImportPlan {
  file: ParsedPlaceFile;
  rows: ImportRow[];
  /** One for each of `file.unresolved`, in case the curator finds it. */
  unresolvedIds: string[];
  paths: DrawnPath[];
  /** The points and lines that the event already has. */
  duplicateCount: number;
}

function getFacilityKey(facility: LatLon & {name: string}): string {
  const {row, column} = getSquareAt(facility);
  return `${row} ${column} ${facility.name}`;
}

function getLineKey(points: LatLon[]): string {
  return points.map(({lat, lon}) => `${lat},${lon}`).join(' ');
}

/** Consecutive parts share a point, so the server joins them again. */
function splitLine(points: LatLon[]): LatLon[][] {
  return range(0, points.length - 1, MAX_PATH_POINT_COUNT - 1).map(start =>
    points.slice(start, start + MAX_PATH_POINT_COUNT),
  );
}

export function createRow(
  id: string,
  {name, category, lat, lon}: ImportedPlace,
): ImportRow {
  return {id, name, category: guessCategory(name, category), lat, lon};
}

export function buildImportPlan(
  file: ParsedPlaceFile,
  currentContents: EventContents,
): EventImportPlan {
  const lines = file.lines.flatMap(splitLine);
  const newPlaces = differenceBy(
    file.places,
    currentContents.facilities,
    getFacilityKey,
  );
  const newLines = differenceBy(
    lines,
    currentContents.paths.map(path => path.points),
    getLineKey,
  );
  const rows = newPlaces.map(place => createRow(createUuid(), place));
  return {
    file,
    rows: sortBy(rows, row => row.category !== null),
    unresolvedIds: file.unresolved.map(() => createUuid()),
    paths: newLines.map(points => ({id: createUuid(), points})),
    duplicateCount:
      file.places.length - newPlaces.length + lines.length - newLines.length,
  };
}

export function hasCategory(row: ImportRow): row is Facility {
  return row.category !== null;
}

/** Counts by id, because a failed import may have stored part of `newContents`. */
export function findExceededLimit(
  currentContents: EventContents,
  newContents: EventContents,
) {
  const facilities = unionBy(
    currentContents.facilities,
    newContents.facilities,
    'id',
  );
  const paths = unionBy(currentContents.paths, newContents.paths, 'id');
  const limits = [
    {
      name: 'facilities',
      totalCount: facilities.length,
      maxCount: MAX_FACILITY_COUNT,
    },
    {name: 'paths', totalCount: paths.length, maxCount: MAX_PATH_COUNT},
  ] as const;
  return limits.find(limit => limit.totalCount > limit.maxCount);
}

export function batchPaths(paths: DrawnPath[]): DrawnPath[][] {
  const batches: DrawnPath[][] = [];
  let pointCount = 0;
  for (const path of paths) {
    const batch = batches.at(-1);
    pointCount += path.points.length;
    if (batch && pointCount <= MAX_BATCH_POINT_COUNT) {
      batch.push(path);
    } else {
      batches.push([path]);
      pointCount = path.points.length;
    }
  }
  return batches;
}
