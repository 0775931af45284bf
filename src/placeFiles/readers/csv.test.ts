import {decodeSquareCode, getSquareCenter} from '@/square';
import {getParseError, parseText} from '@test/support/placeFiles';

const GATE = {name: 'Gate', note: '', lat: 51.5, lon: -0.125};
const SQUARE_CODE = 'river.lantern.27.XU093';
const SQUARE_CENTER = getSquareCenter(decodeSquareCode(SQUARE_CODE)!);

function parseCsv(text: string) {
  return parseText('places.csv', text);
}

test.each([
  ['a byte order mark', '\ufeff"name",lat,lon\nGate,51.5,-0.125'],
  ['CRLF', 'name,lat,"lon"\r\nGate,51.5,"-0.125"\r\n'],
  ['CR', 'name,lat,lon\rGate,51.5,-0.125\r'],
  ['tabs', 'name\tlat\tlon\nGate\t51.5\t-0.125'],
  ['semicolons and decimal commas', 'name;lat;lon\nGate;51,5;-0,125'],
  ['quoted decimal commas', 'name,lat,lon\nGate,"51,5","-0,125"'],
  ['empty rows', '\nname,lat,lon\n,,\nGate,51.5,-0.125\n\n'],
  ['a title row', 'Trip, summer\n\nname;lat;lon\nGate;51.5;-0.125'],
  [
    'a title that is a header word',
    'Coordinates\nname,lat,lon\nGate,51.5,-0.125',
  ],
  ['a repeated header', 'name,lat,lon\nGate,51.5,-0.125\nname,lat,lon'],
  ['trailing delimiters', 'name,lat,lon\nGate,51.5,-0.125,,'],
  ['synonyms in any case', 'LNG, Title ,Latitude\n-0.125,Gate,51.5'],
  [
    'qualified headers',
    'Stall name,Lat (WGS84),geo_Longitude\nGate,51.5,-0.125',
  ],
  ['x and y', 'X,Y,Name\n-0.125,51.5,Gate'],
  ['the name under Location', 'Location,Lat,Long\nGate,51.5,-0.125'],
  ['hemisphere letters', 'name,lat,lon\nGate,51.5 N,0.125 W'],
  ['hemispheres in the header', 'name,Lat (N),Lon (W)\nGate,51.5,0.125'],
  ['a hemisphere and a sign', 'name,Lat (N),Lon (W)\nGate,51.5,-0.125'],
  ['hemisphere columns', 'name,lat,N/S,lon,E/W\nGate,51.5,N,0.125,W'],
  ['degrees, minutes and seconds', 'name;lat;lon\nGate;51°30′0″N;0°7′30″W'],
  ['a Unicode minus sign', 'name,lat,lon\nGate,51.5,−0.125'],
  ['full-width digits', 'name,lat,lon\nGate,５１．５,－０．１２５'],
  ['one coordinates column', 'name,Lat/Lng\nGate,"51.5, -0.125"'],
  ['a WKT point', 'WKT,name\n"POINT (-0.125 51.5)",Gate'],
  [
    'a map link',
    'Title,URL\nGate,"https://www.google.com/maps/search/51.5,-0.125"',
  ],
])('reads a file with %s', (_, text) => {
  expect(parseCsv(text)).toMatchObject({places: [GATE], unresolved: []});
});

test('names the columns that it does not read', () => {
  const file = parseCsv('name,lat,lon,Price\nGate,51.5,-0.125,4');

  expect(file.ignoredColumns).toEqual(['Price']);
});

test('reads a WKT line as a track, not a place', () => {
  const file = parseCsv(
    'WKT,name\n"LINESTRING (24.941 60.171, 24.942 60.172)",Path',
  );

  expect(file.places).toEqual([]);
  expect(file.lines).toEqual([
    [
      {lat: 60.171, lon: 24.941},
      {lat: 60.172, lon: 24.942},
    ],
  ]);
});

