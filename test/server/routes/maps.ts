import sortBy from 'lodash/sortBy';
import * as v from 'valibot';

import {
  MAX_MAP_COUNT,
  MAX_MAP_TITLE_LENGTH,
  MAX_PLACE_COUNT,
} from '@/api/limits';
import type {MapContent} from '@/api/types';

import type {Database} from '../Database';
import {
  createTextSchema,
  HttpError,
  NO_CONTENT,
  parseBody,
  respond,
  type Routes,
} from '../http';
import {
  clampToServerClock,
  insertMap,
  removeMap,
  removeMembership,
  revokeInvites,
  writeFields,
} from '../writes';

const fieldsSchema = v.object({
  title: createTextSchema(1, MAX_MAP_TITLE_LENGTH),
  colour: v.picklist([
    'red',
    'orange',
    'amber',
    'lime',
    'green',
    'teal',
    'blue',
    'violet',
    'pink',
    'slate',
  ]),
});
const newMapSchema = v.object({
  ...fieldsSchema.entries,
  id: v.string(),
  isDefault: v.optional(v.boolean(), false),
  updatedAt: v.optional(v.string()),
});
const changesSchema = v.object({
  ...v.partial(fieldsSchema).entries,
  updatedAt: v.string(),
});

export function checkMapLimit(database: Database, userId: string): void {
  if (database.getMapIds(userId).length >= MAX_MAP_COUNT) {
    throw new HttpError(409, 'map_limit_reached');
  }
}

export function checkNoOtherMembers(database: Database, mapId: string): void {
  if (database.getMembers(mapId).length > 1) {
    throw new HttpError(409, 'map_has_members');
  }
}

export const mapRoutes: Routes = {
  'GET /maps': ({database, requireUser}) =>
    respond({maps: database.describeMaps(requireUser().id)}),

  'GET /maps/:id/places': ({database, requireUser}, mapId) => {
    const userId = requireUser().id;
    return respond<MapContent>({
      revision: database.describeMap(database.requireMap(mapId, userId), userId)
        .revision,
      places: database.getVisiblePlaces(mapId, userId),
      members: database.getMembers(mapId),
    });
  },

  'POST /maps': ({database, body, requireUser}) => {
    const userId = requireUser().id;
    const fields = parseBody(newMapSchema, body);
    if (database.deletedIds.has(fields.id)) {
      throw new HttpError(410, 'map_deleted');
    }
    const defaultMap = [...database.maps.values()].find(
      map => map.ownerId === userId && map.isDefault,
    );
    const isDefaultFull =
      defaultMap && database.getPlaces(defaultMap.id).length >= MAX_PLACE_COUNT;
    const existingMap =
      database.maps.get(fields.id) ??
      (fields.isDefault && !isDefaultFull ? defaultMap : undefined);
    if (existingMap) {
      if (existingMap.ownerId !== userId) {
        throw new HttpError(409, 'id_conflict');
      }
      return respond(database.describeMap(existingMap));
    }
    if (!fields.isDefault) {
      checkMapLimit(database, userId);
    } else if (defaultMap) {
      defaultMap.isDefault = false;
      fields.title += ' 2';
    }
    const createdAt = clampToServerClock(fields.updatedAt);
    const map = insertMap(database, userId, {
      ...fields,
      createdAt,
      updatedAt: createdAt,
    });
    return respond(database.describeMap(map), 201);
  },

  'PATCH /maps/:id': ({database, body, requireUser}, mapId) => {
    const map = database.requireOwnMap(mapId, requireUser().id);
    const {updatedAt, ...fields} = parseBody(changesSchema, body);
    writeFields(database, map, fields, updatedAt);
    return respond(database.describeMap(map));
  },

  'PUT /maps/order': ({database, body, requireUser}) => {
    const user = requireUser();
    const {mapIds} = parseBody(v.object({mapIds: v.array(v.string())}), body);
    database.memberships = sortBy(database.memberships, ({mapId, userId}) =>
      userId === user.id && mapIds.includes(mapId)
        ? mapIds.indexOf(mapId)
        : mapIds.length,
    );
    return NO_CONTENT;
  },

  'DELETE /maps/:id': ({database, body, requireUser}, mapId) => {
    const userId = requireUser().id;
    if (database.deletedIds.has(mapId)) {
      return NO_CONTENT;
    }
    const map = database.requireOwnMap(mapId, userId);
    const {knownPlaceIds} = parseBody(
      v.object({knownPlaceIds: v.optional(v.array(v.string()))}),
      body,
    );
    if (knownPlaceIds) {
      checkNoOtherMembers(database, mapId);
      if (
        database
          .getPlaces(mapId)
          .some(place => !knownPlaceIds.includes(place.id))
      ) {
        throw new HttpError(409, 'map_has_new_places');
      }
    }
    removeMap(database, map);
    return NO_CONTENT;
  },

  'POST /maps/:id/leave': ({database, requireUser}, mapId) => {
    const userId = requireUser().id;
    const map = database.requireMap(mapId, userId);
    if (map.ownerId === userId) {
      throw new HttpError(403, 'owner_cannot_leave');
    }
    removeMembership(database, map, userId);
    return NO_CONTENT;
  },

  'DELETE /maps/:id/members/:userId': (
    {database, requireUser},
    mapId,
    userId,
  ) => {
    const map = database.requireOwnMap(mapId, requireUser().id);
    if (map.ownerId === userId) {
      throw new HttpError(403, 'owner_cannot_leave');
    }
    removeMembership(database, map, userId);
    revokeInvites(database, mapId);
    return NO_CONTENT;
  },
};
