import {hangUntilAborted, loseConnection} from '@test/server/routes/events';
import {PackDevice} from '@test/support/PackDevice';

let device: PackDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  device = new PackDevice();
  await device.download(device.catalog.publishEvent());
});

function publishUpdate(seed = {}) {
  const event = device.catalog.publishEvent({version: 2, ...seed});
  device.store.applyCatalog([event]);
  return event;
}

function corruptNextChunk() {
  device.catalog.interceptDownload(0, async request => {
    const response = await device.catalog.serveRange(request);
    // A byte of the stored tiles, where only the hash can detect a change.
    response.body[1200] = 0;
    return response;
  });
}

async function expectFirstVersionAfterFailure(failure) {
  expect(device.pack).toMatchObject({
    state: 'failed',
    failure,
    installed: {path: 'packs/event-1/v1'},
  });
  expect(
    await device.fileSystem.getSize('packs/event-1/v1/tiles.pmtiles'),
  ).toBe(1000);
  expect(await device.fileSystem.listDirectory('packs/event-1/v2')).toEqual([]);
}

test('marks a pack stale when the catalogue has a newer version', () => {
  publishUpdate();

  expect(device.pack.state).toBe('stale');
});

test('counts a stale pack as installed', () => {
  publishUpdate();

  expect(device.store.getInstalledPacks()).toHaveLength(1);
});

test('keeps a pack whose event has left the catalogue', () => {
  device.store.applyCatalog([]);

  expect(device.pack.state).toBe('ready');
});

test('replaces the old files with an update', async () => {
  await device.download(publishUpdate());

  expect(device.pack.state).toBe('ready');
  expect(await device.fileSystem.listDirectory('packs/event-1')).toEqual([
    'v2',
  ]);
});

test('does not download the installed version again', async () => {
  await device.download(device.pack.event);

  expect(device.pack.state).toBe('ready');
  expect(device.catalog.servedRanges).toHaveLength(1);
});

test('returns to stale when an update is cancelled', async () => {
  device.catalog.interceptDownload(1, hangUntilAborted);
  await device.download(publishUpdate({tileBytes: 300_000}));

  await device.installer.cancel('event-1');

  expect(device.pack.state).toBe('stale');
  expect(await device.fileSystem.listDirectory('packs/event-1')).toEqual([
    'v1',
  ]);
});

test('downloads a fresh copy after a corrupt one', async () => {
  const event = publishUpdate();
  corruptNextChunk();
  await device.download(event);

  await device.download(event);

  expect(device.pack.installed.path).toBe('packs/event-1/v2');
});

describe('keeps the installed version when', () => {
  test('the connection is lost', async () => {
    device.catalog.interceptDownload(0, loseConnection);

    await device.download(publishUpdate());

    await expectFirstVersionAfterFailure('noConnection');
  });

  test('the event is withdrawn', async () => {
    const event = publishUpdate();
    device.catalog.withdrawEvent(event.id);

    await device.download(event);

    await expectFirstVersionAfterFailure('withdrawn');
  });

  test('the update would not fit', async () => {
    device.fileSystem.freeBytes = 2000;

    await device.download(publishUpdate());

    await expectFirstVersionAfterFailure('diskFull');
  });

  test('the disk fills during the download', async () => {
    device.fileSystem.isDiskFull = true;

    await device.download(publishUpdate());

    await expectFirstVersionAfterFailure('diskFull');
  });

  test('the disk fills during unpacking', async () => {
    device.store.subscribe(() => {
      device.fileSystem.isDiskFull = device.pack.unpackedPercent > 50;
    });

    await device.download(publishUpdate({tileBytes: 300_000}));

    await expectFirstVersionAfterFailure('diskFull');
  });

  test('the disk is too full to store the new state', async () => {
    device.installer.download(publishUpdate());
    jest.spyOn(device.storage, 'set').mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await device.waitUntilIdle();

    expect(device.pack).toMatchObject({
      failure: 'diskFull',
      installed: {path: 'packs/event-1/v1'},
    });
  });

  test('the SHA-256 differs', async () => {
    corruptNextChunk();

    await device.download(publishUpdate());

    await expectFirstVersionAfterFailure('corrupt');
  });

  test('an entry path leads out of its directory', async () => {
    await device.download(
      publishUpdate({extraFiles: {'../v1/tiles.pmtiles': 'text'}}),
    );

    await expectFirstVersionAfterFailure('corrupt');
  });

  test('the manifest is incomplete', async () => {
    await device.download(
      publishUpdate({extraFiles: {'manifest.json': '{"formatVersion": 1}'}}),
    );

    await expectFirstVersionAfterFailure('corrupt');
  });

  test('the formatVersion is unknown', async () => {
    await device.download(publishUpdate({formatVersion: 2}));

    await expectFirstVersionAfterFailure('unsupportedFormat');
  });
});