describe('square addresses', () => {
  test.each([
    ['under a known header', `name,square\nGate,${SQUARE_CODE}`],
    ['under Address', 'Name,Address\nGate,River · Lantern · 27 · xu093'],
    [
      'with a space in the area code',
      'name,square\nGate,river lantern 27 (XU 093)',
    ],
    ['under any header', `Name;Where\nGate;${SQUARE_CODE}`],
    ['without a header', `${SQUARE_CODE}\tGate`],
  ])('are read %s', (_, text) => {
    expect(parseCsv(text).places).toEqual([{...GATE, ...SQUARE_CENTER}]);
  });

  test('win over coordinates that a spreadsheet rounded', () => {
    const {lat, lon} = SQUARE_CENTER;

    const file = parseCsv(
      `lat,lon,square\n${lat.toFixed(4)},${lon.toFixed(4)},${SQUARE_CODE}`,
    );

    expect(file.places).toMatchObject([SQUARE_CENTER]);
  });

  test('are not guessed without an area code', () => {
    const file = parseCsv('name,square\nGate,river.lantern.27');

    expect(file.unresolved).toMatchObject([
      {name: 'Gate', searchText: 'river.lantern.27'},
    ]);
  });
});

describe('a row without a usable position', () => {
  test('is listed beside the others', () => {
    const file = parseCsv('name;lat;lon\nGate;51,508039;-0,128069\nKiosk;;');

    expect(file.places).toEqual([
      {name: 'Gate', note: '', lat: 51.508039, lon: -0.128069},
    ]);
    expect(file.unresolved).toEqual([
      {name: 'Kiosk', note: '', reason: 'noPosition', searchText: 'Kiosk'},
    ]);
  });

  test.each([
    ['0,0,', 'noPosition'],
    ['n/a,n/a,', 'noPosition'],
    ['51.5,,', 'invalidPosition'],
    ['95.1,24.9,', 'invalidPosition'],
    ['51.508039,0.128069-,', 'invalidPosition'],
    ['51.508.039,-128.069,', 'invalidPosition'],
    [`10.5,10.5,${SQUARE_CODE}`, 'conflictingPositions'],
  ])('with %s has the reason %s', (cells, reason) => {
    const file = parseCsv(`name,lat,lon,square\nGate,${cells}`);

    expect(file.unresolved).toMatchObject([{name: 'Gate', reason}]);
  });

  test('in a Google list keeps its note', () => {
    const file = parseCsv(
      'Title,Note,URL,Tags,Comment\n,,,,\nCafé Sol,Try the buns,https://www.google.com/maps/place/Caf%C3%A9+Sol/data=!4m2!3m1!1s0x1:0x2,,',
    );

    expect(file.unresolved).toMatchObject([
      {name: 'Café Sol', note: 'Try the buns', searchText: 'Café Sol'},
    ]);
  });
});

test.each([
  ['Gate,51.5,-0.125', 'missingHeader', {firstLine: 'Gate,51.5,-0.125'}],
  ['name,lat\nGate,51.5', 'missingHeader', {firstLine: 'name,lat'}],
  ['name,lat,lon\n\nGate,51,5,-0,125', 'tooManyCells', {rowNumber: 3}],
  [
    'name,lat,lon,note,type\nGate,51,5,-0,125,,',
    'tooManyCells',
    {rowNumber: 2},
  ],
  [
    'name,lat,lon\n"Gate,51.5,-0.125\nPier,51.6,-0.2',
    'invalidQuotes',
    {rowNumber: 2},
  ],
  [
    'start lat,start lon,end lat,end lon\n1,2,3,4',
    'ambiguousColumns',
    {firstColumn: 'start lat', secondColumn: 'end lat'},
  ],
])('refuses %j with %s', (text, code, details) => {
  expect(getParseError('places.csv', text)).toMatchObject({code, details});
});
