import range from 'lodash/range';

import {getTextSeed} from '@/theme/getTextSeed';
import type {ScreenPoint} from '@/types/mapView';

export const COVER_WIDTH = 360;
export const COVER_HEIGHT = 116;

const MAX_PIN_COUNT = 4;
const PIN_SPACING = 72;
const BLOCK_PITCH = 36;
const STREET_WIDTH = 6;
const MAX_ROTATION_DEGREES = 24;

/** A value from 0 to 1 that looks random but depends only on its arguments. */
function getNoise(seed: number, index: number): number {
  return Math.abs(Math.sin(seed + index * 12.9) * 437.5) % 1;
}

/** Overfills the cover, so that no corner is bare once it is rotated. */
function buildBlocks(seed: number) {
  return range(-2, 6).flatMap(row =>
    range(-2, 11, 2).flatMap(column => {
      const noise = getNoise(seed, row * 20 + column);
      const spans = noise < 0.5 ? [2] : [1, 1];
      return spans.map((span, index) => ({
        x: (column + index) * BLOCK_PITCH,
        y: row * BLOCK_PITCH,
        width: span * BLOCK_PITCH - STREET_WIDTH,
        height: BLOCK_PITCH - STREET_WIDTH,
        opacity: 0.07 + 0.13 * getNoise(noise, index),
      }));
    }),
  );
}

/** A zigzag that is centered horizontally. */
function buildPins(seed: number, pinCount: number): ScreenPoint[] {
  return range(pinCount).map(index => {
    const direction = (seed + index) % 2 === 0 ? 1 : -1;
    return {
      x: COVER_WIDTH / 2 + (index - (pinCount - 1) / 2) * PIN_SPACING,
      y: COVER_HEIGHT / 2 + direction * (6 + 20 * getNoise(seed, index)),
    };
  });
}

/** An imaginary street plan with a trail of pins. A title always gives the same one. */
export function buildCoverLayout(title: string, placeCount: number) {
  const seed = getTextSeed(title);
  return {
    rotationDegrees: (getNoise(seed, -1) * 2 - 1) * MAX_ROTATION_DEGREES,
    blocks: buildBlocks(seed),
    pins: buildPins(seed, Math.min(placeCount, MAX_PIN_COUNT)),
  };
}
