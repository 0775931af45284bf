import Move from 'lucide-react-native/icons/move';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {BottomPanel} from '@/components/BottomPanel';
import {FloatingHeader} from '@/components/FloatingHeader';
import {IconButton} from '@/components/IconButton';
import {MapCanvas} from '@/components/map/MapCanvas';
import {usePanelPadding} from '@/components/map/usePanelPadding';
import {useMapSource} from '@/hooks/useMapSource';
import {CELL_LEVELS} from '@/square';
import type {ScreenProps} from '@/types/navigation';

import {getRegionCamera} from './camera';
import {AddressCallout} from './components/AddressCallout';
import {CursorControls} from './components/CursorControls';
import {LevelRow} from './components/LevelRow';
import {TouchSurface} from './components/TouchSurface';
import {useDrillOverlays} from './useDrillOverlays';
import {useDrillPicker} from './useDrillPicker';

export function DrillPickerScreen({
  navigation,
  route,
}: ScreenProps<'DrillPicker'>) {
  const {mapCenter} = route.params;
  const {t} = useTranslation();
  const mapSource = useMapSource(mapCenter);
  const {height} = useWindowDimensions();
  const {padding, setPanelHeight} = usePanelPadding();
  const {mapRef, state, parent, touchedCell, ...picker} = useDrillPicker(
    mapCenter,
    height - padding.top - padding.bottom,
  );
  const [camera, setCamera] = useState(() => getRegionCamera(state.cursor));
  const [hasArrows, setHasArrows] = useState(false);

  const cursor = touchedCell ?? state.cursor;
  const isRegionLevel = cursor.level === 'region';
  const isSpotLevel = cursor.level === 'spot';
  const highlightedSquare =
    isSpotLevel && (touchedCell || hasArrows) ? cursor.southWest : null;
  const overlays = useDrillOverlays({
    parent,
    cursor: isSpotLevel ? null : cursor,
    camera,
  });

  // On iOS, a slide to the right would otherwise swipe the screen away.
  useEffect(() => {
    navigation.setOptions({gestureEnabled: isRegionLevel});
  }, [navigation, isRegionLevel]);

  return (
    <View className="flex-1">
      <MapCanvas
        ref={mapRef}
        source={mapSource.source}
        initialView={camera}
        accessibilityLabel={t('drill.map')}
        overlays={overlays}
        selectedSquare={highlightedSquare}
        padding={padding}
        isInteractive={isRegionLevel}
        onPress={picker.choosePosition}
        onCameraIdle={idleCamera => {
          setCamera(idleCamera);
          mapSource.onCameraIdle(idleCamera);
        }}>
        {!isRegionLevel && (
          <TouchSurface
            onTouch={picker.trackTouch}
            onRelease={picker.choosePosition}
          />
        )}
        <FloatingHeader
          dismissKind="close"
          title={t('drill.title')}
          action={
            <IconButton
              icon={Move}
              variant={hasArrows ? 'primary' : 'floating'}
              className="h-12 w-12"
              label={t(hasArrows ? 'drill.arrows.hide' : 'drill.arrows.show')}
              onPress={() => setHasArrows(!hasArrows)}
            />
          }
        />
        {highlightedSquare && <AddressCallout square={highlightedSquare} />}
      </MapCanvas>
      <BottomPanel
        className="absolute inset-x-0 bottom-0 px-2 pt-2"
        onHeightChange={setPanelHeight}>
        {CELL_LEVELS.map((level, index) => {
          const chosenCell = state.chosenCells[index];
          return (
            <LevelRow
              key={level}
              level={level}
              isCurrent={level === cursor.level}
              onReopen={chosenCell && (() => picker.reopenLevel(chosenCell))}
            />
          );
        })}
        {hasArrows && (
          <CursorControls
            state={state}
            origin={mapCenter}
            onMove={picker.moveCursor}
            onChoose={picker.chooseCell}
          />
        )}
      </BottomPanel>
    </View>
  );
}
