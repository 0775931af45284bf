import sortBy from 'lodash/sortBy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceMap} from '@/api/types';
import {Chip} from '@/components/Chip';
import {ChipRow} from '@/components/ChipRow';
import {Text} from '@/components/Text';
import {useMaps} from '@/hooks/useLocalStore';
import {MAP_COLORS} from '@/theme/tokens';

interface Props {
  selectedMap: PlaceMap | undefined;
  onChange: (mapId: string) => void;
}

export function MapField({selectedMap, onChange}: Props) {
  const {t} = useTranslation();
  // The initial choice leads the row, so that it is never scrolled out of view.
  const [initialMapId] = useState(selectedMap?.id);
  const maps = sortBy(useMaps(), map => map.id !== initialMapId);

  if (maps.length === 0) {
    return null;
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('places.form.map')}
      className="gap-1.5 pb-5">
      <Text variant="label" className="px-gutter">
        {t('places.form.map')}
      </Text>
      <ChipRow isInForm>
        {maps.map(map => (
          <Chip
            key={map.id}
            role="radio"
            label={map.title}
            swatchColor={MAP_COLORS[map.colour]}
            isSelected={map.id === selectedMap?.id}
            onPress={() => map.id !== selectedMap?.id && onChange(map.id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
