import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceMap} from '@/api/types';
import {ListRow} from '@/components/ListRow';
import {UnsyncedTag} from '@/components/place/UnsyncedTag';
import {Tag} from '@/components/Tag';
import {Text} from '@/components/Text';
import {useFormatMapSummary} from '@/hooks/useFormatMapSummary';
import {mergeClassNames} from '@/theme/mergeClassNames';

import {MapTile} from './MapTile';

interface Props {
  map: PlaceMap;
  isActive: boolean;
  actions: ReactNode;
  onPress: () => void;
}

export function MapRow({map, isActive, ...rowProps}: Props) {
  const {t} = useTranslation();
  const formatSummary = useFormatMapSummary();
  return (
    <View className="py-0.5">
      <View
        className={mergeClassNames(
          'absolute inset-x-2 inset-y-0 rounded-control',
          isActive ? 'bg-brand-tint' : 'bg-surface',
        )}
      />
      <ListRow
        leading={<MapTile map={map} />}
        title={
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            <Text variant="bodyStrong" numberOfLines={2} className="shrink">
              {map.title}
            </Text>
            {isActive && <Tag variant="primary" label={t('maps.active')} />}
            <UnsyncedTag id={map.id} />
          </View>
        }
        subtitle={formatSummary(map)}
        subtitleLineCount={2}
        {...rowProps}
      />
    </View>
  );
}
