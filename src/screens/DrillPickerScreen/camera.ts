import {MAX_ZOOM} from '@/basemap';
import {ATTRIBUTION_HEIGHT} from '@/components/map/MapAttribution';
import type {MapCanvasHandle} from '@/components/map/types';
import {getMetersPerPoint, offsetPosition} from '@/geo';
import {
  type Cell,
  CELL_SIZES_M,
  getCellBounds,
  getGridLines,
  type GridLine,
} from '@/square';
import type {Camera} from '@/types/mapView';

import {getCellCenter} from './drillState';

// A region's width in points: when the level opens, and the least that shows a grid.
const REGION_WIDTH = 116;
const MIN_REGION_WIDTH = 14;
/** Fills the screen at MIN_REGION_WIDTH. */
const REGION_GRID_RADIUS_M = 450_000;
const CELL_FIT_OPTIONS = {margin: 4, maxZoom: MAX_ZOOM};

function getRegionWidth({center, zoom}: Camera): number {
  return CELL_SIZES_M.region / getMetersPerPoint(center.lat, zoom);
}

/** Shows `region` and its neighbors. */
export function getRegionCamera(region: Cell): Camera {
  const center = getCellCenter(region);
  const zoom = Math.log2(REGION_WIDTH / getRegionWidth({center, zoom: 0}));
  return {center, zoom};
}

export function getRegionGridLines(camera: Camera): GridLine[] {
  if (getRegionWidth(camera) < MIN_REGION_WIDTH) {
    return [];
  }
  const radiusM = REGION_GRID_RADIUS_M;
  const southWest = offsetPosition(camera.center, -radiusM, -radiusM);
  const northEast = offsetPosition(camera.center, radiusM, radiusM);
  return getGridLines(
    [southWest.lon, southWest.lat, northEast.lon, northEast.lat],
    'region',
  );
}

/** Fills the map's uncovered `mapHeight` with `cell`, above the attribution. */
export function fitCell(
  map: MapCanvasHandle,
  cell: Cell,
  mapHeight: number,
): void {
  const [west, south, east, north] = getCellBounds(cell);
  const cellHeight = Math.max(
    mapHeight - ATTRIBUTION_HEIGHT,
    ATTRIBUTION_HEIGHT,
  );
  const attributionDegrees =
    ((north - south) * ATTRIBUTION_HEIGHT) / cellHeight;
  map.fitBounds(
    [west, south - attributionDegrees, east, north],
    CELL_FIT_OPTIONS,
  );
}
