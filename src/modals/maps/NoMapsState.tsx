import CloudOff from 'lucide-react-native/icons/cloud-off';
import Layers from 'lucide-react-native/icons/layers';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {SkeletonRows} from '@/components/Skeleton';
import {useLocalStore} from '@/hooks/useLocalStore';
import {useSession} from '@/hooks/useSession';
import {useSyncStatus} from '@/hooks/useSyncStatus';

/** Before the first pull, an empty store does not mean that the account has no maps. */
export function NoMapsState() {
  const {t} = useTranslation();
  const {engine} = useSession();
  const hasPulled = useLocalStore(store => store.hasPulled());
  const status = useSyncStatus();

  if (hasPulled) {
    return (
      <EmptyState
        icon={Layers}
        title={t('maps.empty.title')}
        message={t('maps.empty.message')}
      />
    );
  }
  if (status === 'syncing') {
    return <SkeletonRows />;
  }
  return (
    <EmptyState
      icon={CloudOff}
      title={t('maps.notLoaded')}
      message={t('common.checkSignal')}
      action={{label: t('common.retry'), onPress: engine.syncNow}}
    />
  );
}
