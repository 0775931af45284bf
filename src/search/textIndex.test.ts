import {createTextIndex, searchTextIndex} from '.';

function searchNames(places, query, limit?) {
  const index = createTextIndex(places, ({name, note}) => [name, note]);
  return searchTextIndex(index, query, limit).map(({name}) => name);
}

test.each([
  ['TOOLO', 'Töölö gate'],
  ['café', 'Cafe'],
  ['cafe\u0301', 'Café'],
  ['strasse', 'Hauptstraße 4'],
  ['lodz', 'Łódź'],
  ['kings', 'King’s Road'],
  ["king's (road", 'King’s Road'],
  ['door back', 'Back door'],
  ['вход', 'Главный ВХОД'],
  ['東口', '新宿駅東口'],
  ['⛺', 'Our ⛺'],
])('%j finds %j', (query, name) => {
  expect(searchNames([{name: 'Other'}, {name}], query)).toEqual([name]);
});

test('matches words across the name and the note', () => {
  expect(
    searchNames([{name: 'Depot', note: 'Blue door'}], 'blue depot'),
  ).toEqual(['Depot']);
});

test('requires every word', () => {
  expect(searchNames([{name: 'Back door'}], 'front door')).toEqual([]);
});

test('finds nothing for a query without words', () => {
  expect(searchNames([{name: 'Back door'}], ' .* ')).toEqual([]);
});

test('ranks by how closely the name matches, and notes last', () => {
  const places = [
    {name: 'Depot', note: 'By the gate'},
    {name: 'Aldgate'},
    {name: 'North gate'},
    {name: 'Gate 4'},
    {name: 'Gate'},
  ];

  expect(searchNames(places, 'gate')).toEqual([
    'Gate',
    'Gate 4',
    'North gate',
    'Aldgate',
    'Depot',
  ]);
});

test('keeps the best matches within the limit', () => {
  expect(searchNames([{name: 'Aldgate'}, {name: 'Gate'}], 'gate', 1)).toEqual([
    'Gate',
  ]);
});
