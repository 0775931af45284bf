import type {VectorSourceSpecification} from '@maplibre/maplibre-gl-style-spec';

export interface Attribution {
  text: string;
  url: string;
}

/** The locations of a basemap's tiles, glyphs and sprites. */
export interface BasemapSource {
  tiles: VectorSourceSpecification & {sparse?: boolean};
  /** The URL of the directory that holds `glyphs/` and `sprites/`. */
  assetsUrl: string;
  attribution: Attribution[];
}

interface Tileset {
  minZoom: number;
  maxZoom: number;
  attribution: Attribution[];
}

export function createOnlineSource(
  {tileUrl, minZoom, maxZoom, attribution}: Tileset & {tileUrl: string},
  serverUrl: string,
): BasemapSource {
  return {
    tiles: {
      type: 'vector',
      tiles: [tileUrl.startsWith('/') ? serverUrl + tileUrl : tileUrl],
      // MapLibre GL JS then fills a missing tile from a lower zoom.
      sparse: true,
      minzoom: minZoom,
      maxzoom: maxZoom,
    },
    assetsUrl: `${serverUrl}/api`,
    attribution,
  };
}

export function createPackSource(
  {minZoom, maxZoom, attribution}: Tileset,
  directoryUrl: string,
): BasemapSource {
  return {
    tiles: {
      type: 'vector',
      url: `pmtiles://${directoryUrl}/tiles.pmtiles`,
      minzoom: minZoom,
      maxzoom: maxZoom,
    },
    assetsUrl: directoryUrl,
    attribution,
  };
}
