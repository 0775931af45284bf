import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {useFormatSize} from '@/hooks/useFormatSize';
import {usePackInstaller} from '@/hooks/usePacks';
import {getStoredBytes, type OfflinePack} from '@/packs';

import {useConfirm} from './useConfirm';

/** Returns a function that removes a pack from the device, after a confirmation. */
export function useRemovePack(): (pack: OfflinePack) => Promise<void> {
  const {t} = useTranslation();
  const installer = usePackInstaller();
  const confirm = useConfirm();
  const formatSize = useFormatSize();

  return async pack => {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('events.remove.title', {title: pack.event.title}),
      message: t('events.remove.message', {
        size: formatSize(getStoredBytes(pack)),
      }),
      confirmLabel: t('events.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await installer.remove(pack.event.id);
    }
  };
}
