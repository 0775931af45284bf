import {
  buildAppLink,
  buildMapsAppLink,
  buildWebLink,
  formatCoordinates,
  parseLink,
} from '.';

const ORIGIN = 'https://maps.example';
const squareCode = 'river.lantern.27.XU093';

describe.each([
  ['s/river.lantern.27.XU093', {kind: 'square', squareCode}],
  [
    's/river.lantern.27.XU093#Caf%C3%A9%20%232%20%28back%29',
    {kind: 'square', squareCode, name: 'Café #2 (back)'},
  ],
  ['m/aB_3-x', {kind: 'map', shareSlug: 'aB_3-x'}],
  ['m/aB_3-x/7f3a-01', {kind: 'map', shareSlug: 'aB_3-x', placeId: '7f3a-01'}],
  ['i/Tok_en-1', {kind: 'invite', token: 'Tok_en-1'}],
])('/%s', (path, target) => {
  test('is built on the server origin', () => {
    expect(buildWebLink(ORIGIN, target)).toBe(`https://maps.example/${path}`);
  });

  test('is built on the app scheme', () => {
    expect(buildAppLink(target)).toBe(`squarely://${path}`);
  });

  test.each(['https://maps.example/', 'squarely://'])(
    'is parsed after %s',
    prefix => {
      expect(parseLink(prefix + path, ORIGIN)).toEqual(target);
    },
  );
});

test('ignores a trailing slash and tracking parameters', () => {
  expect(parseLink(`${ORIGIN}/i/abc/?utm_source=chat`, ORIGIN)).toEqual({
    kind: 'invite',
    token: 'abc',
  });
});

test('opens a link whose name was truncated inside an escape sequence', () => {
  expect(parseLink(`${ORIGIN}/s/${squareCode}#Le%20Caf%C3`, ORIGIN)).toEqual({
    kind: 'square',
    squareCode,
    name: 'Le Caf%C3',
  });
});

test('drops a lone surrogate from a name', () => {
  expect(buildAppLink({kind: 'square', squareCode, name: '🎪\ud83c'})).toBe(
    'squarely://s/river.lantern.27.XU093#%F0%9F%8E%AA',
  );
});

test.each([
  'https://other.example/i/abc',
  'https://maps.example.other.example/i/abc',
  'https://maps.example/s/river.lantern.27.ZZ999',
  'https://maps.example/m/../account',
  'squarely://',
])('does not parse %s', url => {
  expect(parseLink(url, ORIGIN)).toBeNull();
});

test('formats coordinates to six decimals', () => {
  expect(formatCoordinates({lat: 51.50070808, lon: -0.1246})).toBe(
    '51.500708, -0.124600',
  );
});

test.each([
  [
    'android',
    'geo:51.500000,-0.120000?q=51.500000,-0.120000(A%20%26%20B%20%28rear%29)',
  ],
  [
    'ios',
    'https://maps.apple.com/?ll=51.500000,-0.120000&q=A%20%26%20B%20%28rear%29',
  ],
  [
    'web',
    'https://www.openstreetmap.org/?mlat=51.500000&mlon=-0.120000#map=19/51.500000/-0.120000',
  ],
])('links to a marker in the %s map app', (platform, expected) => {
  expect(
    buildMapsAppLink(platform, {lat: 51.5, lon: -0.12}, 'A & B (rear)'),
  ).toBe(expected);
});
