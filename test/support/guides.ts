import type {Account} from '@/api/types';

import {buildPosition, buildSquare} from '../factories';
import type {StoredMap} from '../server/Database';
import type {InMemoryServer} from '../server/InMemoryServer';

export const GUIDE_LINK = 'https://squarely.test/m/quiet';

/** A listed guide of two public places, Pond bench then Palm house, and a private one. */
export function addGuide(
  server: InMemoryServer,
  author: Account,
  fields: Partial<StoredMap> = {},
) {
  const map = server.addMap(author, {
    title: 'Quiet corners',
    kind: 'publicGuide',
    shareSlug: 'quiet',
    introduction: 'Hear yourself think.',
    listed: true,
    ...fields,
  });
  const palmHouse = server.addPlace(map, {
    name: 'Palm house',
    visibility: 'public',
    guideIndex: 5,
    ...buildPosition(buildSquare(1)),
  });
  const pondBench = server.addPlace(map, {
    name: 'Pond bench',
    note: 'Morning sun.',
    visibility: 'public',
    guideIndex: 2,
  });
  server.addPlace(map, {name: 'My door', ...buildPosition(buildSquare(2))});
  return {map, pondBench, palmHouse};
}
