import notifee, {AndroidImportance} from '@notifee/react-native';
import {Platform} from 'react-native';
import {
  checkNotifications,
  openSettings,
  requestNotifications,
} from 'react-native-permissions';
import {v4 as createUuid} from 'uuid';

import {THEME_COLORS} from '@/theme/tokens';
import type {
  KeyValueStorage,
  PushMessage,
  PushService,
  Unsubscribe,
} from '@/types/services';

import {mergePermissionResults} from './mergePermissionResults';

const CHANNEL_ID = 'pings';
const TOKEN_KEY = 'push.deviceToken';

/** On Android, Notifee parses a notification's title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

async function checkPermission() {
  return mergePermissionResults([(await checkNotifications()).status]);
}

async function displayMessage(message: PushMessage): Promise<void> {
  const remainingMs = message.expiresAtMs - Date.now();
  if (remainingMs <= 0 || (await checkPermission()) !== 'granted') {
    return;
  }
  await notifee.displayNotification({
    id: message.id,
    title: escapeText(message.title),
    body: escapeText(message.body),
    data: {url: message.url},
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: THEME_COLORS.light.ping,
      pressAction: {id: 'default'},
      showTimestamp: true,
      timeoutAfter: remainingMs,
    },
    ios: {sound: 'default'},
  });
}

export function createPushService(storage: KeyValueStorage): PushService {
  const listeners = new Set<(message: PushMessage) => void>();
  let unsubscribe: Unsubscribe | undefined;

  function receiveMessage(message: PushMessage): void {
    listeners.forEach(listener => listener(message));
    displayMessage(message).catch(console.warn);
  }

  return {
    checkPermission,
    openSettings: () => openSettings('notifications'),

    async requestPermission() {
      const {status} = await requestNotifications(['alert', 'sound']);
      return mergePermissionResults([status]);
    },

    async register(registration) {
      unsubscribe?.();
      unsubscribe = registration.subscribe(receiveMessage);
      const token = storage.get(TOKEN_KEY) ?? createUuid();
      storage.set(TOKEN_KEY, token);
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: registration.channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      return {token, platform: Platform.OS === 'ios' ? 'ios' : 'android'};
    },

    async unregister() {
      unsubscribe?.();
      unsubscribe = undefined;
      storage.remove(TOKEN_KEY);
      await notifee.cancelDisplayedNotifications();
    },

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async retainNotifications(messageIds) {
      for (const {id} of await notifee.getDisplayedNotifications()) {
        if (id && !messageIds.includes(id)) {
          await notifee.cancelDisplayedNotification(id);
        }
      }
    },
  };
}
