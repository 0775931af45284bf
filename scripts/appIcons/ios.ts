import sharp from 'sharp';

import {type ColorName, THEME_COLORS} from '@/theme/tokens';

import {
  buildGrid,
  buildLogo,
  buildTile,
  renderSvgPaths,
  type Shape,
  VIEWPORT_SIZE,
} from './shapes';

const LAUNCH_LOGO_POINTS = 96;
const DARK_APPEARANCE = [{appearance: 'luminosity', value: 'dark'}];

function renderPng(shapes: Shape[], sizePx: number) {
  const svg = `<svg width="${sizePx}" height="${sizePx}" viewBox="0 0 ${VIEWPORT_SIZE} ${VIEWPORT_SIZE}">${renderSvgPaths(shapes)}</svg>`;
  return sharp(Buffer.from(svg)).png();
}

function renderContents(kind: 'images' | 'colors', variants: object[]): string {
  const contents = {
    [kind]: variants.map(variant => ({idiom: 'universal', ...variant})),
    info: {author: 'xcode', version: 1},
  };
  return `${JSON.stringify(contents, null, 2)}\n`;
}

function convertColor(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(
    offset => `0x${hexColor.slice(offset, offset + 2)}`,
  );
  return {
    'color-space': 'srgb',
    components: {red, green, blue, alpha: '1.000'},
  };
}

function renderColorSet(name: ColorName): string {
  return renderContents('colors', [
    {color: convertColor(THEME_COLORS.light[name])},
    {
      color: convertColor(THEME_COLORS.dark[name]),
      appearances: DARK_APPEARANCE,
    },
  ]);
}

/** Returns file contents by their path in the asset catalog. */
export async function buildIosAssets(): Promise<
  Record<string, string | Buffer>
> {
  const grid = buildGrid(72);
  const iconSlot = {platform: 'ios', size: '1024x1024'};
  // The App Store rejects a default icon that has an alpha channel.
  const icon = renderPng(
    [buildTile(VIEWPORT_SIZE, 0), ...grid],
    1024,
  ).removeAlpha();
  const renderLaunchLogo = (scale: number) =>
    renderPng(buildLogo(VIEWPORT_SIZE), LAUNCH_LOGO_POINTS * scale).toBuffer();

  return {
    'AppIcon.appiconset/icon.png': await icon.toBuffer(),
    'AppIcon.appiconset/icon-dark.png': await renderPng(grid, 1024).toBuffer(),
    'AppIcon.appiconset/Contents.json': renderContents('images', [
      {...iconSlot, filename: 'icon.png'},
      {...iconSlot, filename: 'icon-dark.png', appearances: DARK_APPEARANCE},
    ]),
    'LaunchLogo.imageset/logo@2x.png': await renderLaunchLogo(2),
    'LaunchLogo.imageset/logo@3x.png': await renderLaunchLogo(3),
    'LaunchLogo.imageset/Contents.json': renderContents('images', [
      {filename: 'logo@2x.png', scale: '2x'},
      {filename: 'logo@3x.png', scale: '3x'},
    ]),
    'Brand.colorset/Contents.json': renderColorSet('brand'),
    'Surface.colorset/Contents.json': renderColorSet('surface'),
  };
}
