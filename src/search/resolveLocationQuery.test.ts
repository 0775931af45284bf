import {decodeSquareCode, getSquareAt} from '@/square';

import {resolveLocationQuery} from '.';

const MAP_CENTER = {lat: 51.5, lon: -0.128069};
const MARKER = getSquareAt({lat: 51.508039, lon: -0.128069});

const resolveQuery = text => resolveLocationQuery(text, MAP_CENTER);

test('resolves coordinates to their square, with its distance', () => {
  expect(resolveQuery('51.508039, -0.128069')).toEqual({
    matches: [
      {kind: 'coordinates', square: MARKER, distanceM: expect.closeTo(894, -1)},
    ],
    problem: null,
    placeName: null,
    isLocationOnly: true,
  });
});

test.each([
  'geo:51.508039,-0.128069',
  'geo:51.508039,-0.128069,12;u=35',
  'geo:51.508039,-0.128069?q=Fountain',
  'geo:0,0?q=51.508039,-0.128069(Gate+4)',
  'google.navigation:q=51.508039,-0.128069',
  'https://www.google.com/maps/place/Fountain/@51.4,-0.2,17z/data=!3m1!4b1!8m2!3d51.508039!4d-0.128069!16s',
  'https://www.google.co.uk/maps/place/B/data=!8m2!3d51.1!4d-0.3!3m4!8m2!3d51.508039!4d-0.128069',
  "https://www.google.com/maps/place/51%C2%B030'28.94%22N+0%C2%B007'41.05%22W/@51.4,-0.2,17z",
  'https://www.google.com/maps/search/?api=1&query=51.508039%2C-0.128069',
  'https://www.google.com/maps/search/51.508039,+-0.128069?entry=tts',
  'https://www.google.com/maps/dir/?api=1&origin=51.4,-0.2&destination=51.508039,-0.128069',
  'https://www.google.com/maps/dir/51.3,-0.3/51.508039,-0.128069/@51.4,-0.2,14z',
  'https://www.google.com/maps/dir//51.508039,-0.128069/',
  'https://www.google.com/maps/dir/A/B/@51.4,-0.2,14z/data=!2m2!1d-0.3!2d51.3!2m2!1d-0.128069!2d51.508039',
  'https://www.google.com/maps/@51.508039,-0.128069,19z',
  'maps.google.com/?ll=51.4,-0.2&q=loc:51.508039, -0.128069',
  'https://maps.google.com/maps?saddr=51.4,-0.2&daddr=51.3,-0.3+to:51.508039,-0.128069',
  'https://maps.apple.com/?ll=51.508039,-0.128069&q=Dropped%20Pin',
  'https://maps.apple.com/?ll=51.508039,-0.128069&q=12,14',
  'https://maps.apple.com/?sll=51.4,-0.2&q=51.508039,-0.128069',
  'https://maps.apple.com/?ll=51.4,-0.2&daddr=51.508039,-0.128069',
  'https://maps.apple.com/place?address=1%20Road&coordinate=51.508039%2C-0.128069&name=Pin',
  'https://www.openstreetmap.org/?mlat=51.508039&mlon=-0.128069#map=15/51.4/-0.2',
  'https://www.openstreetmap.org/?mlat=51.508039&amp;mlon=-0.128069',
  'https://www.openstreetmap.org/directions?route=51.3%2C-0.3%3B51.508039%2C-0.128069#map=15/51.4/-0.2',
  'https://www.openstreetmap.org/#map=19/51.508039/-0.128069',
  'Here (https://maps.google.com/?q=51.508039,-0.128069), 100% sure',
  'See https://maps.apple.com/?ll=51.508039,-0.128069.',
])('reads the marker or destination of %s', text => {
  expect(resolveQuery(text).matches).toMatchObject([
    {kind: 'mapLink', square: MARKER},
  ]);
});

test('decodes an OpenStreetMap short link without the network', () => {
  const {matches} = resolveLocationQuery('https://osm.org/go/0EEQjE--', {
    lat: 51.511,
    lon: 0.055,
  });

  expect(matches[0].distanceM).toBeLessThan(50);
});

test("only suggests the view's center when a link names its place without coordinates", () => {
  expect(
    resolveQuery(
      'https://www.google.com/maps/place/Fountain/@51.508039,-0.128069,17z',
    ),
  ).toMatchObject({
    matches: [{kind: 'suggestion', square: MARKER}],
    problem: 'mapLinkWithoutPosition',
  });
});

test.each([
  ['91.5, 10.2', 'coordinatesOutOfRange'],
  ['51.5, -181', 'coordinatesOutOfRange'],
  ['51 61 00 N 0 07 41 W', 'coordinatesOutOfRange'],
  ['geo:95,0', 'coordinatesOutOfRange'],
  ['https://maps.app.goo.gl/Ab3dE5', 'shortenedMapLink'],
  ['Look: https://maps.apple/p/Ab3dE5', 'shortenedMapLink'],
  ['geo:0,0?q=Trafalgar+Square', 'mapLinkWithoutPosition'],
  ['https://maps.google.com/?q=2,+14+High+Street', 'mapLinkWithoutPosition'],
  [
    'https://maps.apple.com/?saddr=51.4,-0.2&daddr=Leeds',
    'mapLinkWithoutPosition',
  ],
  ['https://maps.example/?ll=37.617700,55.755863', 'mapLinkWithoutPosition'],
])('reports %s as %s', (text, problem) => {
  expect(resolveQuery(text)).toMatchObject({matches: [], problem});
});

test('uses the coordinates that accompany a shortened link', () => {
  expect(
    resolveQuery('https://maps.app.goo.gl/Ab3dE5 51.508039, -0.128069'),
  ).toMatchObject({
    matches: [{square: MARKER}],
    problem: null,
  });
});

test('resolves a shared message to its one address', () => {
  const message = [
    'Back door',
    'river.lantern.27.XU093',
    '60.174957, 24.946118',
    'https://maps.example/s/river.lantern.27.XU093#Back%20door',
  ].join('\n');

  expect(resolveQuery(message).matches).toMatchObject([
    {kind: 'exact', square: decodeSquareCode('river.lantern.27.XU093')},
  ]);
});

test('resolves a share link inside a redirect link', () => {
  const url =
    'https://mail.example/?url=https%3A%2F%2Fmaps.example%2Fs%2Friver.lantern.27.XU093';

  expect(resolveQuery(url).matches).toMatchObject([{kind: 'exact'}]);
});

test('accepts a map center that was panned past the antimeridian', () => {
  const {matches} = resolveLocationQuery('river lantern 27', {
    lat: -16.8,
    lon: 181,
  });

  expect(matches[0].distanceM).toBeLessThan(86_000);
});

test.each([
  ["king's (road", false],
  ['river lantern 27', false],
  ['river · lantern · 27', true],
  ['river lantern 27 XU093', true],
  ['https://maps.example/i/invite-token', true],
])('%j has isLocationOnly %s', (text, expected) => {
  expect(resolveQuery(text).isLocationOnly).toBe(expected);
});
