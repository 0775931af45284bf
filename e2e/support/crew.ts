import {createInvite} from '@/api/invites';
import type {PlaceMap} from '@/api/types';
import {buildWebLink} from '@/links';

import {SERVER_URL} from './stack';
import type {ApiUser} from '../../dev/seed/ApiUser';
import {FESTIVAL_CREW} from '../../dev/seed/maps';

export async function createInviteLink(
  owner: ApiUser,
  map: PlaceMap,
): Promise<string> {
  const {token} = await createInvite(owner.client, map.id);
  return buildWebLink(SERVER_URL, {kind: 'invite', token});
}

/** The places are added last, because only a shared map takes crew places. */
export async function createCrewMap(
  owner: ApiUser,
  members: ApiUser[],
  title = FESTIVAL_CREW.title,
): Promise<PlaceMap> {
  const {colour, places = []} = FESTIVAL_CREW;
  const map = await owner.createMap({title, colour});
  await owner.addMembers(map, members);
  await owner.addPlaces(map, places);
  return map;
}
