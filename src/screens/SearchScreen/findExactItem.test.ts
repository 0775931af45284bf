import {findExactItem, findWholeWordItem, isSameName} from './findExactItem';
import {createGazetteerItem, createSquareItem} from './searchItems';

function buildItem(name: string) {
  return createGazetteerItem({
    id: name,
    kind: 'address',
    name,
    category: '',
    context: '00100 Helsinki',
    lat: 60.17,
    lon: 24.94,
  });
}

test.each([
  ['LS2 9JT', 'ls29jt'],
  ['Mikonkatu 8', '8, mikonkatu'],
  ['Töölönlahti', 'toolonlahti'],
])('treats %p and %p as the same name', (name, text) => {
  expect(isSameName(name, text)).toBe(true);
});

test('does not match a nameless item to punctuation', () => {
  expect(isSameName(undefined, '???')).toBe(false);
});

test('prefers a street address to the square that the same words name', () => {
  const square = createSquareItem({row: 1, column: 1});
  const street = buildItem('Market Hill 12');

  expect(findExactItem([square, street], 'market hill 12')).toBe(street);
});

test('accepts a name followed by its town', () => {
  const item = buildItem('Mikonkatu 8');

  expect(findWholeWordItem([item], 'mikonkatu 8 helsinki')).toBe(item);
});

test.each(['mikonkatu 1', 'mikonkatuu 15', 'helsinki'])(
  'does not take %p for Mikonkatu 15',
  text => {
    expect(
      findWholeWordItem([buildItem('Mikonkatu 15')], text),
    ).toBeUndefined();
  },
);
