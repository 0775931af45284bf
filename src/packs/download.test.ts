import {hangUntilAborted, loseConnection} from '@test/server/routes/events';
import {PackDevice} from '@test/support/PackDevice';

const FOUR_CHUNKS = {tileBytes: 1_000_000};

let device: PackDevice;

beforeEach(() => {
  jest.useFakeTimers();
  device = new PackDevice();
});

function getServedOffsets() {
  return device.catalog.servedRanges.map(range => Number(/\d+/.exec(range)));
}

async function downloadTwoChunks(handler = loseConnection) {
  const event = device.catalog.publishEvent(FOUR_CHUNKS);
  device.catalog.interceptDownload(2, handler);
  await device.download(event);
  return event;
}

test('installs a pack with its manifest', async () => {
  await device.download(device.catalog.publishEvent());

  expect(device.pack).toMatchObject({
    state: 'ready',
    installed: {
      path: 'packs/event-1/v1',
      manifest: {event: {title: 'Midnight Garden'}},
    },
  });
});

test('keeps only the unpacked files', async () => {
  await device.download(device.catalog.publishEvent());

  expect([...device.fileSystem.files.keys()].sort()).toEqual([
    'packs/event-1/v1/glyphs/Inter-Medium/0-255.pbf',
    'packs/event-1/v1/manifest.json',
    'packs/event-1/v1/tiles.pmtiles',
    'packs/event-1/v1/walk-graph.json',
  ]);
});

test('keeps an installed pack across a restart', async () => {
  await device.download(device.catalog.publishEvent());

  await device.restart();

  expect(device.pack.state).toBe('ready');
  expect(device.fileSystem.files.size).toBe(4);
});

test('keeps the partial data of a download that loses its connection', async () => {
  await downloadTwoChunks();

  expect(device.pack).toMatchObject({
    state: 'failed',
    failure: 'noConnection',
    bytesDone: 524_288,
  });
});

test('transfers no completed chunk again after two lost connections', async () => {
  const event = await downloadTwoChunks();
  device.catalog.interceptDownload(1, loseConnection);
  await device.download(event);

  await device.download(event);

  expect(device.pack.state).toBe('ready');
  expect(getServedOffsets()).toEqual([0, 262_144, 524_288, 786_432]);
});

test('resumes from the stored bytes after a force-quit', async () => {
  await downloadTwoChunks(hangUntilAborted);

  await device.restart();

  expect(device.pack.state).toBe('ready');
  expect(getServedOffsets()).toEqual([0, 262_144, 524_288, 786_432]);
});

test('unpacks afresh after a force-quit during unpacking', async () => {
  const unsubscribe = device.store.subscribe(() => {
    if (device.pack.unpackedPercent > 50) {
      unsubscribe();
      jest
        .spyOn(device.fileSystem, 'readBytes')
        .mockReturnValueOnce(new Promise(() => {}));
    }
  });
  await device.download(device.catalog.publishEvent(FOUR_CHUNKS));
  expect(device.pack.state).toBe('downloading');

  await device.restart();

  const tilesPath = `${device.pack.installed.path}/tiles.pmtiles`;
  expect(await device.fileSystem.getSize(tilesPath)).toBe(1_000_000);
});

test('resumes by itself when the connection returns', async () => {
  await downloadTwoChunks();
  device.network.setOnline(false);

  device.network.setOnline(true);
  await device.waitUntilIdle();

  expect(device.pack.state).toBe('ready');
});

test('starts afresh when the version changed after a partial download', async () => {
  const event = await downloadTwoChunks();
  device.catalog.publishEvent({...FOUR_CHUNKS, version: 2});

  await device.download(event);

  expect(device.pack.installed.path).toBe('packs/event-1/v2');
  expect(getServedOffsets().slice(2)).toEqual([0, 262_144, 524_288, 786_432]);
});

test('switches to an update that is published during the download', async () => {
  await downloadTwoChunks(request => {
    device.catalog.publishEvent({version: 2});
    return device.catalog.serveRange(request);
  });

  expect(device.pack).toMatchObject({
    state: 'ready',
    installed: {path: 'packs/event-1/v2'},
  });
});

test('does not append a chunk that was cut short', async () => {
  await downloadTwoChunks(async () => ({
    statusCode: 206,
    body: new Uint8Array(10),
  }));

  expect(device.pack).toMatchObject({
    failure: 'noConnection',
    bytesDone: 524_288,
  });
});

test('refuses a response that ignores the Range header', async () => {
  device.fileSystem.downloadHandler = async () => ({
    statusCode: 200,
    body: new Uint8Array(262_144),
  });

  await device.download(device.catalog.publishEvent(FOUR_CHUNKS));

  expect(device.pack).toMatchObject({failure: 'serverError', bytesDone: 0});
});

test('queues a download that is requested offline', async () => {
  device.network.setOnline(false);

  await device.download(device.catalog.publishEvent());

  expect(device.pack.state).toBe('queued');
});

test('queues a second download behind the first', async () => {
  await downloadTwoChunks(hangUntilAborted);

  await device.download(device.catalog.publishEvent({id: 'event-2'}));

  expect(device.store.getPacks().map(pack => pack.state)).toEqual([
    'downloading',
    'queued',
  ]);
});

test('starts the queued download when the first is cancelled', async () => {
  await downloadTwoChunks(hangUntilAborted);
  await device.download(device.catalog.publishEvent({id: 'event-2'}));

  await device.installer.cancel('event-1');
  await device.waitUntilIdle();

  expect(device.store.getPack('event-2').state).toBe('ready');
});

test('leaves nothing behind when a download is cancelled', async () => {
  await downloadTwoChunks(hangUntilAborted);

  await device.installer.cancel('event-1');

  expect(device.storage.getKeys()).toEqual([]);
  expect(device.fileSystem.files.size).toBe(0);
});

test('installs a pack that is requested again right after a cancel', async () => {
  const event = await downloadTwoChunks(hangUntilAborted);

  void device.installer.cancel('event-1');
  await device.download(event);

  expect(device.pack.state).toBe('ready');
  expect(device.fileSystem.files.size).toBe(4);
});

test('deletes at start the files of a removal that was interrupted', async () => {
  await device.download(device.catalog.publishEvent());
  device.store.deletePack('event-1');

  await device.restart();

  expect(device.fileSystem.files.size).toBe(0);
});

test('keeps the list of installed packs stable while another downloads', async () => {
  await device.download(device.catalog.publishEvent({id: 'event-2'}));
  const installedPacks = device.store.getInstalledPacks();

  await downloadTwoChunks();

  expect(device.store.getInstalledPacks()).toBe(installedPacks);
});
