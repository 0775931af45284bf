import {featureFilter} from '@maplibre/maplibre-gl-style-spec';

import {offsetPosition} from '@/geo';
import {getSquareAt, getSquareBounds} from '@/square';

import {
  buildFacilitiesOverlay,
  buildGridOverlay,
  buildPingsOverlay,
  buildPlacesOverlay,
  buildRouteOverlay,
  flattenOverlays,
  getGridBbox,
} from '..';

const HELSINKI = {lat: 60.1738, lon: 24.9455};
const GATE = {id: 'gate', name: 'Gate', ...HELSINKI};
const WELL = {id: 'well', name: 'Well', ...HELSINKI};
const scheme = 'light';

/** The properties of the features that pass the filter of the layer `layerId`. */
function getDrawnFeatures(rootOverlay, layerId) {
  return flattenOverlays([rootOverlay]).flatMap(({layers, data}) =>
    layers
      .filter(layer => layer.id === layerId)
      .flatMap(layer =>
        data.features.filter(({geometry, properties}) =>
          featureFilter(layer.filter, layerId).filter(
            {zoom: 16},
            {type: geometry.type, properties},
          ),
        ),
      )
      .map(feature => feature.properties),
  );
}

describe('places', () => {
  test.each([
    [{}, {sprite: 'pin-teal-bookmark', badge: ''}],
    [{isLocked: true}, {sprite: 'pin-teal-lock', badge: ''}],
    [{number: 12}, {sprite: 'pin-teal-blank', badge: '12'}],
  ])('draws the pin %j as %j', (pinFields, expected) => {
    const overlay = buildPlacesOverlay({
      pins: [{...GATE, ...pinFields}],
      color: 'teal',
      scheme,
    });

    expect(getDrawnFeatures(overlay, 'place-pin')).toMatchObject([expected]);
  });

  test.each([
    ['a guide of 20 places', 12, Array(20).fill({...GATE, number: 1})],
    ['a guide of 21 places', 40, Array(21).fill({...GATE, number: 1})],
    ['unnumbered pins', 40, [GATE, WELL]],
  ])('clusters %s within %i pixels', (_, expectedRadius, pins) => {
    const {cluster} = buildPlacesOverlay({pins, color: 'teal', scheme});

    expect(cluster.radius).toBe(expectedRadius);
  });

  test('stands a pin on the top edge of its square', () => {
    const [west, , east, north] = getSquareBounds(getSquareAt(GATE));

    const {data} = buildPlacesOverlay({pins: [GATE], color: 'teal', scheme});

    expect(data.features[0].geometry.coordinates).toEqual([
      expect.closeTo((west + east) / 2, 9),
      north,
    ]);
  });

  test('draws the selected place only as the large pin', () => {
    const overlay = buildPlacesOverlay({
      pins: [GATE, WELL],
      color: 'teal',
      scheme,
      selectedId: 'well',
    });

    expect(getDrawnFeatures(overlay, 'place-pin')).toMatchObject([
      {id: 'gate'},
    ]);
    expect(getDrawnFeatures(overlay, 'selected-place-pin')).toMatchObject([
      {id: 'well'},
    ]);
  });
});

test('names only the selected facility when the others are dimmed', () => {
  const facilities = [
    {...GATE, category: 'exit'},
    {...WELL, category: 'water'},
  ];

  const overlay = buildFacilitiesOverlay({
    facilities,
    scheme,
    selectedId: 'well',
    isDimmed: true,
  });

  expect(getDrawnFeatures(overlay, 'facility-label')).toEqual([]);
  expect(getDrawnFeatures(overlay, 'selected-facility-label')).toMatchObject([
    {name: 'Well'},
  ]);
});

test('draws no pill for a ping without a label', () => {
  const square = getSquareAt(HELSINKI);

  const overlay = buildPingsOverlay(
    [
      {id: 'a', square},
      {id: 'b', square, label: 'Mika · 12 min'},
    ],
    scheme,
  );

  expect(getDrawnFeatures(overlay, 'ping-label')).toEqual([
    {id: 'b', label: 'Mika · 12 min'},
  ]);
});

test('draws a route that uses no path as a dashed line only', () => {
  const offPathSegments = [[HELSINKI, offsetPosition(HELSINKI, 20, 0)]];

  const overlay = buildRouteOverlay({
    path: [],
    offPathSegments,
    start: HELSINKI,
    scheme,
  });

  expect(getDrawnFeatures(overlay, 'route-path')).toHaveLength(0);
  expect(getDrawnFeatures(overlay, 'route-off-path')).toHaveLength(1);
});

describe('grid', () => {
  const viewport = {center: HELSINKI, zoom: 18, width: 400, height: 800};

  test('is not built at a zoom where it is invisible', () => {
    expect(getGridBbox({...viewport, zoom: 16.9}, null)).toBeNull();
  });

  test('is not rebuilt after a short pan', () => {
    const bbox = getGridBbox(viewport, null);

    expect(
      getGridBbox(
        {...viewport, center: offsetPosition(HELSINKI, 30, 30)},
        bbox,
      ),
    ).toBe(bbox);
  });

  test('is rebuilt once the viewport leaves its area', () => {
    const bbox = getGridBbox(viewport, null);

    expect(
      getGridBbox({...viewport, center: offsetPosition(HELSINKI, 80, 0)}, bbox),
    ).not.toEqual(bbox);
  });

  test('has lines on the antimeridian', () => {
    const bbox = getGridBbox(
      {...viewport, center: {lat: -16.8, lon: 180}},
      null,
    );

    expect(buildGridOverlay(bbox, scheme).data.features.length).toBeGreaterThan(
      300,
    );
  });

  test('has lines in a desktop-sized view at the equator', () => {
    const bbox = getGridBbox(
      {center: {lat: 0, lon: 30}, zoom: 17.3, width: 2560, height: 1440},
      null,
    );

    expect(buildGridOverlay(bbox, scheme).data.features.length).toBeGreaterThan(
      600,
    );
  });
});
