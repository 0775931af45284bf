import {decodeSquareCode} from '@/square';

import {buildSquareText} from './squareText';

const SERVER_URL = 'https://squarely.test';
const SQUARE = decodeSquareCode('river.lantern.27.XU093')!;

test('has the name, the full address, plain coordinates and the link', () => {
  expect(buildSquareText(SERVER_URL, SQUARE, 'Back door').split('\n')).toEqual([
    'Back door',
    'river.lantern.27.XU093',
    '60.144022, 23.656445',
    'https://squarely.test/s/river.lantern.27.XU093#Back%20door',
  ]);
});

test('starts with the address when the square has no name', () => {
  expect(buildSquareText(SERVER_URL, SQUARE).split('\n')).toEqual([
    'river.lantern.27.XU093',
    '60.144022, 23.656445',
    'https://squarely.test/s/river.lantern.27.XU093',
  ]);
});
