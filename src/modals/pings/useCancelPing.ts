import {useTranslation} from 'react-i18next';

import {showToast} from '@/components/showToast';
import {useSession} from '@/hooks/useSession';

/** Returns a function that withdraws one of the user's pings, and says so. */
export function useCancelPing(): (pingId: string) => void {
  const {t} = useTranslation();
  const {pingOutbox} = useSession();
  return pingId => {
    pingOutbox.cancel(pingId);
    showToast(t('pings.cancelled'));
  };
}
