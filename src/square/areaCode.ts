import type {Square} from '@/types/geo';

import {getBandIndex, ZONE_COUNTS, ZONE_SIZE} from './grid';

const AREA_CODE_ALPHABET = 'AEGJLMQRTUXYZ';

/** The 120 km cell that an area code names. A short address is unique within it. */
export interface Zone {
  bandIndex: number;
  zoneIndex: number;
}

const RADIX = AREA_CODE_ALPHABET.length;
const BAND_LABELS = ZONE_COUNTS.map(
  (_, bandIndex) =>
    AREA_CODE_ALPHABET.charAt(Math.floor(bandIndex / RADIX)) +
    AREA_CODE_ALPHABET.charAt(bandIndex % RADIX),
);
const ZONE_LABELS = Array.from(
  {length: Math.max(...ZONE_COUNTS)},
  (_, zoneIndex) => String(zoneIndex).padStart(3, '0'),
);
const BAND_INDEXES = new Map(BAND_LABELS.map((label, index) => [label, index]));
const ZONE_INDEXES = new Map(ZONE_LABELS.map((label, index) => [label, index]));

export function getZone({row, column}: Square): Zone {
  return {
    bandIndex: getBandIndex(row),
    zoneIndex: Math.floor(column / ZONE_SIZE),
  };
}

export function formatAreaCode({bandIndex, zoneIndex}: Zone): string {
  return BAND_LABELS[bandIndex]! + ZONE_LABELS[zoneIndex]!;
}

/** Returns null unless `areaCode` is upper case and its band and zone are in range. */
export function parseAreaCode(areaCode: string): Zone | null {
  const bandIndex = BAND_INDEXES.get(areaCode.slice(0, 2));
  const zoneIndex = ZONE_INDEXES.get(areaCode.slice(2));
  if (bandIndex === undefined || zoneIndex === undefined) {
    return null;
  }
  return zoneIndex < ZONE_COUNTS[bandIndex]! ? {bandIndex, zoneIndex} : null;
}
