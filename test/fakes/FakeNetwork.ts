import type {NetworkStatus} from '@/types/services';

export class FakeNetwork implements NetworkStatus {
  private online = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  isOnline = () => this.online;

  subscribe: NetworkStatus['subscribe'] = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setOnline(isOnline: boolean) {
    this.online = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}
