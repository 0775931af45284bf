import {
  getMetersPerPoint,
  getZoomToFitBbox,
  projectToMercator,
  projectToScreen,
  unprojectFromMercator,
  unprojectFromScreen,
} from '@/geo';
import {CELL_SIZES_M, getSquareCenter} from '@/square';
import {MOTION_DURATION_MS} from '@/theme/tokens';
import type {Bbox, Square} from '@/types/geo';
import type {Camera, Padding, ScreenPoint, Size} from '@/types/mapView';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 21;

// A square's width in pixels: the least that is easy to see, and the width after zooming in.
const MIN_SQUARE_WIDTH = 18;
const TARGET_SQUARE_WIDTH = 28;
const SQUARE_MARGIN = 40;

const DURATION_PER_ZOOM_LEVEL_MS = 90;
const MAX_DURATION_MS = 700;
const MAX_ANIMATED_DISTANCE = 3000;

/** A map view's size, and the edges of it that other views cover. */
export interface MapFrame extends Size {
  padding: Padding;
}

export interface FitOptions {
  margin?: number;
  maxZoom?: number;
}

/** Its maxZoom is above the greatest zoom at which pins cluster. */
export const CLUSTER_FIT_OPTIONS: FitOptions = {margin: 72, maxZoom: 19};

function clamp(value: number, min: number, max: number): number {
  return min > max ? (min + max) / 2 : Math.min(max, Math.max(min, value));
}

export function getVisibleCenter({
  width,
  height,
  padding,
}: MapFrame): ScreenPoint {
  return {
    x: (padding.left + width - padding.right) / 2,
    y: (padding.top + height - padding.bottom) / 2,
  };
}

/** The camera that draws `target.center` at `point`. */
function getCameraAt(target: Camera, point: ScreenPoint, size: Size): Camera {
  const mirroredPoint = {x: size.width - point.x, y: size.height - point.y};
  return {
    center: unprojectFromScreen(mirroredPoint, {...size, ...target}),
    zoom: target.zoom,
  };
}

export function getCenteredCamera(
  {center, zoom}: Camera,
  frame: MapFrame,
): Camera {
  const target = {center, zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM)};
  return getCameraAt(target, getVisibleCenter(frame), frame);
}

export function getBboxCamera(
  bbox: Bbox,
  frame: MapFrame,
  {margin = 48, maxZoom = 17}: FitOptions = {},
): Camera {
  const {width, height, padding} = frame;
  // In a small view the margins take at most half of the visible length.
  const subtractMargins = (length: number) =>
    Math.max(1, length / 2, length - 2 * margin);
  const zoom = getZoomToFitBbox(bbox, {
    width: subtractMargins(width - padding.left - padding.right),
    height: subtractMargins(height - padding.top - padding.bottom),
  });
  const southWest = projectToMercator({lon: bbox[0], lat: bbox[1]});
  const northEast = projectToMercator({lon: bbox[2], lat: bbox[3]});
  const center = unprojectFromMercator({
    x: (southWest.x + northEast.x) / 2,
    y: (southWest.y + northEast.y) / 2,
  });
  return getCenteredCamera({center, zoom: Math.min(zoom, maxZoom)}, frame);
}

export function getSquareWidth(lat: number, zoom: number): number {
  return CELL_SIZES_M.spot / getMetersPerPoint(lat, zoom);
}

/** The zoom at which a square at latitude `lat` is `width` pixels wide. */
export function getSquareZoom(
  lat: number,
  width = TARGET_SQUARE_WIDTH,
): number {
  return Math.log2((width * getMetersPerPoint(lat, 0)) / CELL_SIZES_M.spot);
}

/** Pans as little as possible to a square that is large and near; centers any other. */
export function getSquareCamera(
  square: Square,
  camera: Camera,
  frame: MapFrame,
): Camera {
  const center = getSquareCenter(square);
  if (camera.zoom < getSquareZoom(center.lat, MIN_SQUARE_WIDTH)) {
    return getCenteredCamera({center, zoom: getSquareZoom(center.lat)}, frame);
  }

  const {width, height, padding} = frame;
  const target = {center, zoom: camera.zoom};
  const {x, y} = projectToScreen(center, {...frame, ...camera});
  const squareWidth = getSquareWidth(center.lat, camera.zoom);
  const margin = SQUARE_MARGIN + squareWidth / 2;
  if (Math.max(-x, x - width, -y, y - height) > squareWidth) {
    return getCenteredCamera(target, frame);
  }

  const point = {
    x: clamp(x, padding.left + margin, width - padding.right - margin),
    y: clamp(y, padding.top + margin, height - padding.bottom - margin),
  };
  return point.x === x && point.y === y
    ? camera
    : getCameraAt(target, point, frame);
}

/** 0 for a long pan, which would show nothing but a blur of unloaded tiles. */
export function getTransitionDurationMs(from: Camera, to: Camera): number {
  const zoom = Math.min(from.zoom, to.zoom);
  const {x, y} = projectToScreen(to.center, {
    center: from.center,
    zoom,
    width: 0,
    height: 0,
  });
  if (Math.hypot(x, y) > MAX_ANIMATED_DISTANCE) {
    return 0;
  }
  const zoomDurationMs =
    Math.abs(to.zoom - from.zoom) * DURATION_PER_ZOOM_LEVEL_MS;
  return Math.min(
    MAX_DURATION_MS,
    Math.round(MOTION_DURATION_MS + zoomDurationMs),
  );
}
