import type {EventMap} from '@/api/events';
import type {Schemas} from '@/api/types';

export type PackEvent = Pick<EventMap, keyof Schemas['PackEvent']>;

export type PackManifest = Omit<Schemas['PackManifest'], 'event'> & {
  event: PackEvent;
};

export interface InstalledPack {
  manifest: PackManifest;
  /** The directory that holds the unpacked files. */
  path: string;
  /** The total size of the unpacked files. */
  sizeBytes: number;
}

export type PackState = 'queued' | 'downloading' | 'ready' | 'failed' | 'stale';

export type PackFailure =
  | 'noConnection'
  | 'serverError'
  | 'withdrawn'
  | 'diskFull'
  | 'storageError'
  | 'corrupt'
  | 'unsupportedFormat';

export interface OfflinePack {
  /** The newest catalogue entry that this device has seen. */
  event: EventMap;
  state: PackState;
  bytesDone: number;
  /** From 0 to 100 while the downloaded archive is being unpacked. */
  unpackedPercent: number | null;
  failure: PackFailure | null;
  /** Usable in every state, so that an update cannot take the map away. */
  installed: InstalledPack | null;
}

export type PackProgress = Partial<Omit<OfflinePack, 'installed'>>;
