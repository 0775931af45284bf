import type {Feature, FeatureCollection, GeoJsonProperties} from 'geojson';

import {getSquareBounds, getSquareCenter} from '@/square';
import type {Bbox, LatLon, Square} from '@/types/geo';

export function toLngLat({lat, lon}: LatLon): [lon: number, lat: number] {
  return [lon, lat];
}

export function createFeatureCollection(
  features: Feature[],
): FeatureCollection {
  return {type: 'FeatureCollection', features};
}

export function createPointFeature(
  position: LatLon,
  properties: GeoJsonProperties = {},
): Feature {
  return {
    type: 'Feature',
    properties,
    geometry: {type: 'Point', coordinates: toLngLat(position)},
  };
}

export function createTopEdgeFeature(
  square: Square,
  properties: GeoJsonProperties,
): Feature {
  const [, , , north] = getSquareBounds(square);
  return createPointFeature(
    {...getSquareCenter(square), lat: north},
    properties,
  );
}

export function createLineFeature(
  positions: LatLon[],
  properties: GeoJsonProperties = {},
): Feature {
  return {
    type: 'Feature',
    properties,
    geometry: {type: 'LineString', coordinates: positions.map(toLngLat)},
  };
}

export function createBboxFeature(
  [west, south, east, north]: Bbox,
  properties: GeoJsonProperties = {},
): Feature {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return {
    type: 'Feature',
    properties,
    geometry: {type: 'Polygon', coordinates: [ring]},
  };
}

export function getPointPositions(features: Feature[]): LatLon[] {
  return features.flatMap(({geometry}) => {
    const [lon, lat] = geometry.type === 'Point' ? geometry.coordinates : [];
    return lon === undefined || lat === undefined ? [] : [{lat, lon}];
  });
}
