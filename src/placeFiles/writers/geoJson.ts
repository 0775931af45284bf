import {createFeatureCollection, createPointFeature} from '@/basemap/geojson';

import {type ExportedPlace, formatDegrees} from './ExportedPlace';

export function formatGeoJson(places: readonly ExportedPlace[]): string {
  const features = places.map(({name, note, lat, lon, squareCode}) =>
    createPointFeature(
      {lat: Number(formatDegrees(lat)), lon: Number(formatDegrees(lon))},
      {name, description: note, square_address: squareCode},
    ),
  );
  return `${JSON.stringify(createFeatureCollection(features), null, 2)}\n`;
}
