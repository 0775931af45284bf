import {
  Camera as MapLibreCamera,
  type CameraRef,
  GeoJSONSource,
  type GeoJSONSourceRef,
  Layer,
  type LngLat,
  Map as MapLibreMap,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import {type Ref, useImperativeHandle, useMemo, useRef, useState} from 'react';

import {
  getPointPositions,
  MAX_CLUSTER_SIZE,
  MAX_ZOOM,
  MIN_ZOOM,
  PIN_HIT_SLOP,
  toLngLat,
} from '@/basemap';
import {wrapLongitude} from '@/geo';
import type {LatLon} from '@/types/geo';
import type {Camera, MapOverlay, MapViewProps} from '@/types/mapView';

const HITBOX = {
  top: PIN_HIT_SLOP,
  right: PIN_HIT_SLOP,
  bottom: PIN_HIT_SLOP,
  left: PIN_HIT_SLOP,
};

function toPosition([lon, lat]: LngLat): LatLon {
  return {lat, lon: wrapLongitude(lon)};
}

function toCamera({center, zoom}: ViewState): Camera {
  return {center: toPosition(center), zoom};
}

function toCameraStop({center, zoom}: Camera) {
  return {center: toLngLat(center), zoom};
}

interface OverlaySourceProps {
  ref: Ref<GeoJSONSourceRef>;
  overlay: MapOverlay;
  onPress: MapViewProps['onPress'];
}

function OverlaySource({ref, overlay, onPress}: OverlaySourceProps) {
  const {id, slot, data, layers, cluster, isPressable} = overlay;
  // GeoJSONSource would serialize an object again on every render.
  const json = useMemo(() => JSON.stringify(data), [data]);

  return (
    <GeoJSONSource
      ref={ref}
      id={id}
      data={json}
      cluster={cluster !== undefined}
      clusterRadius={cluster?.radius}
      clusterMaxZoom={cluster?.maxZoom}
      hitbox={HITBOX}
      onPress={
        isPressable
          ? event => {
              event.stopPropagation();
              const {lngLat, features} = event.nativeEvent;
              onPress({
                position: toPosition(lngLat),
                feature: {
                  overlayId: id,
                  properties: features[0]?.properties ?? null,
                },
              });
            }
          : undefined
      }>
      {layers.map(layer => (
        <Layer key={layer.id} {...layer} beforeId={slot} />
      ))}
    </GeoJSONSource>
  );
}

export function NativeMapView({
  ref,
  mapStyle,
  overlays,
  initialCamera,
  isInteractive,
  accessibilityLabel,
  onPress,
  onCameraMove,
  onCameraIdle,
}: MapViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const sourceRefs = useRef<Record<string, GeoJSONSourceRef | null>>({});
  // Until the first style has loaded, the native camera drops commands, and on
  // iOS it reports its default position of 0°, 0°.
  const pendingCamera = useRef<Camera | null>(initialCamera);
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);
  const [loadedStyleJson, setLoadedStyleJson] = useState<string>();
  // After a style change, Android adds mounted sources back in hash order.
  // Mounting them again for each style keeps their drawing order.
  const mountedOverlays = styleJson === loadedStyleJson ? overlays : [];

  function moveCamera(camera: Camera, durationMs: number) {
    if (pendingCamera.current) {
      pendingCamera.current = camera;
    } else if (durationMs === 0) {
      cameraRef.current?.jumpTo(toCameraStop(camera));
    } else {
      cameraRef.current?.easeTo({
        ...toCameraStop(camera),
        duration: durationMs,
      });
    }
  }

  function handleStyleLoad() {
    setLoadedStyleJson(styleJson);
    const camera = pendingCamera.current;
    pendingCamera.current = null;
    if (camera) {
      moveCamera(camera, 0);
      // A jump to the current position sends no event.
      onCameraIdle(camera);
    }
  }

  useImperativeHandle(ref, () => ({
    moveCamera,
    async getClusterPositions(overlayId, clusterId) {
      const source = sourceRefs.current[overlayId];
      const leaves = await source?.getClusterLeaves(
        clusterId,
        MAX_CLUSTER_SIZE,
        0,
      );
      return getPointPositions(leaves ?? []);
    },
  }));

  return (
    <MapLibreMap
      mapStyle={styleJson}
      accessibilityLabel={accessibilityLabel}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onDidFinishLoadingStyle={handleStyleLoad}
      onPress={({nativeEvent}) =>
        onPress({position: toPosition(nativeEvent.lngLat)})
      }
      onRegionIsChanging={({nativeEvent}) => {
        if (!pendingCamera.current) {
          onCameraMove(toCamera(nativeEvent), nativeEvent.userInteraction);
        }
      }}
      onRegionDidChange={({nativeEvent}) => {
        if (!pendingCamera.current) {
          onCameraIdle(toCamera(nativeEvent));
        }
      }}>
      <MapLibreCamera
        ref={cameraRef}
        initialViewState={toCameraStop(initialCamera)}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      {mountedOverlays.map(overlay => (
        <OverlaySource
          key={overlay.id}
          ref={source => {
            sourceRefs.current[overlay.id] = source;
          }}
          overlay={overlay}
          onPress={onPress}
        />
      ))}
    </MapLibreMap>
  );
}
