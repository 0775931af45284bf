import type {IncomingLinks} from '@/types/services';

const LINK_EVENT = 'squarely:link';

declare global {
  interface WindowEventMap {
    [LINK_EVENT]: CustomEvent<string>;
  }
}

export function openLink(url: string): void {
  window.dispatchEvent(new CustomEvent(LINK_EVENT, {detail: url}));
}

// Read at load, before the navigator can rewrite the address bar.
const initialUrl = new URLSearchParams(window.location.search).get('link');

export const incomingLinks: IncomingLinks = {
  getInitialUrl: async () => initialUrl,

  subscribe(listener) {
    const handleEvent = (event: CustomEvent<string>) => listener(event.detail);
    window.addEventListener(LINK_EVENT, handleEvent);
    return () => window.removeEventListener(LINK_EVENT, handleEvent);
  },
};
