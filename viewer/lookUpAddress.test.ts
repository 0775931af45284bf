import {offsetPosition} from '@/geo';
import {encodeSquareCode, getSquareAt, getSquareCenter} from '@/square';

import {lookUpAddress} from './lookUpAddress';

const SQUARE = getSquareAt({lat: 60.1738, lon: 24.9455});
const SQUARE_CODE = encodeSquareCode(SQUARE);
const [FIRST_WORD, SECOND_WORD, NUMBER] = SQUARE_CODE.split('.');
const SHORT_ADDRESS = `${FIRST_WORD} ${SECOND_WORD} ${NUMBER}`;
const MAP_CENTER = offsetPosition(getSquareCenter(SQUARE), 240, 0);

test('resolves a short address near the map center', () => {
  expect(lookUpAddress(SHORT_ADDRESS, MAP_CENTER).rows).toMatchObject([
    {
      squareCode: SQUARE_CODE,
      detail: 'Area XU093 · 240\u00a0m from the map centre',
      isExact: true,
    },
  ]);
});

test('offers the correction of a misspelled word as a suggestion', () => {
  const {rows} = lookUpAddress(
    `${FIRST_WORD} ${SECOND_WORD}q ${NUMBER}`,
    MAP_CENTER,
  );

  expect(rows[0]).toMatchObject({
    squareCode: SQUARE_CODE,
    detail: 'Did you mean this? Area XU093 · 240\u00a0m from the map centre',
    isExact: false,
  });
});

test('asks for the area code when there is no map', () => {
  expect(lookUpAddress(SHORT_ADDRESS, null)).toEqual({
    rows: [],
    message: 'Type two words, a number and the area code.',
  });
});

test('resolves a full address without a map', () => {
  expect(lookUpAddress(SQUARE_CODE, null).rows).toMatchObject([
    {squareCode: SQUARE_CODE, detail: 'Area XU093'},
  ]);
});
