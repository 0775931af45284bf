import type {ReactNode, Ref} from 'react';

import type {BasemapSource, FitOptions, PingMarker} from '@/basemap';
import type {Bbox, LatLon, Square} from '@/types/geo';
import type {Camera, MapOverlay, Padding, ScreenPoint} from '@/types/mapView';

export interface PressedFeature {
  overlayId: string;
  id: string;
}

/** Every method measures `center` at the middle of the area inside `padding`. */
export interface MapCanvasHandle {
  getCamera(): Camera;
  /** Keeps the current zoom when `zoom` is omitted. */
  easeTo(target: {center: LatLon; zoom?: number}): void;
  fitBounds(bbox: Bbox, options?: FitOptions): void;
  /** Makes the smallest camera move after which `square` is clearly visible. */
  showSquare(square: Square): void;
  getPositionAt(point: ScreenPoint): LatLon;
  getPointAt(position: LatLon): ScreenPoint;
}

export interface MapCanvasProps {
  ref?: Ref<MapCanvasHandle>;
  source: BasemapSource;
  /** Read once, at the first layout. */
  initialView: Camera | {bbox: Bbox};
  accessibilityLabel: string;
  /** An overlay is sent to the map view again whenever its identity changes. */
  overlays?: MapOverlay[];
  selectedSquare?: Square | null;
  pings?: PingMarker[];
  /** The edges of the map that bars and sheets cover. */
  padding?: Partial<Padding>;
  isInteractive?: boolean;
  onPress?(position: LatLon): void;
  /** When omitted, a press on a feature is reported through `onPress`. */
  onFeaturePress?(feature: PressedFeature): void;
  onCameraIdle?(camera: Camera): void;
  /** Drawn over the map. May call `useMapCamera`. */
  children?: ReactNode;
}
