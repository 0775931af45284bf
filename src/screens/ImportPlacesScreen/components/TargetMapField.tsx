import sortBy from 'lodash/sortBy';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MAX_MAP_TITLE_LENGTH} from '@/api/limits';
import {Chip} from '@/components/Chip';
import {ChipRow} from '@/components/ChipRow';
import {FormTextField} from '@/components/FormTextField';
import {Text} from '@/components/Text';
import {useMaps} from '@/hooks/useLocalStore';
import type {MapDraft} from '@/sync';
import {MAP_COLORS} from '@/theme/tokens';

interface Props {
  /** Undefined selects a new map, whose title `control` holds. */
  mapId: string | undefined;
  control: Control<MapDraft>;
  onChange: (mapId: string | undefined) => void;
}

export function TargetMapField({mapId, control, onChange}: Props) {
  const {t} = useTranslation();
  const [initialMapId] = useState(mapId);
  const maps = sortBy(useMaps(), ({id}) => id !== initialMapId);
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('files.preview.destination')}
        className="gap-1.5">
        <Text variant="label" className="px-gutter">
          {t('files.preview.destination')}
        </Text>
        <ChipRow isInForm>
          <Chip
            role="radio"
            icon={Plus}
            label={t('maps.newMap')}
            isSelected={mapId === undefined}
            onPress={() => onChange(undefined)}
          />
          {maps.map(({id, title, colour}) => (
            <Chip
              key={id}
              role="radio"
              label={title}
              swatchColor={MAP_COLORS[colour]}
              isSelected={id === mapId}
              onPress={() => onChange(id)}
            />
          ))}
        </ChipRow>
      </View>
      {mapId === undefined && (
        <View className="px-gutter">
          <FormTextField
            control={control}
            name="title"
            label={t('maps.form.name')}
            characterLimit={MAX_MAP_TITLE_LENGTH}
            enterKeyHint="done"
          />
        </View>
      )}
    </>
  );
}
