import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import FileDown from 'lucide-react-native/icons/file-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CuratorEvent} from '@/api/curator';
import {ActionTile} from '@/components/ActionTile';
import {FittedHeading} from '@/components/FittedHeading';
import {Text} from '@/components/Text';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useFormatEventDates} from '@/hooks/useFormatEventDates';
import {useFormatSize} from '@/hooks/useFormatSize';
import {
  EventStatusTag,
  getPublicationStatus,
} from '@/screens/shared/curator/components/EventStatusTag';

const ACTIONS = [
  {name: 'facilities', icon: MapPin, routeName: 'CuratorFacilities'},
  {name: 'paths', icon: Route, routeName: 'CuratorPaths'},
  {name: 'details', icon: CalendarCog, routeName: 'CuratorEventForm'},
  {name: 'import', icon: FileDown, routeName: 'CuratorImport'},
] as const;

export function EventSummary({event}: {event: CuratorEvent}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const formatEventDates = useFormatEventDates();
  const formatSize = useFormatSize();

  return (
    <View className="gap-2 px-gutter pb-1">
      <FittedHeading variant="title" text={event.title} />
      <View className="flex-row flex-wrap items-center gap-2">
        <EventStatusTag event={event} />
        <Text variant="label" className="shrink">
          {formatEventDates(event)}
        </Text>
      </View>
      <Text variant="detail" tone="muted">
        {t(`curator.overview.summary.${getPublicationStatus(event)}`, {
          version: event.version,
          size: formatSize(event.packSizeBytes ?? 0),
        })}
      </Text>
      <View className="flex-row gap-2 pt-2">
        {ACTIONS.map(({name, icon, routeName}) => (
          <ActionTile
            key={name}
            icon={icon}
            label={t(`curator.overview.${name}`)}
            onPress={() => navigation.navigate(routeName, {eventId: event.id})}
          />
        ))}
      </View>
    </View>
  );
}
