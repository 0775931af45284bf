import type {ExpressionSpecification} from '@maplibre/maplibre-gl-style-spec';

import {type ColorScheme, ON_MAP_COLOR, THEME_COLORS} from '@/theme/tokens';
import type {LatLon} from '@/types/geo';
import type {MapOverlay} from '@/types/mapView';

import {
  createFeatureCollection,
  createLineFeature,
  createPointFeature,
} from '../geojson';
import {ROUND_LINE} from '../layers/expressions';

interface RouteOptions {
  /** Empty when the whole route is off the paths. */
  path: LatLon[];
  offPathSegments: LatLon[][];
  start: LatLon;
  scheme: ColorScheme;
}

function matchPart(
  part: 'path' | 'offPath' | 'start',
): ExpressionSpecification {
  return ['==', ['get', 'part'], part];
}

export function buildRouteOverlay({
  path,
  offPathSegments,
  start,
  scheme,
}: RouteOptions): MapOverlay {
  const {brand, onBrand} = THEME_COLORS[scheme];
  return {
    id: 'route',
    slot: 'shapes',
    data: createFeatureCollection([
      ...(path.length > 1 ? [createLineFeature(path, {part: 'path'})] : []),
      ...offPathSegments.map(segment =>
        createLineFeature(segment, {part: 'offPath'}),
      ),
      createPointFeature(start, {part: 'start'}),
    ]),
    layers: [
      {
        id: 'route-off-path',
        type: 'line',
        filter: matchPart('offPath'),
        layout: ROUND_LINE,
        paint: {
          'line-color': brand,
          'line-width': 4,
          'line-dasharray': [0.6, 1.8],
        },
      },
      {
        id: 'route-casing',
        type: 'line',
        filter: matchPart('path'),
        layout: ROUND_LINE,
        paint: {'line-color': onBrand, 'line-width': 10},
      },
      {
        id: 'route-path',
        type: 'line',
        filter: matchPart('path'),
        layout: ROUND_LINE,
        paint: {'line-color': brand, 'line-width': 6},
      },
      {
        id: 'route-start-halo',
        type: 'circle',
        filter: matchPart('start'),
        paint: {
          'circle-color': brand,
          'circle-opacity': 0.22,
          'circle-radius': 20,
        },
      },
      {
        id: 'route-start',
        type: 'circle',
        filter: matchPart('start'),
        paint: {
          'circle-color': THEME_COLORS.light.brand,
          'circle-radius': 7,
          'circle-stroke-color': ON_MAP_COLOR,
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}
