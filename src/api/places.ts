import type {ApiClient} from './client';
import type {ApiErrorBody, Place} from './types';

export type NewPlace = Pick<
  Place,
  'id' | 'mapId' | 'squareCode' | 'lat' | 'lon' | 'name'
> &
  Partial<Pick<Place, 'note' | 'street' | 'visibility' | 'updatedAt'>>;
export type PlaceChanges = Partial<Omit<NewPlace, 'id'>> & {
  updatedAt: string;
  visibilityMapId?: string;
};

export type PlaceOperation =
  | {type: 'create'; place: NewPlace}
  | {type: 'update'; id: string; changes: PlaceChanges}
  | {type: 'delete'; id: string};

export interface PlaceOperationResult {
  status: number;
  error: ApiErrorBody | null;
}

/** Operations apply in order, and each succeeds or fails alone. */
export async function sendPlaceOperations(
  client: ApiClient,
  operations: PlaceOperation[],
): Promise<PlaceOperationResult[]> {
  return (await client.post('/places/batch', {operations})).data.results;
}
