import {MIN_MARKER_SIZE} from '@/basemap';
import {projectToScreen, type Viewport} from '@/geo';
import type {Bbox} from '@/types/geo';

/** The rounded rectangle that marks a square on the screen, enlarged by `outset` pixels a side. */
export function getSquareRect(
  bounds: Bbox,
  viewport: Viewport,
  outset: number,
) {
  'worklet';
  const topLeft = projectToScreen({lon: bounds[0], lat: bounds[3]}, viewport);
  const bottomRight = projectToScreen(
    {lon: bounds[2], lat: bounds[1]},
    viewport,
  );
  const width =
    Math.max(MIN_MARKER_SIZE, bottomRight.x - topLeft.x) + 2 * outset;
  const height =
    Math.max(MIN_MARKER_SIZE, bottomRight.y - topLeft.y) + 2 * outset;
  const radius = 2 + 0.7 * outset;
  return {
    rect: {
      x: (topLeft.x + bottomRight.x - width) / 2,
      y: (topLeft.y + bottomRight.y - height) / 2,
      width,
      height,
    },
    rx: radius,
    ry: radius,
  };
}
