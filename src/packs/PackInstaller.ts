import type {EventMap} from '@/api/events';
import {Emitter} from '@/sync/Emitter';
import type {NetworkStatus, Unsubscribe} from '@/types/services';

import {InstallJob, type InstallContext} from './InstallJob';
import {getEventDirectory, PACKS_DIRECTORY, pruneDirectory} from './packFiles';
import type {OfflinePack} from './types';

interface InstallerOptions extends InstallContext {
  network: NetworkStatus;
}

/** Installs queued packs one at a time, whichever screen is open. */
export class PackInstaller {
  private readonly resultEmitter = new Emitter<OfflinePack>();
  /** The last file operation of each event, which the next one waits for. */
  private readonly lastTasks = new Map<string, Promise<void>>();
  private job: InstallJob | null = null;
  private unsubscribeFromNetwork: Unsubscribe | null = null;

  constructor(private readonly options: InstallerOptions) {}

  /** Reports each pack as it becomes installed or fails. */
  subscribeToResults = this.resultEmitter.subscribe;

  /** Continues the downloads and the clean-up that a force-quit interrupted. */
  async start(): Promise<void> {
    const {store, network, fileSystem} = this.options;
    store
      .getPacks()
      .filter(pack => pack.state === 'downloading')
      .forEach(pack => store.markQueued(pack.event));
    this.unsubscribeFromNetwork = network.subscribe(() => this.resume());
    this.resume();
    const eventIds = await fileSystem.listDirectory(PACKS_DIRECTORY);
    await Promise.all(eventIds.map(eventId => this.removeUnusedFiles(eventId)));
  }

  stop(): void {
    this.unsubscribeFromNetwork?.();
    this.unsubscribeFromNetwork = null;
    this.job?.abort();
  }

  /** Also retries a failed download, and updates a stale pack. */
  download(event: EventMap): void {
    if (this.options.store.getPack(event.id)?.state !== 'downloading') {
      this.options.store.markQueued(event);
      void this.runNextJob();
    }
  }

  /** Retries the downloads that lost their connection, if there is one now. */
  resume(): void {
    const {store, network} = this.options;
    if (network.isOnline()) {
      store
        .getPacks()
        .filter(pack => pack.failure === 'noConnection')
        .forEach(pack => store.markQueued(pack.event));
      void this.runNextJob();
    }
  }

  /** Discards the partial download. An installed version stays. */
  cancel(eventId: string): Promise<void> {
    const pack = this.options.store.getPack(eventId);
    if (!pack?.installed) {
      return this.remove(eventId);
    }
    this.abortJob(eventId);
    this.options.store.markInstalled(pack.event, pack.installed);
    return this.removeUnusedFiles(eventId);
  }

  remove(eventId: string): Promise<void> {
    this.abortJob(eventId);
    this.options.store.deletePack(eventId);
    return this.removeUnusedFiles(eventId);
  }

  private abortJob(eventId: string): void {
    if (this.job?.eventId === eventId) {
      this.job.abort();
    }
  }

  private async runNextJob(): Promise<void> {
    const {store, network} = this.options;
    const isStarted = this.unsubscribeFromNetwork !== null;
    const queuedPack = store.getPacks().find(pack => pack.state === 'queued');
    if (!isStarted || !queuedPack || this.job || !network.isOnline()) {
      return;
    }
    const eventId = queuedPack.event.id;
    const job = new InstallJob(this.options, eventId);
    this.job = job;
    try {
      await this.runExclusively(eventId, () => job.run());
    } finally {
      this.job = null;
    }
    const result = store.getPack(eventId);
    if (result && !job.isAborted) {
      this.resultEmitter.emit(result);
      void this.removeUnusedFiles(eventId);
    }
    void this.runNextJob();
  }

  /** Never rejects: files that cannot be removed now are tried again by `start`. */
  private removeUnusedFiles(eventId: string): Promise<void> {
    const {store, fileSystem} = this.options;
    const directory = getEventDirectory(eventId);
    return this.runExclusively(eventId, async () => {
      const pack = store.getPack(eventId);
      if (!pack) {
        await fileSystem.remove(directory);
      } else if (pack.state === 'ready' || pack.state === 'stale') {
        await pruneDirectory(fileSystem, directory, [pack.installed?.path]);
      }
    }).catch(() => {});
  }

  private runExclusively(
    eventId: string,
    task: () => Promise<void>,
  ): Promise<void> {
    const previous = this.lastTasks.get(eventId) ?? Promise.resolve();
    const current = previous.then(task, task);
    this.lastTasks.set(eventId, current);
    return current;
  }
}
