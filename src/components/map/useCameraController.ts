import {useLayoutEffect, useMemo, useRef, useState} from 'react';
import {useReducedMotion, useSharedValue} from 'react-native-reanimated';

import {getGridBbox, type MapFrame} from '@/basemap';
import type {Camera, MapViewHandle} from '@/types/mapView';

import {CameraController} from './CameraController';
import type {MapCanvasProps} from './types';
import type {MapCamera} from './useMapCamera';

export function useCameraController(
  initialView: MapCanvasProps['initialView'],
  frame: MapFrame,
) {
  const mapViewRef = useRef<MapViewHandle>(null);
  const isMotionReduced = useReducedMotion();
  const [controller] = useState(
    () =>
      new CameraController(initialView, frame, (target, durationMs) =>
        mapViewRef.current?.moveCamera(
          target,
          isMotionReduced ? 0 : durationMs,
        ),
      ),
  );
  const [gridBbox, setGridBbox] = useState(() =>
    getGridBbox(controller.getViewport(), null),
  );
  const camera = useSharedValue(controller.initialCamera);
  const isMoving = useSharedValue(false);
  const mapCamera = useMemo<MapCamera>(() => {
    const {padding, ...size} = frame;
    return {camera, isMoving, size, padding};
  }, [camera, isMoving, frame]);

  useLayoutEffect(() => controller.setFrame(frame), [controller, frame]);

  function trackCamera(
    nextCamera: Camera,
    state: 'gesture' | 'animation' | 'idle',
  ) {
    controller.handleMove(nextCamera, state === 'gesture');
    camera.set(nextCamera);
    isMoving.set(state !== 'idle');
    const nextGridBbox = getGridBbox(controller.getViewport(), gridBbox);
    if (nextGridBbox !== gridBbox) {
      setGridBbox(nextGridBbox);
    }
  }

  return {controller, mapViewRef, mapCamera, gridBbox, trackCamera};
}
