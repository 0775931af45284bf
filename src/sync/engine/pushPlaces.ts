import {type ApiErrorCode, isRefusal} from '@/api/ApiError';
import type {ApiClient} from '@/api/client';
import {MAX_BATCH_OPERATION_COUNT, MAX_REQUEST_BYTES} from '@/api/limits';
import {type PlaceOperation, sendPlaceOperations} from '@/api/places';

import type {SyncContext, SyncNotice} from './context';
import {resolveRefusals} from './refusals';
import {type Edit, isPlaceEdit, type PlaceEdit} from '../store/edit';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function buildOperation(edit: PlaceEdit): PlaceOperation {
  const {
    id,
    mapId,
    squareCode,
    lat,
    lon,
    name,
    note,
    street,
    visibility,
    updatedAt,
  } = edit.place;
  switch (edit.type) {
    case 'createPlace':
      return {
        type: 'create',
        place: {
          id,
          mapId,
          squareCode,
          lat,
          lon,
          name,
          note,
          street,
          visibility,
          updatedAt,
        },
      };
    case 'updatePlace': {
      const {changes} = edit;
      const isSharing =
        changes.visibility !== undefined && changes.visibility !== 'private';
      const visibilityMapId = changes.mapId ?? mapId;
      return {
        type: 'update',
        id,
        changes: isSharing ? {...changes, visibilityMapId} : changes,
      };
    }
    case 'deletePlace':
      return {type: 'delete', id};
  }
}

/** The leading place edits that fit in one request. */
function takeBatch(edits: Edit[]): PlaceEdit[] {
  const batch: PlaceEdit[] = [];
  let maxBodyBytes = 0;
  for (const edit of edits.slice(0, MAX_BATCH_OPERATION_COUNT)) {
    if (!isPlaceEdit(edit)) {
      break;
    }
    maxBodyBytes +=
      JSON.stringify(buildOperation(edit)).length *
      MAX_UTF8_BYTES_PER_CODE_UNIT;
    if (maxBodyBytes > MAX_REQUEST_BYTES && batch.length > 0) {
      break;
    }
    batch.push(edit);
  }
  return batch;
}

/** Resolves to the refusal code of each edit, or undefined where it succeeded. */
async function sendBatch(
  client: ApiClient,
  batch: PlaceEdit[],
): Promise<(ApiErrorCode | undefined)[]> {
  try {
    const results = await sendPlaceOperations(
      client,
      batch.map(buildOperation),
    );
    return results.map(result => result.error?.code);
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    return batch.map(() => error.code);
  }
}

export async function pushPlaceBatch(
  context: SyncContext,
): Promise<SyncNotice[]> {
  const batch = takeBatch(context.store.getUnsentEdits());
  const codes = await sendBatch(context.client, batch);
  const refusals = batch.flatMap((edit, index) => {
    const code = codes[index];
    return code ? {edit, code} : [];
  });
  if (refusals.length > 0) {
    return resolveRefusals(context, batch.length, refusals);
  }
  context.store.markSent(batch.length);
  return [];
}
