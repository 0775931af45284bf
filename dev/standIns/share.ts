import type {LatLon} from '@/types/geo';
import type {ShareService} from '@/types/services';

export type ShareRecord =
  | {type: 'text'; text: string}
  | {type: 'file'; fileName: string; mimeType: string}
  | {type: 'maps'; position: LatLon; label: string};

/** Dispatched on `window` with a `ShareRecord` as its `detail`. */
export const SHARE_EVENT = 'squarely:share';

export const shareRecords: ShareRecord[] = [];

function recordShare(record: ShareRecord): void {
  shareRecords.push(record);
  window.dispatchEvent(new CustomEvent(SHARE_EVENT, {detail: record}));
}

export const share: ShareService = {
  shareText: async text => recordShare({type: 'text', text}),

  openInMaps: async (position, label) =>
    recordShare({type: 'maps', position, label}),

  async shareFile({fileName, mimeType, bytes}) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(
      new Blob([bytes.slice()], {type: mimeType}),
    );
    anchor.download = fileName;
    anchor.click();
    URL.revokeObjectURL(anchor.href);
    recordShare({type: 'file', fileName, mimeType});
  },
};
