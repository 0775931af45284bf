import type {ApiClient} from './client';
import type {MapContent, PlaceMap, Schemas} from './types';

export type NewMap = Schemas['MapCreateRequest'];
export type MapChanges = Schemas['MapUpdateRequest'];

export async function fetchMaps(client: ApiClient): Promise<PlaceMap[]> {
  return (await client.get('/maps')).data.maps;
}

export async function fetchMapContent(
  client: ApiClient,
  mapId: string,
): Promise<MapContent> {
  return (await client.get(`/maps/${mapId}/places`)).data;
}

/** With `isDefault`, resolves to the existing default map if there is one. */
export async function createMap(
  client: ApiClient,
  body: NewMap,
): Promise<PlaceMap> {
  return (await client.post('/maps', body)).data;
}

export async function updateMap(
  client: ApiClient,
  mapId: string,
  body: MapChanges,
): Promise<PlaceMap> {
  return (await client.patch(`/maps/${mapId}`, body)).data;
}

export async function reorderMaps(
  client: ApiClient,
  mapIds: string[],
): Promise<void> {
  await client.put('/maps/order', {mapIds});
}

/** With `knownPlaceIds`, refused if the map has any other place or member. */
export async function deleteMap(
  client: ApiClient,
  mapId: string,
  body: Schemas['MapDeleteRequest'] = {},
): Promise<void> {
  await client.delete(`/maps/${mapId}`, {data: body});
}

export async function createShareLink(
  client: ApiClient,
  mapId: string,
): Promise<PlaceMap> {
  return (await client.post(`/maps/${mapId}/share-link`)).data;
}

export async function resetShareLink(
  client: ApiClient,
  mapId: string,
): Promise<PlaceMap> {
  return (await client.post(`/maps/${mapId}/share-link/reset`)).data;
}

export async function leaveMap(
  client: ApiClient,
  mapId: string,
): Promise<void> {
  await client.post(`/maps/${mapId}/leave`);
}

export async function removeMember(
  client: ApiClient,
  mapId: string,
  userId: string,
): Promise<void> {
  await client.delete(`/maps/${mapId}/members/${userId}`);
}
