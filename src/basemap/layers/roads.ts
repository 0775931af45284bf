import type {
  ExpressionSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type {Palette} from '../palettes';
import {
  interpolateZoom,
  IS_LINE,
  IS_TUNNEL,
  matchClass,
  ROUND_LINE,
  selectSourceLayer,
} from './expressions';

interface RoadClass {
  name: 'service' | 'minor' | 'secondary' | 'major';
  filter: ExpressionSpecification;
  minZoom: number;
  widths: [atZoom14: number, atZoom16: number, atZoom20: number];
}

const IS_PEDESTRIAN: ExpressionSpecification = [
  '==',
  ['get', 'subclass'],
  'pedestrian',
];
const IS_PATH: ExpressionSpecification = [
  'all',
  matchClass('path', 'track'),
  ['!', IS_PEDESTRIAN],
];

// In drawing order.
const ROAD_CLASSES: RoadClass[] = [
  {
    name: 'service',
    filter: ['any', matchClass('service'), IS_PEDESTRIAN],
    minZoom: 13.5,
    widths: [0.8, 3, 44],
  },
  {
    name: 'minor',
    filter: matchClass('minor'),
    minZoom: 12,
    widths: [2.6, 8, 100],
  },
  {
    name: 'secondary',
    filter: matchClass('secondary', 'tertiary'),
    minZoom: 9,
    widths: [4, 10, 125],
  },
  {
    name: 'major',
    filter: matchClass('motorway', 'trunk', 'primary'),
    minZoom: 5,
    widths: [5, 12, 140],
  },
];

const CASING_WIDTH = 1.5;

function getRoadWidth({minZoom, widths}: RoadClass, extraWidth = 0) {
  return interpolateZoom(
    [minZoom, 0.6 + extraWidth / 3],
    [14, widths[0] + extraWidth],
    [16, widths[1] + extraWidth],
    [20, widths[2] + extraWidth],
  );
}

function buildSurfaceLine(
  id: string,
  {filter, minZoom}: Pick<RoadClass, 'filter' | 'minZoom'>,
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    ...selectSourceLayer('transportation'),
    minzoom: minZoom,
    filter: ['all', IS_LINE, ['!', IS_TUNNEL], filter],
    layout: ROUND_LINE,
    paint,
  };
}

function buildTunnelLayers(palette: Palette): LineLayerSpecification[] {
  // Service tunnels are mostly car park aisles, which would clutter a city center.
  return ROAD_CLASSES.filter(road => road.name !== 'service').map(road => ({
    id: `tunnel-${road.name}`,
    type: 'line',
    ...selectSourceLayer('transportation'),
    minzoom: Math.max(road.minZoom, 11),
    filter: ['all', IS_LINE, IS_TUNNEL, road.filter],
    paint: {
      'line-color': palette.tunnel,
      'line-gap-width': getRoadWidth(road),
      'line-width': interpolateZoom([12, 0.8], [20, 2]),
      'line-dasharray': [4, 3],
    },
  }));
}

function buildPathLayers(palette: Palette): LineLayerSpecification[] {
  return [
    {
      id: 'tunnel-footpath',
      type: 'line',
      ...selectSourceLayer('transportation'),
      minzoom: 16,
      filter: ['all', IS_LINE, IS_TUNNEL, matchClass('path')],
      paint: {
        'line-color': palette.tunnel,
        'line-width': interpolateZoom([16, 1], [20, 6]),
        'line-dasharray': [2, 2],
      },
    },
    buildSurfaceLine(
      'footpath-casing',
      {filter: IS_PATH, minZoom: 16},
      {
        'line-color': palette.pathCasing,
        'line-width': interpolateZoom([16, 2.4], [20, 24]),
        'line-opacity': interpolateZoom([16, 0.3], [18, 0.45]),
      },
    ),
    buildSurfaceLine(
      'footpath',
      {filter: IS_PATH, minZoom: 14},
      {
        'line-color': palette.path,
        'line-width': interpolateZoom([14, 0.5], [16, 1.5], [20, 22]),
      },
    ),
  ];
}

export function buildRoadLayers(palette: Palette): LineLayerSpecification[] {
  return [
    ...buildTunnelLayers(palette),
    ...buildPathLayers(palette),
    ...ROAD_CLASSES.map(road =>
      buildSurfaceLine(`road-${road.name}-casing`, road, {
        'line-color':
          road.name === 'major' ? palette.majorRoadCasing : palette.casing,
        'line-width': getRoadWidth(road, CASING_WIDTH),
      }),
    ),
    ...ROAD_CLASSES.map(road =>
      buildSurfaceLine(`road-${road.name}`, road, {
        'line-color': road.name === 'major' ? palette.majorRoad : palette.road,
        'line-width': getRoadWidth(road),
      }),
    ),
    buildSurfaceLine(
      'rail',
      {filter: matchClass('rail'), minZoom: 10},
      {
        'line-color': palette.rail,
        'line-width': interpolateZoom([10, 0.4], [16, 1], [20, 4]),
      },
    ),
    buildSurfaceLine(
      'tram',
      {filter: matchClass('transit'), minZoom: 16},
      {
        'line-color': palette.rail,
        'line-width': interpolateZoom([16, 0.4], [20, 2]),
        'line-opacity': 0.6,
      },
    ),
  ];
}
