import {useEffect, useMemo, useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/hooks/useServices';
import {SessionContext} from '@/hooks/useSession';
import {SessionManager, type SessionOptions} from '@/sync';

import {AccountScope} from './AccountScope';
import {LaunchView} from './LaunchView';
import {Navigator} from './Navigator';
import {usePendingLink} from './usePendingLink';

/** Replaces the platform's HTTP and WebSocket implementations. */
export type Transport = Pick<SessionOptions, 'adapter' | 'createSocket'>;

export function SessionRoot({transport}: {transport?: Transport}) {
  const {t} = useTranslation();
  const {serverUrl, storage, secureStorage, network} = useServices();
  const [manager] = useState(
    () =>
      new SessionManager({
        serverUrl,
        storage,
        secureStorage,
        network,
        defaultMapTitle: t('places.defaultMapTitle'),
        ...transport,
      }),
  );
  const state = useSyncExternalStore(manager.subscribe, manager.getState);
  const contextValue = useMemo(() => ({manager, state}), [manager, state]);
  const pendingLink = usePendingLink();

  useEffect(() => {
    void manager.start();
    return () => manager.stop();
  }, [manager]);

  if (state.status === 'restoring') {
    return <LaunchView />;
  }
  const session = state.status === 'signedIn' ? state.session : undefined;
  return (
    <SessionContext value={contextValue}>
      <AccountScope key={session?.accountId} session={session}>
        <Navigator pendingLink={pendingLink} />
      </AccountScope>
    </SessionContext>
  );
}
