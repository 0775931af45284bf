import type {Place} from '@/api/types';
import {buildPlace, buildPosition, buildSquare} from '@test/factories';

import {sortPlaces, type PlaceOrder} from './sortPlaces';

const MAP_CENTER = buildPosition(buildSquare(0));

function getSortedNames(fields: Partial<Place>[], order: PlaceOrder) {
  return sortPlaces(fields.map(buildPlace), order, MAP_CENTER).map(
    place => place.name,
  );
}

test('sorts names regardless of case and accents', () => {
  const places = [{name: 'Gate'}, {name: 'École'}, {name: 'bench'}];

  expect(getSortedNames(places, 'name')).toEqual(['bench', 'École', 'Gate']);
});

test('sorts numbers in names by value', () => {
  const places = [{name: 'Stall 10'}, {name: 'Stall 9'}];

  expect(getSortedNames(places, 'name')).toEqual(['Stall 9', 'Stall 10']);
});

test('sorts the newest first, whatever the precision of createdAt', () => {
  const places = [
    {name: 'Older', createdAt: '2026-06-01T12:00:00Z'},
    {name: 'Newer', createdAt: '2026-06-01T12:00:00.500000Z'},
  ];

  expect(getSortedNames(places, 'newest')).toEqual(['Newer', 'Older']);
});

test('sorts the nearest to the map center first', () => {
  const places = [
    {name: 'Far', ...buildPosition(buildSquare(-5))},
    {name: 'Near', ...buildPosition(buildSquare(2))},
  ];

  expect(getSortedNames(places, 'nearest')).toEqual(['Near', 'Far']);
});
