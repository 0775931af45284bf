import {decodeSquareCode, getSquareCenter} from '@/square';

import {convertRecords} from './convertRecords';

const POSITION = getSquareCenter(decodeSquareCode('river.lantern.27.XU093')!);

function convertRecord(properties: Record<string, string>) {
  return convertRecords([
    {properties: Object.entries(properties), position: POSITION},
  ]);
}

test('names an unnamed point after its square', () => {
  expect(convertRecord({name: ' '}).places).toMatchObject([
    {name: 'river · lantern · 27'},
  ]);
});

test('shortens and counts a name over 80 characters', () => {
  expect(convertRecord({name: '⛺🎪'.repeat(41)})).toMatchObject({
    places: [{name: `${'⛺🎪'.repeat(39)}⛺…`}],
    shortenedNameCount: 1,
  });
});

test('keeps a name of exactly 80 emoji', () => {
  expect(convertRecord({name: '🎪'.repeat(80)}).shortenedNameCount).toBe(0);
});

test('shortens and counts a note over 500 characters', () => {
  expect(convertRecord({note: 'a'.repeat(501)})).toMatchObject({
    places: [{note: `${'a'.repeat(499)}…`}],
    shortenedNoteCount: 1,
  });
});

test('joins the distinct note fields', () => {
  const {places} = convertRecord({
    cmt: 'Ring twice',
    desc: 'Blue door',
    comment: 'Blue door',
  });

  expect(places).toMatchObject([{note: 'Blue door\nRing twice'}]);
});

test('removes characters that the server refuses', () => {
  expect(convertRecord({name: 'Ga\0te\ud83c'}).places).toMatchObject([
    {name: 'Gate'},
  ]);
});

test.each([
  ['Fish &amp; chips', 'Fish & chips'],
  ['<img src="a.png"/><p>Blue&nbsp;door</p>', 'Blue door'],
  ['<a href="https://example.com">Menu</a>', 'Menu (https://example.com)'],
  [
    '<table><tr><td>Mon</td><td>9–5</td></tr><tr><td>Tue</td><td>Shut</td></tr></table>',
    'Mon 9–5\nTue Shut',
  ],
  ['<style>p {color: red}</style>Blue door', 'Blue door'],
  ['<5 min, ask <Jo> if <a bit lost>', '<5 min, ask <Jo> if <a bit lost>'],
])('reads the description %s', (description, note) => {
  expect(convertRecord({description}).places).toMatchObject([{note}]);
});
