import type {ApiClient} from './client';
import type {Invite, InvitePreview, PlaceMap} from './types';

export async function createInvite(
  client: ApiClient,
  mapId: string,
): Promise<Invite> {
  return (await client.post(`/maps/${mapId}/invites`)).data;
}

export async function fetchInvites(
  client: ApiClient,
  mapId: string,
): Promise<Invite[]> {
  return (await client.get(`/maps/${mapId}/invites`)).data.invites;
}

export async function revokeInvite(
  client: ApiClient,
  mapId: string,
  inviteId: string,
): Promise<void> {
  await client.delete(`/maps/${mapId}/invites/${inviteId}`);
}

export async function fetchInvitePreview(
  client: ApiClient,
  token: string,
): Promise<InvitePreview> {
  return (await client.get(`/invites/${encodeURIComponent(token)}`)).data;
}

export async function joinMap(
  client: ApiClient,
  token: string,
): Promise<PlaceMap> {
  return (await client.post(`/invites/${encodeURIComponent(token)}/join`)).data;
}
