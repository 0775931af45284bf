import {strFromU8, unzipSync} from 'fflate';

import {buildAccount, buildMap, buildPing, buildPlace} from '@test/factories';

import {type AccountData, exportAccountArchive} from './exportAccountArchive';
import {parsePlaceFile} from './parsePlaceFile';

const account = buildAccount();
const map = buildMap({title: 'Crew'});
const ownPlace = buildPlace({name: 'Tent', mapId: map.id, ownerId: account.id});

function exportArchive(overrides: Partial<AccountData> = {}) {
  return exportAccountArchive(
    {account, maps: [map], places: [ownPlace], pings: [], ...overrides},
    new Date('2027-06-01T12:00:00Z'),
  );
}

test('records the account, its maps and its places', () => {
  const entries = unzipSync(exportArchive().bytes);

  expect(JSON.parse(strFromU8(entries['account.json']!))).toMatchObject({
    formatVersion: 1,
    account,
    maps: [{title: 'Crew'}],
    places: [ownPlace],
  });
});

test('leaves out the places and pings of other members', () => {
  const {bytes} = exportArchive({
    places: [buildPlace({name: 'Mika’s van', mapId: map.id, ownerId: 'other'})],
    pings: [buildPing({message: 'Mika is here', senderId: 'other'})],
  });

  const texts = Object.values(unzipSync(bytes)).map(entry => strFromU8(entry));
  expect(texts.join()).not.toContain('Mika');
});

test('keeps maps that have the same title apart', () => {
  const {bytes} = exportArchive({maps: [map, buildMap({title: 'Crew'})]});

  expect(Object.keys(unzipSync(bytes))).toEqual([
    'account.json',
    'maps/1 Crew.gpx',
    'maps/2 Crew.gpx',
  ]);
});

test('can be imported again', () => {
  const {fileName, bytes} = exportArchive();

  expect(parsePlaceFile(fileName, bytes).places).toMatchObject([
    {name: 'Tent'},
  ]);
});
