import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {FacilityCategory} from '@/api/events';
import {FACILITY_ICONS} from '@/components/event/facilityIcons';
import {FacilityTile} from '@/components/event/FacilityTile';
import {IconTile} from '@/components/IconTile';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {FACILITY_CATEGORIES} from '@/packs';

interface Props {
  value: FacilityCategory;
  onChange: (category: FacilityCategory) => void;
}

export function CategoryPicker({value, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('curator.facilities.category')}
      className="-mx-2 flex-row">
      {FACILITY_CATEGORIES.map(category => {
        const isSelected = category === value;
        return (
          <Touchable
            key={category}
            role="radio"
            aria-label={t(`events.category.${category}`)}
            aria-checked={isSelected}
            onPress={() => onChange(category)}
            className="flex-1 items-center gap-1">
            {isSelected ? (
              <FacilityTile category={category} />
            ) : (
              <IconTile icon={FACILITY_ICONS[category]} />
            )}
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              tone={isSelected ? 'default' : 'muted'}
              maxFontSizeMultiplier={1.3}
              className="text-center">
              {t(`curator.facilities.shortCategory.${category}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
