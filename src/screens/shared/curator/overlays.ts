import type {Facility} from '@/api/events';
import {
  createBboxFeature,
  createFeatureCollection,
  createLineFeature,
  createPointFeature,
  FACILITY_COLORS,
} from '@/basemap';
import {
  interpolateZoom,
  IS_LINE,
  IS_POINT,
  ROUND_LINE,
} from '@/basemap/layers/expressions';
import {
  MAP_COLORS,
  ON_MAP_COLOR,
  type ColorName,
  type ThemeColors,
} from '@/theme/tokens';
import type {Bbox, LatLon} from '@/types/geo';
import type {MapOverlay, OverlayLayer} from '@/types/mapView';

import type {EventPath, PathKind} from './eventPaths';

/** Further out, pins would hide each other and the paths. */
export const MIN_PIN_ZOOM = 14.6;

interface PathStyle {
  colorName: ColorName;
  width: number;
  /** In multiples of the line's width. */
  dashArray?: number[];
}

export const PATH_STYLES: Record<PathKind, PathStyle> = {
  open: {colorName: 'textMuted', width: 1.5},
  closed: {colorName: 'danger', width: 4, dashArray: [0.8, 1.8]},
  drawn: {colorName: 'brand', width: 5},
};

export function buildAreaOverlay(bbox: Bbox, colors: ThemeColors): MapOverlay {
  return {
    id: 'event-area',
    slot: 'shapes',
    data: createFeatureCollection([createBboxFeature(bbox)]),
    layers: [
      {
        id: 'event-area-outline',
        type: 'line',
        paint: {
          'line-color': colors.brand,
          'line-width': 2,
          'line-dasharray': [3, 2],
        },
      },
    ],
  };
}

function buildPathLayer(kind: PathKind, colors: ThemeColors): OverlayLayer {
  const {colorName, width, dashArray} = PATH_STYLES[kind];
  return {
    id: `${kind}-path`,
    type: 'line',
    filter: ['==', ['get', 'kind'], kind],
    layout: ROUND_LINE,
    paint: {
      'line-color': colors[colorName],
      'line-width': interpolateZoom(
        [14, width / 2],
        [16, width],
        [19, width * 1.6],
      ),
      ...(dashArray && {'line-dasharray': dashArray}),
    },
  };
}

export function buildPathsOverlay(
  paths: EventPath[],
  colors: ThemeColors,
): MapOverlay {
  return {
    id: 'event-paths',
    slot: 'ground',
    data: createFeatureCollection(
      paths.map(({points, kind}) => createLineFeature(points, {kind})),
    ),
    layers: [
      buildPathLayer('open', colors),
      buildPathLayer('closed', colors),
      buildPathLayer('drawn', colors),
    ],
  };
}

/** The selected path, or the one being drawn, with a dot on each point. */
export function buildActivePathOverlay(
  points: LatLon[],
  colors: ThemeColors,
): MapOverlay {
  return {
    id: 'active-path',
    slot: 'top',
    data: createFeatureCollection([
      ...(points.length > 1 ? [createLineFeature(points)] : []),
      ...points.map(point => createPointFeature(point)),
    ]),
    layers: [
      {
        id: 'active-path-casing',
        type: 'line',
        filter: IS_LINE,
        layout: ROUND_LINE,
        paint: {'line-color': colors.selectionOutline, 'line-width': 9},
      },
      {
        id: 'active-path-line',
        type: 'line',
        filter: IS_LINE,
        layout: ROUND_LINE,
        paint: {'line-color': colors.selection, 'line-width': 5},
      },
      {
        id: 'active-path-point',
        type: 'circle',
        filter: IS_POINT,
        paint: {
          'circle-color': colors.selection,
          'circle-radius': 5,
          'circle-stroke-color': colors.selectionOutline,
          'circle-stroke-width': 2,
        },
      },
    ],
  };
}

/** Replaces the facility pins below MIN_PIN_ZOOM. */
export function buildFacilityDotsOverlay(facilities: Facility[]): MapOverlay {
  const features = facilities.map(facility =>
    createPointFeature(facility, {
      id: facility.id,
      color: MAP_COLORS[FACILITY_COLORS[facility.category]],
    }),
  );
  return {
    id: 'facility-dots',
    slot: 'pins',
    isPressable: true,
    data: createFeatureCollection(features),
    layers: [
      {
        id: 'facility-dot',
        type: 'circle',
        maxzoom: MIN_PIN_ZOOM,
        paint: {
          'circle-color': ['get', 'color'],
          'circle-radius': 5,
          'circle-stroke-color': ON_MAP_COLOR,
          'circle-stroke-width': 2,
        },
      },
    ],
  };
}

/** A ring under each facility that no path reaches. */
export function buildWarningsOverlay(
  positions: LatLon[],
  colors: ThemeColors,
): MapOverlay {
  return {
    id: 'facility-warnings',
    slot: 'shapes',
    data: createFeatureCollection(
      positions.map(position => createPointFeature(position)),
    ),
    layers: [
      {
        id: 'facility-warning-ring',
        type: 'circle',
        paint: {
          'circle-color': colors.danger,
          'circle-opacity': 0.2,
          'circle-radius': 16,
          'circle-stroke-color': colors.danger,
          'circle-stroke-width': 2,
        },
      },
    ],
  };
}
