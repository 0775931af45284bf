import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type {ColorScheme} from '@/theme/tokens';
import type {MapOverlay, OverlaySlot} from '@/types/mapView';

import {buildBuildingLayers, buildGroundLayers} from './layers/areas';
import {BASEMAP_SOURCE_ID} from './layers/expressions';
import {buildLabelLayers} from './layers/labels';
import {buildRoadLayers} from './layers/roads';
import {PALETTES} from './palettes';
import type {BasemapSource} from './source';

function buildSlotLayer(slot: OverlaySlot): LayerSpecification {
  return {id: slot, type: 'background', layout: {visibility: 'none'}};
}

export function buildMapStyle(
  source: BasemapSource,
  scheme: ColorScheme,
): StyleSpecification {
  const palette = PALETTES[scheme];
  return {
    version: 8,
    glyphs: `${source.assetsUrl}/glyphs/{fontstack}/{range}.pbf`,
    sprite: `${source.assetsUrl}/sprites/${scheme}`,
    sources: {[BASEMAP_SOURCE_ID]: source.tiles},
    layers: [
      ...buildGroundLayers(palette),
      ...buildRoadLayers(palette),
      ...buildBuildingLayers(palette),
      buildSlotLayer('ground'),
      ...buildLabelLayers(palette),
      buildSlotLayer('shapes'),
      buildSlotLayer('pins'),
      buildSlotLayer('top'),
    ],
  };
}

export function flattenOverlays(overlays: MapOverlay[]): MapOverlay[] {
  return overlays.flatMap(overlay => [overlay, ...(overlay.children ?? [])]);
}

function buildOverlaySource({
  data,
  cluster,
}: MapOverlay): GeoJSONSourceSpecification {
  return {
    type: 'geojson',
    data,
    ...(cluster && {
      cluster: true,
      clusterRadius: cluster.radius,
      clusterMaxZoom: cluster.maxZoom,
    }),
  };
}

/** Returns `style` with each of the flattened `overlays` inserted at its slot. */
export function mergeOverlays(
  style: StyleSpecification,
  overlays: MapOverlay[],
): StyleSpecification {
  const getSlotLayers = (layerId: string) =>
    overlays
      .filter(overlay => overlay.slot === layerId)
      .flatMap(({id, layers}) => layers.map(layer => ({...layer, source: id})));

  return {
    ...style,
    sources: {
      ...style.sources,
      ...Object.fromEntries(
        overlays.map(overlay => [overlay.id, buildOverlaySource(overlay)]),
      ),
    },
    layers: style.layers.flatMap(layer => [...getSlotLayers(layer.id), layer]),
  };
}
