import chunk from 'lodash/chunk';

import {getErrorCode} from '@/api/ApiError';
import type {ApiClient} from '@/api/client';
import {fetchMapContent, fetchMaps} from '@/api/maps';
import {fetchPings} from '@/api/pings';
import type {PlaceMap} from '@/api/types';

import type {SyncContext} from './context';
import type {PulledContent} from '../store/LocalStore';

const CONCURRENT_MAP_COUNT = 6;

/** Resolves to undefined if the map was deleted or left after it was listed. */
async function fetchContent(
  client: ApiClient,
  map: PlaceMap,
): Promise<PulledContent | undefined> {
  try {
    const content = await fetchMapContent(client, map.id);
    // Fetched second, so that the pings are no older than `content.revision`.
    const pings = map.kind === 'shared' ? await fetchPings(client, map.id) : [];
    return {mapId: map.id, content, pings};
  } catch (error) {
    if (getErrorCode(error) === 'map_not_found') {
      return undefined;
    }
    throw error;
  }
}

/** Resolves to false if a map changed between the list and its content. */
async function pullOnce({client, store}: SyncContext): Promise<boolean> {
  const maps = await fetchMaps(client);
  const isCurrent = (map: PlaceMap) =>
    map.revision === store.getRevision(map.id);
  const changedMaps = maps.filter(map => !isCurrent(map));
  const contents: PulledContent[] = [];
  try {
    for (const group of chunk(changedMaps, CONCURRENT_MAP_COUNT)) {
      const results = await Promise.all(
        group.map(map => fetchContent(client, map)),
      );
      contents.push(...results.filter(result => result !== undefined));
    }
  } finally {
    // Applied together, so a moved place changes maps in one step. After a
    // failure, keeping what arrived lets the retry continue from there.
    store.applyPull({
      maps,
      contents,
      isComplete: contents.length === changedMaps.length,
    });
  }
  return changedMaps.every(isCurrent);
}

/** Refetches the maps whose revision changed. Must not overlap a push. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const isConsistent = await pullOnce(context);
  if (!isConsistent) {
    await pullOnce(context);
  }
}
