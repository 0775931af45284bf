import omit from 'lodash/omit';
import remove from 'lodash/remove';
import unionBy from 'lodash/unionBy';

import type {
  CuratorEvent,
  DrawnPath,
  ExistingPath,
  FacilityWarning,
} from '@/api/curator';
import type {Facility} from '@/api/events';

import {HttpError, NO_CONTENT, respond, type Routes} from '../http';

export interface StoredEvent extends Omit<CuratorEvent, 'facilityCount'> {
  facilities: Facility[];
  drawnPaths: DrawnPath[];
  existingPaths: ExistingPath[];
  warnings: FacilityWarning[];
}

export function buildStoredEvent(
  fields: Partial<StoredEvent> = {},
): StoredEvent {
  return {
    id: 'event-1',
    title: 'Midnight Garden',
    startsAt: '2027-06-04T13:00:00Z',
    endsAt: '2027-06-06T20:00:00Z',
    timeZone: 'Europe/Helsinki',
    bbox: [24.94, 60.1715, 24.9515, 60.1775],
    coverUrl: null,
    status: 'draft',
    version: 0,
    packSizeBytes: null,
    hasUnpublishedChanges: true,
    build: null,
    facilities: [],
    drawnPaths: [],
    existingPaths: [],
    warnings: [],
    ...fields,
  };
}

function serializeEvent(event: StoredEvent): CuratorEvent {
  const fields = omit(
    event,
    'facilities',
    'drawnPaths',
    'existingPaths',
    'warnings',
  );
  return {...fields, facilityCount: event.facilities.length};
}

function requireRecord<Item extends {id: string}>(
  records: Item[],
  id: string,
): Item {
  const record = records.find(candidate => candidate.id === id);
  if (!record) {
    throw new HttpError(404, 'not_found');
  }
  return record;
}

/**
 * Routes that read and edit `events` in place. They validate nothing and build
 * no pack: a test sets `build` and `warnings` itself.
 */
export function createCuratorRoutes(events: StoredEvent[]): Routes {
  const createReadRoute =
    (getBody: (event: StoredEvent) => unknown): Routes[string] =>
    (_request, eventId) =>
      respond(getBody(requireRecord(events, eventId)));

  const createEditRoute =
    <Body>(
      edit: (event: StoredEvent, body: Body, recordId: string) => void,
    ): Routes[string] =>
    ({body}, eventId, recordId) => {
      const event = requireRecord(events, eventId);
      edit(event, body as Body, recordId);
      event.hasUnpublishedChanges = true;
      return respond(serializeEvent(event));
    };

  return {
    'GET /curator/events': () => respond({events: events.map(serializeEvent)}),
    'POST /curator/events': ({body}) => {
      const event = buildStoredEvent(body as Partial<StoredEvent>);
      if (!events.some(({id}) => id === event.id)) {
        events.push(event);
      }
      return respond(serializeEvent(requireRecord(events, event.id)));
    },
    'GET /curator/events/:id': createReadRoute(serializeEvent),
    'PATCH /curator/events/:id': createEditRoute((event, body) =>
      Object.assign(event, body),
    ),
    'DELETE /curator/events/:id': (_request, id) => {
      remove(events, {id});
      return NO_CONTENT;
    },
    'PUT /curator/events/:id/cover': createEditRoute(event => {
      event.coverUrl = 'https://squarely.test/media/uploaded.jpg';
    }),
    'DELETE /curator/events/:id/cover': createEditRoute(event => {
      event.coverUrl = null;
    }),
    'POST /curator/events/:id/publish': createEditRoute(event => {
      event.build = {status: 'queued', progress: 0, failureReason: ''};
    }),
    'POST /curator/events/:id/withdraw': createEditRoute(event => {
      event.status = 'withdrawn';
    }),
    'GET /curator/events/:id/warnings': createReadRoute(({warnings}) => ({
      warnings,
    })),

    'GET /curator/events/:id/facilities': createReadRoute(({facilities}) => ({
      facilities,
    })),
    'POST /curator/events/:id/facilities': createEditRoute(
      (event, body: {facilities: Facility[]}) => {
        event.facilities = unionBy(event.facilities, body.facilities, 'id');
      },
    ),
    'PATCH /curator/events/:id/facilities/:id': createEditRoute(
      (event, body, id) =>
        Object.assign(requireRecord(event.facilities, id), body),
    ),
    'DELETE /curator/events/:id/facilities/:id': createEditRoute(
      (event, _body, id) => remove(event.facilities, {id}),
    ),

    'GET /curator/events/:id/paths': createReadRoute(event => ({
      paths: event.drawnPaths,
    })),
    'POST /curator/events/:id/paths': createEditRoute(
      (event, body: {paths: DrawnPath[]}) => {
        event.drawnPaths = unionBy(event.drawnPaths, body.paths, 'id');
      },
    ),
    'DELETE /curator/events/:id/paths/:id': createEditRoute(
      (event, _body, id) => remove(event.drawnPaths, {id}),
    ),
    'GET /curator/events/:id/existing-paths': createReadRoute(event => ({
      paths: event.existingPaths,
    })),
    'PATCH /curator/events/:id/existing-paths/:id': createEditRoute(
      (event, body, id) =>
        Object.assign(requireRecord(event.existingPaths, id), body),
    ),
  };
}
