import range from 'lodash/range';
import {memo, useId} from 'react';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {getTextSeed} from '@/theme/getTextSeed';
import {MAP_COLORS, ON_MAP_COLOR, THEME_COLORS} from '@/theme/tokens';

const COLUMN_COUNT = 20;
const ROW_COUNT = 7;
const CELL_PITCH = 18;
const CELL_SIZE = 14;
const CELL_MARGIN = (CELL_PITCH - CELL_SIZE) / 2;
const WIDTH = COLUMN_COUNT * CELL_PITCH;
const HEIGHT = ROW_COUNT * CELL_PITCH;
const SELECTED_COLUMN = 11;

const GRADIENTS = [
  [MAP_COLORS.violet, MAP_COLORS.pink],
  [MAP_COLORS.blue, MAP_COLORS.violet],
  [MAP_COLORS.green, MAP_COLORS.blue],
  [MAP_COLORS.pink, MAP_COLORS.orange],
  [MAP_COLORS.teal, MAP_COLORS.lime],
];

/** From 1 to 5 cells, in an uneven wave like a level meter's. */
function getBarHeight(column: number, seed: number): number {
  const wave =
    Math.sin(seed + column * 0.55) + Math.sin(seed * 2 + column * 1.4);
  return Math.round(3 + wave);
}

/** Bars of grid squares on a gradient, both of which depend only on `eventId`. */
export const CoverArtwork = memo(({eventId}: {eventId: string}) => {
  const seed = getTextSeed(eventId);
  const gradientId = useId();
  const [startColor, endColor] = GRADIENTS[seed % GRADIENTS.length] ?? [];

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMax slice">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={startColor} />
          <Stop offset="1" stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
      {range(COLUMN_COUNT).flatMap(column => {
        const barHeight = getBarHeight(column, seed);
        return range(1, barHeight + 1).map(level => {
          const isSelected = column === SELECTED_COLUMN && level === barHeight;
          return (
            <Rect
              key={`${column}:${level}`}
              x={column * CELL_PITCH + CELL_MARGIN}
              y={HEIGHT - level * CELL_PITCH}
              width={CELL_SIZE}
              height={CELL_SIZE}
              rx={4}
              fill={isSelected ? THEME_COLORS.light.selection : ON_MAP_COLOR}
              opacity={isSelected ? 1 : 0.08 + level * 0.07}
            />
          );
        });
      })}
    </Svg>
  );
});
