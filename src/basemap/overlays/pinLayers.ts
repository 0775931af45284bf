import type {
  ExpressionSpecification,
  FilterSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import {type ColorScheme, ON_MAP_COLOR, THEME_COLORS} from '@/theme/tokens';
import type {OverlayLayer} from '@/types/mapView';

import {MAP_FONTS} from '../assets';
import {PALETTES} from '../palettes';

// The sprites have the size of a selected pin.
const UNSELECTED_SCALE = 0.76;

/** The GeoJSON properties that the pin layers read. */
export type PinProperties = {
  id: string;
  name: string;
  sprite: string;
  /** The text inside the pin. */
  badge: string;
};

export function matchId(
  id: string | null | undefined,
): ExpressionSpecification {
  return ['==', ['get', 'id'], id ?? ''];
}

export function buildPinLayer(
  id: string,
  filter: FilterSpecification,
  {isSelected = false, opacity = 1} = {},
): OverlayLayer {
  const scale = isSelected ? 1 : UNSELECTED_SCALE;
  return {
    id,
    type: 'symbol',
    filter,
    layout: {
      'icon-image': ['get', 'sprite'],
      'icon-size': scale,
      'icon-anchor': 'bottom',
      'icon-allow-overlap': true,
      'text-field': ['get', 'badge'],
      'text-font': [MAP_FONTS.semibold],
      'text-size': 18 * scale,
      'text-offset': [0, -1.67],
      'text-allow-overlap': true,
    },
    paint: {'icon-opacity': opacity, 'text-color': ON_MAP_COLOR},
  };
}

export function buildPinLabelLayer(
  id: string,
  filter: FilterSpecification,
  scheme: ColorScheme,
  translation: ExpressionSpecification | [number, number] = [0, 0],
): OverlayLayer {
  return {
    id,
    type: 'symbol',
    filter,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONTS.semibold],
      'text-size': 12.5,
      'text-anchor': 'top',
      // Keeps the label's collision box clear of its own pin's.
      'text-offset': [0, 0.4],
      'text-padding': 0,
      'text-max-width': 9,
    },
    paint: {
      'text-color': THEME_COLORS[scheme].text,
      'text-halo-color': PALETTES[scheme].halo,
      'text-halo-width': 1.6,
      'text-translate': translation,
    },
  };
}
