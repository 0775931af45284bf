import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import {useTranslation} from 'react-i18next';

import {useSession, useSessionManager} from '@/hooks/useSession';
import {useConfirm} from '@/modals/useConfirm';

export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation();
  const manager = useSessionManager();
  const {store} = useSession();
  const confirm = useConfirm();

  return async () => {
    const count = store.getUnsentCount();
    const isConfirmed = await confirm(
      count > 0
        ? {
            icon: CloudUpload,
            title: t('settings.signOut.unsentTitle', {count}),
            message: t('settings.signOut.unsentMessage', {count}),
            confirmLabel: t('settings.signOut.unsentConfirm'),
            isDestructive: true,
          }
        : {
            icon: LogOut,
            title: t('settings.signOut.title'),
            message: t('settings.signOut.message'),
            confirmLabel: t('settings.signOut.action'),
          },
    );
    if (isConfirmed) {
      await manager.signOut();
    }
  };
}
