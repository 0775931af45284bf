import {strToU8} from 'fflate';

import {parsePlaceFile} from '@/placeFiles';

export function parseText(fileName: string, text: string) {
  return parsePlaceFile(fileName, strToU8(text));
}

/** The error that parsing throws, or undefined when it succeeds. */
export function getParseError(
  fileName: string,
  content: string | Uint8Array,
): unknown {
  try {
    parsePlaceFile(
      fileName,
      typeof content === 'string' ? strToU8(content) : content,
    );
    return undefined;
  } catch (error) {
    return error;
  }
}

/** A CSV of `rowCount` places in central Helsinki, each on its own square. */
export function buildStallsCsv(rowCount: number): string {
  const rows = Array.from({length: rowCount}, (_, index) => {
    const lat = 60.165 + Math.floor(index / 50) * 0.0002;
    const lon = 24.935 + (index % 50) * 0.0004;
    return `Stall ${index + 1},${lat.toFixed(5)},${lon.toFixed(5)}`;
  });
  return ['name,lat,lon', ...rows].join('\n');
}
