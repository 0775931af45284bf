import type {UnzipFileInfo} from 'fflate';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import {MAX_FILE_BYTES} from '../fileSize';
import {PlaceFileError} from '../PlaceFileError';
import type {FileContent} from './FileContent';
import {hasPlaceFileExtension, readTextFile} from './textFile';
import {extractEntries, listEntries} from './unzip';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export function isArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function checkUnzippedSize(entries: UnzipFileInfo[]): void {
  const sizeBytes = sumBy(entries, 'originalSize');
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new PlaceFileError(
      'archiveTooLarge',
      `Unzipped size of ${sizeBytes} bytes exceeds the 10 MB limit`,
    );
  }
}

function isPlaceEntry({name}: UnzipFileInfo): boolean {
  return hasPlaceFileExtension(name) && !name.startsWith('__MACOSX/');
}

/** Reads every place file in a KMZ or another zip, such as Google Takeout's. */
export function readArchive(archive: Uint8Array): FileContent {
  const entries = listEntries(archive);
  checkUnzippedSize(entries);
  const files = extractEntries(archive, entries.filter(isPlaceEntry));

  const contents: FileContent[] = [];
  const failures: {path: string; error: unknown}[] = [];
  for (const {path, bytes} of files) {
    try {
      contents.push(readTextFile(path, bytes));
    } catch (error) {
      failures.push({path, error});
    }
  }
  if (contents.length === 0 && failures[0]) {
    throw failures[0].error;
  }
  return {
    records: contents.flatMap(content => content.records),
    tracks: contents.flatMap(content => content.tracks),
    shapeCount: sumBy(contents, 'shapeCount'),
    networkLinkCount: sumBy(contents, 'networkLinkCount'),
    ignoredColumns: uniq(contents.flatMap(content => content.ignoredColumns)),
    skippedFileNames: failures.map(({path}) => path.replace(/^.*\//, '')),
  };
}
