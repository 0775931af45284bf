import {strToU8, zipSync} from 'fflate';
import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';

import type {Account, Ping, Place, PlaceMap} from '@/api/types';
import type {SharedFile} from '@/types/services';

import {exportPlaces} from './exportPlaces';

const FORMAT_VERSION = 1;
/** Not `shareSlug` or `ownerId`: in a shared map they belong to someone else. */
const MAP_FIELDS = [
  'id',
  'title',
  'colour',
  'kind',
  'role',
  'introduction',
  'listed',
  'createdAt',
  'updatedAt',
] as const;

export interface AccountData {
  account: Account;
  maps: readonly PlaceMap[];
  places: readonly Place[];
  pings: readonly Ping[];
}

/** A zip of `account.json` and a GPX file for each map. Other members' places and pings are left out. */
export function exportAccountArchive(
  {account, maps, places, pings}: AccountData,
  exportDate: Date,
): SharedFile {
  const exportedAt = exportDate.toISOString();
  const ownPlaces = places.filter(place => place.ownerId === account.id);
  const accountRecord = {
    formatVersion: FORMAT_VERSION,
    exportedAt,
    account,
    maps: maps.map(map => pick(map, MAP_FIELDS)),
    places: ownPlaces,
    pings: pings.filter(ping => ping.senderId === account.id),
  };
  const entries: Record<string, Uint8Array> = {
    'account.json': strToU8(JSON.stringify(accountRecord, null, 2)),
  };

  const placesByMapId = groupBy(ownPlaces, 'mapId');
  maps.forEach((map, index) => {
    const file = exportPlaces('gpx', map.title, placesByMapId[map.id] ?? []);
    // The number separates maps that have the same title.
    entries[`maps/${index + 1} ${file.fileName}`] = file.bytes;
  });
  return {
    fileName: `squarely-${exportedAt.slice(0, 10)}.zip`,
    mimeType: 'application/zip',
    bytes: zipSync(entries, {level: 1}),
  };
}
