import {createContext, useContext} from 'react';
import type {SharedValue} from 'react-native-reanimated';

import type {Camera, Padding, Size} from '@/types/mapView';

export interface MapCamera {
  /** Changes on every frame of a pan without a React render. */
  camera: SharedValue<Camera>;
  isMoving: SharedValue<boolean>;
  size: Size;
  padding: Padding;
}

export const MapCameraContext = createContext<MapCamera | null>(null);

export function useMapCamera(): MapCamera {
  const mapCamera = useContext(MapCameraContext);
  if (!mapCamera) {
    throw new Error('useMapCamera requires a MapCanvas ancestor.');
  }
  return mapCamera;
}
