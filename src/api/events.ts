import type {Bbox} from '@/types/geo';

import type {ApiClient} from './client';
import type {Schemas} from './types';

export type EventMap = Omit<Schemas['EventMap'], 'bbox'> & {bbox: Bbox};
export type Facility = Schemas['Facility'];
export type FacilityCategory = Schemas['FacilityCategory'];
export type PackArchive = Schemas['Pack'];

export async function fetchEvents(
  client: ApiClient,
  signal?: AbortSignal,
): Promise<EventMap[]> {
  return (await client.get('/events', {signal})).data.events;
}

export async function fetchPackArchive(
  client: ApiClient,
  eventId: string,
  signal?: AbortSignal,
): Promise<PackArchive> {
  return (await client.get(`/events/${eventId}/pack`, {signal})).data;
}
