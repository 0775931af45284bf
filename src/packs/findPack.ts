import sortBy from 'lodash/sortBy';

import {isInBbox} from '@/geo';
import type {LatLon} from '@/types/geo';

import type {InstalledPack, PackEvent} from './types';

/** 0 while the event is on, else the time until its start or since its end. */
function getTimeGapMs({startsAt, endsAt}: PackEvent, nowMs: number): number {
  return Math.max(Date.parse(startsAt) - nowMs, nowMs - Date.parse(endsAt), 0);
}

/**
 * The packs whose area holds `position`. Events can share a site, so the
 * preferred one comes first, and then the one that is nearest in time.
 */
export function findPacksAt(
  packs: InstalledPack[],
  position: LatLon,
  preferredEventId?: string,
): InstalledPack[] {
  const nowMs = Date.now();
  return sortBy(
    packs.filter(({manifest}) => isInBbox(position, manifest.event.bbox)),
    ({manifest}) => manifest.event.id !== preferredEventId,
    ({manifest}) => getTimeGapMs(manifest.event, nowMs),
  );
}

export function findPackAt(
  packs: InstalledPack[],
  position: LatLon,
): InstalledPack | undefined {
  return findPacksAt(packs, position)[0];
}
