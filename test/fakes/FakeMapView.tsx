import {act} from '@testing-library/react-native';
import {useImperativeHandle, useLayoutEffect, useState} from 'react';
import {View} from 'react-native';

import {getPointPositions} from '@/basemap';
import type {LatLon} from '@/types/geo';
import type {Camera, MapViewProps} from '@/types/mapView';

interface MountedMap {
  props: MapViewProps;
  camera: Camera;
}

const mountedMaps = new Set<MountedMap>();

function getTopMap(): MountedMap {
  const map = [...mountedMaps].at(-1);
  if (!map) {
    throw new Error('No FakeMapView is mounted.');
  }
  return map;
}

function findOverlay({props}: MountedMap, overlayId: string) {
  return props.overlays.find(overlay => overlay.id === overlayId);
}

function getFeatures(map: MountedMap, overlayId: string) {
  return findOverlay(map, overlayId)?.data.features ?? [];
}

function moveCamera(map: MountedMap, camera: Camera, isGesture: boolean) {
  map.camera = camera;
  map.props.onCameraMove(camera, isGesture);
  map.props.onCameraIdle(camera);
}

/** Draws nothing and completes every camera move at once. */
export function FakeMapView(props: MapViewProps) {
  const [map] = useState<MountedMap>({props, camera: props.initialCamera});

  useLayoutEffect(() => {
    map.props = props;
  });
  useLayoutEffect(() => {
    mountedMaps.add(map);
    return () => {
      mountedMaps.delete(map);
    };
  }, [map]);
  useImperativeHandle(props.ref, () => ({
    moveCamera: camera => moveCamera(map, camera, false),
    getClusterPositions: async overlayId =>
      getPointPositions(getFeatures(map, overlayId)),
  }));

  return (
    <View testID="map-view" accessibilityLabel={props.accessibilityLabel} />
  );
}

/** Drives and inspects the most recently mounted FakeMapView. */
export const fakeMap = {
  getCamera: () => getTopMap().camera,
  getStyle: () => getTopMap().props.mapStyle,
  getOverlay: (overlayId: string) => findOverlay(getTopMap(), overlayId),

  /** The properties of each feature. A square drawn as a point and a polygon counts once. */
  getFeatures(overlayId: string) {
    return getFeatures(getTopMap(), overlayId)
      .filter(({geometry, properties}, index, features) => {
        const previous = features[index - 1];
        return !(
          geometry.type === 'Polygon' &&
          previous?.geometry.type === 'Point' &&
          previous.properties === properties
        );
      })
      .map(feature => feature.properties ?? {});
  },

  panTo(camera: Camera) {
    act(() => moveCamera(getTopMap(), camera, true));
  },

  pressGround(position: LatLon) {
    act(() => getTopMap().props.onPress({position}));
  },

  /** `touchPosition` defaults to the feature's own position. */
  pressFeature(overlayId: string, id: string, touchPosition?: LatLon) {
    const map = getTopMap();
    const feature = getFeatures(map, overlayId).find(
      ({properties}) => properties?.id === id,
    );
    if (!feature || !findOverlay(map, overlayId)?.isPressable) {
      throw new Error(
        `Overlay "${overlayId}" has no pressable feature with id "${id}".`,
      );
    }
    const [position = map.camera.center] = getPointPositions([feature]);
    act(() =>
      map.props.onPress({
        position: touchPosition ?? position,
        feature: {overlayId, properties: feature.properties},
      }),
    );
  },

  /** Presses a cluster that holds every point of the overlay. */
  async pressCluster(overlayId: string) {
    const {props, camera} = getTopMap();
    await act(async () =>
      props.onPress({
        position: camera.center,
        feature: {overlayId, properties: {cluster_id: 1}},
      }),
    );
  },
};
