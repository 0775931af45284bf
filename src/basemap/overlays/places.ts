import type {ExpressionSpecification} from '@maplibre/maplibre-gl-style-spec';

import {getSquareAt, getSquareBounds} from '@/square';
import {type ColorScheme, MAP_COLORS, ON_MAP_COLOR} from '@/theme/tokens';
import type {LatLon} from '@/types/geo';
import type {MapOverlay, OverlayLayer} from '@/types/mapView';

import {
  getPlaceSprite,
  MAP_FONTS,
  type MapColorName,
  type PinVariant,
} from '../assets';
import {getSquareWidth, MAX_ZOOM} from '../camera';
import {
  createBboxFeature,
  createFeatureCollection,
  createPointFeature,
} from '../geojson';
import {
  buildPinLabelLayer,
  buildPinLayer,
  matchId,
  type PinProperties,
} from './pinLayers';

export const PLACES_OVERLAY_ID = 'places';

/** A cluster can hold every place of a map. */
export const MAX_CLUSTER_SIZE = 2000;

const CLUSTER_OPTIONS = {radius: 40, maxZoom: 17};
const IS_CLUSTER: ExpressionSpecification = ['has', 'point_count'];
const SQUARE_OUTLINE_MIN_ZOOM = 17.3;

export interface PlacePin extends LatLon {
  id: string;
  name: string;
  isLocked?: boolean;
  /** The place's position in a guide, counted from 1. */
  number?: number;
}

interface PlacesOptions {
  pins: readonly PlacePin[];
  color: MapColorName;
  scheme: ColorScheme;
  selectedId?: string | null;
}

function getPinVariant({number, isLocked}: PlacePin): PinVariant {
  if (number !== undefined) {
    return 'blank';
  }
  return isLocked ? 'lock' : 'bookmark';
}

function createPinFeature(pin: PlacePin, color: MapColorName) {
  const properties: PinProperties = {
    id: pin.id,
    name: pin.name,
    sprite: getPlaceSprite(color, getPinVariant(pin)),
    badge: String(pin.number ?? ''),
  };
  return createPointFeature(pin, properties);
}

/** Keeps a label below its place's square, which doubles in size with each zoom level. */
function getLabelTranslation(lat: number): ExpressionSpecification {
  const maxOffset = Math.round(getSquareWidth(lat, MAX_ZOOM) / 2);
  return [
    'interpolate',
    ['exponential', 2],
    ['zoom'],
    16,
    ['literal', [0, 0]],
    MAX_ZOOM,
    ['literal', [0, maxOffset]],
  ];
}

function buildClusterLayers({pins, color}: PlacesOptions): OverlayLayer[] {
  const getRadius = (base: number): ExpressionSpecification => [
    'step',
    ['get', 'point_count'],
    base,
    10,
    base + 2,
    100,
    base + 5,
  ];
  // Among numbered pins, a bare count would read as a place's number.
  const countPrefix = pins.some(pin => pin.number !== undefined) ? '+' : '';
  return [
    {
      id: 'place-cluster-halo',
      type: 'circle',
      filter: IS_CLUSTER,
      paint: {
        'circle-color': MAP_COLORS[color],
        'circle-opacity': 0.25,
        'circle-radius': getRadius(21),
      },
    },
    {
      id: 'place-cluster',
      type: 'circle',
      filter: IS_CLUSTER,
      paint: {
        'circle-color': MAP_COLORS[color],
        'circle-radius': getRadius(14),
        'circle-stroke-color': ON_MAP_COLOR,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'place-cluster-count',
      type: 'symbol',
      filter: IS_CLUSTER,
      layout: {
        'text-field': [
          'concat',
          countPrefix,
          ['to-string', ['get', 'point_count']],
        ],
        'text-font': [MAP_FONTS.semibold],
        'text-size': 13,
        'text-padding': 10,
        'text-allow-overlap': true,
      },
      paint: {'text-color': ON_MAP_COLOR},
    },
  ];
}

function buildSquaresOverlay({pins, color, scheme}: PlacesOptions): MapOverlay {
  const outlineColor = scheme === 'dark' ? ON_MAP_COLOR : MAP_COLORS[color];
  return {
    id: 'place-squares',
    slot: 'ground',
    data: createFeatureCollection(
      pins.map(pin => createBboxFeature(getSquareBounds(getSquareAt(pin)))),
    ),
    layers: [
      {
        id: 'place-square-fill',
        type: 'fill',
        minzoom: SQUARE_OUTLINE_MIN_ZOOM,
        paint: {'fill-color': MAP_COLORS[color], 'fill-opacity': 0.25},
      },
      {
        id: 'place-square-outline',
        type: 'line',
        minzoom: SQUARE_OUTLINE_MIN_ZOOM,
        layout: {'line-join': 'round'},
        paint: {'line-color': outlineColor, 'line-width': 2},
      },
    ],
  };
}

/** A source of its own, so that no cluster hides the selected pin. */
function buildSelectedOverlay({
  pins,
  color,
  selectedId,
}: PlacesOptions): MapOverlay {
  const selectedPins = pins.filter(pin => pin.id === selectedId);
  return {
    id: 'selected-place',
    slot: 'top',
    isPressable: true,
    data: createFeatureCollection(
      selectedPins.map(pin => createPinFeature(pin, color)),
    ),
    layers: [
      buildPinLayer('selected-place-pin', matchId(selectedId), {
        isSelected: true,
      }),
    ],
  };
}

export function buildPlacesOverlay(options: PlacesOptions): MapOverlay {
  const {pins, color, scheme, selectedId} = options;
  const labelTranslation = getLabelTranslation(pins[0]?.lat ?? 0);
  const isUnselectedPin: ExpressionSpecification = [
    'all',
    ['!', IS_CLUSTER],
    ['!', matchId(selectedId)],
  ];
  return {
    id: PLACES_OVERLAY_ID,
    slot: 'pins',
    isPressable: true,
    cluster: CLUSTER_OPTIONS,
    data: createFeatureCollection(
      pins.map(pin => createPinFeature(pin, color)),
    ),
    layers: [
      buildPinLabelLayer(
        'place-label',
        isUnselectedPin,
        scheme,
        labelTranslation,
      ),
      buildPinLabelLayer(
        'selected-place-label',
        matchId(selectedId),
        scheme,
        labelTranslation,
      ),
      ...buildClusterLayers(options),
      buildPinLayer('place-pin', isUnselectedPin),
    ],
    children: [buildSquaresOverlay(options), buildSelectedOverlay(options)],
  };
}
