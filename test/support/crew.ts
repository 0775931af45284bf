import range from 'lodash/range';

import type {Account} from '@/api/types';

import {renderApp} from '../renderApp';
import {openMapDetail} from './maps';
import {InMemoryServer} from '../server/InMemoryServer';

export type Crew = ReturnType<typeof createCrew>;

/** A server on which Aino owns the shared map "Festival crew" and Mika is a member. */
export function createCrew() {
  const server = new InMemoryServer();
  const owner = server.addUser({displayName: 'Aino'});
  const member = server.addUser({displayName: 'Mika'});
  const map = server.addMap(owner, {title: 'Festival crew'});
  server.addMember(map, member);
  return {server, owner, member, map};
}

export function addMembers({server, map}: Crew, memberCount: number): void {
  range(memberCount).forEach(() => server.addMember(map, server.addUser()));
}

/** The maps of `account` on the server, each as "title: kind". */
export function listMaps({server}: Crew, account: Account): string[] {
  return server.database.getMapIds(account.id).map(mapId => {
    const {title, kind} = server.database.requireMap(mapId, account.id);
    return `${title}: ${kind}`;
  });
}

export async function renderMapDetail(
  {server}: Crew,
  account: Account,
  title = 'Festival crew',
) {
  const services = await renderApp({server, account});
  await openMapDetail(title);
  return services;
}
