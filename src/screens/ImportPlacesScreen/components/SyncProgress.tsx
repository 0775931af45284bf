import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Notice} from '@/components/Notice';
import {ProgressBar} from '@/components/ProgressBar';
import {Text} from '@/components/Text';
import {useSyncStatus} from '@/hooks/useSyncStatus';

interface Props {
  count: number;
  syncedCount: number;
}

export function SyncProgress({count, syncedCount}: Props) {
  const {t} = useTranslation();
  const status = useSyncStatus();

  if (syncedCount === count) {
    return (
      <Notice
        variant="success"
        icon={CloudCheck}
        message={t('files.result.synced')}
      />
    );
  }
  if (status === 'offline' || status === 'retrying') {
    return <Notice icon={CloudOff} message={t(`files.result.${status}`)} />;
  }
  return (
    <View className="gap-2 rounded-control bg-fill p-4">
      <Text variant="label">
        {t('files.result.syncing', {syncedCount, count})}
      </Text>
      <ProgressBar
        label={t('files.result.progress')}
        fraction={syncedCount / count}
      />
      <Text variant="detail" tone="muted">
        {t('files.result.canLeave')}
      </Text>
    </View>
  );
}
