import clamp from 'lodash/clamp';
import * as v from 'valibot';

import {MAX_PING_MESSAGE_LENGTH} from '@/api/limits';
import type {Ping} from '@/api/types';

import {
  createTextSchema,
  HttpError,
  NO_CONTENT,
  parseBody,
  respond,
  type Routes,
  squareCodeSchema,
} from '../http';

const MAX_SEND_DELAY_MS = 120_000;

const newPingSchema = v.object({
  id: v.string(),
  mapId: v.string(),
  squareCode: squareCodeSchema,
  message: v.optional(createTextSchema(0, MAX_PING_MESSAGE_LENGTH), ''),
  durationMinutes: v.picklist([15, 30, 60]),
  sentAt: v.optional(v.string(), () => new Date().toISOString()),
});

export const pingRoutes: Routes = {
  'POST /pings': ({database, body, requireUser}) => {
    const sender = requireUser();
    const {durationMinutes, sentAt, ...fields} = parseBody(newPingSchema, body);
    if (database.requireMap(fields.mapId, sender.id).kind !== 'shared') {
      throw new HttpError(409, 'map_kind_conflict');
    }
    if (database.pings.has(fields.id)) {
      return respond(database.pings.get(fields.id));
    }
    database
      .getPings(fields.mapId)
      .filter(ping => ping.senderId === sender.id)
      .forEach(ping => (ping.cancelled = true));
    const sentAtMs = clamp(
      Date.parse(sentAt),
      Date.now() - MAX_SEND_DELAY_MS,
      Date.now(),
    );
    const ping: Ping = {
      ...fields,
      senderId: sender.id,
      senderName: sender.displayName,
      sentAt: new Date(sentAtMs).toISOString(),
      expiresAt: new Date(sentAtMs + durationMinutes * 60_000).toISOString(),
      cancelled: false,
    };
    database.pings.set(ping.id, ping);
    return respond(ping, 201);
  },

  'GET /pings': ({database, query, requireUser}) => {
    const map = database.requireMap(query.mapId ?? '', requireUser().id);
    return respond({
      pings: database
        .getPings(map.id)
        .filter(ping => Date.parse(ping.expiresAt) > Date.now()),
    });
  },

  'DELETE /pings/:id': ({database, requireUser}, pingId) => {
    const userId = requireUser().id;
    const ping = database.pings.get(pingId);
    if (ping?.senderId === userId) {
      ping.cancelled = true;
    }
    return NO_CONTENT;
  },
};
