import type {ApiClient} from './client';
import type {Guide, GuideSummary, PlaceMap} from './types';

export interface GuidePage {
  guides: GuideSummary[];
  nextPage: number | null;
}

export type ReportReason = 'spam' | 'offensive' | 'privacy' | 'other';

export async function publishGuide(
  client: ApiClient,
  mapId: string,
  body: {placeIds: string[]; introduction: string; listed: boolean},
): Promise<PlaceMap> {
  return (await client.post(`/maps/${mapId}/publish`, body)).data;
}

export async function unpublishGuide(
  client: ApiClient,
  mapId: string,
): Promise<PlaceMap> {
  return (await client.post(`/maps/${mapId}/unpublish`)).data;
}

export async function fetchGuides(
  client: ApiClient,
  params: {lat?: number; lon?: number; q?: string; page?: number},
  signal?: AbortSignal,
): Promise<GuidePage> {
  return (await client.get('/guides', {params, signal})).data;
}

export async function fetchGuide(
  client: ApiClient,
  slug: string,
): Promise<Guide> {
  return (await client.get(`/guides/${encodeURIComponent(slug)}`)).data;
}

export async function reportGuide(
  client: ApiClient,
  slug: string,
  body: {reason: ReportReason; details?: string},
): Promise<void> {
  await client.post(`/guides/${encodeURIComponent(slug)}/reports`, body);
}
