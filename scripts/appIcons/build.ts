import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {buildAndroidResources} from './android';
import {buildIosAssets} from './ios';

function writeFiles(directory: string, files: Record<string, string | Buffer>) {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), {recursive: true});
    writeFileSync(filePath, content);
  }
}

async function main(): Promise<void> {
  writeFiles('android/app/src/main/res', buildAndroidResources());
  writeFiles('ios/Squarely/Images.xcassets', await buildIosAssets());
}

void main();
