import Footprints from 'lucide-react-native/icons/footprints';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useOutgoingPings, type ActivePing} from '@/hooks/usePings';
import {useSession} from '@/hooks/useSession';
import {DeliveryTile, PingDelivery} from '@/modals/pings/PingDelivery';
import {useCancelPing} from '@/modals/pings/useCancelPing';
import {useShowSheet} from '@/modals/useShowSheet';
import type {OutgoingPing} from '@/sync';
import {FLOATING_STYLE} from '@/theme/styles';
import type {Square} from '@/types/geo';

import type {MapSceneState} from '../useMapScene';
import {PingList} from './PingList';
import {PingSummary} from './PingSummary';

interface Props {
  scene: MapSceneState;
  pings: ActivePing[];
}

/** The user's undelivered ping, the newest active one, and the way to the rest. */
export function PingCard({scene, pings}: Props) {
  const {t} = useTranslation();
  const {accountId} = useSession();
  const showSheet = useShowSheet();
  const undelivered = useOutgoingPings().find(ping => ping.status !== 'sent');
  const [newest, ...older] = pings;

  async function showAllPings() {
    const square = await showSheet<Square>(t('pings.title'), close => (
      <PingList onSelect={close} />
    ));
    if (square) {
      scene.selectSquare({square});
    }
  }

  if (!undelivered && !newest) {
    return null;
  }
  return (
    <View className="mx-4 rounded-card bg-surface" style={FLOATING_STYLE}>
      {undelivered && <UndeliveredRow ping={undelivered} />}
      {newest && (
        <CardRow
          onPress={() => scene.selectSquare({square: newest.square})}
          action={
            newest.senderId === accountId ? (
              <CancelButton pingId={newest.id} />
            ) : (
              <IconButton
                icon={Footprints}
                variant="primary"
                label={t('square.walkHere')}
                onPress={() =>
                  scene.walkTo({square: newest.square, name: newest.senderName})
                }
              />
            )
          }>
          <PingSummary ping={newest} />
        </CardRow>
      )}
      {older.length > 0 && (
        <Touchable
          onPress={showAllPings}
          className="min-h-11 items-center justify-center border-t border-border">
          <Text variant="label" tone="brand">
            {t('pings.moreCount', {count: older.length})}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

function UndeliveredRow({ping}: {ping: OutgoingPing}) {
  const {t} = useTranslation();
  const showSheet = useShowSheet();
  const title = t(`pings.delivery.${ping.status}.title`);

  function showDelivery() {
    void showSheet(title, close => (
      <PingDelivery mapId={ping.mapId} onClose={close} />
    ));
  }

  return (
    <CardRow action={<CancelButton pingId={ping.id} />} onPress={showDelivery}>
      <View className="flex-row items-center gap-3">
        <DeliveryTile status={ping.status} />
        <View className="flex-1">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail" tone="muted">
            {t('pings.delivery.tapForOptions')}
          </Text>
        </View>
      </View>
    </CardRow>
  );
}

function CancelButton({pingId}: {pingId: string}) {
  const {t} = useTranslation();
  const cancelPing = useCancelPing();
  return (
    <IconButton
      icon={X}
      variant="filled"
      label={t('pings.cancel')}
      onPress={() => cancelPing(pingId)}
    />
  );
}

interface CardRowProps {
  children: ReactNode;
  action: ReactNode;
  onPress: () => void;
}

function CardRow({children, action, onPress}: CardRowProps) {
  return (
    <View className="flex-row items-center pr-4">
      <Touchable className="flex-1 py-3 pl-4 pr-2" onPress={onPress}>
        {children}
      </Touchable>
      {action}
    </View>
  );
}
