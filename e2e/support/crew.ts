import {createInvite} from '@/api/invites';
import type {PlaceMap} from '@/api/types';
import {buildWebLink} from '@/links';

import type {Phone} from './Phone';
import {SERVER_URL} from './stack';
import type {ApiUser} from '../../dev/seed/ApiUser';

export async function createInviteLink(
  owner: ApiUser,
  map: PlaceMap,
): Promise<string> {
  const {token} = await createInvite(owner.client, map.id);
  return buildWebLink(SERVER_URL, {kind: 'invite', token});
}

export async function openMapDetail(
  phone: Phone,
  title: string,
): Promise<void> {
  await phone.press(/switch map$/);
  await phone.press(`Places in ${title}`);
}

/** Opens `url` in the running app. */
export async function openLink(phone: Phone, url: string): Promise<void> {
  await phone.page.evaluate(link => window.standIns.openLink(link), url);
}
