import type {FileSystem} from '@/types/services';

// Files are kept in Cache Storage, which survives a reload. A directory exists
// only as the prefix of its files' paths.
const cachePromise = caches.open('files');
const CACHE_KEY_PREFIX = `${window.location.origin}/`;

const getCacheKey = (path: string) => CACHE_KEY_PREFIX + encodeURI(path);

async function findBlob(path: string): Promise<Blob | undefined> {
  const cache = await cachePromise;
  const response = await cache.match(getCacheKey(path));
  return response?.blob();
}

async function readBlob(path: string): Promise<Blob> {
  const blob = await findBlob(path);
  if (!blob) {
    throw new Error(`ENOENT: no such file, ${path}`);
  }
  return blob;
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await cachePromise;
  await cache.put(getCacheKey(path), new Response(blob));
}

async function listPaths(prefix: string): Promise<string[]> {
  const cache = await cachePromise;
  const requests = await cache.keys();
  return requests
    .map(({url}) => decodeURI(url.slice(CACHE_KEY_PREFIX.length)))
    .filter(path => `${path}/`.startsWith(prefix));
}

export const fileSystem: FileSystem = {
  getSize: async path => (await findBlob(path))?.size,
  getUrl: path => `device://files/${path}`,
  makeDirectory: async () => {},
  readText: async path => (await readBlob(path)).text(),

  async getFreeBytes() {
    const {quota = 0, usage = 0} = await navigator.storage.estimate();
    return quota - usage;
  },

  async listDirectory(path) {
    const prefix = path === '' ? '' : `${path}/`;
    const names = (await listPaths(prefix)).flatMap(filePath =>
      filePath.slice(prefix.length).split('/', 1),
    );
    return [...new Set(names)];
  },

  async readBytes(path, offset, length) {
    const blob = await readBlob(path);
    return new Uint8Array(
      await blob.slice(offset, offset + length).arrayBuffer(),
    );
  },

  async appendBytes(path, bytes) {
    const existingBlob = (await findBlob(path)) ?? new Blob();
    await writeBlob(path, new Blob([existingBlob, bytes.slice()]));
  },

  async remove(path) {
    const cache = await cachePromise;
    const paths = await listPaths(`${path}/`);
    await Promise.all(
      paths.map(filePath => cache.delete(getCacheKey(filePath))),
    );
  },

  async computeSha256(path) {
    const content = await (await readBlob(path)).arrayBuffer();
    const digest = await crypto.subtle.digest('SHA-256', content);
    return Array.from(new Uint8Array(digest), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  },

  async download({url, headers, targetPath, signal}) {
    const response = await fetch(url, {headers, signal, cache: 'no-store'});
    if (response.ok) {
      await writeBlob(targetPath, await response.blob());
    }
    return {statusCode: response.status};
  },
};
