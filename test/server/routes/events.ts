import {createHash} from 'node:crypto';

import type {EventMap, PackArchive} from '@/api/events';

import type {DownloadHandler} from '../../fakes/FakeFileSystem';
import {buildPack, type PackFixture, type PackSeed} from '../../support/packs';
import {HttpError, respond, type Routes} from '../http';

function getArchiveUrl({event}: PackFixture): string {
  return `https://squarely.test/media/packs/${event.id}/${event.version}.zip`;
}

export const loseConnection: DownloadHandler = async () => {
  throw new Error('The network connection was lost.');
};

export const hangUntilAborted: DownloadHandler = ({signal}) =>
  new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted.'))),
  );

/**
 * The catalogue routes and the file host of their packs. Pass `routes` to
 * InMemoryServer.addRoutes, and set `handleDownload` on the FakeFileSystem.
 */
export class EventCatalog {
  /** The Range header of every download that was answered, oldest first. */
  readonly servedRanges: string[] = [];
  private readonly packs = new Map<string, PackFixture>();
  private readonly downloadFaults: (DownloadHandler | undefined)[] = [];

  readonly routes: Routes = {
    'GET /events': ({requireUser}) => {
      requireUser();
      return respond({
        events: [...this.packs.values()].map(pack => pack.event),
      });
    },

    'GET /events/:id/pack': ({requireUser}, eventId) => {
      requireUser();
      const pack = this.packs.get(eventId);
      if (!pack) {
        throw new HttpError(404, 'not_found');
      }
      return respond<PackArchive>({
        url: getArchiveUrl(pack),
        sha256: createHash('sha256').update(pack.archive).digest('hex'),
        sizeBytes: pack.archive.length,
        version: pack.event.version,
      });
    },
  };

  handleDownload: DownloadHandler = request => {
    const handler = this.downloadFaults.shift() ?? this.serveRange;
    return handler(request);
  };

  serveRange: DownloadHandler = async ({url, headers}) => {
    const pack = [...this.packs.values()].find(
      candidate => getArchiveUrl(candidate) === url,
    );
    if (!pack) {
      return {statusCode: 404, body: new Uint8Array()};
    }
    const range = headers.Range ?? '';
    const [first, last] = range.replace('bytes=', '').split('-');
    this.servedRanges.push(range);
    const body = pack.archive.slice(Number(first), Number(last) + 1);
    return {statusCode: 206, body};
  };

  /** Serves `chunkCount` more downloads, and passes the next one to `handler`. */
  interceptDownload(chunkCount: number, handler: DownloadHandler): void {
    this.downloadFaults[chunkCount] = handler;
  }

  /** Replaces any earlier version of the same event. */
  publishEvent(seed?: PackSeed): EventMap {
    const pack = buildPack(seed);
    this.packs.set(pack.event.id, pack);
    return pack.event;
  }

  withdrawEvent(eventId: string): void {
    this.packs.delete(eventId);
  }
}
