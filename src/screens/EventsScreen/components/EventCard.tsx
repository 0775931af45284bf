import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {EventMap} from '@/api/events';
import {Button} from '@/components/Button';
import {EventCover} from '@/components/event/EventCover';
import {IconButton} from '@/components/IconButton';
import {ListCard} from '@/components/ListCard';
import {Tag} from '@/components/Tag';
import {Text} from '@/components/Text';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useFormatEventDates} from '@/hooks/useFormatEventDates';
import {useFormatSize} from '@/hooks/useFormatSize';
import {useRemovePack} from '@/modals/useRemovePack';
import type {OfflinePack} from '@/packs';

import {DownloadButton} from './DownloadButton';
import {DownloadFailure} from './DownloadFailure';
import {DownloadProgress} from './DownloadProgress';

// The button drops below the text on a narrow screen or with large type.
const ROW_CLASSES = 'flex-row flex-wrap items-center gap-3';
const TEXT_COLUMN_CLASSES = 'grow basis-[136px] gap-0.5';

interface Props {
  event: EventMap;
  pack: OfflinePack | undefined;
  /** The catalogue no longer has the event, so nothing can be downloaded. */
  isUnlisted: boolean;
}

export const EventCard = memo(({event, pack, isUnlisted}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const formatDates = useFormatEventDates();
  const formatSize = useFormatSize();
  const removePack = useRemovePack();
  const {id, title} = event;
  const isBusy = pack?.state === 'queued' || pack?.state === 'downloading';
  const hasUpdate =
    pack?.installed && pack.state !== 'ready' && (isBusy || !isUnlisted);

  return (
    <ListCard>
      <EventCover event={event} />
      <View className="gap-3 p-4">
        <View className={ROW_CLASSES}>
          <View className={TEXT_COLUMN_CLASSES}>
            <Text role="heading" variant="headline" numberOfLines={3}>
              {title}
            </Text>
            {pack && !pack.installed ? (
              <DownloadProgress pack={pack} />
            ) : (
              <Text variant="detail" tone="muted">
                {formatDates(event)} · {formatSize(event.packSizeBytes)}
              </Text>
            )}
          </View>
          {pack?.installed ? (
            <Button
              icon={Check}
              variant="tinted"
              size="pill"
              label={t('common.open')}
              accessibilityLabel={t('events.openLabel', {title})}
              onPress={() =>
                navigation.navigate('EventMap', {eventId: id}, {pop: true})
              }
            />
          ) : (
            <DownloadButton event={event} state={pack?.state} />
          )}
        </View>
        {hasUpdate && (
          <View className={`${ROW_CLASSES} border-t border-border pt-3`}>
            <View className={TEXT_COLUMN_CLASSES}>
              <Text variant="label">{t('events.updateAvailable')}</Text>
              {pack.state !== 'stale' && <DownloadProgress pack={pack} />}
            </View>
            <DownloadButton event={event} state={pack.state} />
          </View>
        )}
        {pack && <DownloadFailure pack={pack} />}
      </View>
      {isUnlisted && (
        <View className="absolute left-3 top-3">
          <Tag label={t('events.unlisted')} />
        </View>
      )}
      {pack && !isBusy && (
        <IconButton
          icon={Trash}
          label={t('events.removeLabel', {title})}
          onPress={() => removePack(pack)}
          className="absolute right-2 top-2 bg-surface"
        />
      )}
    </ListCard>
  );
});
