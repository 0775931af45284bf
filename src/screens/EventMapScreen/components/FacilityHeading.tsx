import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Facility} from '@/api/events';
import {FacilityTile} from '@/components/event/FacilityTile';
import {FittedHeading} from '@/components/FittedHeading';
import {Text} from '@/components/Text';

export function FacilityHeading({facility}: {facility: Facility}) {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <FacilityTile category={facility.category} />
      <View className="flex-1">
        <FittedHeading variant="heading" text={facility.name} />
        <Text variant="detail" tone="muted">
          {t(`events.category.${facility.category}`)}
        </Text>
      </View>
    </View>
  );
}
