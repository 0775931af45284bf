import {useAtom} from 'jotai';
import BellRing from 'lucide-react-native/icons/bell-ring';
import {useTranslation} from 'react-i18next';

import {hasOfferedNotificationsAtom} from '@/atoms/notifications';
import {useServices} from '@/hooks/useServices';

import {useConfirm} from './useConfirm';

/** Returns a function that explains and requests the permission, once a device. */
export function useOfferNotifications(): () => Promise<void> {
  const {t} = useTranslation();
  const {push} = useServices();
  const confirm = useConfirm();
  const [hasOffered, setHasOffered] = useAtom(hasOfferedNotificationsAtom);

  return async () => {
    if (hasOffered || (await push.checkPermission()) !== 'denied') {
      return;
    }
    setHasOffered(true);
    const isAccepted = await confirm({
      icon: BellRing,
      title: t('pings.notifications.offerTitle'),
      message: t('pings.notifications.offerMessage'),
      confirmLabel: t('pings.notifications.turnOn'),
      cancelLabel: t('common.notNow'),
    });
    if (isAccepted) {
      await push.requestPermission();
    }
  };
}
