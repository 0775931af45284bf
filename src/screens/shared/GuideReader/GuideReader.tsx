import MapIcon from 'lucide-react-native/icons/map';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {GuidePlace} from '@/api/types';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {ScreenFrame} from '@/components/ScreenFrame';

import {GuideList} from './components/GuideList';
import {GuideMap} from './components/GuideMap';
import type {GuideContent} from './types';

interface Props {
  /** Must have at least one place. */
  guide: GuideContent;
  initialPlaceId?: string;
  headerTitle?: string;
  headerAction?: ReactNode;
  mainAction: {label: string; onPress: () => void};
  renderPlaceActions?: (place: GuidePlace) => ReactNode;
}

/** A guide as a numbered list or as a map. The two share one selected place. */
export function GuideReader({
  guide,
  initialPlaceId,
  headerTitle,
  headerAction,
  mainAction,
  renderPlaceActions,
}: Props) {
  const {t} = useTranslation();
  const [selectedId, setSelectedId] = useState(initialPlaceId);
  const [isMapOpen, setIsMapOpen] = useState(initialPlaceId !== undefined);
  const selectedPlace = guide.places.find(place => place.id === selectedId);
  const isPlaceMissing = selectedId !== undefined && !selectedPlace;

  function openMap(place?: GuidePlace) {
    setSelectedId(place?.id);
    setIsMapOpen(true);
  }

  if (isMapOpen && !isPlaceMissing) {
    return (
      <GuideMap
        guide={guide}
        selectedPlace={selectedPlace}
        placeActions={selectedPlace && renderPlaceActions?.(selectedPlace)}
        onSelect={setSelectedId}
        onClose={() => setIsMapOpen(false)}
      />
    );
  }
  return (
    <ScreenFrame
      isScrollable={false}
      title={headerTitle}
      headerAction={headerAction}
      footer={
        <View className="flex-row gap-2">
          <Button
            icon={MapIcon}
            variant="tinted"
            label={t('guides.reader.map')}
            onPress={openMap}
            className="grow px-4"
          />
          <Button {...mainAction} className="shrink grow px-4" />
        </View>
      }>
      {isPlaceMissing && (
        <Notice
          variant="warning"
          message={t('guides.reader.placeMissing')}
          className="mx-gutter mb-3"
        />
      )}
      <GuideList
        guide={guide}
        selectedPlace={selectedPlace}
        onOpenMap={openMap}
      />
    </ScreenFrame>
  );
}
