import {PlaceFileError} from './PlaceFileError';

export const MAX_FILE_BYTES = 10_000_000;

/** Throws `fileTooLarge`. Call it before reading a picked file into memory. */
export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new PlaceFileError(
      'fileTooLarge',
      `File size of ${sizeBytes} bytes exceeds the 10 MB limit`,
    );
  }
}
