import {type UnzipFileFilter, type UnzipFileInfo, unzipSync} from 'fflate';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import {MAX_FILE_BYTES} from '../fileSize';
import {PlaceFileError} from '../PlaceFileError';
import type {FileContent} from './FileContent';
import {hasPlaceFileExtension, readTextFile} from './textFile';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export function isArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function extractEntries(bytes: Uint8Array, filter: UnzipFileFilter) {
  try {
    return Object.entries(unzipSync(bytes, {filter}));
  } catch (error) {
    throw new PlaceFileError('invalidArchive', `Invalid zip archive: ${error}`);
  }
}

/** Reads only the directory. fflate never inflates an entry beyond the size listed there. */
function checkUnzippedSize(bytes: Uint8Array): void {
  let sizeBytes = 0;
  extractEntries(bytes, ({size, originalSize}) => {
    sizeBytes += Math.max(size, originalSize);
    return false;
  });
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
export function readArchive(bytes: Uint8Array): FileContent {
  checkUnzippedSize(bytes);
  const contents: FileContent[] = [];
  const failures: {path: string; error: unknown}[] = [];
  for (const [path, entryBytes] of extractEntries(bytes, isPlaceEntry)) {
    try {
      contents.push(readTextFile(path, entryBytes));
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
