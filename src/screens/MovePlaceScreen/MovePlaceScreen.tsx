import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getSquareZoom} from '@/basemap';
import {BottomPanel} from '@/components/BottomPanel';
import {Button} from '@/components/Button';
import {FloatingHeader} from '@/components/FloatingHeader';
import {MapCanvas} from '@/components/map/MapCanvas';
import type {MapCanvasHandle} from '@/components/map/types';
import {usePanelPadding} from '@/components/map/usePanelPadding';
import {NudgeArrows} from '@/components/place/NudgeArrows';
import {SquareSummary} from '@/components/place/SquareSummary';
import {useActiveMap} from '@/hooks/useActiveMap';
import {useMapSource} from '@/hooks/useMapSource';
import {usePlacesOverlay} from '@/hooks/usePlacesOverlay';
import {useSession} from '@/hooks/useSession';
import {useShowOnMap} from '@/hooks/useShowOnMap';
import {useSquareOfCode} from '@/hooks/useSquareOfCode';
import {useRunEdit} from '@/modals/useRunEdit';
import {
  encodeSquareCode,
  getSquareAt,
  getSquareCenter,
  isSameSquare,
} from '@/square';
import type {Square} from '@/types/geo';
import type {ScreenProps} from '@/types/navigation';

export function MovePlaceScreen({navigation, route}: ScreenProps<'MovePlace'>) {
  const {squareCode, placeId} = route.params;
  const {t} = useTranslation();
  const {places} = useSession();
  const runEdit = useRunEdit();
  const {showSquare} = useShowOnMap();
  const initialSquare = useSquareOfCode(squareCode);
  const center = getSquareCenter(initialSquare);
  const mapSource = useMapSource(center);
  const placesOverlay = usePlacesOverlay(useActiveMap(), placeId);
  const mapRef = useRef<MapCanvasHandle>(null);
  const [square, setSquare] = useState(initialSquare);
  const {padding, setPanelHeight} = usePanelPadding();

  function selectSquare(nextSquare: Square) {
    setSquare(nextSquare);
    mapRef.current?.showSquare(nextSquare);
  }

  function confirmSquare() {
    if (placeId) {
      places.update(placeId, {square});
      showSquare({square, placeId});
    } else {
      const params = {squareCode: encodeSquareCode(square)};
      navigation.popTo('PlaceForm', params, {merge: true});
    }
  }

  return (
    <View className="flex-1">
      <MapCanvas
        ref={mapRef}
        {...mapSource}
        initialView={{center, zoom: getSquareZoom(center.lat)}}
        accessibilityLabel={t('home.map')}
        overlays={[placesOverlay]}
        selectedSquare={square}
        padding={padding}
        onPress={position => selectSquare(getSquareAt(position))}
      />
      <FloatingHeader dismissKind="close" title={t('places.move.title')} />
      <BottomPanel
        className="absolute inset-x-0 bottom-0 gap-4 px-gutter"
        onHeightChange={setPanelHeight}>
        <SquareSummary square={square} />
        <NudgeArrows square={square} onChange={selectSquare} />
        <Button
          label={t('places.move.confirm')}
          isDisabled={isSameSquare(square, initialSquare)}
          onPress={() => runEdit(confirmSquare)}
        />
      </BottomPanel>
    </View>
  );
}
