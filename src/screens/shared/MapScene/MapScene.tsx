import {useIsFocused} from '@react-navigation/native';
import {useAtomValue, useSetAtom} from 'jotai';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {mapCenterAtom} from '@/atoms/mapCenter';
import {hasOpenSheetAtom} from '@/atoms/sheets';
import {MapCanvas} from '@/components/map/MapCanvas';
import type {MapCanvasProps, PressedFeature} from '@/components/map/types';
import {useActiveMap} from '@/hooks/useActiveMap';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useActivePings} from '@/hooks/usePings';
import {usePlacesOverlay} from '@/hooks/usePlacesOverlay';
import {useSession} from '@/hooks/useSession';
import {SquareSheet} from '@/modals/SquareSheet/SquareSheet';
import {encodeSquareCode, getSquareAt, isSameSquare} from '@/square';
import type {LatLon, Square} from '@/types/geo';

import {MapControls} from './components/MapControls';
import {PingCard} from './pings/PingCard';
import {PingEdgeMarker} from './pings/PingEdgeMarker';
import {PingSummary} from './pings/PingSummary';
import {usePingMarkers} from './pings/usePingMarkers';
import type {MapSceneState} from './useMapScene';

const MIN_BOTTOM_INSET = 12;

interface Props extends Pick<
  MapCanvasProps,
  | 'source'
  | 'initialView'
  | 'accessibilityLabel'
  | 'overlays'
  | 'onFeaturePress'
  | 'onCameraIdle'
> {
  scene: MapSceneState;
  header: ReactNode;
  /** Buttons above "centre on me". */
  controls?: ReactNode;
  footer?: ReactNode;
  /** Shown at the top of the Square sheet, such as a facility's name. */
  sheetHeading?: ReactNode;
}

/** The live map of Map home and of an event: places, pings and the Square sheet. */
export function MapScene({
  scene,
  header,
  controls,
  footer,
  sheetHeading,
  overlays = [],
  onFeaturePress,
  onCameraIdle,
  ...canvasProps
}: Props) {
  const {eventId, mapRef, selection} = scene;
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const {store} = useSession();
  const hasOpenSheet = useAtomValue(hasOpenSheetAtom);
  const setMapCenter = useSetAtom(mapCenterAtom);
  const activeMap = useActiveMap();
  const placesOverlay = usePlacesOverlay(activeMap, scene.highlightedPlaceId);
  const pings = useActivePings();
  const pingMarkers = usePingMarkers(pings);
  const selectedPing = pings.find(
    ping => selection && isSameSquare(ping.square, selection.square),
  );
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);

  function selectPosition(position: LatLon | undefined) {
    if (position) {
      scene.selectSquare({square: getSquareAt(position)});
    }
  }

  function selectFeature(feature: PressedFeature) {
    const place =
      feature.overlayId === placesOverlay.id && store.getPlace(feature.id);
    const ping = pings.find(({id}) => id === feature.id);
    if (place) {
      scene.selectPlace(place);
    } else if (ping) {
      scene.selectSquare({square: ping.square});
    } else {
      onFeaturePress?.(feature);
    }
  }

  function composePing(square?: Square) {
    navigation.navigate('PingComposer', {
      mapCenter: scene.getCenter(),
      squareCode: square && encodeSquareCode(square),
      eventId,
    });
  }

  return (
    <View className="flex-1">
      <MapCanvas
        ref={mapRef}
        overlays={[...overlays, placesOverlay]}
        selectedSquare={selection?.square}
        pings={pingMarkers}
        padding={
          selection
            ? {top: insets.top, bottom: sheetHeight}
            : {top: headerHeight, bottom: footerHeight}
        }
        onPress={selectPosition}
        onFeaturePress={selectFeature}
        onCameraIdle={camera => {
          setMapCenter(camera.center);
          onCameraIdle?.(camera);
        }}
        {...canvasProps}>
        {!selection &&
          pings.map(({id, square}) => (
            <PingEdgeMarker
              key={id}
              square={square}
              onPress={() => scene.selectSquare({square})}
            />
          ))}
      </MapCanvas>
      {!selection && (
        <View pointerEvents="box-none" className="absolute inset-0">
          <View
            pointerEvents="box-none"
            onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
            style={{paddingTop: insets.top}}>
            {header}
          </View>
          <MapControls mapRef={mapRef} onPing={composePing}>
            {controls}
          </MapControls>
          <View
            pointerEvents="box-none"
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            className="gap-2"
            style={{paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_INSET)}}>
            <PingCard scene={scene} pings={pings} />
            {footer}
          </View>
        </View>
      )}
      {selection && isFocused && !hasOpenSheet && (
        <SquareSheet
          selection={selection}
          heading={
            selectedPing ? (
              <PingSummary isHeading ping={selectedPing} />
            ) : (
              sheetHeading
            )
          }
          onSelect={scene.selectSquare}
          onPing={composePing}
          onWalk={scene.walkTo}
          onMaskPress={point =>
            selectPosition(mapRef.current?.getPositionAt(point))
          }
          onHeightChange={setSheetHeight}
          onDismiss={scene.clearSelection}
        />
      )}
    </View>
  );
}
