import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import type {CuratorEvent} from '@/api/curator';
import {IconButton} from '@/components/IconButton';
import {showToast} from '@/components/showToast';
import {SkeletonRows} from '@/components/Skeleton';
import {EventLoader} from '@/screens/shared/curator/components/EventLoader';
import {MapHeaderFrame} from '@/screens/shared/curator/components/MapHeaderFrame';
import {QueryNotice} from '@/screens/shared/curator/components/QueryStates';
import {
  useCuratorEvent,
  useFacilities,
  useFacilityWarnings,
  usePaths,
} from '@/screens/shared/curator/queries';
import type {ScreenProps} from '@/types/navigation';

import {CategoryCounts} from './components/CategoryCounts';
import {EventSummary} from './components/EventSummary';
import {MissingSection} from './components/MissingSection';
import {PublishFooter} from './components/PublishFooter';
import {WarningsSection} from './components/WarningsSection';
import {useEventMenu} from './useEventMenu';

export function CuratorEventScreen({route}: ScreenProps<'CuratorEvent'>) {
  return (
    <EventLoader eventId={route.params.eventId}>
      {event => <EventOverview event={event} />}
    </EventLoader>
  );
}

function useAnnounceNewVersion(version: number): void {
  const {t} = useTranslation();
  const announcedVersionRef = useRef(version);
  useEffect(() => {
    if (version > announcedVersionRef.current) {
      announcedVersionRef.current = version;
      showToast(t('curator.publish.succeeded', {version}));
    }
  }, [version, t]);
}

function EventOverview({event}: {event: CuratorEvent}) {
  const {t} = useTranslation();
  const eventQuery = useCuratorEvent(event.id);
  const facilitiesQuery = useFacilities(event.id);
  const pathsQuery = usePaths(event.id);
  const warningsQuery = useFacilityWarnings(event.id);
  const menu = useEventMenu(event);
  useAnnounceNewVersion(event.version);

  const facilities = facilitiesQuery.data;
  const warnings = warningsQuery.data ?? [];
  const queries = [eventQuery, facilitiesQuery, pathsQuery, warningsQuery];

  return (
    <MapHeaderFrame
      content={{event, facilities, paths: pathsQuery.data}}
      headerAction={
        <IconButton
          icon={Ellipsis}
          variant="floating"
          label={t('common.moreActions')}
          isLoading={menu.isPending}
          onPress={menu.openMenu}
        />
      }>
      <ScrollView contentContainerClassName="py-5">
        <EventSummary event={event} />
        <QueryNotice queries={queries} className="mx-gutter mt-3" />
        <WarningsSection eventId={event.id} warnings={warnings} />
        {facilitiesQuery.isPending && <SkeletonRows />}
        {facilities && (
          <>
            <MissingSection event={event} facilities={facilities} />
            <CategoryCounts facilities={facilities} />
          </>
        )}
      </ScrollView>
      <PublishFooter event={event} warningCount={warnings.length} />
    </MapHeaderFrame>
  );
}
