import {offsetPosition} from '@/geo';
import {buildPlace} from '@test/factories';

import {removeDuplicates} from './removeDuplicates';

const savedPlace = buildPlace({name: 'Gate'});

test('removes a place with the same name anywhere in the same square', () => {
  const place = {name: 'GATE', note: '', ...offsetPosition(savedPlace, 1, 1)};

  expect(removeDuplicates([place], [savedPlace])).toEqual([]);
});

test('keeps a place with the same name in the next square', () => {
  const place = {name: 'Gate', note: '', ...offsetPosition(savedPlace, 3, 0)};

  expect(removeDuplicates([place], [savedPlace])).toEqual([place]);
});

test('keeps a place with another name in the same square', () => {
  const place = {...savedPlace, name: 'Kiosk'};

  expect(removeDuplicates([place], [savedPlace])).toEqual([place]);
});
