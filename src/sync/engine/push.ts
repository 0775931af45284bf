import {isRefusal} from '@/api/ApiError';
import {createMap, deleteMap, reorderMaps, updateMap} from '@/api/maps';
import {cancelPing} from '@/api/pings';

import type {SyncContext, SyncNotice} from './context';
import {pushPlaceBatch} from './pushPlaces';
import {isAlreadyDeleted} from './refusals';
import {type Edit, isMapEdit, isPlaceEdit, type PlaceEdit} from '../store/edit';

type SingleEdit = Exclude<Edit, PlaceEdit>;

async function sendEdit(
  {client, store}: SyncContext,
  edit: SingleEdit,
): Promise<void> {
  switch (edit.type) {
    case 'createMap': {
      const {id, title, colour, isDefault, updatedAt} = edit.map;
      store.addCreatedMap(
        id,
        await createMap(client, {id, title, colour, isDefault, updatedAt}),
      );
      break;
    }
    case 'updateMap':
      await updateMap(client, edit.map.id, edit.changes);
      break;
    case 'deleteMap':
      await deleteMap(client, edit.map.id, {knownPlaceIds: edit.knownPlaceIds});
      break;
    case 'reorderMaps':
      await reorderMaps(client, edit.mapIds);
      break;
    case 'cancelPing':
      await cancelPing(client, edit.pingId);
      break;
  }
}

async function pushSingleEdit(
  context: SyncContext,
  edit: SingleEdit,
): Promise<SyncNotice[]> {
  const notices: SyncNotice[] = [];
  try {
    await sendEdit(context, edit);
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    if (!isAlreadyDeleted(edit, error.code)) {
      const name = isMapEdit(edit) ? edit.map.title : '';
      notices.push({type: 'editsDropped', code: error.code, count: 1, name});
    }
  }
  context.store.markSent(1);
  return notices;
}

function mergeNotices(notices: SyncNotice[]): SyncNotice[] {
  const noticesByCause = new Map<string, SyncNotice>();
  for (const notice of notices) {
    const mapId = notice.type === 'placesRescued' ? notice.mapId : '';
    const cause = `${notice.type}/${notice.code}/${mapId}`;
    const first = noticesByCause.get(cause);
    noticesByCause.set(
      cause,
      first ? {...first, count: first.count + notice.count} : notice,
    );
  }
  return Array.from(noticesByCause.values());
}

/** Sends the queue in order. Rejects at the first failure that a retry can fix. */
export async function pushEdits(
  context: SyncContext,
  onNotice: (notice: SyncNotice) => void,
): Promise<void> {
  const notices: SyncNotice[] = [];
  try {
    let [edit] = context.store.getUnsentEdits();
    while (edit) {
      const newNotices = isPlaceEdit(edit)
        ? await pushPlaceBatch(context)
        : await pushSingleEdit(context, edit);
      notices.push(...newNotices);
      [edit] = context.store.getUnsentEdits();
    }
  } finally {
    mergeNotices(notices).forEach(notice => onNotice(notice));
  }
}
