import type {ColorScheme} from '@/theme/tokens';
import type {LatLon} from '@/types/geo';
import type {MapOverlay} from '@/types/mapView';

import {createFeatureCollection, createLineFeature} from '../geojson';
import {interpolateZoom, ROUND_LINE} from '../layers/expressions';
import {PALETTES} from '../palettes';

/** An event's own walkways, which the tiles lack, in the colors of a footpath. */
export function buildDrawnPathsOverlay(
  paths: {points: LatLon[]}[],
  scheme: ColorScheme,
): MapOverlay {
  const palette = PALETTES[scheme];
  return {
    id: 'drawn-paths',
    slot: 'ground',
    data: createFeatureCollection(
      paths.map(({points}) => createLineFeature(points)),
    ),
    layers: [
      {
        id: 'drawn-paths-casing',
        type: 'line',
        layout: ROUND_LINE,
        paint: {
          'line-color': palette.pathCasing,
          'line-width': interpolateZoom([14, 2], [16, 4.5], [20, 26]),
        },
      },
      {
        id: 'drawn-paths-line',
        type: 'line',
        layout: ROUND_LINE,
        paint: {
          'line-color': palette.path,
          'line-width': interpolateZoom([14, 1], [16, 2.5], [20, 22]),
        },
      },
    ],
  };
}
