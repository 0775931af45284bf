import {getErrorCode} from '@/api/ApiError';
import {fetchReverseResult} from '@/api/geodata';

import type {SyncContext} from './context';

/** Looks up the street of each queued place that was saved or moved without one. */
export async function fillMissingStreets({
  client,
  store,
  places,
}: SyncContext): Promise<void> {
  const placeIds = store
    .getQueuedEdits()
    .flatMap(edit =>
      'needsStreet' in edit && edit.needsStreet ? edit.place.id : [],
    );
  try {
    for (const placeId of new Set(placeIds)) {
      const place = store.getPlace(placeId);
      if (place && !place.street) {
        const {street} = await fetchReverseResult(client, place);
        places.fillStreet(place, street ?? '');
      }
    }
  } catch (error) {
    // A street is optional, so a failing gazetteer must not block the pull.
    if (getErrorCode(error) === 'no_connection') {
      throw error;
    }
  }
}
