import {useEffect, useEffectEvent} from 'react';

import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useOfferNotifications} from '@/modals/useOfferNotifications';

/** Waits for the screen to close, because the sheet would cover the QR code. */
export function useOfferNotificationsOnClose(isEnabled: boolean): void {
  const navigation = useAppNavigation();
  const offerNotifications = useOfferNotifications();
  const handleClose = useEffectEvent(() => {
    if (isEnabled) {
      void offerNotifications();
    }
  });

  useEffect(
    () => navigation.addListener('beforeRemove', () => handleClose()),
    [navigation],
  );
}
