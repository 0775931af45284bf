import type {NetworkStatus} from '@/types/services';

import {devSwitches} from './devSwitches';

const isOnline = () => navigator.onLine && !devSwitches.get().isOffline;

export const network: NetworkStatus = {
  isOnline,

  subscribe(listener) {
    let wasOnline = isOnline();
    const reportChange = () => {
      if (isOnline() !== wasOnline) {
        wasOnline = isOnline();
        listener(wasOnline);
      }
    };
    const unsubscribeFromSwitches = devSwitches.subscribe(reportChange);
    window.addEventListener('online', reportChange);
    window.addEventListener('offline', reportChange);
    return () => {
      unsubscribeFromSwitches();
      window.removeEventListener('online', reportChange);
      window.removeEventListener('offline', reportChange);
    };
  },
};
