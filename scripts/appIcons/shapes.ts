import {THEME_COLORS} from '@/theme/tokens';

export interface Shape {
  pathData: string;
  color: string;
  opacity: number;
}

/** Every icon is drawn on a square viewport of this side. */
export const VIEWPORT_SIZE = 120;

const {brand, onBrand, selection} = THEME_COLORS.light;
const SELECTED_CELL_INDEX = 5;

function buildSquarePath(x: number, y: number, size: number, radius: number) {
  const edge = size - 2 * radius;
  const arc = `a${radius},${radius} 0 0 1 `;
  return [
    `M${x + radius},${y}`,
    `h${edge} ${arc}${radius},${radius}`,
    `v${edge} ${arc}${-radius},${radius}`,
    `h${-edge} ${arc}${-radius},${-radius}`,
    `v${-edge} ${arc}${radius},${-radius} z`,
  ].join(' ');
}

export function buildTile(size: number, radius: number): Shape {
  const origin = (VIEWPORT_SIZE - size) / 2;
  return {
    pathData: buildSquarePath(origin, origin, size, radius),
    color: brand,
    opacity: 1,
  };
}

/** The 3 x 3 grid, centered, in the proportions of the AppLogo component. */
export function buildGrid(size: number): Shape[] {
  const origin = (VIEWPORT_SIZE - size) / 2;
  const unit = size / 24;
  return Array.from({length: 9}, (_, index) => ({
    pathData: buildSquarePath(
      origin + (index % 3) * 8.5 * unit,
      origin + Math.floor(index / 3) * 8.5 * unit,
      7 * unit,
      2 * unit,
    ),
    color: index === SELECTED_CELL_INDEX ? selection : onBrand,
    opacity: index === SELECTED_CELL_INDEX ? 1 : 0.32,
  }));
}

export function buildLogo(size: number): Shape[] {
  return [buildTile(size, (size * 11) / 40), ...buildGrid((size * 24) / 40)];
}

export function renderSvgPaths(shapes: Shape[]): string {
  return shapes
    .map(
      ({pathData, color, opacity}) =>
        `<path d="${pathData}" fill="${color}" opacity="${opacity}"/>`,
    )
    .join('');
}
