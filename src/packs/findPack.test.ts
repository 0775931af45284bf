import {buildPack, getSitePosition} from '@test/support/packs';

import {findPacksAt} from './findPack';

const PACKS = [
  buildPack({
    id: 'past',
    startsAt: '2020-06-01T10:00Z',
    endsAt: '2020-06-02T10:00Z',
  }),
  buildPack({id: 'running'}),
];

function findEventIds(position, preferredEventId?) {
  return findPacksAt(PACKS, position, preferredEventId).map(
    pack => pack.manifest.event.id,
  );
}

test('finds no pack outside every area', () => {
  expect(findEventIds(getSitePosition(2000, 0))).toEqual([]);
});

test('puts the running event before a past one on the same site', () => {
  expect(findEventIds(getSitePosition(0, 0))).toEqual(['running', 'past']);
});

test('puts the preferred event first', () => {
  expect(findEventIds(getSitePosition(0, 0), 'past')).toEqual([
    'past',
    'running',
  ]);
});
