import {parseText} from '@test/support/placeFiles';

const POINT = {type: 'Point', coordinates: [24.9, 60.1]};
const UNKNOWN_POINT = {type: 'Point', coordinates: [0, 0]};

function parseJson(root: unknown) {
  return parseText('places.json', JSON.stringify(root));
}

function parseFeature(geometry: unknown, properties: unknown) {
  return parseJson({
    type: 'FeatureCollection',
    features: [{type: 'Feature', geometry, properties}],
  });
}

test.each([
  ['a feature', {type: 'Feature', geometry: POINT, properties: null}],
  ['a geometry', POINT],
  ['coordinates as strings', {type: 'Point', coordinates: ['24.9', '60.1']}],
  ['an array of plain objects', [{latitude: 60.1, lng: 24.9}]],
])('reads %s', (_, root) => {
  expect(parseJson(root).places).toMatchObject([{lat: 60.1, lon: 24.9}]);
});

test('gives each point of a MultiPoint the name of its feature', () => {
  const file = parseFeature(
    {
      type: 'MultiPoint',
      coordinates: [
        [1, 2],
        [3, 4],
      ],
    },
    {name: 'Taps'},
  );

  expect(file.places).toMatchObject([
    {name: 'Taps', lat: 2},
    {name: 'Taps', lat: 4},
  ]);
});

test('lists a feature without a geometry', () => {
  expect(parseFeature(null, {name: 'Kiosk'}).unresolved).toMatchObject([
    {name: 'Kiosk'},
  ]);
});

describe('Google’s export', () => {
  test('has the name and address nested', () => {
    const file = parseFeature(POINT, {
      location: {name: 'Ateneum', address: 'Kaivokatu 2'},
    });

    expect(file.places).toMatchObject([{name: 'Ateneum', note: 'Kaivokatu 2'}]);
  });

  test('has the position nested in its older form', () => {
    const file = parseFeature(UNKNOWN_POINT, {
      Location: {
        'Business Name': 'Ateneum',
        'Geo Coordinates': {Latitude: '60.1', Longitude: '24.9'},
      },
    });

    expect(file.places).toMatchObject([
      {name: 'Ateneum', lat: 60.1, lon: 24.9},
    ]);
  });

  test('has the position of a 0,0 point in its URL', () => {
    const file = parseFeature(UNKNOWN_POINT, {
      google_maps_url: 'http://maps.google.com/?q=60.1,24.9',
      Comment: 'No location information is available for this saved place',
    });

    expect(file.places).toMatchObject([{note: '', lat: 60.1, lon: 24.9}]);
  });

  test('names a 0,0 point without a position after its URL', () => {
    const file = parseFeature(UNKNOWN_POINT, {
      google_maps_url: 'http://maps.google.com/?q=Mikonkatu+8&ftid=0x1:0x2',
    });

    expect(file.unresolved).toMatchObject([
      {name: 'Mikonkatu 8', searchText: 'Mikonkatu 8'},
    ]);
  });
});
