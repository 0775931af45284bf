import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';

import type {MapColour, PlaceMap} from '@/api/types';
import {MAP_COLORS} from '@/theme/tokens';

export const MAP_COLOR_NAMES = Object.keys(MAP_COLORS) as MapColour[];

// Consecutive entries differ widely in hue, so the first maps are easy to tell apart.
const SUGGESTION_ORDER: MapColour[] = [
  'blue',
  'orange',
  'green',
  'violet',
  'pink',
  'teal',
  'amber',
  'red',
  'lime',
  'slate',
];

export function getLeastUsedColor(maps: PlaceMap[]): MapColour {
  const useCounts = countBy(maps, map => map.colour);
  return minBy(SUGGESTION_ORDER, color => useCounts[color] ?? 0) ?? 'blue';
}
