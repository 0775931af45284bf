import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAppNavigation} from '@/hooks/useAppNavigation';
import type {PackEvent} from '@/packs';
import {FLOATING_STYLE} from '@/theme/styles';
import type {LatLon} from '@/types/geo';

import {IconButton} from '../IconButton';
import {DismissButton} from '../ScreenHeader';
import {Tag} from '../Tag';
import {Text} from '../Text';

interface Props {
  event: PackEvent;
  getMapCenter: () => LatLon;
}

/** The bar over a map that is drawn from a pack. */
export function EventHeader({event, getMapCenter}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View
      className="mx-4 mt-2 min-h-[52px] flex-row items-center rounded-full bg-surface px-1"
      style={FLOATING_STYLE}>
      <DismissButton />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 py-1">
        <Text
          role="heading"
          variant="bodyStrong"
          numberOfLines={1}
          className="shrink">
          {event.title}
        </Text>
        <Tag icon={CloudOff} label={t('events.worksOffline')} />
      </View>
      <IconButton
        icon={Search}
        label={t('events.map.search')}
        onPress={() =>
          navigation.navigate('Search', {
            mapCenter: getMapCenter(),
            eventId: event.id,
          })
        }
      />
    </View>
  );
}
