import * as v from 'valibot';

import {
  MAX_BATCH_OPERATION_COUNT,
  MAX_PLACE_COUNT,
  MAX_PLACE_NAME_LENGTH,
  MAX_PLACE_NOTE_LENGTH,
} from '@/api/limits';
import type {PlaceOperationResult} from '@/api/places';
import type {Place, Visibility} from '@/api/types';

import type {Database} from '../Database';
import {
  createTextSchema,
  HttpError,
  NO_CONTENT,
  parseBody,
  respond,
  type RouteRequest,
  type RouteResponse,
  type Routes,
  squareCodeSchema,
} from '../http';
import {
  claimField,
  clampToServerClock,
  makePrivate,
  removePlace,
  writeFields,
} from '../writes';

const fieldsSchema = v.object({
  mapId: v.string(),
  squareCode: squareCodeSchema,
  lat: v.number(),
  lon: v.number(),
  name: createTextSchema(1, MAX_PLACE_NAME_LENGTH),
  note: v.optional(createTextSchema(0, MAX_PLACE_NOTE_LENGTH)),
  street: v.optional(v.string()),
  visibility: v.optional(v.picklist(['private', 'crew', 'public'])),
});
const newPlaceSchema = v.object({
  ...fieldsSchema.entries,
  id: v.string(),
  updatedAt: v.optional(v.string()),
});
const changesSchema = v.object({
  ...v.partial(fieldsSchema).entries,
  visibilityMapId: v.optional(v.string()),
  updatedAt: v.string(),
});
const operationSchema = v.variant('type', [
  v.object({type: v.literal('create'), place: v.unknown()}),
  v.object({type: v.literal('update'), id: v.string(), changes: v.unknown()}),
  v.object({type: v.literal('delete'), id: v.string()}),
]);
const batchSchema = v.object({
  operations: v.pipe(
    v.array(operationSchema),
    v.minLength(1),
    v.maxLength(MAX_BATCH_OPERATION_COUNT),
  ),
});

function checkCapacity(
  {database, requireUser}: RouteRequest,
  mapId: string,
): void {
  database.requireMap(mapId, requireUser().id);
  if (database.getPlaces(mapId).length >= MAX_PLACE_COUNT) {
    throw new HttpError(409, 'place_limit_reached');
  }
}

function checkNotDeleted(database: Database, placeId: string): void {
  if (database.deletedIds.has(placeId)) {
    throw new HttpError(410, 'place_deleted');
  }
}

function requireOwnPlace(
  {database, requireUser}: RouteRequest,
  placeId: string,
): Place {
  const userId = requireUser().id;
  checkNotDeleted(database, placeId);
  const place = database.places.get(placeId);
  if (place?.ownerId === userId) {
    return place;
  }
  const isVisible =
    place?.visibility === 'crew' &&
    database.getMapIds(userId).includes(place.mapId);
  throw isVisible
    ? new HttpError(403, 'permission_denied')
    : new HttpError(404, 'place_not_found');
}

function sharePlace(
  database: Database,
  place: Place,
  visibility: Visibility | undefined,
): void {
  const kind = database.maps.get(place.mapId)?.kind;
  if (visibility === 'crew' && kind === 'shared') {
    place.visibility = visibility;
  } else if (visibility === 'public' && kind === 'publicGuide') {
    place.visibility = visibility;
    place.guideIndex ??=
      Math.max(
        ...database.getPlaces(place.mapId).map(other => other.guideIndex ?? -1),
      ) + 1;
  }
}

function createPlace(request: RouteRequest): RouteResponse {
  const {database, body, requireUser} = request;
  const ownerId = requireUser().id;
  const fields = parseBody(newPlaceSchema, body);
  checkNotDeleted(database, fields.id);
  const existingPlace = database.places.get(fields.id);
  if (existingPlace) {
    if (existingPlace.ownerId !== ownerId) {
      throw new HttpError(409, 'id_conflict');
    }
    return respond(existingPlace);
  }
  checkCapacity(request, fields.mapId);
  const createdAt = clampToServerClock(fields.updatedAt);
  const place: Place = {
    note: '',
    street: '',
    ...fields,
    ownerId,
    visibility: 'private',
    guideIndex: null,
    createdAt,
    updatedAt: createdAt,
  };
  database.places.set(place.id, place);
  sharePlace(database, place, fields.visibility);
  return respond(place, 201);
}

function updatePlace(request: RouteRequest, placeId: string): RouteResponse {
  const {database, body} = request;
  const place = requireOwnPlace(request, placeId);
  const {updatedAt, mapId, visibility, visibilityMapId, ...fields} = parseBody(
    changesSchema,
    body,
  );
  const intendedMapId = visibilityMapId ?? mapId ?? place.mapId;
  if (mapId && mapId !== place.mapId) {
    checkCapacity(request, mapId);
    if (claimField(database, place, 'mapId', updatedAt)) {
      place.mapId = mapId;
      makePrivate(place);
    }
  }
  writeFields(database, place, fields, updatedAt);
  const isLatestVisibility =
    visibility && claimField(database, place, 'visibility', updatedAt);
  if (visibility === 'private') {
    makePrivate(place);
  } else if (isLatestVisibility && intendedMapId === place.mapId) {
    sharePlace(database, place, visibility);
  }
  return respond(place);
}

function deletePlace(request: RouteRequest, placeId: string): RouteResponse {
  if (!request.database.deletedIds.has(placeId)) {
    removePlace(request.database, requireOwnPlace(request, placeId).id);
  }
  return NO_CONTENT;
}

function runOperation(
  request: RouteRequest,
  operation: v.InferOutput<typeof operationSchema>,
): RouteResponse {
  switch (operation.type) {
    case 'create':
      return createPlace({...request, body: operation.place});
    case 'update':
      return updatePlace({...request, body: operation.changes}, operation.id);
    case 'delete':
      return deletePlace(request, operation.id);
  }
}

export const placeRoutes: Routes = {
  'POST /places': createPlace,
  'PATCH /places/:id': updatePlace,
  'DELETE /places/:id': deletePlace,
  'POST /places/batch': request => {
    request.requireUser();
    const {operations} = parseBody(batchSchema, request.body);
    const results = operations.map((operation): PlaceOperationResult => {
      try {
        return {status: runOperation(request, operation).status, error: null};
      } catch (error) {
        if (error instanceof HttpError) {
          return {status: error.status, error: error.body};
        }
        throw error;
      }
    });
    return respond({results});
  },
};
