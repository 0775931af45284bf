import type {PackArchive} from '@/api/events';
import type {FileSystem} from '@/types/services';

import {isDiskFull} from './diskSpace';
import {PackError, throwIfAborted} from './PackError';

/** The most that a lost connection can cost. */
const CHUNK_BYTES = 256 * 1024;
// File contents cross the native bridge as base64, which is slow to code in JavaScript.
const COPY_BLOCK_BYTES = 32 * 1024;
const PARTIAL_CONTENT_STATUS = 206;

interface DownloadOptions {
  fileSystem: FileSystem;
  archive: PackArchive;
  archivePath: string;
  signal: AbortSignal;
  onProgress: (bytesDone: number) => void;
}

async function downloadChunk(
  {fileSystem, archive, signal}: DownloadOptions,
  chunkPath: string,
  offset: number,
  length: number,
): Promise<void> {
  const range = `bytes=${offset}-${offset + length - 1}`;
  const {statusCode} = await fileSystem
    .download({
      url: archive.url,
      headers: {Range: range},
      targetPath: chunkPath,
      signal,
    })
    .catch(async error => {
      const isFull = await isDiskFull(fileSystem, error);
      throw new PackError(isFull ? 'diskFull' : 'noConnection', String(error));
    });
  if (statusCode !== PARTIAL_CONTENT_STATUS) {
    throw new PackError('serverError', `${range} got status ${statusCode}.`);
  }
  const receivedBytes = await fileSystem.getSize(chunkPath);
  if (receivedBytes !== length) {
    throw new PackError('noConnection', `${range} got ${receivedBytes} bytes.`);
  }
}

async function appendChunk(
  {fileSystem, archivePath}: DownloadOptions,
  chunkPath: string,
  length: number,
): Promise<void> {
  for (let offset = 0; offset < length; offset += COPY_BLOCK_BYTES) {
    const blockLength = Math.min(COPY_BLOCK_BYTES, length - offset);
    const block = await fileSystem.readBytes(chunkPath, offset, blockLength);
    await fileSystem.appendBytes(archivePath, block);
  }
}

/**
 * Completes the file at `archivePath`, continuing from its current size.
 * The phone's downloader cannot resume, so each chunk is its own Range request.
 */
export async function downloadArchive(options: DownloadOptions): Promise<void> {
  const {fileSystem, archive, archivePath, signal, onProgress} = options;
  const chunkPath = `${archivePath}.chunk`;
  let bytesDone = (await fileSystem.getSize(archivePath)) ?? 0;
  while (bytesDone < archive.sizeBytes) {
    throwIfAborted(signal);
    const length = Math.min(CHUNK_BYTES, archive.sizeBytes - bytesDone);
    await downloadChunk(options, chunkPath, bytesDone, length);
    await appendChunk(options, chunkPath, length);
    bytesDone += length;
    onProgress(bytesDone);
  }
  await fileSystem.remove(chunkPath);
}
