import minBy from 'lodash/minBy';

import {isInBbox} from '@/geo';
import type {LatLon} from '@/types/geo';

import type {InstalledPack, PackEvent} from './types';

/** 0 while the event is on, else the time until its start or since its end. */
function getTimeGapMs({startsAt, endsAt}: PackEvent, nowMs: number): number {
  return Math.max(Date.parse(startsAt) - nowMs, nowMs - Date.parse(endsAt), 0);
}

/** Where areas overlap, the event nearest in time has the paths that are open now. */
export function findPackAt(
  packs: InstalledPack[],
  position: LatLon,
  nowMs = Date.now(),
): InstalledPack | undefined {
  return minBy(
    packs.filter(({manifest}) => isInBbox(position, manifest.event.bbox)),
    ({manifest}) => getTimeGapMs(manifest.event, nowMs),
  );
}
