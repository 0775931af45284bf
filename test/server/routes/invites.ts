import {MAX_MEMBER_COUNT} from '@/api/limits';
import type {Invite, InvitePreview} from '@/api/types';

import type {Database, StoredInvite} from '../Database';
import {HttpError, NO_CONTENT, respond, type Routes} from '../http';
import {changeMapKind, insertInvite, insertMembership} from '../writes';
import {checkMapLimit} from './maps';

function describeInvite({id, token, expiresAt}: StoredInvite): Invite {
  return {id, token, expiresAt};
}

function requireInvite(database: Database, inviteToken: string) {
  const invite = database.invites.find(({token}) => token === inviteToken);
  const map = invite && database.maps.get(invite.mapId);
  if (!invite || !map) {
    throw new HttpError(404, 'not_found');
  }
  return {invite, map};
}

function getInviteStatus(
  database: Database,
  invite: StoredInvite,
  userId?: string,
): InvitePreview['status'] {
  const members = database.getMembers(invite.mapId);
  if (members.some(member => member.userId === userId)) {
    return 'joined';
  }
  if (invite.isRevoked) {
    return 'revoked';
  }
  if (Date.parse(invite.expiresAt) <= Date.now()) {
    return 'expired';
  }
  return members.length >= MAX_MEMBER_COUNT ? 'full' : 'open';
}

export const inviteRoutes: Routes = {
  'POST /maps/:id/invites': ({database, requireUser}, mapId) => {
    const map = database.requireOwnMap(mapId, requireUser().id);
    if (map.kind === 'publicGuide') {
      throw new HttpError(409, 'map_kind_conflict');
    }
    if (map.kind === 'personal') {
      changeMapKind(database, map, 'shared');
    }
    return respond(describeInvite(insertInvite(database, mapId)), 201);
  },

  'GET /maps/:id/invites': ({database, requireUser}, mapId) => {
    database.requireOwnMap(mapId, requireUser().id);
    const invites = database.invites.filter(
      invite =>
        invite.mapId === mapId &&
        ['open', 'full'].includes(getInviteStatus(database, invite)),
    );
    return respond({invites: invites.map(describeInvite)});
  },

  'DELETE /maps/:id/invites/:inviteId': (
    {database, requireUser},
    mapId,
    inviteId,
  ) => {
    database.requireOwnMap(mapId, requireUser().id);
    const invite = database.invites.find(
      other => other.id === inviteId && other.mapId === mapId,
    );
    if (!invite) {
      throw new HttpError(404, 'not_found');
    }
    invite.isRevoked = true;
    return NO_CONTENT;
  },

  'GET /invites/:token': ({database, token}, inviteToken) => {
    const {invite, map} = requireInvite(database, inviteToken);
    const status = getInviteStatus(
      database,
      invite,
      database.getSessionUser(token)?.id,
    );
    const isClosed = status === 'expired' || status === 'revoked';
    return respond<InvitePreview>({
      status,
      mapTitle: isClosed ? '' : map.title,
      colour: map.colour,
      inviterName: database.getDisplayName(map.ownerId),
      memberCount: isClosed ? 0 : database.getMembers(map.id).length,
      mapId: status === 'joined' ? map.id : null,
    });
  },

  'POST /invites/:token/join': ({database, requireUser}, inviteToken) => {
    const userId = requireUser().id;
    const {invite, map} = requireInvite(database, inviteToken);
    switch (getInviteStatus(database, invite, userId)) {
      case 'revoked':
        throw new HttpError(410, 'invite_revoked');
      case 'expired':
        throw new HttpError(410, 'invite_expired');
      case 'full':
        throw new HttpError(409, 'member_limit_reached');
      case 'open':
        checkMapLimit(database, userId);
        insertMembership(database, map.id, userId);
    }
    return respond(database.describeMap(map, userId));
  },
};
