import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AddressText} from '@/components/AddressText';
import {Avatar} from '@/components/Avatar';
import {Text} from '@/components/Text';
import {useActiveMap} from '@/hooks/useActiveMap';
import {useMap} from '@/hooks/useLocalStore';
import type {ActivePing} from '@/hooks/usePings';
import {useAccount} from '@/hooks/useSession';
import {getSquareAddress} from '@/square';

interface Props {
  ping: ActivePing;
  /** In the Square sheet, which has room for the whole message and shows the address. */
  isHeading?: boolean;
}

export function PingSummary({ping, isHeading = false}: Props) {
  const {t} = useTranslation();
  const isOwn = useAccount().id === ping.senderId;
  const map = useMap(ping.mapId);
  const isOnActiveMap = useActiveMap()?.id === ping.mapId;
  const name = isOwn ? t('pings.you') : ping.senderName;

  return (
    <View className="flex-row items-center gap-3">
      <Avatar userId={ping.senderId} displayName={ping.senderName} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={isHeading ? undefined : 1}>
          {ping.message || t('pings.defaultMessage')}
        </Text>
        {!isHeading && (
          <AddressText
            address={getSquareAddress(ping.square)}
            variant="label"
            numberOfLines={1}
          />
        )}
        <View className="flex-row gap-1">
          <Text
            variant="detail"
            tone="muted"
            numberOfLines={1}
            className="shrink">
            {map && !isOnActiveMap
              ? t('pings.senderInMap', {name, title: map.title})
              : name}
          </Text>
          <Text aria-hidden variant="detail" tone="muted">
            ·
          </Text>
          <Text variant="detail" tone="ping" className="shrink-0">
            {t('pings.minutesLeft', {minutes: ping.minutesLeft})}
          </Text>
        </View>
      </View>
    </View>
  );
}
