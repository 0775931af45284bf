import sortBy from 'lodash/sortBy';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {ScreenFrame} from '@/components/ScreenFrame';
import {FACILITY_CATEGORIES} from '@/packs';
import {FacilityRow} from '@/screens/shared/curator/components/FacilityRow';
import {QueryPlaceholder} from '@/screens/shared/curator/components/QueryStates';
import {SearchableList} from '@/screens/shared/curator/components/SearchableList';
import {
  useFacilities,
  useFacilityWarnings,
} from '@/screens/shared/curator/queries';
import type {ScreenProps} from '@/types/navigation';

export function CuratorFacilityListScreen({
  navigation,
  route,
}: ScreenProps<'CuratorFacilityList'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const query = useFacilities(eventId);
  const warnings = useFacilityWarnings(eventId).data;

  const rows = useMemo(() => {
    const reasons = new Map(
      warnings?.map(({facility, reason}) => [facility.id, reason]),
    );
    const facilities = sortBy(
      query.data,
      ({id}) => !reasons.has(id),
      ({category}) => FACILITY_CATEGORIES.indexOf(category),
      ({name}) => name.toLowerCase(),
    );
    return facilities.map(facility => ({
      id: facility.id,
      searchTexts: [
        facility.name,
        t(`events.category.${facility.category}`),
        t(`events.categoryPlural.${facility.category}`),
      ],
      facility,
      warningReason: reasons.get(facility.id),
    }));
  }, [query.data, warnings, t]);

  function showMap(facilityId?: string) {
    navigation.popTo('CuratorFacilities', {eventId, facilityId});
  }

  return (
    <ScreenFrame title={t('curator.facilities.title')} isScrollable={false}>
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon={MapPinPlus}
          title={t('curator.facilities.emptyTitle')}
          message={t('curator.facilities.emptyMessage')}
          action={{label: t('curator.backToMap'), onPress: showMap}}
        />
      )}
      {rows.length > 0 && (
        <SearchableList
          searchLabel={t('curator.facilities.search')}
          items={rows}
          renderItem={({facility, warningReason}) => (
            <FacilityRow
              facility={facility}
              warningReason={warningReason}
              onPress={() => showMap(facility.id)}
            />
          )}
        />
      )}
    </ScreenFrame>
  );
}
