import type {Bbox} from '@/types/geo';

import type {ApiClient} from './client';
import type {Facility} from './events';
import type {Schemas} from './types';

export const MAX_EVENT_TITLE_LENGTH = 60;
export const MAX_EVENT_AREA_KM2 = 25;
export const MAX_FACILITY_NAME_LENGTH = 80;
export const MAX_FACILITY_COUNT = 2000;
export const MAX_PATH_COUNT = 2000;
export const MAX_PATH_POINT_COUNT = 5000;
export const MAX_COVER_BYTES = 15_000_000;

const EVENTS_URL = '/curator/events';
const UPLOAD_TIMEOUT_MS = 180_000;

/** The generated types have `bbox` as an array of any length. */
type WithBbox<Schema> = Omit<Schema, 'bbox'> & {bbox: Bbox};

export type CuratorEvent = WithBbox<Schemas['CuratorEvent']>;
export type EventDetails = Omit<WithBbox<Schemas['EventRequest']>, 'id'>;
export type DrawnPath = Schemas['DrawnPath'];
export type ExistingPath = Schemas['ExistingPath'];
export type FacilityWarning = Schemas['FacilityWarning'];

export async function fetchCuratorEvents(
  client: ApiClient,
): Promise<CuratorEvent[]> {
  return (await client.get(EVENTS_URL)).data.events;
}

export async function fetchCuratorEvent(
  client: ApiClient,
  eventId: string,
): Promise<CuratorEvent> {
  return (await client.get(`${EVENTS_URL}/${eventId}`)).data;
}

export async function createEvent(
  client: ApiClient,
  eventId: string,
  details: EventDetails,
): Promise<CuratorEvent> {
  return (await client.post(EVENTS_URL, {...details, id: eventId})).data;
}

export async function updateEvent(
  client: ApiClient,
  eventId: string,
  changes: Schemas['EventChangesRequest'],
): Promise<void> {
  await client.patch(`${EVENTS_URL}/${eventId}`, changes);
}

export async function deleteEvent(
  client: ApiClient,
  eventId: string,
): Promise<void> {
  await client.delete(`${EVENTS_URL}/${eventId}`);
}

/** `form` holds the image in its `file` field. */
export async function uploadCover(
  client: ApiClient,
  eventId: string,
  form: FormData,
): Promise<void> {
  await client.putForm(`${EVENTS_URL}/${eventId}/cover`, form, {
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

export async function removeCover(
  client: ApiClient,
  eventId: string,
): Promise<void> {
  await client.delete(`${EVENTS_URL}/${eventId}/cover`);
}

/** Queues a pack build. The draft is published when the build succeeds. */
export async function startPackBuild(
  client: ApiClient,
  eventId: string,
): Promise<CuratorEvent> {
  return (await client.post(`${EVENTS_URL}/${eventId}/publish`)).data;
}

export function isBuildActive({build}: CuratorEvent): boolean {
  return build?.status === 'queued' || build?.status === 'running';
}

export async function withdrawEvent(
  client: ApiClient,
  eventId: string,
): Promise<void> {
  await client.post(`${EVENTS_URL}/${eventId}/withdraw`);
}

export async function fetchFacilities(
  client: ApiClient,
  eventId: string,
): Promise<Facility[]> {
  return (await client.get(`${EVENTS_URL}/${eventId}/facilities`)).data
    .facilities;
}

/** Adds all or none. Known ids are skipped, so a retry is harmless. */
export async function addFacilities(
  client: ApiClient,
  eventId: string,
  facilities: Facility[],
): Promise<void> {
  await client.post(`${EVENTS_URL}/${eventId}/facilities`, {facilities});
}

export async function updateFacility(
  client: ApiClient,
  eventId: string,
  facilityId: string,
  changes: Schemas['FacilityChangesRequest'],
): Promise<void> {
  await client.patch(
    `${EVENTS_URL}/${eventId}/facilities/${facilityId}`,
    changes,
  );
}

export async function removeFacility(
  client: ApiClient,
  eventId: string,
  facilityId: string,
): Promise<void> {
  await client.delete(`${EVENTS_URL}/${eventId}/facilities/${facilityId}`);
}

export async function fetchFacilityWarnings(
  client: ApiClient,
  eventId: string,
): Promise<FacilityWarning[]> {
  return (await client.get(`${EVENTS_URL}/${eventId}/warnings`)).data.warnings;
}

export async function fetchDrawnPaths(
  client: ApiClient,
  eventId: string,
): Promise<DrawnPath[]> {
  return (await client.get(`${EVENTS_URL}/${eventId}/paths`)).data.paths;
}

/** Adds all or none. Known ids are skipped, so a retry is harmless. */
export async function addDrawnPaths(
  client: ApiClient,
  eventId: string,
  paths: DrawnPath[],
): Promise<void> {
  await client.post(`${EVENTS_URL}/${eventId}/paths`, {paths});
}

export async function removeDrawnPath(
  client: ApiClient,
  eventId: string,
  pathId: string,
): Promise<void> {
  await client.delete(`${EVENTS_URL}/${eventId}/paths/${pathId}`);
}

export async function fetchExistingPaths(
  client: ApiClient,
  eventId: string,
): Promise<ExistingPath[]> {
  return (await client.get(`${EVENTS_URL}/${eventId}/existing-paths`)).data
    .paths;
}

export async function setPathClosed(
  client: ApiClient,
  eventId: string,
  pathId: string,
  isClosed: boolean,
): Promise<void> {
  await client.patch(`${EVENTS_URL}/${eventId}/existing-paths/${pathId}`, {
    isClosed,
  });
}
