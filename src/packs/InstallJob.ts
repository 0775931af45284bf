import {ApiError} from '@/api/ApiError';
import type {ApiClient} from '@/api/client';
import {fetchPackArchive, type PackArchive} from '@/api/events';
import type {FileSystem} from '@/types/services';

import {isDiskFull, requireFreeSpace} from './diskSpace';
import {downloadArchive} from './downloadArchive';
import {PackError, throwIfAborted} from './PackError';
import {getEventDirectory, pruneDirectory, readManifest} from './packFiles';
import type {PackStore} from './PackStore';
import type {
  InstalledPack,
  OfflinePack,
  PackFailure,
  PackProgress,
} from './types';
import {unpackArchive} from './unpackArchive';

export interface InstallContext {
  store: PackStore;
  client: ApiClient;
  fileSystem: FileSystem;
}

const API_FAILURES: Partial<Record<ApiError['code'], PackFailure>> = {
  no_connection: 'noConnection',
  not_found: 'withdrawn',
};

/** One attempt to download, verify and unpack an event's current pack. */
export class InstallJob {
  private readonly controller = new AbortController();
  private readonly directory: string;

  constructor(
    private readonly context: InstallContext,
    readonly eventId: string,
  ) {
    this.directory = getEventDirectory(eventId);
  }

  get isAborted(): boolean {
    return this.controller.signal.aborted;
  }

  /** After this, the job leaves the store untouched. */
  abort(): void {
    this.controller.abort();
  }

  /** Leaves the pack installed or failed, unless the job is aborted. */
  async run(): Promise<void> {
    try {
      this.updatePack({state: 'downloading'});
      await this.install();
    } catch (error) {
      const failure = await this.getFailure(error);
      if (!this.isAborted) {
        this.updatePack({state: 'failed', failure, unpackedPercent: null});
      }
    }
  }

  private async install(): Promise<void> {
    const archive = await this.download().catch(error => {
      // An archive's URL stops working when it expires or an update replaces it.
      if (error instanceof PackError && error.failure === 'serverError') {
        return this.download();
      }
      throw error;
    });
    const installed =
      this.findInstalled(archive) ?? (await this.unpack(archive));
    const {event} = this.getPack();
    // This single write switches every screen over to the new files.
    this.context.store.markInstalled(event, installed);
  }

  private async download(): Promise<PackArchive> {
    const {client, fileSystem} = this.context;
    const {signal} = this.controller;
    const archive = await fetchPackArchive(client, this.eventId, signal);
    const archivePath = this.getArchivePath(archive);
    const bytesDone = (await fileSystem.getSize(archivePath)) ?? 0;
    const {event, installed} = this.getPack();
    const {version, sizeBytes} = archive;
    this.updatePack({
      event: {...event, version, packSizeBytes: sizeBytes},
      bytesDone,
    });
    if (this.findInstalled(archive)) {
      return archive;
    }

    await fileSystem.makeDirectory(this.directory);
    await pruneDirectory(fileSystem, this.directory, [
      archivePath,
      installed?.path,
    ]);
    await requireFreeSpace(fileSystem, sizeBytes, bytesDone);
    await downloadArchive({
      fileSystem,
      archive,
      archivePath,
      signal,
      onProgress: byteCount => this.updatePack({bytesDone: byteCount}),
    });
    return archive;
  }

  private async unpack(archive: PackArchive): Promise<InstalledPack> {
    const {fileSystem} = this.context;
    const archivePath = this.getArchivePath(archive);
    // The map view caches by URL, so each version needs its own directory.
    const path = `${this.directory}/v${archive.version}`;
    try {
      this.updatePack({unpackedPercent: 0});
      await this.verify(archive);
      const sizeBytes = await unpackArchive({
        fileSystem,
        archivePath,
        archiveBytes: archive.sizeBytes,
        outputDirectory: path,
        signal: this.controller.signal,
        onProgress: fraction => this.reportUnpacked(fraction),
      });
      return {manifest: await readManifest(fileSystem, path), path, sizeBytes};
    } catch (error) {
      // Classified first, because removing the output frees a full disk.
      const failure = await this.getFailure(error);
      await fileSystem.remove(path);
      if (failure === 'corrupt') {
        await fileSystem.remove(archivePath);
        this.updatePack({bytesDone: 0});
      }
      throw new PackError(failure, String(error));
    }
  }

  private async verify(archive: PackArchive): Promise<void> {
    const archivePath = this.getArchivePath(archive);
    const sha256 = await this.context.fileSystem.computeSha256(archivePath);
    if (sha256 !== archive.sha256) {
      throw new PackError('corrupt', `${archivePath} has SHA-256 ${sha256}.`);
    }
  }

  private async getFailure(error: unknown): Promise<PackFailure> {
    if (error instanceof PackError) {
      return error.failure;
    }
    if (error instanceof ApiError) {
      return API_FAILURES[error.code] ?? 'serverError';
    }
    const isFull = await isDiskFull(this.context.fileSystem, error);
    return isFull ? 'diskFull' : 'storageError';
  }

  /** Named by its hash, so that a partial file of another version is never resumed. */
  private getArchivePath({sha256}: PackArchive): string {
    return `${this.directory}/${sha256}.zip`;
  }

  private findInstalled({version}: PackArchive): InstalledPack | undefined {
    const {installed} = this.getPack();
    return installed?.manifest.event.version === version
      ? installed
      : undefined;
  }

  private reportUnpacked(fraction: number): void {
    const unpackedPercent = Math.floor(fraction * 100);
    if (unpackedPercent !== this.getPack().unpackedPercent) {
      this.updatePack({unpackedPercent});
    }
  }

  private getPack(): OfflinePack {
    throwIfAborted(this.controller.signal);
    const pack = this.context.store.getPack(this.eventId);
    if (!pack) {
      throw new Error(`No pack is stored for eventId ${this.eventId}.`);
    }
    return pack;
  }

  private updatePack(changes: PackProgress): void {
    throwIfAborted(this.controller.signal);
    this.context.store.updatePack(this.eventId, changes);
  }
}
