import type {Place} from '@/api/types';

export type ExportedPlace = Pick<
  Place,
  'name' | 'note' | 'lat' | 'lon' | 'squareCode'
>;

/** Seven decimals are about 1 cm, and toFixed never writes an exponent. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(7);
}
