import * as RNFS from '@dr.pogodin/react-native-fs';

import {fileSystem} from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  appendFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: async () => false,
  read: jest.fn(),
  stopDownload: jest.fn(),
}));

function startDownload({
  promise = new Promise(() => {}),
  signal = new AbortController().signal,
} = {}) {
  RNFS.downloadFile.mockReturnValue({jobId: 7, promise});
  return fileSystem.download({
    url: 'https://squarely.test/pack.zip',
    headers: {Range: 'bytes=0-99'},
    targetPath: 'packs/chunk',
    signal,
  });
}

beforeEach(() => jest.clearAllMocks());

test('has no size for a missing file', async () => {
  expect(await fileSystem.getSize('missing')).toBeUndefined();
});

test('lists nothing in a missing directory', async () => {
  expect(await fileSystem.listDirectory('missing')).toEqual([]);
});

test('removes a missing path without an error', async () => {
  await expect(fileSystem.remove('missing')).resolves.toBeUndefined();
});

test('reads the requested byte range', async () => {
  const content = Buffer.from([0, 1, 2, 254, 255, 5]);
  RNFS.read.mockImplementation(async (_path, length, position, encoding) =>
    content.toString(encoding, position, position + length),
  );

  const bytes = await fileSystem.readBytes('pack.zip', 3, 2);

  expect([...bytes]).toEqual([254, 255]);
});

test('appends only the bytes of a subarray', async () => {
  const bytes = Uint8Array.of(9, 0, 255, 9).subarray(1, 3);

  await fileSystem.appendBytes('pack.zip', bytes);

  expect(RNFS.appendFile).toHaveBeenCalledWith(
    '/documents/pack.zip',
    'AP8=',
    'base64',
  );
});

test('resolves a download to its status code', async () => {
  const promise = Promise.resolve({jobId: 7, statusCode: 206});

  expect(await startDownload({promise})).toEqual({statusCode: 206});
});

test('rejects a download that iOS reports as resumable', async () => {
  const download = startDownload();

  RNFS.downloadFile.mock.lastCall[0].resumable();

  await expect(download).rejects.toThrow('was interrupted');
});

test('stops the native job when the signal aborts', async () => {
  const controller = new AbortController();
  const download = startDownload({signal: controller.signal});

  controller.abort();

  await expect(download).rejects.toThrow('was aborted');
  expect(RNFS.stopDownload).toHaveBeenCalledWith(7);
});

test('starts no job when the signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(startDownload({signal: controller.signal})).rejects.toThrow(
    'was aborted',
  );
  expect(RNFS.downloadFile).not.toHaveBeenCalled();
});
