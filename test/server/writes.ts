import {randomUUID} from 'node:crypto';

import type {Account, Credentials, MapKind, Place} from '@/api/types';

import {buildAccount, buildMap} from '../factories';
import {
  type Database,
  generateToken,
  type StoredInvite,
  type StoredMap,
} from './Database';

const INVITE_LIFETIME_MS = 7 * 24 * 3600_000;

export function insertUser(
  database: Database,
  fields: Partial<Account>,
): Account {
  const user = buildAccount(fields);
  database.users.set(user.id, user);
  return user;
}

export function insertSession(database: Database, user: Account): Credentials {
  const token = generateToken();
  database.sessions.set(token, {userId: user.id});
  return {token, user: {...user}};
}

export function insertMembership(
  database: Database,
  mapId: string,
  userId: string,
): void {
  database.memberships.push({
    mapId,
    userId,
    joinedAt: new Date().toISOString(),
  });
}

export function insertMap(
  database: Database,
  ownerId: string,
  fields: Partial<StoredMap>,
): StoredMap {
  const map = buildMap({...fields, ownerId});
  database.maps.set(map.id, map);
  insertMembership(database, map.id, ownerId);
  return map;
}

export function insertInvite(
  database: Database,
  mapId: string,
  fields: Partial<StoredInvite> = {},
): StoredInvite {
  const expiresAt = new Date(Date.now() + INVITE_LIFETIME_MS).toISOString();
  const invite = {
    id: randomUUID(),
    token: generateToken(),
    expiresAt,
    mapId,
    isRevoked: false,
    ...fields,
  };
  database.invites.push(invite);
  return invite;
}

export function revokeInvites(database: Database, mapId: string): void {
  database.invites
    .filter(invite => invite.mapId === mapId)
    .forEach(invite => (invite.isRevoked = true));
}

export function makePrivate(place: Place): void {
  place.visibility = 'private';
  place.guideIndex = null;
}

export function changeMapKind(
  database: Database,
  map: StoredMap,
  kind: MapKind,
): void {
  map.kind = kind;
  map.isDefault = false;
  database.getPlaces(map.id).forEach(makePrivate);
}

export function removePlace(database: Database, placeId: string): void {
  database.places.delete(placeId);
  database.deletedIds.add(placeId);
}

/** Returns the member's places to them in a personal map, and ends their ping. */
export function removeMembership(
  database: Database,
  map: StoredMap,
  userId: string,
): void {
  const places = database
    .getPlaces(map.id)
    .filter(place => place.ownerId === userId);
  if (places.length > 0) {
    const personalMap = insertMap(database, userId, {
      title: map.title,
      colour: map.colour,
    });
    for (const place of places) {
      place.mapId = personalMap.id;
      makePrivate(place);
    }
  }
  database
    .getPings(map.id)
    .filter(ping => ping.senderId === userId)
    .forEach(ping => database.pings.delete(ping.id));
  database.memberships = database.memberships.filter(
    membership => membership.mapId !== map.id || membership.userId !== userId,
  );
}

export function removeMap(database: Database, map: StoredMap): void {
  if (map.kind !== 'shared') {
    database
      .getPlaces(map.id)
      .forEach(place => removePlace(database, place.id));
  }
  database
    .getMembers(map.id)
    .forEach(member => removeMembership(database, map, member.userId));
  database.maps.delete(map.id);
  database.deletedIds.add(map.id);
}

export function clampToServerClock(clientTime: string | undefined): string {
  return new Date(
    Math.min(clientTime ? Date.parse(clientTime) : Infinity, Date.now()),
  ).toISOString();
}

/** Records a write of `field` at `clientTime`, unless a later write exists. */
export function claimField(
  database: Database,
  record: Place | StoredMap,
  field: string,
  clientTime: string,
): boolean {
  const key = `${record.id}/${field}`;
  const writeTimeMs = Date.parse(clampToServerClock(clientTime));
  if (
    writeTimeMs <
    (database.fieldWriteTimesMs.get(key) ?? Date.parse(record.createdAt))
  ) {
    return false;
  }
  database.fieldWriteTimesMs.set(key, writeTimeMs);
  record.updatedAt = new Date(
    Math.max(writeTimeMs, Date.parse(record.updatedAt)),
  ).toISOString();
  return true;
}

/** Last write wins, field by field. */
export function writeFields<Target extends Place | StoredMap>(
  database: Database,
  record: Target,
  fields: Partial<Target>,
  clientTime: string,
): void {
  for (const [field, value] of Object.entries(fields)) {
    if (claimField(database, record, field, clientTime)) {
      Object.assign(record, {[field]: value});
    }
  }
}
