import type {FileSystem} from '@/types/services';

import {PackError} from './PackError';
import type {OfflinePack} from './types';

// Glyphs unpack to about twice their size. Tiles are stored, so they do not grow.
const UNPACKED_SIZE_RATIO = 2;
const MIN_FREE_BYTES = 5_000_000;

/** The installed files and any partial download. */
export function getStoredBytes({installed, bytesDone}: OfflinePack): number {
  return (installed?.sizeBytes ?? 0) + bytesDone;
}

/** Throws unless the rest of the archive and its unpacked files both fit. */
export async function requireFreeSpace(
  fileSystem: FileSystem,
  sizeBytes: number,
  bytesDone: number,
): Promise<void> {
  const requiredBytes = sizeBytes - bytesDone + sizeBytes * UNPACKED_SIZE_RATIO;
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new PackError(
      'diskFull',
      `The pack needs ${requiredBytes} bytes, but ${freeBytes} are free.`,
    );
  }
}

/** Only Android names ENOSPC in a failed write, so the free space is checked too. */
export async function isDiskFull(
  fileSystem: FileSystem,
  writeError: unknown,
): Promise<boolean> {
  return (
    String(writeError).includes('ENOSPC') ||
    (await fileSystem.getFreeBytes().catch(() => Infinity)) < MIN_FREE_BYTES
  );
}
