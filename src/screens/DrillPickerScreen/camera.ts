import {MAX_ZOOM} from '@/basemap';
import type {MapCanvasHandle} from '@/components/map/types';
import {getMetersPerPoint, offsetPosition} from '@/geo';
import {
  CELL_SIZES_M,
  getCellBounds,
  getGridLines,
  type Cell,
  type GridLine,
} from '@/square';
import type {Camera} from '@/types/mapView';

import {getCellCenter, type DrillState} from './drillState';

// A region's width in points: when the level opens, and the least that shows a grid.
const REGION_WIDTH = 116;
const MIN_REGION_WIDTH = 14;
/** Fills the screen at MIN_REGION_WIDTH. */
const REGION_GRID_RADIUS_M = 450_000;
const CELL_FIT_OPTIONS = {margin: 4, maxZoom: MAX_ZOOM};
/** The space below a cell for the map's attribution, as a fraction of the cell's height. */
const ATTRIBUTION_CLEARANCE = 0.1;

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

export function showLevel(map: MapCanvasHandle, state: DrillState): void {
  const parent = state.chosenCells.at(-1);
  if (parent) {
    const [west, south, east, north] = getCellBounds(parent);
    const clearance = (north - south) * ATTRIBUTION_CLEARANCE;
    map.fitBounds([west, south - clearance, east, north], CELL_FIT_OPTIONS);
  } else {
    map.easeTo(getRegionCamera(state.cursor));
  }
}
