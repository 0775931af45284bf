import BookOpen from 'lucide-react-native/icons/book-open';
import Search from 'lucide-react-native/icons/search';
import Ticket from 'lucide-react-native/icons/ticket';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Avatar} from '@/components/Avatar';
import {Chip} from '@/components/Chip';
import {ChipRow} from '@/components/ChipRow';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useAccount} from '@/hooks/useSession';
import {MapSwitcherChip} from '@/modals/maps/MapSwitcherChip';
import {FLOATING_STYLE} from '@/theme/styles';
import type {LatLon} from '@/types/geo';

import {SyncStatusPill} from './SyncStatusPill';

export function HomeHeader({getMapCenter}: {getMapCenter: () => LatLon}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();

  return (
    <View pointerEvents="box-none" className="gap-2 pt-2">
      <View
        className="mx-4 flex-row items-center rounded-full bg-surface pr-1"
        style={FLOATING_STYLE}>
        <Touchable
          aria-label={t('home.search')}
          onPress={() =>
            navigation.navigate('Search', {mapCenter: getMapCenter()})
          }
          className="min-h-[52px] flex-1 flex-row items-center gap-2.5 pl-4">
          <Icon icon={Search} size={22} />
          <Text tone="muted" numberOfLines={1} className="flex-1">
            {t('home.searchPlaceholder')}
          </Text>
        </Touchable>
        <Touchable
          aria-label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
          className="h-11 w-11 items-center justify-center">
          <Avatar
            userId={account.id}
            displayName={account.displayName}
            size={34}
          />
        </Touchable>
      </View>
      <ChipRow>
        <MapSwitcherChip />
        <Chip
          isFloating
          icon={BookOpen}
          label={t('home.guides')}
          onPress={() =>
            navigation.navigate('Guides', {mapCenter: getMapCenter()})
          }
        />
        <Chip
          isFloating
          icon={Ticket}
          label={t('home.events')}
          onPress={() => navigation.navigate('Events')}
        />
      </ChipRow>
      <SyncStatusPill />
    </View>
  );
}
