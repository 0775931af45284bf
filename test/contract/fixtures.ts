import {randomUUID} from 'node:crypto';

import type {ApiClient} from '@/api/client';
import {createInvite, joinMap} from '@/api/invites';
import {createMap, fetchMapContent, type NewMap} from '@/api/maps';
import type {NewPlace, PlaceChanges} from '@/api/places';
import type {Place, PlaceMap} from '@/api/types';

import {buildPosition} from '../factories';
import {signIn} from './backend';

/** The time `offsetMinutes` from now. */
export function getTimestamp(offsetMinutes: number): string {
  return new Date(Date.now() + offsetMinutes * 60_000).toISOString();
}

export function addMap(
  client: ApiClient,
  fields: Partial<NewMap> = {},
): Promise<PlaceMap> {
  return createMap(client, {
    id: randomUUID(),
    title: 'Camp',
    colour: 'red',
    updatedAt: getTimestamp(-60),
    ...fields,
  });
}

export function buildNewPlace(
  mapId: string,
  fields: Partial<NewPlace> = {},
): NewPlace {
  return {
    id: randomUUID(),
    mapId,
    ...buildPosition(),
    name: 'Tent',
    updatedAt: getTimestamp(-60),
    ...fields,
  };
}

export async function addPlace(
  client: ApiClient,
  mapId: string,
  fields?: Partial<NewPlace>,
): Promise<Place> {
  return (await client.post('/places', buildNewPlace(mapId, fields))).data;
}

export async function patchPlace(
  client: ApiClient,
  placeId: string,
  changes: Partial<PlaceChanges>,
): Promise<Place> {
  return (
    await client.patch(`/places/${placeId}`, {
      updatedAt: getTimestamp(0),
      ...changes,
    })
  ).data;
}

export async function fetchPlaces(
  client: ApiClient,
  mapId: string,
): Promise<Place[]> {
  return (await fetchMapContent(client, mapId)).places;
}

export async function setUpMap() {
  const user = await signIn();
  return {...user, map: await addMap(user.client)};
}

export async function setUpSharedMap() {
  const {map, ...owner} = await setUpMap();
  const member = await signIn();
  const invite = await createInvite(owner.client, map.id);
  await joinMap(member.client, invite.token);
  return {owner, member, map, invite};
}
