import {network} from './network';

// A request for this URL ends in a network error without leaving the browser.
const UNREACHABLE_URL = 'about:invalid';

/** Makes fetch, XMLHttpRequest and WebSocket fail for `serverUrl` offline. */
export function blockServerWhileOffline(serverUrl: string): void {
  const serverHost = new URL(serverUrl).host;
  const isServerUrl = (url: string | URL) =>
    new URL(url, window.location.href).host === serverHost;
  const isBlocked = (url: string | URL) =>
    !network.isOnline() && isServerUrl(url);

  const browserFetch = window.fetch;
  window.fetch = (input, init) => {
    const url = input instanceof Request ? input.url : input;
    return browserFetch(isBlocked(url) ? UNREACHABLE_URL : input, init);
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method: string, url: string | URL) {
      super.open(method, isBlocked(url) ? UNREACHABLE_URL : url);
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (isBlocked(url)) {
        this.close();
      } else if (isServerUrl(url)) {
        const unsubscribe = network.subscribe(() => this.close());
        this.addEventListener('close', unsubscribe);
      }
    }
  };
}
