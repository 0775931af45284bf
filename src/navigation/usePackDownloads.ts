import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';

import {showToast} from '@/components/showToast';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {usePackInstaller} from '@/hooks/usePacks';
import type {OfflinePack} from '@/packs';

/** Runs downloads behind every screen, and reports those that end out of sight. */
export function usePackDownloads(): void {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const installer = usePackInstaller();

  const reportResult = useEffectEvent(({event, state}: OfflinePack) => {
    // Outside a screen, the state is undefined until the first navigation.
    if (navigation.getState()?.routes.at(-1)?.name === 'Events') {
      return;
    }
    const {title} = event;
    if (state === 'failed') {
      showToast(t('events.toast.failed', {title}), {
        label: t('events.toast.view'),
        onPress: () => navigation.navigate('Events', undefined, {pop: true}),
      });
    } else {
      showToast(t('events.toast.installed', {title}));
    }
  });

  useEffect(() => {
    const unsubscribe = installer.subscribeToResults(pack =>
      reportResult(pack),
    );
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        installer.resume();
      }
    });
    void installer.start();
    return () => {
      installer.stop();
      subscription.remove();
      unsubscribe();
    };
  }, [installer]);
}
