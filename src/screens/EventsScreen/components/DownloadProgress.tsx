import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ProgressBar} from '@/components/ProgressBar';
import {Text} from '@/components/Text';
import {formatMegabytes, useFormatSize} from '@/hooks/useFormatSize';
import {useIsOnline} from '@/hooks/useIsOnline';
import type {OfflinePack} from '@/packs';

// Unpacking fills the rest of the bar.
const DOWNLOAD_FRACTION = 0.85;

export function DownloadProgress({pack}: {pack: OfflinePack}) {
  const {t} = useTranslation();
  const formatSize = useFormatSize();
  const isOnline = useIsOnline();
  const {event, state, bytesDone, unpackedPercent} = pack;
  const fraction =
    DOWNLOAD_FRACTION * Math.min(bytesDone / event.packSizeBytes, 1) +
    (1 - DOWNLOAD_FRACTION) * ((unpackedPercent ?? 0) / 100);

  function getCaption(): string {
    if (state === 'queued') {
      return t(
        `events.progress.${isOnline ? 'queued' : 'waitingForConnection'}`,
      );
    }
    if (unpackedPercent !== null) {
      return t('events.progress.unpacking');
    }
    return t('events.progress.downloading', {
      done: formatMegabytes(bytesDone),
      total: formatSize(event.packSizeBytes),
    });
  }

  return (
    <View className="gap-1 pt-1">
      <ProgressBar
        label={t('events.progress.label', {title: event.title})}
        fraction={fraction}
      />
      <Text variant="detail" tone="muted">
        {getCaption()}
      </Text>
    </View>
  );
}
