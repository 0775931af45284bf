import {ApiError} from '@/api/ApiError';
import {
  countCharacters,
  MAX_MAP_TITLE_LENGTH,
  MAX_PLACE_COUNT,
  MAX_PLACE_NAME_LENGTH,
  MAX_PLACE_NOTE_LENGTH,
} from '@/api/limits';
import type {MapKind, PlaceMap, Visibility} from '@/api/types';

import type {LocalStore} from '../store/LocalStore';

const TEXT_LENGTHS = {
  title: {min: 1, max: MAX_MAP_TITLE_LENGTH},
  name: {min: 1, max: MAX_PLACE_NAME_LENGTH},
  note: {min: 0, max: MAX_PLACE_NOTE_LENGTH},
};

type SharedVisibility = Exclude<Visibility, 'private'>;

const SHARED_VISIBILITIES: Partial<Record<MapKind, SharedVisibility>> = {
  shared: 'crew',
  publicGuide: 'public',
};

/** Returns `text` as the server stores it, or throws where the server would refuse it. */
export function cleanText(
  field: keyof typeof TEXT_LENGTHS,
  text: string,
): string {
  // PostgreSQL cannot store NUL, which pasted or imported text can contain.
  const cleanedText = text.split('\0').join('').trim();
  const {min, max} = TEXT_LENGTHS[field];
  const length = countCharacters(cleanedText);
  if (length < min || length > max) {
    const message = `${field} must have ${min} to ${max} characters, got ${length}.`;
    throw new ApiError('invalid_request', message, {
      fields: {[field]: [message]},
    });
  }
  return cleanedText;
}

/** `visibility` if the kind of `map` has it, else private. */
export function limitVisibility(
  visibility: Visibility,
  map: PlaceMap,
): Visibility {
  return visibility === SHARED_VISIBILITIES[map.kind] ? visibility : 'private';
}

/** Later than `record.updatedAt` even when the device clock is behind. */
export function getNextUpdatedAt(record: {updatedAt: string}): string {
  return new Date(
    Math.max(Date.now(), Date.parse(record.updatedAt) + 1),
  ).toISOString();
}

export function requireMap(store: LocalStore, mapId: string): PlaceMap {
  const map = store.getMap(mapId);
  if (!map) {
    throw new ApiError('map_not_found', `Map ${mapId} does not exist.`);
  }
  return map;
}

export function assertOwner(
  record: {id: string; ownerId: string},
  accountId: string,
): void {
  if (record.ownerId !== accountId) {
    throw new ApiError(
      'permission_denied',
      `Account ${accountId} does not own ${record.id}.`,
    );
  }
}

export function assertCapacity(map: PlaceMap, addedCount: number): void {
  if (addedCount > 0 && map.placeCount + addedCount > MAX_PLACE_COUNT) {
    throw new ApiError(
      'place_limit_reached',
      `Map ${map.id} would exceed ${MAX_PLACE_COUNT} places.`,
    );
  }
}

/** The visibility that `map` offers besides private, if any. */
export function getSharedVisibility(
  map: PlaceMap,
): SharedVisibility | undefined {
  return SHARED_VISIBILITIES[map.kind];
}
