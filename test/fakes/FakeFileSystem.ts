import {createHash} from 'node:crypto';
import {posix} from 'node:path';

import type {DownloadRequest, FileSystem} from '@/types/services';

export type DownloadHandler = (
  request: DownloadRequest,
) => Promise<{statusCode: number; body: Uint8Array}>;

const ROOT_DIRECTORY = '.';

function isWithin(path: string, ancestorPath: string): boolean {
  return path === ancestorPath || path.startsWith(`${ancestorPath}/`);
}

/** As strict as a phone: a write does not create missing parent directories. */
export class FakeFileSystem implements FileSystem {
  readonly files = new Map<string, Uint8Array>();
  freeBytes = 10_000_000_000;
  /** While true, each write fails with ENOSPC, whatever `freeBytes` is. */
  isDiskFull = false;
  downloadHandler: DownloadHandler = async () => {
    throw new Error('FakeFileSystem.downloadHandler is not set');
  };
  private readonly directories = new Set<string>();

  async getSize(path: string) {
    return this.files.get(path)?.length;
  }

  async getFreeBytes() {
    return this.freeBytes;
  }

  getUrl(path: string) {
    return `file:///files/${path}`;
  }

  async listDirectory(path: string) {
    const directory = posix.normalize(path);
    return [...this.directories, ...this.files.keys()]
      .filter(entryPath => posix.dirname(entryPath) === directory)
      .map(entryPath => posix.basename(entryPath));
  }

  async makeDirectory(path: string) {
    let directory = posix.normalize(path);
    while (directory !== ROOT_DIRECTORY) {
      this.directories.add(directory);
      directory = posix.dirname(directory);
    }
  }

  async readText(path: string) {
    return Buffer.from(this.getFile(path)).toString();
  }

  async readBytes(path: string, offset: number, length: number) {
    return this.getFile(path).slice(offset, offset + length);
  }

  async appendBytes(path: string, bytes: Uint8Array) {
    const existingBytes = this.files.get(path) ?? new Uint8Array();
    this.writeFile(path, Buffer.concat([existingBytes, bytes]));
  }

  async remove(path: string) {
    for (const entryPath of [...this.directories, ...this.files.keys()]) {
      if (isWithin(entryPath, path)) {
        this.directories.delete(entryPath);
        this.files.delete(entryPath);
      }
    }
  }

  async computeSha256(path: string) {
    return createHash('sha256').update(this.getFile(path)).digest('hex');
  }

  async download(request: DownloadRequest) {
    const {statusCode, body} = await this.downloadHandler(request);
    if (request.signal.aborted) {
      throw new Error('Download has been aborted');
    }
    if (statusCode >= 200 && statusCode < 300) {
      this.writeFile(request.targetPath, body);
    }
    return {statusCode};
  }

  private hasEntry(path: string) {
    return (
      path === ROOT_DIRECTORY ||
      this.directories.has(path) ||
      this.files.has(path)
    );
  }

  private assertExists(path: string) {
    if (!this.hasEntry(path)) {
      throw new Error(`ENOENT: no such file or directory, ${path}`);
    }
  }

  private getFile(path: string) {
    const bytes = this.files.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file, ${path}`);
    }
    return bytes;
  }

  private writeFile(path: string, bytes: Uint8Array) {
    this.assertExists(posix.dirname(path));
    if (this.isDiskFull) {
      throw new Error(`ENOSPC: no space left on device, ${path}`);
    }
    this.files.set(path, new Uint8Array(bytes));
  }
}
