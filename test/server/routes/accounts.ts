import {randomInt} from 'node:crypto';
import * as v from 'valibot';

import {MAX_DISPLAY_NAME_LENGTH} from '@/api/limits';
import type {Credentials, SocialProvider} from '@/api/types';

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
  insertSession,
  insertUser,
  removeMap,
  removeMembership,
  removePlace,
} from '../writes';

const emailSchema = v.pipe(v.string(), v.trim(), v.toLowerCase(), v.email());
const transferSchema = v.object({mapId: v.string(), newOwnerId: v.string()});

function signIn(database: Database, email: string): Credentials {
  const user = [...database.users.values()].find(
    other => other.email === email,
  );
  return insertSession(
    database,
    user ?? insertUser(database, {email, displayName: ''}),
  );
}

export const accountRoutes: Routes = {
  'POST /auth/code': ({database, body}) => {
    const {email} = parseBody(v.object({email: emailSchema}), body);
    database.signInCodes.set(email, String(randomInt(100_000, 1_000_000)));
    return respond({resendAfterSeconds: 30});
  },

  'POST /auth/verify': ({database, body}) => {
    const {email, code} = parseBody(
      v.object({email: emailSchema, code: v.string()}),
      body,
    );
    const expectedCode = database.signInCodes.get(email);
    if (code !== expectedCode) {
      throw new HttpError(
        400,
        expectedCode ? 'code_incorrect' : 'code_expired',
      );
    }
    database.signInCodes.delete(email);
    return respond(signIn(database, email));
  },

  'GET /auth/providers': () =>
    respond<{providers: SocialProvider[]}>({providers: []}),

  // An id token is the email address that it proves.
  'POST /auth/social': ({database, body}) => {
    const {idToken} = parseBody(v.object({idToken: v.string()}), body);
    if (!v.is(emailSchema, idToken)) {
      throw new HttpError(400, 'social_token_invalid');
    }
    return respond(signIn(database, idToken));
  },

  'POST /auth/sign-out': ({database, token, requireUser}) => {
    requireUser();
    database.sessions.delete(token);
    return NO_CONTENT;
  },

  'GET /account': ({requireUser}) => respond(requireUser()),

  'PATCH /account': ({body, requireUser}) => {
    const schema = v.object({
      displayName: createTextSchema(1, MAX_DISPLAY_NAME_LENGTH),
    });
    return respond(Object.assign(requireUser(), parseBody(schema, body)));
  },

  'DELETE /account': ({database, body, requireUser}) => {
    const userId = requireUser().id;
    const {transfers} = parseBody(
      v.object({transfers: v.optional(v.array(transferSchema), [])}),
      body,
    );
    [...database.places.values()]
      .filter(place => place.ownerId === userId)
      .forEach(place => removePlace(database, place.id));
    for (const {mapId, newOwnerId} of transfers) {
      database.requireOwnMap(mapId, userId).ownerId = newOwnerId;
    }
    for (const mapId of database.getMapIds(userId)) {
      const map = database.requireMap(mapId, userId);
      if (map.ownerId === userId) {
        removeMap(database, map);
      } else {
        removeMembership(database, map, userId);
      }
    }
    database.users.delete(userId);
    return NO_CONTENT;
  },

  'PUT /device-token': ({database, body, token, requireUser}) => {
    const deviceToken = parseBody(v.object({token: v.string()}), body).token;
    database.sessions.set(token, {userId: requireUser().id, deviceToken});
    return NO_CONTENT;
  },

  'DELETE /device-token': ({database, token, requireUser}) => {
    database.sessions.set(token, {userId: requireUser().id});
    return NO_CONTENT;
  },
};
