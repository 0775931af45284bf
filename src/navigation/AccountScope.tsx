import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createStore, Provider as AtomProvider} from 'jotai';
import {useEffect, useState, type ReactNode} from 'react';

import {packInstallerAtom, packStoreAtom} from '@/atoms/packs';
import {accountStorageAtom, deviceStorageAtom} from '@/atoms/storage';
import {hideToast} from '@/components/showToast';
import {useServices} from '@/hooks/useServices';
import {PackInstaller} from '@/packs';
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
  const {storage, network, fileSystem} = useServices();
  const [queryClient] = useState(createQueryClient);
  const [atomStore] = useState(() => {
    const store = createStore();
    store.set(deviceStorageAtom, storage);
    if (session) {
      store.set(accountStorageAtom, session.storage);
      store.set(
        packInstallerAtom,
        new PackInstaller({
          store: store.get(packStoreAtom),
          client: session.client,
          fileSystem,
          network,
        }),
      );
    }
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
