import type {GeoJsonProperties} from 'geojson';
import uniqBy from 'lodash/uniqBy';

import {getSquareBounds, getSquareCenter} from '@/square';
import {type ColorScheme, ON_MAP_COLOR, THEME_COLORS} from '@/theme/tokens';
import type {Square} from '@/types/geo';
import type {MapOverlay, OverlayLayer} from '@/types/mapView';

import {MAP_FONTS, MARKER_OUTLINE_WIDTH, SPRITES} from '../assets';
import {
  createBboxFeature,
  createFeatureCollection,
  createPointFeature,
  createTopEdgeFeature,
} from '../geojson';
import {IS_POINT} from '../layers/expressions';

const PINGS_OVERLAY_ID = 'pings';

export interface PingMarker {
  id: string;
  square: Square;
  label?: string;
}

function createSquareFeatures(square: Square, properties: GeoJsonProperties) {
  return [
    createPointFeature(getSquareCenter(square), properties),
    createBboxFeature(getSquareBounds(square), properties),
  ];
}

/** In this order, whichever is larger hides the other: the true square or its fixed-size sprite. */
function buildSquareLayers(
  sprite: string,
  color: string,
  outlineColor: string,
): OverlayLayer[] {
  return [
    {
      id: `${sprite}-outline`,
      type: 'line',
      filter: ['!', IS_POINT],
      layout: {'line-join': 'round'},
      paint: {
        'line-color': outlineColor,
        'line-width': 2 * MARKER_OUTLINE_WIDTH,
      },
    },
    {
      id: `${sprite}-icon`,
      type: 'symbol',
      filter: IS_POINT,
      layout: {'icon-image': sprite, 'icon-allow-overlap': true},
    },
    {
      id: `${sprite}-fill`,
      type: 'fill',
      filter: ['!', IS_POINT],
      paint: {'fill-color': color},
    },
  ];
}

export function buildSelectionOverlay(
  square: Square | null,
  scheme: ColorScheme,
): MapOverlay {
  const {selection, selectionOutline} = THEME_COLORS[scheme];
  return {
    id: 'selection',
    slot: 'top',
    data: createFeatureCollection(
      square ? createSquareFeatures(square, square) : [],
    ),
    layers: buildSquareLayers(
      SPRITES.selectionSquare,
      selection,
      selectionOutline,
    ),
  };
}

function buildPingLabelsOverlay(
  pings: PingMarker[],
  scheme: ColorScheme,
): MapOverlay {
  // Labels on one square would overlap, so only its first ping gets one.
  const features = uniqBy(
    pings.filter(ping => ping.label),
    ({square}) => `${square.row}/${square.column}`,
  ).map(({id, square, label}) => createTopEdgeFeature(square, {id, label}));
  return {
    id: 'ping-labels',
    slot: 'top',
    isPressable: true,
    data: createFeatureCollection(features),
    layers: [
      {
        id: 'ping-label',
        type: 'symbol',
        layout: {
          'icon-image': SPRITES.pingLabel,
          'icon-text-fit': 'width',
          'icon-allow-overlap': true,
          'text-field': ['get', 'label'],
          'text-font': [MAP_FONTS.semibold],
          'text-size': 13,
          'text-max-width': 60,
          'text-offset': [0, -2.9],
          'text-allow-overlap': true,
        },
        paint: {'text-color': THEME_COLORS[scheme].onPing},
      },
    ],
  };
}

export function buildPingsOverlay(
  pings: PingMarker[],
  scheme: ColorScheme,
): MapOverlay {
  return {
    id: PINGS_OVERLAY_ID,
    slot: 'top',
    isPressable: true,
    data: createFeatureCollection(
      pings.flatMap(({square, ...properties}) =>
        createSquareFeatures(square, properties),
      ),
    ),
    layers: buildSquareLayers(
      SPRITES.pingSquare,
      THEME_COLORS[scheme].ping,
      ON_MAP_COLOR,
    ),
    children: [buildPingLabelsOverlay(pings, scheme)],
  };
}
