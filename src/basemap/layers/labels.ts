import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import {MAP_FONTS, POI_CLASSES} from '../assets';
import type {Palette} from '../palettes';
import {interpolateZoom, matchClass, selectSourceLayer} from './expressions';

type Label = Omit<SymbolLayerSpecification, 'type'>;

const RANK: ExpressionSpecification = ['coalesce', ['get', 'rank'], 99];

const IS_LANDMARK: ExpressionSpecification = [
  'all',
  ['has', 'name'],
  [
    'any',
    matchClass('park', 'museum', 'theatre', 'place_of_worship', 'stadium'),
    ['all', matchClass('railway'), ['==', ['get', 'subclass'], 'station']],
  ],
];

const IS_MINOR_POI: ExpressionSpecification = [
  'all',
  matchClass(...Object.values(POI_CLASSES).flat()),
  ['any', ['has', 'name'], matchClass('toilets')],
  ['!', IS_LANDMARK],
];

function getPoiStyle({poi}: Palette): Omit<Label, 'id'> {
  return {
    ...selectSourceLayer('poi'),
    layout: {
      'icon-image': ['get', 'class'],
      'icon-padding': 14,
      'text-font': [MAP_FONTS.semibold],
      'text-padding': 14,
      'text-anchor': 'top',
      'text-offset': [0, 1.1],
      'symbol-sort-key': RANK,
    },
    paint: {
      'text-color': [
        'match',
        ['get', 'class'],
        POI_CLASSES.food,
        poi.food,
        POI_CLASSES.retail,
        poi.retail,
        POI_CLASSES.culture,
        poi.culture,
        POI_CLASSES.nature,
        poi.nature,
        POI_CLASSES.transit,
        poi.transit,
        POI_CLASSES.health,
        poi.health,
        poi.civic,
      ],
    },
  };
}

// A later label wins a collision with an earlier one.
function listLabels(palette: Palette): Label[] {
  return [
    {
      id: 'label-housenumber',
      ...selectSourceLayer('housenumber'),
      minzoom: 17.5,
      layout: {
        'text-field': ['get', 'housenumber'],
        'text-size': 10,
        'text-padding': 12,
      },
    },
    {
      id: 'label-water',
      ...selectSourceLayer('water_name'),
      layout: {'text-size': 12},
      paint: {'text-color': palette.waterText},
    },
    {
      id: 'label-poi',
      ...getPoiStyle(palette),
      minzoom: 16.5,
      filter: IS_MINOR_POI,
    },
    {
      id: 'label-footpath',
      ...selectSourceLayer('transportation_name'),
      minzoom: 15.5,
      filter: matchClass('path', 'track', 'service'),
      layout: {
        'symbol-placement': 'line',
        'text-size': interpolateZoom([16, 10], [20, 14]),
      },
    },
    {
      id: 'label-landmark',
      ...getPoiStyle(palette),
      minzoom: 14.5,
      filter: IS_LANDMARK,
    },
    {
      id: 'label-road',
      ...selectSourceLayer('transportation_name'),
      minzoom: 13,
      filter: matchClass(
        'motorway',
        'trunk',
        'primary',
        'secondary',
        'tertiary',
        'minor',
      ),
      layout: {
        'symbol-placement': 'line',
        'text-size': interpolateZoom([13, 9.5], [16, 11], [20, 16]),
      },
    },
    {
      id: 'label-district',
      ...selectSourceLayer('place'),
      minzoom: 10,
      maxzoom: 15.5,
      filter: matchClass('suburb', 'quarter', 'neighbourhood'),
      layout: {
        'text-font': [MAP_FONTS.semibold],
        'text-size': interpolateZoom([10, 9.5], [13, 11]),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.08,
        'text-padding': 12,
        'symbol-sort-key': RANK,
      },
    },
    {
      id: 'label-settlement',
      ...selectSourceLayer('place'),
      maxzoom: 14,
      filter: matchClass('country', 'city', 'town', 'village'),
      layout: {
        'text-font': [MAP_FONTS.semibold],
        'text-size': [
          'interpolate',
          ['linear'],
          ['zoom'],
          3,
          11,
          10,
          ['match', ['get', 'class'], 'city', 18, 13],
        ],
        'text-padding': 8,
        'symbol-sort-key': RANK,
      },
      paint: {'text-color': palette.text},
    },
  ];
}

export function buildLabelLayers(palette: Palette): SymbolLayerSpecification[] {
  return listLabels(palette).map(label => ({
    ...label,
    type: 'symbol',
    layout: {
      'text-field': ['coalesce', ['get', 'name:latin'], ['get', 'name']],
      'text-font': [MAP_FONTS.medium],
      'text-size': 11,
      'text-max-width': 8,
      ...label.layout,
    },
    paint: {
      'text-color': palette.secondaryText,
      'text-halo-color': palette.halo,
      'text-halo-width': 1.2,
      ...label.paint,
    },
  }));
}
