import type {ApiClient} from './client';
import type {operations} from './generated/schema';
import type {Guide, PlaceMap, Schemas} from './types';

export type GuidePage = Schemas['GuidePage'];
export type ReportReason = Schemas['ReportReason'];

export async function publishGuide(
  client: ApiClient,
  mapId: string,
  body: Schemas['GuidePublishRequest'],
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
  params: operations['listGuides']['parameters']['query'],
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
  body: Schemas['GuideReportRequest'],
): Promise<void> {
  await client.post(`/guides/${encodeURIComponent(slug)}/reports`, body);
}
