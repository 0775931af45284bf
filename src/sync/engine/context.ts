import type {ApiErrorCode} from '@/api/ApiError';
import type {ApiClient} from '@/api/client';

import type {MapEditor} from '../edits/MapEditor';
import type {PlaceEditor} from '../edits/PlaceEditor';
import type {LocalStore} from '../store/LocalStore';

interface Refusal {
  code: ApiErrorCode;
  /** How many maps or places the server refused with `code`. */
  count: number;
  /** The title or name of the first of them, or '' for a reordering. */
  name: string;
}

export type SyncNotice =
  | ({type: 'editsDropped'} & Refusal)
  | ({type: 'placesRescued'; mapId: string; mapTitle: string} & Refusal);

export interface SyncContext {
  client: ApiClient;
  store: LocalStore;
  maps: MapEditor;
  places: PlaceEditor;
}
