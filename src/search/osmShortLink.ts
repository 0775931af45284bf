import type {LatLon} from '@/types/geo';

const ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_~';

/** Decodes the CODE of `osm.org/go/CODE`: base-64 digits of interleaved longitude and latitude bits. */
export function decodeOsmShortCode(code: string): LatLon {
  const bits = Array.from(code, digit =>
    ALPHABET.indexOf(digit).toString(2).padStart(6, '0'),
  ).join('');
  let x = 0;
  let y = 0;
  for (let index = 0; index < bits.length; index += 2) {
    x = x * 2 + Number(bits[index]);
    y = y * 2 + Number(bits[index + 1]);
  }
  const cellCount = 2 ** (bits.length / 2);
  return {lat: (y / cellCount) * 180 - 90, lon: (x / cellCount) * 360 - 180};
}
