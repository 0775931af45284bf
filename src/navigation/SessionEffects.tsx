import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';

import {showToast} from '@/components/showToast';
import {useSession, useSessionManager} from '@/hooks/useSession';

import {useOpenPendingLink} from './useOpenPendingLink';
import {usePackDownloads} from './usePackDownloads';
import type {PendingLink} from './usePendingLink';
import {usePingNotifications} from './usePingNotifications';

function useSyncOnForeground(): void {
  const manager = useSessionManager();
  const session = useSession();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        session.reconnect();
        void manager.refreshAccount();
      }
    });
    return () => subscription.remove();
  }, [manager, session]);
}

function useSyncNotices(): void {
  const {t} = useTranslation();
  const {engine} = useSession();
  useEffect(
    () =>
      engine.subscribeToNotices(notice => {
        const {count, name} = notice;
        const reason = t(`errors.${notice.code}`);
        showToast(
          notice.type === 'placesRescued'
            ? t('sync.placesRescued', {
                count,
                name,
                reason,
                mapTitle: notice.mapTitle,
              })
            : t('sync.editsDropped', {count, name, reason}),
        );
      }),
    [engine, t],
  );
}

/** The work that goes on behind every signed-in screen. */
export function SessionEffects({pendingLink}: {pendingLink: PendingLink}) {
  useSyncOnForeground();
  useSyncNotices();
  usePingNotifications();
  usePackDownloads();
  useOpenPendingLink(pendingLink);
  return null;
}
