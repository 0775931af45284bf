import {build} from 'esbuild';
import {rm, writeFile} from 'node:fs/promises';

import {drawLogo, drawPreviewImage} from './images';
import {buildTokensCss} from './tokensCss';

const OUTPUT_DIRECTORY = 'server/viewer/static/viewer';

async function buildViewer(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
  await build({
    entryPoints: {
      main: 'viewer/main.ts',
      styles: 'viewer/styles/index.css',
      mapWorker: 'maplibre-gl/dist/maplibre-gl-worker.mjs',
    },
    outdir: OUTPUT_DIRECTORY,
    assetNames: 'fonts/[name]-[hash]',
    banner: {css: buildTokensCss()},
    loader: {'.woff2': 'file'},
    bundle: true,
    format: 'esm',
    minify: true,
    splitting: true,
    target: ['chrome111', 'firefox115', 'safari16.4'],
    tsconfig: 'tsconfig.tools.json',
  });
  await writeFile(`${OUTPUT_DIRECTORY}/logo.svg`, drawLogo());
  await writeFile(`${OUTPUT_DIRECTORY}/preview.png`, await drawPreviewImage());
}

void buildViewer();
