import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CuratorEvent} from '@/api/curator';
import {EventCover} from '@/components/event/EventCover';
import {Icon} from '@/components/Icon';
import {ListCard} from '@/components/ListCard';
import {Text} from '@/components/Text';
import {useFormatEventDates} from '@/hooks/useFormatEventDates';
import {
  EventStatusTag,
  getDisplayStatus,
} from '@/screens/shared/curator/components/EventStatusTag';

interface Props {
  event: CuratorEvent;
  onPress: () => void;
}

export function CuratorEventCard({event, onPress}: Props) {
  const {t} = useTranslation();
  const formatEventDates = useFormatEventDates();
  const details = [
    formatEventDates(event),
    t('curator.facilityCount', {count: event.facilityCount}),
  ];
  const status = t(`curator.status.${getDisplayStatus(event)}`);

  return (
    <ListCard
      accessibilityLabel={[event.title, status, ...details].join(', ')}
      onPress={onPress}>
      <EventCover event={event} />
      <View className="absolute left-3 top-3">
        <EventStatusTag event={event} />
      </View>
      <View className="flex-row items-center gap-3 px-4 py-3.5">
        <View className="flex-1 gap-0.5">
          <Text variant="headline" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="detail" tone="muted">
            {details.join(' · ')}
          </Text>
        </View>
        <Icon icon={ChevronRight} tone="muted" />
      </View>
    </ListCard>
  );
}
