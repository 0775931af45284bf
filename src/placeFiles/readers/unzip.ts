import {Unzip, type UnzipFileInfo, UnzipInflate, unzipSync} from 'fflate';

import {PlaceFileError} from '../PlaceFileError';

/** Deflate expands at most 1,032 times, so one chunk yields at most about 4 MB. */
const CHUNK_BYTES = 4096;

function createArchiveError(cause: unknown): PlaceFileError {
  return new PlaceFileError('invalidArchive', `Invalid zip archive: ${cause}`);
}

/** Reads the central directory without inflating anything. */
export function listEntries(archive: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  try {
    unzipSync(archive, {
      filter(entry) {
        entries.push(entry);
        return false;
      },
    });
  } catch (error) {
    throw createArchiveError(error);
  }
  return entries;
}

/** Requires each entry to have its listed size. unzipSync would silently truncate a longer one. */
export function extractEntries(archive: Uint8Array, entries: UnzipFileInfo[]) {
  const files = entries.map(({name, originalSize}) => ({
    path: name,
    bytes: new Uint8Array(originalSize),
    writtenBytes: 0,
  }));
  const filesByPath = new Map(files.map(file => [file.path, file]));

  const unzip = new Unzip(stream => {
    const file = filesByPath.get(stream.name);
    if (file) {
      stream.ondata = (error, chunk) => {
        if (error) {
          throw error;
        }
        // Throws a RangeError beyond the listed size.
        file.bytes.set(chunk, file.writtenBytes);
        file.writtenBytes += chunk.length;
      };
      stream.start();
    }
  });
  unzip.register(UnzipInflate);
  try {
    for (let start = 0; start < archive.length; start += CHUNK_BYTES) {
      const end = start + CHUNK_BYTES;
      unzip.push(archive.subarray(start, end), end >= archive.length);
    }
  } catch (error) {
    throw createArchiveError(error);
  }

  const incompleteFile = files.find(
    file => file.writtenBytes < file.bytes.length,
  );
  if (incompleteFile) {
    throw createArchiveError(`${incompleteFile.path} is shorter than listed`);
  }
  return files;
}
