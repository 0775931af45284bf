import {strToU8} from 'fflate';

import type {SharedFile} from '@/types/services';

import {createFileStem} from './fileNames';
import {formatCsv} from './writers/csv';
import type {ExportedPlace} from './writers/ExportedPlace';
import {formatGeoJson} from './writers/geoJson';
import {formatGpx, formatKml} from './writers/xml';

/** Each is also its file extension. */
export const EXPORT_FORMATS = ['gpx', 'kml', 'geojson', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const WRITERS = {
  gpx: {mimeType: 'application/gpx+xml', formatFile: formatGpx},
  kml: {
    mimeType: 'application/vnd.google-earth.kml+xml',
    formatFile: formatKml,
  },
  geojson: {mimeType: 'application/geo+json', formatFile: formatGeoJson},
  csv: {mimeType: 'text/csv', formatFile: formatCsv},
};

export function exportPlaces(
  format: ExportFormat,
  title: string,
  places: readonly ExportedPlace[],
): SharedFile {
  const {mimeType, formatFile} = WRITERS[format];
  return {
    fileName: `${createFileStem(title)}.${format}`,
    mimeType,
    bytes: strToU8(formatFile(places, title)),
  };
}
