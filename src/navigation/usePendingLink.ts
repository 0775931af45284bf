import {useCallback, useEffect, useState} from 'react';

import {useServices} from '@/hooks/useServices';
import {APP_LINK_PREFIX} from '@/links';

const STORAGE_KEY = 'pendingLink';

export interface PendingLink {
  url: string | undefined;
  clear: () => void;
}

/**
 * The incoming link that has not been opened yet. It is stored, because the
 * system can end the app while the user fetches a sign-in code.
 */
export function usePendingLink(): PendingLink {
  const {incomingLinks, serverUrl, storage} = useServices();
  const [url, setUrl] = useState(() => storage.get(STORAGE_KEY));

  useEffect(() => {
    function keepUrl(incomingUrl: string | null) {
      // Other URLs, such as a sign-in provider's redirect, are not ours to open.
      if (
        incomingUrl?.startsWith(APP_LINK_PREFIX) ||
        incomingUrl?.startsWith(serverUrl)
      ) {
        storage.set(STORAGE_KEY, incomingUrl);
        setUrl(incomingUrl);
      }
    }
    void incomingLinks.getInitialUrl().then(keepUrl);
    return incomingLinks.subscribe(keepUrl);
  }, [incomingLinks, serverUrl, storage]);

  const clear = useCallback(() => {
    storage.remove(STORAGE_KEY);
    setUrl(undefined);
  }, [storage]);

  return {url, clear};
}
