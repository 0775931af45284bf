import CalendarX from 'lucide-react-native/icons/calendar-x';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import {useTranslation} from 'react-i18next';

import type {CuratorEvent} from '@/api/curator';
import type {Facility, FacilityCategory} from '@/api/events';
import {NavigationRow} from '@/components/NavigationRow';
import {SectionHeading} from '@/components/SectionHeading';
import {useAppNavigation} from '@/hooks/useAppNavigation';

const ESSENTIAL_CATEGORIES: FacilityCategory[] = [
  'toilet',
  'firstAid',
  'water',
  'exit',
];

interface Props {
  event: CuratorEvent;
  facilities: Facility[];
}

/** Advice only: nothing listed here prevents publishing. */
export function MissingSection({event, facilities}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const params = {eventId: event.id};
  const hasEnded = Date.parse(event.endsAt) < Date.now();
  const missingCategories = ESSENTIAL_CATEGORIES.filter(
    category => !facilities.some(facility => facility.category === category),
  );

  if (missingCategories.length === 0 && !hasEnded && event.coverUrl) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('curator.missing.title')} />
      {missingCategories.length > 0 && (
        <NavigationRow
          icon={MapPinPlus}
          title={missingCategories
            .map(category => t(`events.categoryPlural.${category}`))
            .join(' · ')}
          subtitle={t('curator.missing.essentialsHint')}
          onPress={() => navigation.navigate('CuratorFacilities', params)}
        />
      )}
      {hasEnded && (
        <NavigationRow
          icon={CalendarX}
          title={t('curator.missing.dates')}
          subtitle={t('curator.missing.datesHint')}
          onPress={() => navigation.navigate('CuratorEventForm', params)}
        />
      )}
      {!event.coverUrl && (
        <NavigationRow
          icon={ImagePlus}
          title={t('curator.missing.cover')}
          subtitle={t('curator.missing.coverHint')}
          onPress={() => navigation.navigate('CuratorEventForm', params)}
        />
      )}
    </>
  );
}
