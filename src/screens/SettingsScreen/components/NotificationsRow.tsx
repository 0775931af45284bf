import Bell from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';

import {NavigationRow} from '@/components/NavigationRow';
import {showToast} from '@/components/showToast';
import {useServices} from '@/hooks/useServices';

/** Prompts for the permission while the system allows it, else opens its settings. */
export function NotificationsRow() {
  const {t} = useTranslation();
  const {push} = useServices();

  async function changePermission() {
    if ((await push.checkPermission()) !== 'denied') {
      await push.openSettings();
    } else if ((await push.requestPermission()) === 'granted') {
      showToast(t('pings.notifications.turnedOn'));
    }
  }

  return (
    <NavigationRow
      icon={Bell}
      title={t('pings.notifications.setting')}
      onPress={changePermission}
    />
  );
}
