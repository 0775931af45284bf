import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {MapColour} from '@/api/types';
import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {getBboxOfPoints} from '@/geo';
import type {ImportedPlace} from '@/placeFiles';

import {PreviewMap} from './PreviewMap';

interface Props {
  fileName: string;
  places: ImportedPlace[];
  color: MapColour;
  onPickFile: () => void;
}

export function FileSummary({fileName, places, color, onPickFile}: Props) {
  const {t} = useTranslation();
  const bbox = useMemo(() => getBboxOfPoints(places), [places]);
  return (
    <>
      {bbox && <PreviewMap places={places} bbox={bbox} color={color} />}
      <View className="flex-row items-center gap-3 px-gutter">
        <View className="flex-1">
          <Text role="heading" variant="title">
            {t('files.preview.placeCount', {count: places.length})}
          </Text>
          <Text
            variant="detail"
            tone="muted"
            numberOfLines={1}
            ellipsizeMode="middle">
            {fileName}
          </Text>
        </View>
        <Button
          variant="plain"
          size="inline"
          label={t('files.preview.changeFile')}
          onPress={onPickFile}
        />
      </View>
    </>
  );
}
