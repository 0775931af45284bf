import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {MapColour} from '@/api/types';
import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {getBboxOfPoints} from '@/geo';

import type {ImportPlan} from '../useImportPlan';
import {PreviewMap} from './PreviewMap';

interface Props {
  fileName: string;
  plan: ImportPlan;
  color: MapColour;
  onPickFile: () => void;
}

export function FileSummary({fileName, plan, color, onPickFile}: Props) {
  const {t} = useTranslation();
  // With nothing left to import, the map still shows what the file holds.
  const places = plan.places.length > 0 ? plan.places : plan.locatedPlaces;
  const bbox = useMemo(() => getBboxOfPoints(places), [places]);
  return (
    <>
      {bbox && <PreviewMap places={places} bbox={bbox} color={color} />}
      <View className="flex-row items-center gap-3 px-gutter">
        <View className="flex-1">
          <Text role="heading" variant="title">
            {t('files.preview.placeCount', {count: plan.locatedPlaces.length})}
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
