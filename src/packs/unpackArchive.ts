import {Unzip, UnzipInflate, type UnzipFile} from 'fflate';
import sumBy from 'lodash/sumBy';

import type {FileSystem} from '@/types/services';

import {PackError, throwIfAborted} from './PackError';

// One block and its output are all that is held in memory.
const BLOCK_BYTES = 16 * 1024;
// The clock is read after each slice, which Hermes inflates in a few milliseconds.
const SLICE_BYTES = 4 * 1024;
const TIME_SLICE_MS = 8;

// Excludes "", "." and "..", so an entry cannot leave the output directory.
const SAFE_PATH_SEGMENT = /^[\w@-][\w@. -]*$/;

interface UnpackOptions {
  fileSystem: Pick<FileSystem, 'readBytes' | 'appendBytes' | 'makeDirectory'>;
  archivePath: string;
  archiveBytes: number;
  /** Must be empty or absent. */
  outputDirectory: string;
  signal: Pick<AbortSignal, 'aborted'>;
  onProgress: (fraction: number) => void;
}

function concatBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(parts, part => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Decodes a zip archive from consecutive blocks of its bytes. */
class ZipDecoder {
  private readonly unzip = new Unzip(entry => this.openEntry(entry));
  private readonly entryPaths = new Set<string>();
  private output = new Map<string, Uint8Array[]>();

  constructor() {
    this.unzip.register(UnzipInflate);
  }

  /** Returns the bytes that `block` adds to each entry, by entry path. */
  async decodeBlock(block: Uint8Array, isLastBlock: boolean) {
    this.output = new Map();
    let sliceStartMs = Date.now();
    for (let start = 0; start < block.length; start += SLICE_BYTES) {
      const end = start + SLICE_BYTES;
      this.push(block.subarray(start, end), isLastBlock && end >= block.length);
      if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
        await new Promise<void>(resolve => setTimeout(resolve, 0));
        sliceStartMs = Date.now();
      }
    }
    return this.output;
  }

  private push(bytes: Uint8Array, isFinal: boolean): void {
    try {
      this.unzip.push(bytes, isFinal);
    } catch (error) {
      throw new PackError('corrupt', String(error));
    }
  }

  private openEntry(entry: UnzipFile): void {
    const path = entry.name;
    const isSafe = path.split('/').every(part => SAFE_PATH_SEGMENT.test(part));
    if (!isSafe || this.entryPaths.has(path)) {
      throw new Error(`Entry path "${path}" is unsafe or repeated.`);
    }
    this.entryPaths.add(path);
    entry.ondata = (error, bytes) => {
      if (error) {
        throw error;
      }
      this.output.set(path, [...(this.output.get(path) ?? []), bytes]);
    };
    entry.start();
  }
}

/** Resolves to the total size of the files that it wrote. */
export async function unpackArchive({
  fileSystem,
  archivePath,
  archiveBytes,
  outputDirectory,
  signal,
  onProgress,
}: UnpackOptions): Promise<number> {
  const decoder = new ZipDecoder();
  const directories = new Set<string>();
  let writtenBytes = 0;

  async function appendToFile(path: string, bytes: Uint8Array) {
    const directory = path.slice(0, path.lastIndexOf('/'));
    if (!directories.has(directory)) {
      directories.add(directory);
      await fileSystem.makeDirectory(directory);
    }
    await fileSystem.appendBytes(path, bytes);
    writtenBytes += bytes.length;
  }

  for (let start = 0; start < archiveBytes; start += BLOCK_BYTES) {
    throwIfAborted(signal);
    const end = Math.min(start + BLOCK_BYTES, archiveBytes);
    const block = await fileSystem.readBytes(archivePath, start, end - start);
    const output = await decoder.decodeBlock(block, end === archiveBytes);
    for (const [entryPath, parts] of output) {
      await appendToFile(`${outputDirectory}/${entryPath}`, concatBytes(parts));
    }
    onProgress(end / archiveBytes);
  }
  return writtenBytes;
}
