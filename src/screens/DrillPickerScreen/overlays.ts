import type {Feature} from 'geojson';

import {createBboxFeature, createFeatureCollection, PALETTES} from '@/basemap';
import {getCellBounds, type Cell, type GridLine} from '@/square';
import {THEME_COLORS, type ColorScheme} from '@/theme/tokens';
import type {MapOverlay} from '@/types/mapView';

const MAX_LATITUDE = 86;
const MASK_COLORS: Record<ColorScheme, string> = {
  light: 'rgba(20, 22, 28, 0.36)',
  dark: 'rgba(0, 0, 0, 0.6)',
};

/** The rest of the world, as the four rectangles around `cell`. */
function createOutsideFeatures(cell: Cell): Feature[] {
  const [west, south, east, north] = getCellBounds(cell);
  return [
    createBboxFeature([-180, north, 180, MAX_LATITUDE]),
    createBboxFeature([-180, -MAX_LATITUDE, 180, south]),
    createBboxFeature([-180, south, west, north]),
    createBboxFeature([east, south, 180, north]),
  ];
}

function createCellCollection(cell: Cell | null) {
  return createFeatureCollection(
    cell ? [createBboxFeature(getCellBounds(cell))] : [],
  );
}

export function buildCellGridOverlay(
  lines: GridLine[],
  scheme: ColorScheme,
): MapOverlay {
  return {
    id: 'drill-grid',
    slot: 'ground',
    data: createFeatureCollection([
      {
        type: 'Feature',
        properties: {},
        geometry: {type: 'MultiLineString', coordinates: lines},
      },
    ]),
    layers: [
      {
        id: 'drill-grid-lines',
        type: 'line',
        paint: {
          'line-color': PALETTES[scheme].grid,
          // The spot level has three times as many lines, so they are fainter.
          'line-opacity': [
            'interpolate',
            ['linear'],
            ['zoom'],
            15,
            0.24,
            16,
            0.14,
          ],
        },
      },
    ],
  };
}

/** Outlines `cell` and dims everything outside it. */
export function buildParentOverlay(
  cell: Cell | null,
  scheme: ColorScheme,
): MapOverlay {
  const outline: MapOverlay = {
    id: 'drill-parent',
    slot: 'pins',
    data: createCellCollection(cell),
    layers: [
      {
        id: 'drill-parent-outline',
        type: 'line',
        paint: {'line-color': THEME_COLORS[scheme].brand, 'line-width': 2.5},
      },
    ],
  };
  return {
    id: 'drill-mask',
    slot: 'shapes',
    data: createFeatureCollection(cell ? createOutsideFeatures(cell) : []),
    layers: [
      {
        id: 'drill-mask-fill',
        type: 'fill',
        // Antialiasing would draw a seam between the rectangles.
        paint: {'fill-color': MASK_COLORS[scheme], 'fill-antialias': false},
      },
    ],
    children: [outline],
  };
}

export function buildCursorOverlay(
  cell: Cell | null,
  scheme: ColorScheme,
): MapOverlay {
  const {brand} = THEME_COLORS[scheme];
  return {
    id: 'drill-cursor',
    slot: 'pins',
    data: createCellCollection(cell),
    layers: [
      {
        id: 'drill-cursor-fill',
        type: 'fill',
        paint: {'fill-color': brand, 'fill-opacity': 0.18},
      },
      {
        id: 'drill-cursor-outline',
        type: 'line',
        paint: {'line-color': brand, 'line-width': 2},
      },
    ],
  };
}
