import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Place} from '@/api/types';
import {Button} from '@/components/Button';
import {DismissButton} from '@/components/ScreenHeader';
import {Text} from '@/components/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import {TopBar} from './TopBar';
import type {PlaceSelection} from '../usePlaceSelection';

interface Props {
  selection: PlaceSelection;
  listedPlaces: Place[];
}

export function SelectionHeader({selection, listedPlaces}: Props) {
  const {selectedPlaces, selectPlaces, endSelection} = selection;
  const {t} = useTranslation();
  const areAllSelected = selectedPlaces.length === listedPlaces.length;
  const title = t('maps.selection.count', {count: selectedPlaces.length});
  useAnnouncement(title);
  return (
    <TopBar>
      <View className="min-h-14 flex-row items-center gap-2 pl-2.5 pr-gutter">
        <DismissButton kind="close" onPress={endSelection} />
        <Text
          role="heading"

          variant="headline"
          numberOfLines={1}
          className="flex-1">
          {title}
        </Text>
        <Button
          variant="plain"
          size="inline"
          label={t(
            areAllSelected
              ? 'maps.selection.selectNone'
              : 'maps.selection.selectAll',
          )}
          onPress={() => selectPlaces(areAllSelected ? [] : listedPlaces)}
        />
      </View>
    </TopBar>
  );
}
