import type {ExpressionSpecification} from '@maplibre/maplibre-gl-style-spec';

import {getSquareAt, getSquareBounds} from '@/square';
import {type ColorScheme, MAP_COLORS, ON_MAP_COLOR} from '@/theme/tokens';
import type {LatLon} from '@/types/geo';
import type {MapOverlay} from '@/types/mapView';

import type {MapColorName} from '../assets';
import {createBboxFeature, createFeatureCollection} from '../geojson';

const OUTLINE_MIN_ZOOM = 17.3;
const PIN_COLOR: ExpressionSpecification = ['get', 'color'];

/** Outlines the square that each pin stands on. Pressing the square equals pressing the pin. */
export function buildPinSquaresOverlay(
  id: string,
  pins: (LatLon & {id: string; color: MapColorName})[],
  scheme: ColorScheme,
): MapOverlay {
  const features = pins.map(pin =>
    createBboxFeature(getSquareBounds(getSquareAt(pin)), {
      id: pin.id,
      color: MAP_COLORS[pin.color],
    }),
  );
  return {
    id,
    slot: 'ground',
    isPressable: true,
    data: createFeatureCollection(features),
    layers: [
      {
        id: `${id}-fill`,
        type: 'fill',
        minzoom: OUTLINE_MIN_ZOOM,
        paint: {'fill-color': PIN_COLOR, 'fill-opacity': 0.25},
      },
      {
        id: `${id}-outline`,
        type: 'line',
        minzoom: OUTLINE_MIN_ZOOM,
        layout: {'line-join': 'round'},
        paint: {
          'line-color': scheme === 'dark' ? ON_MAP_COLOR : PIN_COLOR,
          'line-width': 2,
        },
      },
    ],
  };
}
