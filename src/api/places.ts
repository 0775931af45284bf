import type {ApiClient} from './client';
import type {MapKind, Place, Schemas} from './types';

export type NewPlace = Schemas['PlaceCreateRequest'];
export type PlaceChanges = Schemas['PlaceUpdateRequest'];
export type PlaceOperation = Schemas['PlaceOperationRequest'];
export type PlaceOperationResult = Schemas['OperationResult'];

/** Operations apply in order, and each succeeds or fails alone. */
export async function sendPlaceOperations(
  client: ApiClient,
  operations: PlaceOperation[],
): Promise<PlaceOperationResult[]> {
  const body = {operations, sentAt: new Date().toISOString()};
  return (await client.post('/places/batch', body)).data.results;
}

/** Whether other people see the map but not this place. */
export function isHiddenFromOthers(place: Place, mapKind: MapKind): boolean {
  return mapKind !== 'personal' && place.visibility === 'private';
}
