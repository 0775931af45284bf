import type {
  PushMessage,
  PushRegistration,
  PushService,
  Unsubscribe,
} from '@/types/services';

import {FakePermission} from './FakePermission';

/** Records calls and keeps in `notifications` what a phone would display. */
export class FakePush extends FakePermission implements PushService {
  readonly calls: ('register' | 'unregister')[] = [];
  notifications: PushMessage[] = [];
  private readonly listeners = new Set<(message: PushMessage) => void>();
  private unsubscribe?: Unsubscribe;

  constructor(
    private readonly token: string,
    private readonly openUrl: (url: string) => void,
  ) {
    super();
  }

  register = async (registration: PushRegistration) => {
    this.calls.push('register');
    this.unsubscribe?.();
    this.unsubscribe = registration.subscribe(this.receiveMessage);
    return {token: this.token, platform: 'android' as const};
  };

  unregister = async () => {
    this.calls.push('unregister');
    this.unsubscribe?.();
    this.notifications = [];
  };

  onMessage: PushService['onMessage'] = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  retainNotifications = async (messageIds: string[]) => {
    this.notifications = this.notifications.filter(({id}) =>
      messageIds.includes(id),
    );
  };

  tapNotification(messageId: string) {
    const message = this.notifications.find(({id}) => id === messageId);
    if (!message) {
      throw new Error(`No notification has messageId ${messageId}`);
    }
    this.removeNotification(messageId);
    this.openUrl(message.url);
  }

  private receiveMessage = (message: PushMessage) => {
    if (this.permission === 'granted') {
      this.removeNotification(message.id);
      this.notifications.push(message);
    }
    this.listeners.forEach(listener => listener(message));
  };

  private removeNotification(messageId: string) {
    this.notifications = this.notifications.filter(({id}) => id !== messageId);
  }
}
