import {validateStyleMin} from '@maplibre/maplibre-gl-style-spec';
import {unzipSync} from 'fflate';
import {readFileSync} from 'node:fs';

import {getSquareAt} from '@/square';
import {MAP_COLORS} from '@/theme/tokens';

import {
  buildFacilitiesOverlay,
  buildGridOverlay,
  buildMapStyle,
  buildPingsOverlay,
  buildPlacesOverlay,
  buildRouteOverlay,
  buildSelectionOverlay,
  createOnlineSource,
  createPackSource,
  FACILITY_COLORS,
  flattenOverlays,
  getFacilitySprite,
  getPlaceSprite,
  MAP_FONTS,
  mergeOverlays,
  POI_CLASSES,
  SPRITES,
} from '.';

const ASSETS_DIRECTORY = 'server/geodata/assets';
const TILESET = {minZoom: 0, maxZoom: 14, attribution: []};
const PACK_SOURCE = createPackSource(TILESET, 'file:///packs/7');
const HELSINKI = {lat: 60.1738, lon: 24.9455};

function buildFullStyle(scheme) {
  const square = getSquareAt(HELSINKI);
  const pin = {id: 'a', name: 'Gate', ...HELSINKI};
  const overlays = [
    buildSelectionOverlay(square, scheme),
    buildPingsOverlay([{id: 'b', square, label: 'Mika'}], scheme),
    buildPlacesOverlay({pins: [pin], color: 'red', scheme, selectedId: 'a'}),
    buildFacilitiesOverlay({facilities: [{...pin, category: 'exit'}], scheme}),
    buildRouteOverlay({path: [], offPathSegments: [], start: HELSINKI, scheme}),
    buildGridOverlay(null, scheme),
  ];
  return mergeOverlays(
    buildMapStyle(PACK_SOURCE, scheme),
    flattenOverlays(overlays),
  );
}

test.each(['light', 'dark'])(
  'the %s style is valid with every overlay',
  scheme => {
    expect(validateStyleMin(buildFullStyle(scheme))).toEqual([]);
  },
);

test('draws overlays in slot order, whatever order they are given in', () => {
  const expectedIds = [
    'building',
    'grid-lines',
    'label-road',
    'route-path',
    'place-pin',
    'ping-label',
  ];

  const layerIds = buildFullStyle('light').layers.map(layer => layer.id);

  expect(layerIds.filter(id => expectedIds.includes(id))).toEqual(expectedIds);
});

test('a pack style loads tiles, glyphs and sprites from the pack directory', () => {
  expect(buildMapStyle(PACK_SOURCE, 'dark')).toMatchObject({
    glyphs: 'file:///packs/7/glyphs/{fontstack}/{range}.pbf',
    sprite: 'file:///packs/7/sprites/dark',
    sources: {basemap: {url: 'pmtiles://file:///packs/7/tiles.pmtiles'}},
  });
});

test.each([
  ['/api/tiles/{z}/{x}/{y}', 'https://squarely.test/api/tiles/{z}/{x}/{y}'],
  ['https://tiles.test/{z}/{x}/{y}', 'https://tiles.test/{z}/{x}/{y}'],
])('resolves the tile URL %s', (tileUrl, expectedUrl) => {
  const source = createOnlineSource(
    {...TILESET, tileUrl},
    'https://squarely.test',
  );

  expect(source.tiles.tiles).toEqual([expectedUrl]);
});

test.each(['light', 'light@2x', 'dark', 'dark@2x'])(
  'the %s sprite sheet has every sprite in use',
  name => {
    const spriteNames = [
      ...Object.values(SPRITES),
      ...Object.values(POI_CLASSES).flat(),
      ...Object.keys(FACILITY_COLORS).map(getFacilitySprite),
      ...Object.keys(MAP_COLORS).flatMap(color =>
        ['bookmark', 'lock', 'blank'].map(variant =>
          getPlaceSprite(color, variant),
        ),
      ),
    ];

    const index = JSON.parse(
      readFileSync(`${ASSETS_DIRECTORY}/sprites/${name}.json`, 'utf8'),
    );

    expect(Object.keys(index).sort()).toEqual(spriteNames.sort());
  },
);

test.each(Object.values(MAP_FONTS))(
  'the glyph archive has all 256 ranges of %s',
  font => {
    const paths = Object.keys(
      unzipSync(readFileSync(`${ASSETS_DIRECTORY}/glyphs.zip`)),
    );

    expect(paths.filter(path => path.startsWith(`${font}/`))).toHaveLength(256);
  },
);
