import type {IncomingLinks} from '@/types/services';

export class FakeIncomingLinks implements IncomingLinks {
  initialUrl: string | null = null;
  private readonly listeners = new Set<(url: string) => void>();

  getInitialUrl = async () => this.initialUrl;

  subscribe: IncomingLinks['subscribe'] = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  openUrl = (url: string) => {
    this.listeners.forEach(listener => listener(url));
  };
}
