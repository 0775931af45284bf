import fc from 'fast-check';
import {strToU8, zipSync} from 'fflate';
import {createHash} from 'node:crypto';

import {FakeFileSystem} from '@test/fakes/FakeFileSystem';

import {unpackArchive} from './unpackArchive';

/** Incompressible, and the same on every run. */
function generateBytes(outputLength: number) {
  return new Uint8Array(createHash('shake128', {outputLength}).digest());
}

async function unpackBytes(archive, fileSystem = new FakeFileSystem()) {
  await fileSystem.appendBytes('pack.zip', archive);
  await unpackArchive({
    fileSystem,
    archivePath: 'pack.zip',
    archiveBytes: archive.length,
    outputDirectory: 'output',
    signal: {aborted: false},
    onProgress: () => {},
  });
  return fileSystem.files;
}

afterEach(() => jest.restoreAllMocks());

test('restores stored and deflated entries wherever the blocks divide them', async () => {
  const entries = fc.array(
    fc.record({
      bytes: fc.oneof(fc.nat(40), fc.nat(70_000)).map(generateBytes),
      level: fc.constantFrom(0, 6),
    }),
  );
  await fc.assert(
    fc.asyncProperty(entries, async contents => {
      const archive = zipSync(
        Object.fromEntries(
          contents.map(({bytes, level}, index) => [
            `a/b/${index}`,
            [bytes, {level}],
          ]),
        ),
      );

      const files = await unpackBytes(archive);

      contents.forEach(({bytes}, index) =>
        expect(Buffer.compare(files.get(`output/a/b/${index}`), bytes)).toBe(0),
      );
    }),
    {seed: 1},
  );
});

test.each(['../escape', 'a/../../escape', '/absolute', 'a\\b', 'C:/drive'])(
  'refuses the entry path %s',
  async path => {
    const archive = zipSync({[path]: strToU8('text')});

    await expect(unpackBytes(archive)).rejects.toMatchObject({
      failure: 'corrupt',
    });
  },
);

test('refuses an archive that ends inside an entry', async () => {
  const archive = zipSync({tiles: generateBytes(5000)}).slice(0, 2000);

  await expect(unpackBytes(archive)).rejects.toMatchObject({
    failure: 'corrupt',
  });
});

test('reads at most 16 KiB at a time', async () => {
  const fileSystem = new FakeFileSystem();
  const readBytes = jest.spyOn(fileSystem, 'readBytes');

  await unpackBytes(zipSync({tiles: generateBytes(500_000)}), fileSystem);

  const lengths = readBytes.mock.calls.map(([, , length]) => length);
  expect(Math.max(...lengths)).toBe(16_384);
});

test('lets timers run when decoding is slow', async () => {
  const archive = zipSync({tiles: generateBytes(10_000)});
  let clockMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (clockMs += 10));
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);

  await unpackBytes(archive);

  expect(onTimer).toHaveBeenCalled();
});
