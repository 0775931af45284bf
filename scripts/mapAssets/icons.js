import {readFileSync} from 'node:fs';
import path from 'node:path';

import {
  FACILITY_COLORS,
  getFacilitySprite,
  getPlaceSprite,
  MARKER_OUTLINE_WIDTH,
  MIN_MARKER_SIZE,
  POI_CLASSES,
  SPRITES,
} from '@/basemap/assets';
import {PALETTES} from '@/basemap/palettes';
import {MAP_COLORS, ON_MAP_COLOR, THEME_COLORS} from '@/theme/tokens';

// Any other POI class is the Maki icon of the same name, with hyphens.
const MAKI_NAMES = {
  railway: 'rail',
  ferry_terminal: 'ferry',
  toilets: 'toilet',
};

const PLACE_GLYPHS = {bookmark: 'bookmark', lock: 'lock', blank: null};

const FACILITY_GLYPHS = {
  soundSystem: 'speaker',
  stage: 'mic-vocal',
  toilet: 'toilet',
  firstAid: 'cross',
  water: 'droplet',
  exit: 'log-out',
};

export function readPackageFile(file) {
  return readFileSync(path.join(__dirname, 'node_modules', file), 'utf8');
}

function readSvgContent(file) {
  return readPackageFile(file).match(/<svg[^>]*>(.*)<\/svg>/s)[1];
}

function drawPoi(poiClass, color, glyphColor) {
  const makiName = MAKI_NAMES[poiClass] ?? poiClass.replaceAll('_', '-');
  return {
    name: poiClass,
    width: 20,
    height: 20,
    svg: `<circle cx="10" cy="10" r="9.3" fill="${color}" stroke="${glyphColor}" stroke-width="1.2"/>
      <g transform="translate(4.75 4.75) scale(0.7)" fill="${glyphColor}">
        ${readSvgContent(`@mapbox/maki/icons/${makiName}.svg`)}
      </g>`,
  };
}

/** Drawn at the size of a selected pin, with the tip on the bottom edge. */
function drawPin(name, color, lucideName) {
  return {
    name,
    width: 52,
    height: 54,
    svg: `<g fill="${ON_MAP_COLOR}" filter="url(#shadow)">
        <rect x="4" y="2" width="44" height="44" rx="14"/>
        <path d="M16.5 45h19l-8.1 8.1a1.9 1.9 0 0 1-2.8 0z"/>
      </g>
      <rect x="7" y="5" width="38" height="38" rx="11" fill="${color}"/>
      <path d="M18.5 42h15L26 49.8z" fill="${color}"/>
      <g transform="translate(15.2 13.2) scale(0.9)" fill="none" stroke="${ON_MAP_COLOR}"
        stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round">
        ${lucideName ? readSvgContent(`lucide-static/icons/${lucideName}.svg`) : ''}
      </g>`,
  };
}

function drawSquare(name, color, outlineColor) {
  const size = MIN_MARKER_SIZE + 2 * MARKER_OUTLINE_WIDTH;
  return {
    name,
    width: size,
    height: size,
    svg: `<rect width="${size}" height="${size}" rx="4" fill="${outlineColor}"/>
      <rect x="${MARKER_OUTLINE_WIDTH}" y="${MARKER_OUTLINE_WIDTH}" rx="1.5" fill="${color}"
        width="${MIN_MARKER_SIZE}" height="${MIN_MARKER_SIZE}"/>`,
  };
}

function drawPill(name, color) {
  return {
    name,
    width: 40,
    height: 28,
    svg: `<rect width="40" height="28" rx="14" fill="${color}"/>`,
    stretchX: [14, 26],
    content: [11, 0, 29, 28],
  };
}

export function drawIcons(scheme) {
  const palette = PALETTES[scheme];
  const colors = THEME_COLORS[scheme];
  return [
    ...Object.entries(MAP_COLORS).flatMap(([colorName, color]) =>
      Object.entries(PLACE_GLYPHS).map(([variant, glyph]) =>
        drawPin(getPlaceSprite(colorName, variant), color, glyph),
      ),
    ),
    ...Object.entries(FACILITY_COLORS).map(([category, colorName]) =>
      drawPin(
        getFacilitySprite(category),
        MAP_COLORS[colorName],
        FACILITY_GLYPHS[category],
      ),
    ),
    ...Object.entries(POI_CLASSES).flatMap(([group, classes]) =>
      classes.map(poiClass =>
        drawPoi(poiClass, palette.poi[group], palette.halo),
      ),
    ),
    drawSquare(
      SPRITES.selectionSquare,
      colors.selection,
      colors.selectionOutline,
    ),
    drawSquare(SPRITES.pingSquare, colors.ping, ON_MAP_COLOR),
    drawPill(SPRITES.pingLabel, colors.ping),
  ];
}
