import type {
  FilterSpecification,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type {Palette} from '../palettes';
import {
  interpolateZoom,
  IS_LINE,
  IS_TUNNEL,
  matchClass,
  selectSourceLayer,
} from './expressions';

type AreaColor = Exclude<keyof Palette, 'poi'>;

// In drawing order.
const AREAS: [color: AreaColor, sourceLayer: string, FilterSpecification][] = [
  [
    'institution',
    'landuse',
    matchClass('school', 'university', 'hospital', 'railway'),
  ],
  ['park', 'landcover', matchClass('grass')],
  [
    'grass',
    'landcover',
    ['all', matchClass('grass'), ['!=', ['get', 'subclass'], 'park']],
  ],
  ['wood', 'landcover', matchClass('wood')],
  ['sand', 'landcover', matchClass('sand')],
  [
    'pitch',
    'landuse',
    matchClass('pitch', 'playground', 'stadium', 'cemetery'),
  ],
  ['water', 'water', ['!', IS_TUNNEL]],
  ['plaza', 'transportation', ['all', ['!', IS_LINE], ['!', IS_TUNNEL]]],
];

export function buildGroundLayers(palette: Palette): LayerSpecification[] {
  return [
    {id: 'land', type: 'background', paint: {'background-color': palette.land}},
    ...AREAS.map(([color, sourceLayer, filter]): LayerSpecification => ({
      id: `area-${color}`,
      type: 'fill',
      ...selectSourceLayer(sourceLayer),
      filter,
      paint: {'fill-color': palette[color]},
    })),
    {
      id: 'waterway',
      type: 'line',
      ...selectSourceLayer('waterway'),
      filter: ['!', IS_TUNNEL],
      paint: {
        'line-color': palette.water,
        'line-width': interpolateZoom([10, 0.8], [20, 24]),
      },
    },
    {
      id: 'boundary',
      type: 'line',
      ...selectSourceLayer('boundary'),
      filter: ['<=', ['coalesce', ['get', 'admin_level'], 99], 4],
      paint: {'line-color': palette.rail, 'line-dasharray': [3, 2]},
    },
  ];
}

export function buildBuildingLayers(palette: Palette): LayerSpecification[] {
  return [
    {
      id: 'building',
      type: 'fill',
      ...selectSourceLayer('building'),
      minzoom: 13,
      paint: {
        'fill-color': palette.building,
        'fill-opacity': interpolateZoom([13, 0.3], [15, 1]),
      },
    },
    {
      id: 'building-outline',
      type: 'line',
      ...selectSourceLayer('building'),
      minzoom: 15,
      paint: {
        'line-color': palette.buildingOutline,
        'line-width': interpolateZoom([15, 0.4], [17, 0.8], [20, 1.5]),
      },
    },
  ];
}
