import NetInfo from '@react-native-community/netinfo';

import type {NetworkStatus} from '@/types/services';

export function createNetworkStatus(): NetworkStatus {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // By default NetInfo polls a Google host on iOS to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) => {
    const wasOnline = isOnline;
    // Null means unknown, in which case requests are worth attempting.
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      listeners.forEach(listener => listener(isOnline));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
