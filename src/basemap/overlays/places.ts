import type {ExpressionSpecification} from '@maplibre/maplibre-gl-style-spec';

import {type ColorScheme, MAP_COLORS, ON_MAP_COLOR} from '@/theme/tokens';
import type {LatLon} from '@/types/geo';
import type {MapOverlay, OverlayLayer} from '@/types/mapView';

import {
  getPlaceSprite,
  MAP_FONTS,
  type MapColorName,
  type PinVariant,
} from '../assets';
import {createFeatureCollection} from '../geojson';
import {
  buildPinLabelLayer,
  buildPinLayer,
  createPinFeature,
  matchId,
} from './pinLayers';
import {buildPinSquaresOverlay} from './pinSquares';

const PLACES_OVERLAY_ID = 'places';

/** A cluster can hold every place of a map. */
export const MAX_CLUSTER_SIZE = 2000;

const CLUSTER_RADIUS = 40;
const CLUSTER_MAX_ZOOM = 17;
const SHORT_GUIDE_CLUSTER_RADIUS = 12;
const MAX_SHORT_GUIDE_PLACE_COUNT = 20;
const IS_CLUSTER: ExpressionSpecification = ['has', 'point_count'];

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

function createPlaceFeature(pin: PlacePin, color: MapColorName) {
  return createPinFeature(pin, {
    id: pin.id,
    name: pin.name,
    sprite: getPlaceSprite(color, getPinVariant(pin)),
    badge: String(pin.number ?? ''),
  });
}

function hasNumbers(pins: readonly PlacePin[]): boolean {
  return pins.some(pin => pin.number !== undefined);
}

/** A short guide shows every number, and clusters only pins that would hide each other. */
function getClusterRadius(pins: readonly PlacePin[]): number {
  return pins.length <= MAX_SHORT_GUIDE_PLACE_COUNT && hasNumbers(pins)
    ? SHORT_GUIDE_CLUSTER_RADIUS
    : CLUSTER_RADIUS;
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
  const countPrefix = hasNumbers(pins) ? '+' : '';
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
      selectedPins.map(pin => createPlaceFeature(pin, color)),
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
  const labelOptions = {scheme, lat: pins[0]?.lat};
  const isUnselectedPin: ExpressionSpecification = [
    'all',
    ['!', IS_CLUSTER],
    ['!', matchId(selectedId)],
  ];
  return {
    id: PLACES_OVERLAY_ID,
    slot: 'pins',
    isPressable: true,
    cluster: {radius: getClusterRadius(pins), maxZoom: CLUSTER_MAX_ZOOM},
    data: createFeatureCollection(
      pins.map(pin => createPlaceFeature(pin, color)),
    ),
    layers: [
      buildPinLabelLayer('place-label', isUnselectedPin, labelOptions),
      buildPinLabelLayer('selected-place-label', matchId(selectedId), {
        ...labelOptions,
        isSelected: true,
      }),
      ...buildClusterLayers(options),
      buildPinLayer('place-pin', isUnselectedPin),
    ],
    children: [
      buildPinSquaresOverlay(
        'place-squares',
        pins.map(pin => ({...pin, color})),
        scheme,
      ),
      buildSelectedOverlay(options),
    ],
  };
}
