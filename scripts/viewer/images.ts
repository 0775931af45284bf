import sharp from 'sharp';

import {THEME_COLORS} from '@/theme/tokens';

import {buildLogo, renderSvgPaths, VIEWPORT_SIZE} from '../appIcons/shapes';

const {brand, onBrand, selection} = THEME_COLORS.light;

export function drawLogo(): string {
  const paths = renderSvgPaths(buildLogo(VIEWPORT_SIZE));
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${VIEWPORT_SIZE} ${VIEWPORT_SIZE}">${paths}</svg>`;
}

/** The picture that chat apps show with a link. Its subject is centered, as some crop it square. */
export function drawPreviewImage(): Promise<Buffer> {
  const svg = `<svg width="1200" height="630">
    <pattern id="cells" x="46" y="13" width="126" height="126" patternUnits="userSpaceOnUse">
      <rect width="100" height="100" rx="28" fill="${onBrand}" opacity="0.3"/>
    </pattern>
    <radialGradient id="fade" gradientUnits="userSpaceOnUse" cx="600" cy="315" r="640">
      <stop offset="0.2" stop-color="${brand}" stop-opacity="0"/>
      <stop offset="1" stop-color="${brand}" stop-opacity="0.9"/>
    </radialGradient>
    <rect width="1200" height="630" fill="${brand}"/>
    <rect width="1200" height="630" fill="url(#cells)"/>
    <rect width="1200" height="630" fill="url(#fade)"/>
    <rect x="543" y="258" width="114" height="114" rx="32" fill="${selection}" stroke="${onBrand}" stroke-width="10"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
