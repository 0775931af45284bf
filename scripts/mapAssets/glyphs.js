import {zipSync} from 'fflate';
import fontnik from 'fontnik';
import {readFile} from 'node:fs/promises';
import {promisify} from 'node:util';

import {MAP_FONTS} from '@/basemap/assets';

const FONT_FILES = {
  [MAP_FONTS.medium]: '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  [MAP_FONTS.semibold]:
    '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};
const RANGE_SIZE = 256;
const CODE_POINT_COUNT = 65536;

const renderRange = promisify(fontnik.range);

/** Includes empty ranges, because MapLibre Native fails on a missing local file. */
export async function buildGlyphArchive() {
  const entries = {};
  for (const [fontName, file] of Object.entries(FONT_FILES)) {
    const font = await readFile(require.resolve(file));
    for (let start = 0; start < CODE_POINT_COUNT; start += RANGE_SIZE) {
      const end = start + RANGE_SIZE - 1;
      entries[`${fontName}/${start}-${end}.pbf`] = await renderRange({
        font,
        start,
        end,
      });
    }
  }
  // A fixed mtime makes the archive reproducible.
  return zipSync(entries, {level: 9, mtime: new Date(2000, 0, 1)});
}
