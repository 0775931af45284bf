import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createStore, Provider as AtomProvider} from 'jotai';
import {useEffect, useState, type ReactNode} from 'react';

import {accountStorageAtom, deviceStorageAtom} from '@/atoms/storage';
import {hideToast} from '@/components/showToast';
import {useServices} from '@/hooks/useServices';
import type {Session} from '@/sync';

function createQueryClient(): QueryClient {
  // A failure is shown at once, with Retry, rather than paused or retried unseen.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

interface Props {
  session: Session | undefined;
  children: ReactNode;
}

/** Holds all in-memory state. It is keyed by account, so none carries over. */
export function AccountScope({session, children}: Props) {
  const {storage, network} = useServices();
  const [queryClient] = useState(createQueryClient);
  const [atomStore] = useState(() => {
    const store = createStore();
    store.set(deviceStorageAtom, storage);
    store.set(accountStorageAtom, session?.storage ?? null);
    return store;
  });

  useEffect(() => {
    const unsubscribe = network.subscribe(isOnline => {
      if (isOnline) {
        void queryClient.invalidateQueries();
      }
    });
    return () => {
      unsubscribe();
      queryClient.clear();
      hideToast();
    };
  }, [network, queryClient]);

  return (
    <AtomProvider store={atomStore}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AtomProvider>
  );
}
