import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import {Linking} from 'react-native';

import type {IncomingLinks} from '@/types/services';

/** Call while the bundle loads: Notifee needs its background handler by then. */
export function createIncomingLinks(): IncomingLinks {
  const listeners = new Set<(url: string) => void>();
  // The tap that launches the app can arrive both as an event and as the
  // initial notification, in either order.
  const deliveredIds = new Set<Notification['id']>();
  let pendingNotification: Notification | undefined;

  function consumeUrl(notification: Notification | undefined): string | null {
    const url = notification?.data?.url;
    if (typeof url !== 'string' || deliveredIds.has(notification?.id)) {
      return null;
    }
    deliveredIds.add(notification?.id);
    return url;
  }

  function deliverPendingUrl(): void {
    const url = listeners.size > 0 ? consumeUrl(pendingNotification) : null;
    if (url) {
      listeners.forEach(listener => listener(url));
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      pendingNotification = detail.notification;
      deliverPendingUrl();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async getInitialUrl() {
      const initialTap = await notifee.getInitialNotification();
      return consumeUrl(initialTap?.notification) ?? Linking.getInitialURL();
    },

    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({url}) =>
        listener(url),
      );
      listeners.add(listener);
      deliverPendingUrl();
      return () => {
        subscription.remove();
        listeners.delete(listener);
      };
    },
  };
}
