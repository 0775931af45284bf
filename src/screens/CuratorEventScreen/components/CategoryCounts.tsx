import countBy from 'lodash/countBy';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Facility} from '@/api/events';
import {FacilityTile} from '@/components/event/FacilityTile';
import {SectionHeading} from '@/components/SectionHeading';
import {Text} from '@/components/Text';
import {FACILITY_CATEGORIES} from '@/packs';

export function CategoryCounts({facilities}: {facilities: Facility[]}) {
  const {t} = useTranslation();
  const counts = countBy(facilities, facility => facility.category);

  if (facilities.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('curator.overview.contents')} />
      <View className="flex-row flex-wrap gap-y-4 px-gutter pt-2">
        {FACILITY_CATEGORIES.map(category => (
          <View
            key={category}
            accessible
            className="w-1/2 flex-row items-center gap-3">
            <FacilityTile category={category} />
            <View className="flex-1">
              <Text variant="bodyStrong">{counts[category] ?? 0}</Text>
              <Text variant="detail" tone="muted">
                {t(`events.categoryPlural.${category}`)}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </>
  );
}
