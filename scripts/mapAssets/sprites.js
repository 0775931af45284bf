import {Buffer} from 'node:buffer';
import potpack from 'potpack';
import sharp from 'sharp';

import {drawIcons} from './icons';

const GAP = 4;

const SHADOW_FILTER = `<filter id="shadow" x="-20%" y="-20%" width="140%" height="140%">
  <feDropShadow dx="0" dy="1" stdDeviation="1.4" flood-opacity="0.4"/>
</filter>`;

function buildIndexEntry({icon, x, y}, pixelRatio) {
  const scale = value => value * pixelRatio;
  return {
    x: scale(x),
    y: scale(y),
    width: scale(icon.width),
    height: scale(icon.height),
    pixelRatio,
    stretchX: icon.stretchX && [icon.stretchX.map(scale)],
    content: icon.content?.map(scale),
  };
}

export async function buildSpriteSheet(scheme, pixelRatio) {
  const boxes = drawIcons(scheme).map(icon => ({
    icon,
    w: icon.width + GAP,
    h: icon.height + GAP,
  }));
  const {w, h} = potpack(boxes);
  const groups = boxes.map(
    ({icon, x, y}) => `<g transform="translate(${x} ${y})">${icon.svg}</g>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${w} ${h}"
    width="${w * pixelRatio}" height="${h * pixelRatio}">${SHADOW_FILTER}${groups.join('')}</svg>`;

  return {
    png: await sharp(Buffer.from(svg)).png({compressionLevel: 9}).toBuffer(),
    index: Object.fromEntries(
      boxes.map(box => [box.icon.name, buildIndexEntry(box, pixelRatio)]),
    ),
  };
}
