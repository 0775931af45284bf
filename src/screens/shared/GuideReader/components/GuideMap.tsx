import {useIsFocused} from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize';
import {type ReactNode, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {GuidePlace} from '@/api/types';
import {getSquareZoom} from '@/basemap';
import {BottomPanel} from '@/components/BottomPanel';
import {FloatingHeader} from '@/components/FloatingHeader';
import {IconButton} from '@/components/IconButton';
import {MapCanvas} from '@/components/map/MapCanvas';
import type {MapCanvasHandle} from '@/components/map/types';
import {usePanelPadding} from '@/components/map/usePanelPadding';
import {useBackButton} from '@/hooks/useBackButton';
import {getSquareAt} from '@/square';

import type {GuideContent} from '../types';
import {useGuideMap} from '../useGuideMap';
import {OverviewPanel} from './OverviewPanel';
import {PlacePanel} from './PlacePanel';

interface Props {
  guide: GuideContent;
  selectedPlace: GuidePlace | undefined;
  placeActions: ReactNode;
  onSelect: (placeId: string | undefined) => void;
  onClose: () => void;
}

export function GuideMap({
  guide,
  selectedPlace,
  placeActions,
  onSelect,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const {bbox, canvasProps} = useGuideMap(guide, selectedPlace?.id);
  const mapRef = useRef<MapCanvasHandle>(null);
  const {padding, setPanelHeight} = usePanelPadding();
  const selectedSquare = useMemo(
    () => selectedPlace && getSquareAt(selectedPlace),
    [selectedPlace],
  );
  useBackButton(onClose, useIsFocused());

  function selectPlace(place: GuidePlace | undefined) {
    if (place) {
      onSelect(place.id);
      mapRef.current?.showSquare(getSquareAt(place));
    }
  }

  function showAllPlaces() {
    onSelect(undefined);
    mapRef.current?.fitBounds(bbox);
  }

  return (
    <View className="flex-1">
      <MapCanvas
        ref={mapRef}
        {...canvasProps}
        initialView={
          selectedPlace
            ? {center: selectedPlace, zoom: getSquareZoom(selectedPlace.lat)}
            : {bbox}
        }
        selectedSquare={selectedSquare}
        padding={padding}
        onFeaturePress={({id}) =>
          selectPlace(guide.places.find(place => place.id === id))
        }
      />
      <FloatingHeader
        title={guide.title}
        onDismiss={onClose}
        action={
          <IconButton
            icon={Maximize}
            variant="floating"
            label={t('guides.reader.showAll')}
            onPress={showAllPlaces}
          />
        }
      />
      <BottomPanel
        className="absolute inset-x-0 bottom-0 max-h-[60%] gap-3"
        onHeightChange={setPanelHeight}>
        {selectedPlace ? (
          <PlacePanel
            guide={guide}
            place={selectedPlace}
            onSelect={selectPlace}
          />
        ) : (
          <OverviewPanel
            placeCount={guide.places.length}
            onShowList={onClose}
            onStart={() => selectPlace(guide.places[0])}
          />
        )}
        {placeActions}
      </BottomPanel>
    </View>
  );
}
