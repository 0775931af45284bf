import chunk from 'lodash/chunk';
import Check from 'lucide-react-native/icons/check';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {MapColour} from '@/api/types';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {MapDraft} from '@/sync';
import {mergeClassNames} from '@/theme/mergeClassNames';
import {MAP_COLORS, ON_MAP_COLOR} from '@/theme/tokens';

import {MAP_COLOR_NAMES} from './mapColors';

const COLOR_ROWS = chunk(MAP_COLOR_NAMES, 5);

export function ColorField({control}: {control: Control<MapDraft>}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'colour'});

  function renderSwatch(color: MapColour) {
    const isSelected = color === field.value;
    return (
      <Touchable
        key={color}
        role="radio"
        aria-label={t(`maps.colors.${color}`)}
        aria-checked={isSelected}
        onPress={() => field.onChange(color)}
        className={mergeClassNames(
          'h-14 flex-1 rounded-control border-2 p-0.5',
          isSelected ? 'border-text' : 'border-surface',
        )}>
        <View
          className="flex-1 items-center justify-center rounded-tile"
          style={{backgroundColor: MAP_COLORS[color]}}>
          {isSelected && <Icon icon={Check} color={ON_MAP_COLOR} size={22} />}
        </View>
      </Touchable>
    );
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label">{t('maps.form.color')}</Text>
        <Text variant="detail" tone="muted">
          {t(`maps.colors.${field.value}`)}
        </Text>
      </View>
      <View
        role="radiogroup"
        aria-label={t('maps.form.color')}
        className="-mx-1 gap-0.5">
        {COLOR_ROWS.map((colors, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-0.5">
            {colors.map(renderSwatch)}
          </View>
        ))}
      </View>
    </View>
  );
}
