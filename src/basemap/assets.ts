// The names that the style shares with scripts/mapAssets, which builds the files.
import type {MAP_COLORS} from '@/theme/tokens';

import type {Palette} from './palettes';

export type MapColorName = keyof typeof MAP_COLORS;

export const MAP_FONTS = {medium: 'Inter-Medium', semibold: 'Inter-SemiBold'};

/** OpenMapTiles POI classes by palette color. Each class names a sprite. */
export const POI_CLASSES: Record<keyof Palette['poi'], string[]> = {
  food: ['restaurant', 'cafe', 'fast_food', 'bar', 'beer', 'ice_cream'],
  retail: ['shop', 'grocery', 'clothing_store'],
  culture: ['museum', 'theatre', 'cinema', 'attraction', 'lodging'],
  nature: ['park', 'garden', 'playground', 'pitch', 'stadium'],
  transit: ['railway', 'bus', 'ferry_terminal', 'parking', 'entrance'],
  health: ['hospital', 'pharmacy'],
  civic: [
    'library',
    'college',
    'school',
    'town_hall',
    'place_of_worship',
    'toilets',
  ],
};

export const FACILITY_COLORS = {
  soundSystem: 'orange',
  stage: 'violet',
  toilet: 'blue',
  firstAid: 'green',
  water: 'teal',
  exit: 'slate',
} as const satisfies Record<string, MapColorName>;

export type FacilityPinCategory = keyof typeof FACILITY_COLORS;

export type PinVariant = 'bookmark' | 'lock' | 'blank';

export const SPRITES = {
  selectionSquare: 'selection-square',
  pingSquare: 'ping-square',
  pingLabel: 'ping-label',
};

/** A marked square is drawn at least this wide, in pixels, at any zoom. */
export const MIN_MARKER_SIZE = 12;
export const MARKER_OUTLINE_WIDTH = 2.5;

/** Widens a pin's touch target to 44 pixels. */
export const PIN_HIT_SLOP = 4;

export function getPlaceSprite(
  color: MapColorName,
  variant: PinVariant,
): string {
  return `pin-${color}-${variant}`;
}

export function getFacilitySprite(category: FacilityPinCategory): string {
  return `facility-${category}`;
}
