import {createHash, randomBytes} from 'node:crypto';

import type {Account, Invite, Member, Ping, Place, PlaceMap} from '@/api/types';

import {HttpError} from './http';

export type StoredMap = Omit<
  PlaceMap,
  'role' | 'sortIndex' | 'placeCount' | 'memberCount' | 'revision'
>;
export type StoredInvite = Invite & {mapId: string; isRevoked: boolean};

export const generateToken = () => randomBytes(16).toString('base64url');

/** The in-memory server's records, and the reads that its routes share. */
export class Database {
  readonly users = new Map<string, Account>();
  readonly sessions = new Map<string, {userId: string; deviceToken?: string}>();
  readonly signInCodes = new Map<string, string>();
  readonly maps = new Map<string, StoredMap>();
  readonly places = new Map<string, Place>();
  readonly pings = new Map<string, Ping>();
  readonly invites: StoredInvite[] = [];
  readonly deletedIds = new Set<string>();
  /** Keyed by `<record id>/<field>`. */
  readonly fieldWriteTimesMs = new Map<string, number>();
  /** A user's memberships are in that user's map order. */
  memberships: {mapId: string; userId: string; joinedAt: string}[] = [];

  getSessionUser(token: string): Account | undefined {
    const session = this.sessions.get(token);
    return session && this.users.get(session.userId);
  }

  getDisplayName(userId: string): string {
    return this.users.get(userId)?.displayName ?? '';
  }

  getMapIds(userId: string): string[] {
    return this.memberships
      .filter(membership => membership.userId === userId)
      .map(membership => membership.mapId);
  }

  getMembers(mapId: string): Member[] {
    return this.memberships
      .filter(membership => membership.mapId === mapId)
      .map(({userId, joinedAt}) => ({
        userId,
        displayName: this.getDisplayName(userId),
        role: this.maps.get(mapId)?.ownerId === userId ? 'owner' : 'member',
        joinedAt,
      }));
  }

  getPlaces(mapId: string): Place[] {
    return [...this.places.values()].filter(place => place.mapId === mapId);
  }

  getVisiblePlaces(mapId: string, userId: string): Place[] {
    return this.getPlaces(mapId).filter(
      place => place.ownerId === userId || place.visibility !== 'private',
    );
  }

  /** Includes expired pings. */
  getPings(mapId: string): Ping[] {
    return [...this.pings.values()].filter(
      ping => ping.mapId === mapId && !ping.cancelled,
    );
  }

  requireMap(mapId: string, userId: string): StoredMap {
    const map = this.maps.get(mapId);
    if (!map || !this.getMapIds(userId).includes(mapId)) {
      throw new HttpError(404, 'map_not_found');
    }
    return map;
  }

  requireOwnMap(mapId: string, userId: string): StoredMap {
    const map = this.requireMap(mapId, userId);
    if (map.ownerId !== userId) {
      throw new HttpError(403, 'permission_denied');
    }
    return map;
  }

  /** The map as one member sees it. Its revision is a hash of all they can see. */
  describeMap(map: StoredMap, userId = map.ownerId): PlaceMap {
    const places = this.getVisiblePlaces(map.id, userId);
    const members = this.getMembers(map.id);
    const visibleState = JSON.stringify([
      map,
      places,
      members,
      this.getPings(map.id),
    ]);
    return {
      ...map,
      role: map.ownerId === userId ? 'owner' : 'member',
      sortIndex: this.getMapIds(userId).indexOf(map.id),
      placeCount: places.length,
      memberCount: members.length,
      revision: createHash('sha1').update(visibleState).digest('hex'),
    };
  }

  describeMaps(userId: string): PlaceMap[] {
    return this.getMapIds(userId).map(mapId =>
      this.describeMap(this.requireMap(mapId, userId), userId),
    );
  }
}
