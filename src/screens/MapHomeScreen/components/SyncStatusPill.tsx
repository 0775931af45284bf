import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {useLocalStore} from '@/hooks/useLocalStore';
import {useSyncStatus} from '@/hooks/useSyncStatus';

/** Visible only while syncing is not possible. */
export function SyncStatusPill() {
  const {t} = useTranslation();
  const status = useSyncStatus();
  const count = useLocalStore(store => store.getUnsentCount());

  if (status !== 'offline' && status !== 'retrying') {
    return null;
  }
  const cause = t(
    status === 'offline' ? 'common.noConnection' : 'sync.retrying',
  );
  return (
    <View
      role="status"
      pointerEvents="none"
      className="mx-4 flex-row items-center gap-1.5 self-center rounded-full bg-text px-3 py-1.5">
      <Icon icon={CloudOff} tone="inverse" size={14} />
      <Text variant="captionStrong" tone="inverse" className="shrink">
        {count > 0 ? `${cause} · ${t('sync.unsentCount', {count})}` : cause}
      </Text>
    </View>
  );
}
