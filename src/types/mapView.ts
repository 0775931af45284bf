import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type {FeatureCollection, GeoJsonProperties} from 'geojson';
import type {ComponentType, Ref} from 'react';

import type {LatLon} from './geo';

/** North is always up. `center` is the middle of the view, ignoring padding. */
export interface Camera {
  center: LatLon;
  zoom: number;
}

/** Density-independent pixels from the view's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The ids of empty style layers that fix the drawing order of overlays. */
export type OverlaySlot = 'ground' | 'shapes' | 'pins' | 'top';

export type OverlayLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** One GeoJSON source and the layers that draw it. */
export interface MapOverlay {
  id: string;
  slot: OverlaySlot;
  data: FeatureCollection;
  layers: OverlayLayer[];
  /** Read once, when the source is created. */
  cluster?: {radius: number; maxZoom: number};
  isPressable?: boolean;
  /** Further sources of the same overlay. A map view receives them flattened. */
  children?: MapOverlay[];
}

export interface MapPress {
  position: LatLon;
  /** The topmost feature of a pressable overlay at `position`. */
  feature?: {overlayId: string; properties: GeoJsonProperties};
}

export interface MapViewHandle {
  moveCamera(camera: Camera, durationMs: number): void;
  getClusterPositions(overlayId: string, clusterId: number): Promise<LatLon[]>;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  mapStyle: StyleSpecification;
  overlays: MapOverlay[];
  initialCamera: Camera;
  isInteractive: boolean;
  accessibilityLabel: string;
  onPress(press: MapPress): void;
  /** Called on every frame of a gesture or an animation. */
  onCameraMove(camera: Camera, isGesture: boolean): void;
  onCameraIdle(camera: Camera): void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
