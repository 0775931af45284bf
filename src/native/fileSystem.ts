import * as RNFS from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';

import type {DownloadRequest, FileSystem} from '@/types/services';

// AppDelegate.swift and AndroidManifest.xml keep this directory out of backups.
const getAbsolutePath = (path: string) =>
  `${RNFS.DocumentDirectoryPath}/${path}`;

function downloadFile({url, headers, targetPath, signal}: DownloadRequest) {
  return new Promise<{statusCode: number}>((resolve, reject) => {
    const abortError = new Error(`Download to ${targetPath} was aborted`);
    if (signal.aborted) {
      reject(abortError);
      return;
    }
    const {jobId, promise} = RNFS.downloadFile({
      fromUrl: url,
      toFile: getAbsolutePath(targetPath),
      headers,
      cacheable: false,
      // When the connection drops, iOS calls this and never settles `promise`.
      resumable: () =>
        reject(new Error(`Download to ${targetPath} was interrupted`)),
    });
    const abortDownload = () => {
      RNFS.stopDownload(jobId);
      reject(abortError);
    };
    signal.addEventListener('abort', abortDownload);
    promise
      .then(({statusCode}) => resolve({statusCode}), reject)
      .finally(() => signal.removeEventListener('abort', abortDownload));
  });
}

export const fileSystem: FileSystem = {
  getUrl: path => `file://${getAbsolutePath(path)}`,
  getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
  makeDirectory: path => RNFS.mkdir(getAbsolutePath(path)),
  readText: path => RNFS.readFile(getAbsolutePath(path), 'utf8'),
  computeSha256: path => RNFS.hash(getAbsolutePath(path), 'sha256'),
  download: downloadFile,

  readBytes: async (path, offset, length) =>
    toByteArray(
      await RNFS.read(getAbsolutePath(path), length, offset, 'base64'),
    ),

  appendBytes: (path, bytes) =>
    RNFS.appendFile(getAbsolutePath(path), fromByteArray(bytes), 'base64'),

  async getSize(path) {
    const absolutePath = getAbsolutePath(path);
    return (await RNFS.exists(absolutePath))
      ? (await RNFS.stat(absolutePath)).size
      : undefined;
  },

  async listDirectory(path) {
    const absolutePath = getAbsolutePath(path);
    return (await RNFS.exists(absolutePath)) ? RNFS.readdir(absolutePath) : [];
  },

  async remove(path) {
    const absolutePath = getAbsolutePath(path);
    if (await RNFS.exists(absolutePath)) {
      await RNFS.unlink(absolutePath);
    }
  },
};
