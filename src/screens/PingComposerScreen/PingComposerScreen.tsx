import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {getSquareZoom} from '@/basemap';
import {BottomPanel} from '@/components/BottomPanel';
import {FloatingHeader} from '@/components/FloatingHeader';
import {MapCanvas} from '@/components/map/MapCanvas';
import type {MapCanvasHandle} from '@/components/map/types';
import {usePanelPadding} from '@/components/map/usePanelPadding';
import {useActiveMap} from '@/hooks/useActiveMap';
import {useDrawnPathsOverlay} from '@/hooks/useDrawnPathsOverlay';
import {useFacilitiesOverlay} from '@/hooks/useFacilitiesOverlay';
import {usePlaces} from '@/hooks/useLocalStore';
import {useMapSource} from '@/hooks/useMapSource';
import {useInstalledPack} from '@/hooks/usePacks';
import {usePlacesOverlay} from '@/hooks/usePlacesOverlay';
import {useSession} from '@/hooks/useSession';
import {decodeSquareCode, getSquareAt, getSquareCenter} from '@/square';
import type {Square} from '@/types/geo';
import type {ScreenProps} from '@/types/navigation';

import {ComposerSteps} from './components/ComposerSteps';

const CHOOSING_ZOOM = 17;

export function PingComposerScreen({route}: ScreenProps<'PingComposer'>) {
  const {mapCenter, squareCode, eventId} = route.params;
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {pingOutbox} = useSession();
  const mapRef = useRef<MapCanvasHandle>(null);
  const mapSource = useMapSource(mapCenter);
  const activeMap = useActiveMap();
  const places = usePlaces(activeMap?.id);
  const pack = useInstalledPack(eventId);
  const facilities = pack?.manifest.facilities;
  const pathsOverlay = useDrawnPathsOverlay(pack);
  const placesOverlay = usePlacesOverlay(activeMap);
  const facilitiesOverlay = useFacilitiesOverlay(facilities);
  const [sentMapId, setSentMapId] = useState<string>();
  const {padding, setPanelHeight} = usePanelPadding();
  const [square, setSquare] = useState(() =>
    squareCode ? decodeSquareCode(squareCode) : null,
  );
  const draftPings = useMemo(
    () => (square ? [{id: 'draft', square}] : []),
    [square],
  );

  function selectSquare(nextSquare: Square) {
    if (!sentMapId) {
      setSquare(nextSquare);
      mapRef.current?.showSquare(nextSquare);
    }
  }

  function selectPin(pinId: string) {
    const pin = [...places, ...(facilities ?? [])].find(({id}) => id === pinId);
    if (pin) {
      selectSquare(getSquareAt(pin));
    }
  }

  return (
    <View className="flex-1">
      <MapCanvas
        ref={mapRef}
        {...mapSource}
        initialView={
          square
            ? {
                center: getSquareCenter(square),
                zoom: getSquareZoom(mapCenter.lat),
              }
            : {center: mapCenter, zoom: CHOOSING_ZOOM}
        }
        accessibilityLabel={t('home.map')}
        overlays={[pathsOverlay, facilitiesOverlay, placesOverlay]}
        pings={draftPings}
        // The header has no title, so on a short screen the square can sit beside its button.
        padding={{...padding, top: insets.top}}
        onPress={position => selectSquare(getSquareAt(position))}
        onFeaturePress={({id}) => selectPin(id)}
      />
      <FloatingHeader dismissKind="close" />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[StyleSheet.absoluteFill, {paddingTop: padding.top}]}>
        <BottomPanel className="mt-auto" onHeightChange={setPanelHeight}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            className="grow-0">
            <ComposerSteps
              square={square}
              sentMapId={sentMapId}
              onSend={draft => setSentMapId(pingOutbox.send(draft).mapId)}
            />
          </ScrollView>
        </BottomPanel>
      </KeyboardAvoidingView>
    </View>
  );
}
