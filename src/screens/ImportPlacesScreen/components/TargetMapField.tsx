import Plus from 'lucide-react-native/icons/plus';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MAX_MAP_TITLE_LENGTH} from '@/api/limits';
import {Chip} from '@/components/Chip';
import {FormTextField} from '@/components/FormTextField';
import {MapChipField} from '@/components/MapChipField';
import {useMaps} from '@/hooks/useLocalStore';
import type {MapDraft} from '@/sync';

interface Props {
  /** Undefined selects a new map, whose title `control` holds. */
  mapId: string | undefined;
  control: Control<MapDraft>;
  onChange: (mapId: string | undefined) => void;
}

export function TargetMapField({mapId, control, onChange}: Props) {
  const {t} = useTranslation();
  const maps = useMaps();
  return (
    <>
      <MapChipField
        label={t('files.preview.destination')}
        maps={maps}
        selectedId={mapId}
        onChange={onChange}
        leadingChip={
          <Chip
            role="radio"
            icon={Plus}
            label={t('maps.newMap')}
            isSelected={mapId === undefined}
            onPress={() => onChange(undefined)}
          />
        }
      />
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
