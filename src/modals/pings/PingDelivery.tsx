import Check from 'lucide-react-native/icons/check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Radio from 'lucide-react-native/icons/radio';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {IconTile} from '@/components/IconTile';
import {Notice} from '@/components/Notice';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useMap} from '@/hooks/useLocalStore';
import {useOutgoingPings} from '@/hooks/usePings';
import {useServices} from '@/hooks/useServices';
import {useSession} from '@/hooks/useSession';
import {useSquareOfCode} from '@/hooks/useSquareOfCode';
import type {OutgoingPing} from '@/sync';

import {buildSquareText} from '../share/squareText';
import {SheetHeading} from '../SheetHeading';
import {useCancelPing} from './useCancelPing';

const STATUS_TILES = {
  sending: {icon: Radio, tone: 'ping'},
  sent: {icon: Check, tone: 'success'},
  notSent: {icon: TriangleAlert, tone: 'danger'},
} as const;

export function DeliveryTile({status}: Pick<OutgoingPing, 'status'>) {
  return <IconTile {...STATUS_TILES[status]} />;
}

interface Props {
  mapId: string;
  onClose: () => void;
}

/** The live state of the user's latest ping to `mapId`, and what they can do next. */
export function PingDelivery({mapId, onClose}: Props) {
  const {t} = useTranslation();
  const {pingOutbox} = useSession();
  const cancelPing = useCancelPing();
  const mapTitle = useMap(mapId)?.title ?? '';
  const ping = useOutgoingPings().find(outgoing => outgoing.mapId === mapId);
  useAnnouncement(ping && t(`pings.delivery.${ping.status}.title`));

  if (!ping) {
    return null;
  }
  const {status, errorCode} = ping;
  return (
    <View>
      <SheetHeading
        tile={<DeliveryTile status={status} />}
        title={t(`pings.delivery.${status}.title`)}
        message={t(`pings.delivery.${status}.message`, {
          title: mapTitle,
          minutes: ping.durationMinutes,
        })}
      />
      <View className="gap-2 px-gutter">
        {status === 'sent' && (
          <Notice className="mb-2" message={t('pings.delivery.reach')} />
        )}
        {status === 'notSent' && errorCode && errorCode !== 'no_connection' && (
          <Notice variant="danger" message={t(`errors.${errorCode}`)} />
        )}
        {(status === 'notSent' || errorCode) && (
          <ShareAsTextButton ping={ping} />
        )}
        {/* Not last, where a second tap on the composer's button would land. */}
        <Button
          variant="plain"
          size="pill"
          label={t('pings.cancel')}
          onPress={() => {
            cancelPing(ping.id);
            onClose();
          }}
        />
        <Button
          variant={status === 'sent' ? 'primary' : 'tinted'}
          label={t(status === 'notSent' ? 'common.retry' : 'common.done')}
          onPress={status === 'notSent' ? () => pingOutbox.send(ping) : onClose}
        />
      </View>
    </View>
  );
}

function ShareAsTextButton({ping}: {ping: OutgoingPing}) {
  const {t} = useTranslation();
  const {share, serverUrl} = useServices();
  const square = useSquareOfCode(ping.squareCode);
  const message = ping.message || t('pings.defaultMessage');
  return (
    <Button
      icon={MessageSquareText}
      label={t('pings.delivery.shareAsText')}
      onPress={() =>
        share.shareText(`${message}\n${buildSquareText(serverUrl, square)}`)
      }
    />
  );
}
