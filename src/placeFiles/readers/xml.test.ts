import {getParseError, parseText} from '@test/support/placeFiles';

const LINE = [
  {lat: 60.1, lon: 24.1},
  {lat: 60.2, lon: 24.2},
];

describe('GPX', () => {
  function parseGpx(body: string) {
    return parseText(
      'places.gpx',
      `<gpx xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`,
    );
  }

  test('reads the name, note and symbol of a waypoint', () => {
    const file = parseGpx(
      '<wpt lat="60.1" lon="24.9"><name>Loos\n</name><desc>By the pond</desc><sym>Restroom</sym></wpt>',
    );

    expect(file.places).toEqual([
      {
        name: 'Loos',
        note: 'By the pond',
        category: 'Restroom',
        lat: 60.1,
        lon: 24.9,
      },
    ]);
  });

  test('reads decimal commas', () => {
    const file = parseGpx('<wpt lat="60,1" lon="24,9"/>');

    expect(file.places).toMatchObject([{lat: 60.1, lon: 24.9}]);
  });

  test('keeps an unescaped ampersand', () => {
    const file = parseGpx(
      '<wpt lat="60.1" lon="24.9"><name>B&B & bar</name></wpt>',
    );

    expect(file.places).toMatchObject([{name: 'B&B & bar'}]);
  });

  test('lists a waypoint without a position', () => {
    const file = parseGpx('<wpt><name>Kiosk</name></wpt>');

    expect(file.unresolved).toMatchObject([{name: 'Kiosk'}]);
  });

  test('returns routes and tracks as lines', () => {
    const file = parseGpx(`
      <rte><rtept lat="60.1" lon="24.1"/><rtept lat="60.2" lon="24.2"/></rte>
      <trk><trkseg><trkpt lat="60.1" lon="24.1"/><trkpt lat="60.2" lon="24.2"/></trkseg></trk>`);

    expect(file).toMatchObject({
      places: [],
      trackCount: 2,
      lines: [LINE, LINE],
    });
  });
});

describe('KML', () => {
  const POINT = '<Point><coordinates>24.9,60.1,0</coordinates></Point>';

  function parseKml(body: string) {
    return parseText('places.kml', `<kml><Document>${body}</Document></kml>`);
  }

  test('turns an HTML description into text', () => {
    const file = parseKml(
      `<Placemark><description><![CDATA[<b>Open</b> late<br>Cash only]]></description>${POINT}</Placemark>`,
    );

    expect(file.places).toMatchObject([
      {note: 'Open late\nCash only', lat: 60.1, lon: 24.9},
    ]);
  });

  test('takes the category from the folder', () => {
    const file = parseKml(
      `<Folder><name>Toilets</name><Placemark>${POINT}</Placemark></Folder>`,
    );

    expect(file.places).toMatchObject([{category: 'Toilets'}]);
  });

  test('lists a placemark that has only an address', () => {
    const file = parseKml(
      '<Placemark><name>Office</name><address>Mikonkatu 8</address></Placemark>',
    );

    expect(file.unresolved).toMatchObject([
      {name: 'Office', searchText: 'Mikonkatu 8'},
    ]);
  });

  test('separates the parts of a MultiGeometry', () => {
    const file = parseKml(`<Placemark><name>Park</name><MultiGeometry>${POINT}
      <LineString><coordinates>24.1,60.1 24.2,60.2</coordinates></LineString>
      <Polygon><outerBoundaryIs><LinearRing><coordinates>1,1 2,1 2,2 1,1</coordinates></LinearRing></outerBoundaryIs></Polygon>
    </MultiGeometry></Placemark>`);

    expect(file).toMatchObject({
      places: [{name: 'Park'}],
      lines: [LINE],
      shapeCount: 1,
    });
  });

  test('reads extended data', () => {
    const file = parseKml(
      `<Placemark><ExtendedData><Data name="Notes"><displayName>Notes</displayName><value>Cash only</value></Data></ExtendedData>${POINT}</Placemark>`,
    );

    expect(file.places).toMatchObject([{note: 'Cash only'}]);
  });

  test('reads a recorded track', () => {
    const file = parseKml(
      '<Placemark><gx:Track><gx:coord>24.1 60.1 5</gx:coord><gx:coord>24.2 60.2 5</gx:coord></gx:Track></Placemark>',
    );

    expect(file.lines).toEqual([LINE]);
  });

  test('refuses a file that only links to an online map', () => {
    const text =
      '<kml><NetworkLink><Link><href>https://example.com/a.kml</href></Link></NetworkLink></kml>';

    expect(getParseError('places.kml', text)).toMatchObject({
      code: 'networkLinkOnly',
    });
  });
});

test.each([
  [
    'is truncated',
    '<gpx>\n<wpt lat="1" lon="2"/>\n<wpt lat="1" lon="2"><name>Ga',
  ],
  [
    'has a mismatched tag',
    '<gpx>\n<wpt lat="1" lon="2">\n<name>Gate</wpt></gpx>',
  ],
])('names the line where the XML %s', (_, text) => {
  expect(getParseError('places.gpx', text)).toMatchObject({
    code: 'invalidXml',
    details: {lineNumber: 3},
  });
});
