import type {ExpressionSpecification} from '@maplibre/maplibre-gl-style-spec';

export const BASEMAP_SOURCE_ID = 'basemap';

type ZoomStop = [zoom: number, value: number];

export const IS_LINE: ExpressionSpecification = [
  'match',
  ['geometry-type'],
  ['LineString', 'MultiLineString'],
  true,
  false,
];

export const IS_POINT: ExpressionSpecification = [
  '==',
  ['geometry-type'],
  'Point',
];

export const IS_TUNNEL: ExpressionSpecification = [
  '==',
  ['get', 'brunnel'],
  'tunnel',
];

export const ROUND_LINE = {'line-cap': 'round', 'line-join': 'round'} as const;

export function selectSourceLayer(name: string) {
  return {source: BASEMAP_SOURCE_ID, 'source-layer': name};
}

export function matchClass(...classes: string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], classes, true, false];
}

export function interpolateZoom(...stops: ZoomStop[]): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.7], ['zoom'], ...stops.flat()];
}
