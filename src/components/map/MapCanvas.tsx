import {useImperativeHandle, useMemo} from 'react';
import {View} from 'react-native';

import {
  buildGridOverlay,
  buildMapStyle,
  buildPingsOverlay,
  buildSelectionOverlay,
  CLUSTER_FIT_OPTIONS,
  flattenOverlays,
  PALETTES,
  type PingMarker,
} from '@/basemap';
import {getBboxOfPoints} from '@/geo';
import {useServices} from '@/hooks/useServices';
import {useTheme} from '@/hooks/useTheme';
import type {MapPress} from '@/types/mapView';

import {MapAttribution} from './MapAttribution';
import {SquareHighlights} from './SquareHighlights';
import type {MapCanvasProps} from './types';
import {useCameraController} from './useCameraController';
import {MapCameraContext} from './useMapCamera';
import {useMapFrame} from './useMapFrame';

const NO_PINGS: PingMarker[] = [];

export function MapCanvas({
  ref,
  source,
  initialView,
  accessibilityLabel,
  overlays = [],
  selectedSquare = null,
  pings = NO_PINGS,
  padding,
  isInteractive = true,
  onPress,
  onFeaturePress,
  onCameraIdle,
  children,
}: MapCanvasProps) {
  const {MapView} = useServices();
  const {scheme} = useTheme();
  const {frame, handleLayout} = useMapFrame(padding);
  const {controller, mapViewRef, mapCamera, gridBbox, trackCamera} =
    useCameraController(initialView, frame);
  useImperativeHandle(ref, () => controller, [controller]);

  const mapStyle = useMemo(
    () => buildMapStyle(source, scheme),
    [source, scheme],
  );
  const gridOverlay = useMemo(
    () => buildGridOverlay(gridBbox, scheme),
    [gridBbox, scheme],
  );
  const pingsOverlay = useMemo(
    () => buildPingsOverlay(pings, scheme),
    [pings, scheme],
  );
  const selectionOverlay = useMemo(
    () => buildSelectionOverlay(selectedSquare, scheme),
    [selectedSquare, scheme],
  );
  const allOverlays = [
    gridOverlay,
    ...overlays,
    pingsOverlay,
    selectionOverlay,
  ];

  async function expandCluster(overlayId: string, clusterId: number) {
    const positions = await mapViewRef.current?.getClusterPositions(
      overlayId,
      clusterId,
    );
    const bbox = getBboxOfPoints(positions ?? []);
    if (bbox) {
      controller.fitBounds(bbox, CLUSTER_FIT_OPTIONS);
    }
  }

  function handlePress({position, feature}: MapPress) {
    const {id, cluster_id: clusterId} = feature?.properties ?? {};
    if (feature && typeof clusterId === 'number') {
      void expandCluster(feature.overlayId, clusterId);
    } else if (feature && typeof id === 'string' && onFeaturePress) {
      const parent = allOverlays.find(overlay =>
        overlay.children?.some(child => child.id === feature.overlayId),
      );
      onFeaturePress({overlayId: parent?.id ?? feature.overlayId, id});
    } else {
      onPress?.(position);
    }
  }

  return (
    <View
      className="flex-1 overflow-hidden"
      style={{backgroundColor: PALETTES[scheme].land}}
      onLayout={handleLayout}>
      <View className="flex-1" pointerEvents={isInteractive ? 'auto' : 'none'}>
        <MapView
          ref={mapViewRef}
          mapStyle={mapStyle}
          overlays={flattenOverlays(allOverlays)}
          initialCamera={controller.initialCamera}
          isInteractive={isInteractive}
          accessibilityLabel={accessibilityLabel}
          onPress={handlePress}
          onCameraMove={(camera, isGesture) =>
            trackCamera(camera, isGesture ? 'gesture' : 'animation')
          }
          onCameraIdle={camera => {
            trackCamera(camera, 'idle');
            onCameraIdle?.(controller.getCamera());
          }}
        />
      </View>
      <SquareHighlights
        mapCamera={mapCamera}
        selectedSquare={selectedSquare}
        pings={pings}
      />
      <MapCameraContext.Provider value={mapCamera}>
        {children}
      </MapCameraContext.Provider>
      <MapAttribution
        attribution={source.attribution}
        padding={frame.padding}
      />
    </View>
  );
}
