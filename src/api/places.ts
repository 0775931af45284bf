import type {ApiClient} from './client';
import type {Schemas} from './types';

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
