import type {
  ExpressionSpecification,
  FilterSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import truncate from 'lodash/truncate';

import {getSquareAt} from '@/square';
import {type ColorScheme, ON_MAP_COLOR, THEME_COLORS} from '@/theme/tokens';
import type {LatLon} from '@/types/geo';
import type {OverlayLayer} from '@/types/mapView';

import {MAP_FONTS} from '../assets';
import {getSquareWidth, MAX_ZOOM} from '../camera';
import {createTopEdgeFeature} from '../geojson';
import {PALETTES} from '../palettes';

const MAX_LABEL_LENGTH = 28;
// The sprites have the size of a selected pin.
const UNSELECTED_SCALE = 0.76;

// These keep a selected pin and its label clear of the selection's halo.
const SELECTED_PIN_GAP = 4;
const SELECTED_LABEL_GAP = 8;

/** The GeoJSON properties that the pin layers read. */
type PinProperties = {
  id: string;
  name: string;
  sprite: string;
  /** The text inside the pin. */
  badge: string;
};

/** A pin stands on the top edge of its square, so that it never hides the square. */
export function createPinFeature(position: LatLon, properties: PinProperties) {
  const name = truncate(properties.name, {
    length: MAX_LABEL_LENGTH,
    omission: '…',
  });
  return createTopEdgeFeature(getSquareAt(position), {...properties, name});
}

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
  const translation: [number, number] = [0, isSelected ? -SELECTED_PIN_GAP : 0];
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
    paint: {
      'icon-opacity': opacity,
      'icon-translate': translation,
      'text-color': ON_MAP_COLOR,
      'text-translate': translation,
    },
  };
}

/** Moves a label below its pin's square, which doubles in size with each zoom level. */
function getLabelTranslation(
  lat: number,
  gap: number,
): ExpressionSpecification {
  const getOffset = (zoom: number): ExpressionSpecification => [
    'literal',
    [0, Math.round(getSquareWidth(lat, zoom)) + gap],
  ];
  return [
    'interpolate',
    ['exponential', 2],
    ['zoom'],
    14,
    ['literal', [0, 0]],
    18,
    getOffset(18),
    MAX_ZOOM,
    getOffset(MAX_ZOOM),
  ];
}

export function buildPinLabelLayer(
  id: string,
  filter: FilterSpecification,
  {
    scheme,
    lat = 0,
    isSelected,
  }: {scheme: ColorScheme; lat?: number; isSelected?: boolean},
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
      'text-translate': getLabelTranslation(
        lat,
        isSelected ? SELECTED_LABEL_GAP : 0,
      ),
    },
  };
}
