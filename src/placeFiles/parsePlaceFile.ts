import type {PickedFile} from '@/types/services';

import {convertRecords} from './convertRecords';
import {getExtension} from './fileNames';
import {checkFileSize} from './fileSize';
import {PlaceFileError} from './PlaceFileError';
import {isArchive, readArchive} from './readers/archive';
import {getValidLines} from './readers/FileContent';
import {readTextFile} from './readers/textFile';
import type {ParsedPlaceFile} from './types';

const SPREADSHEET_EXTENSIONS = ['xlsx', 'xlsm', 'xls', 'ods', 'numbers'];

/** Reads a GPX, KML, KMZ, GeoJSON, CSV or zip file. Throws a PlaceFileError that names the cause. */
export function parsePlaceFile(
  fileName: string,
  bytes: Uint8Array,
): ParsedPlaceFile {
  checkFileSize(bytes.length);
  if (SPREADSHEET_EXTENSIONS.includes(getExtension(fileName))) {
    throw new PlaceFileError(
      'spreadsheetFormat',
      `${fileName} is a spreadsheet workbook, expected CSV`,
    );
  }
  const content = isArchive(bytes)
    ? readArchive(bytes)
    : readTextFile(fileName, bytes);

  const {records, tracks, ...counts} = content;
  if (records.length + tracks.length + counts.shapeCount === 0) {
    throw counts.networkLinkCount > 0
      ? new PlaceFileError(
          'networkLinkOnly',
          `${fileName} contains only a NetworkLink`,
        )
      : new PlaceFileError('noPlaces', `${fileName} contains no places`);
  }
  return {
    ...convertRecords(records),
    ...counts,
    lines: getValidLines(content),
    trackCount: tracks.length,
  };
}

/** Refuses an oversized file before reading any of it. */
export async function readPickedFile(
  file: PickedFile,
): Promise<ParsedPlaceFile> {
  checkFileSize(file.sizeBytes);
  return parsePlaceFile(file.fileName, await file.readBytes());
}
