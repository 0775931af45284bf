import fc from 'fast-check';
import {strFromU8} from 'fflate';

import {decodeSquareCode, encodeSquareCode, getSquareAt} from '@/square';
import {buildPlace, buildPosition} from '@test/factories';

import {EXPORT_FORMATS, type ExportFormat, exportPlaces} from './exportPlaces';
import {parsePlaceFile} from './parsePlaceFile';

// prettier-ignore
const SYNTAX_FRAGMENTS = [
  '=', '+', '-', '@', "'", '"', ',', ';', '|', '\\', ' ', '\t', '\n', '\r', '\u0085', '\u2028', '\ufeff',
  '<', '>', '&', '&amp;', '&#39;', '<b>', '<br>', ']]>', '<!--', 'name', 'lat', '007', '1e5',
];

function createTextArbitrary(maxLength: number) {
  const unit = fc.oneof(
    {arbitrary: fc.constantFrom(...SYNTAX_FRAGMENTS), weight: 2},
    fc.string({unit: 'grapheme'}),
  );
  return fc
    .string({unit})
    .map(text => Array.from(text).slice(0, maxLength).join('').trim());
}

const placeArbitrary = fc
  .record({
    name: createTextArbitrary(80).filter(name => name !== ''),
    note: createTextArbitrary(500),
    // Doubles cluster at 0,0, the poles and the antimeridian; integers cover the rest.
    lat: fc.oneof(
      fc.double({min: -90, max: 90, noNaN: true}),
      fc.integer({min: -90, max: 90}),
    ),
    lon: fc.oneof(
      fc.double({min: -180, max: 180, noNaN: true}),
      fc.integer({min: -180, max: 180}),
    ),
  })
  .map(place => ({...place, ...buildPosition(getSquareAt(place))}));

function exportText(
  format: ExportFormat,
  overrides: Parameters<typeof buildPlace>[0],
): string {
  return strFromU8(exportPlaces(format, 'Trip', [buildPlace(overrides)]).bytes);
}

describe.each(EXPORT_FORMATS)('%s', format => {
  test('export then import returns the same names, notes and squares', () => {
    fc.assert(
      fc.property(
        createTextArbitrary(60),
        fc.array(placeArbitrary, {minLength: 1}),
        (title, places) => {
          const {fileName, bytes} = exportPlaces(format, title, places);

          const importedPlaces = parsePlaceFile(fileName, bytes).places;

          expect(
            importedPlaces.map(place => [
              place.name,
              place.note,
              encodeSquareCode(getSquareAt(place)),
            ]),
          ).toEqual(
            places.map(place => [place.name, place.note, place.squareCode]),
          );
        },
      ),
      {seed: 7, numRuns: 500},
    );
  });

  test('includes the square address', () => {
    const position = buildPosition(decodeSquareCode('river.lantern.27.XU093')!);

    expect(exportText(format, position)).toContain('river.lantern.27.XU093');
  });
});

test.each(['=1+1', '+358 40', '-1 floor', '@home'])(
  'keeps %s text in a spreadsheet',
  text => {
    expect(exportText('csv', {name: text, note: text})).toContain(
      `"'${text}","'${text}"`,
    );
  },
);

test('keeps negative coordinates numeric in a spreadsheet', () => {
  expect(exportText('csv', {lat: -33.5, lon: -70.25})).toContain(
    ',-33.5000000,-70.2500000,',
  );
});

test('keeps markup in a note text for KML viewers', () => {
  expect(exportText('kml', {note: '<img>'})).toContain(
    '<description>&amp;lt;img&amp;gt;</description>',
  );
});

test('leaves control characters out of XML', () => {
  expect(exportText('gpx', {name: 'Ga\u0007te'})).toContain(
    '<name>Gate</name>',
  );
});

test.each([
  ['../Cafés: 50% off?', 'Cafés 50 off.gpx'],
  ['///', 'map.gpx'],
])('names the file of the map %s %s', (title, fileName) => {
  expect(exportPlaces('gpx', title, []).fileName).toBe(fileName);
});
