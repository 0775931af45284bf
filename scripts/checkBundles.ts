// Builds both release bundles, compiles them to Hermes bytecode, and fails if
// either contains development or test code, or lacks the app's styles.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const FORBIDDEN_SOURCE_PATTERNS = [
  /^(bench|dev|e2e|test)\//,
  /^src\/.*\.test\.tsx?$/,
  /^node_modules\/(maplibre-gl|react-dom|react-native-web)\//,
  // Second copies of these packages; see metro.config.js.
  /^node_modules\/(react-hook-form|valibot)\/.*\.cjs/,
];

function buildBundle(platform: string, bundlePath: string): void {
  execFileSync(
    'node_modules/.bin/react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // As in the native builds, which leave optimization to hermesc.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    {stdio: 'inherit'},
  );
}

function compileBundle(bundlePath: string, bytecodePath: string): void {
  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
}

function checkSources(sourceMapPath: string): void {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const sources = sourceMap.sources.map(source => path.relative('.', source));
  // Paths in any other form would match none of the patterns.
  if (!sources.includes('src/App.tsx')) {
    throw new Error(`${sourceMapPath} does not list src/App.tsx`);
  }
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_SOURCE_PATTERNS.some(pattern => pattern.test(source)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists sources that must not ship:\n${forbiddenSources.join('\n')}`,
    );
  }
}

/** Without its stylesheet a bundle still builds, and renders unstyled. */
function checkStyles(bundlePath: string): void {
  if (!readFileSync(bundlePath, 'utf8').includes('--color-surface')) {
    throw new Error(`${bundlePath} lacks the styles compiled from global.css`);
  }
}

// One at a time: loading the Metro config empties NativeWind's shared cache.
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.bundle');
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(path.dirname(bundlePath), {recursive: true});
  buildBundle(platform, bundlePath);
  checkSources(`${bundlePath}.map`);
  checkStyles(bundlePath);
  compileBundle(bundlePath, bytecodePath);
  const sizeMb = statSync(bytecodePath).size / 1_000_000;
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB of Hermes bytecode`);
}
