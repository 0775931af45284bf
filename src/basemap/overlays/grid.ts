import {projectToScreen, unprojectFromScreen, type Viewport} from '@/geo';
import {getGridLines} from '@/square';
import type {ColorScheme} from '@/theme/tokens';
import type {Bbox} from '@/types/geo';
import type {MapOverlay} from '@/types/mapView';

import {createFeatureCollection} from '../geojson';
import {PALETTES} from '../palettes';

// Lines are built slightly before they start to fade in.
const BUILD_ZOOM = 17;
const FADE_START_ZOOM = 17.3;
const FADE_END_ZOOM = 18.2;
const LINE_OPACITY = 0.13;
const MARGIN = 500;

function coversViewport(
  [west, south, east, north]: Bbox,
  viewport: Viewport,
): boolean {
  const topLeft = projectToScreen({lat: north, lon: west}, viewport);
  const bottomRight = projectToScreen({lat: south, lon: east}, viewport);
  return (
    topLeft.x <= 0 &&
    topLeft.y <= 0 &&
    bottomRight.x >= viewport.width &&
    bottomRight.y >= viewport.height
  );
}

/**
 * The area that needs grid lines: the viewport and MARGIN pixels around it.
 * Returns `currentBbox` while that suffices, so most frames rebuild nothing.
 */
export function getGridBbox(
  viewport: Viewport,
  currentBbox: Bbox | null,
): Bbox | null {
  if (
    viewport.zoom < BUILD_ZOOM ||
    (currentBbox && coversViewport(currentBbox, viewport))
  ) {
    return currentBbox;
  }
  const {width, height} = viewport;
  const southWest = unprojectFromScreen(
    {x: -MARGIN, y: height + MARGIN},
    viewport,
  );
  const northEast = unprojectFromScreen(
    {x: width + MARGIN, y: -MARGIN},
    viewport,
  );
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

export function buildGridOverlay(
  bbox: Bbox | null,
  scheme: ColorScheme,
): MapOverlay {
  const lines = bbox ? getGridLines(bbox) : [];
  return {
    id: 'grid',
    slot: 'ground',
    data: createFeatureCollection(
      lines.map(coordinates => ({
        type: 'Feature',
        properties: {},
        geometry: {type: 'LineString', coordinates},
      })),
    ),
    layers: [
      {
        id: 'grid-lines',
        type: 'line',
        minzoom: BUILD_ZOOM,
        paint: {
          'line-color': PALETTES[scheme].grid,
          'line-width': 0.8,
          'line-opacity': [
            'interpolate',
            ['linear'],
            ['zoom'],
            FADE_START_ZOOM,
            0,
            FADE_END_ZOOM,
            LINE_OPACITY,
          ],
        },
      },
    ],
  };
}
