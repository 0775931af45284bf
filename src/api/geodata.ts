import type {LatLon} from '@/types/geo';

import type {ApiClient} from './client';
import type {operations} from './generated/schema';
import type {Basemap, ReverseResult, SearchResult} from './types';

export async function fetchBasemap(client: ApiClient): Promise<Basemap> {
  return (await client.get('/basemap')).data;
}

export async function fetchSearchResults(
  client: ApiClient,
  params: operations['searchGazetteer']['parameters']['query'],
  signal?: AbortSignal,
): Promise<SearchResult[]> {
  return (await client.get('/search', {params, signal})).data.results;
}

export async function fetchReverseResult(
  client: ApiClient,
  {lat, lon}: LatLon,
  signal?: AbortSignal,
): Promise<ReverseResult> {
  return (await client.get('/reverse', {params: {lat, lon}, signal})).data;
}
