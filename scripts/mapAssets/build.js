// Run `npm run build:map-assets` after changing a palette, a pin or a map font.
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {buildGlyphArchive} from './glyphs';
import {readPackageFile} from './icons';
import {buildSpriteSheet} from './sprites';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../server/geodata/assets');

const LICENSE_FILES = {
  inter: '@expo-google-fonts/inter/LICENSE_FONT',
  lucide: 'lucide-static/LICENSE',
  maki: '@mapbox/maki/LICENSE.txt',
};

async function writeAsset(relativePath, content) {
  const file = path.join(OUTPUT_DIRECTORY, relativePath);
  await mkdir(path.dirname(file), {recursive: true});
  await writeFile(file, content);
}

async function buildAssets() {
  for (const scheme of ['light', 'dark']) {
    for (const pixelRatio of [1, 2]) {
      const name = pixelRatio === 1 ? scheme : `${scheme}@${pixelRatio}x`;
      const {png, index} = await buildSpriteSheet(scheme, pixelRatio);
      await writeAsset(`sprites/${name}.png`, png);
      await writeAsset(`sprites/${name}.json`, JSON.stringify(index));
    }
  }
  await writeAsset('glyphs.zip', await buildGlyphArchive());
  for (const [name, file] of Object.entries(LICENSE_FILES)) {
    await writeAsset(`licenses/${name}.txt`, readPackageFile(file));
  }
}

void buildAssets();
