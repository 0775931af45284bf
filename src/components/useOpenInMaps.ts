import {useTranslation} from 'react-i18next';

import {useServices} from '@/hooks/useServices';
import type {LatLon} from '@/types/geo';

import {showToast} from './showToast';

/** Returns a function that opens the phone's maps app, or says that it has none. */
export function useOpenInMaps(): (position: LatLon, label: string) => void {
  const {t} = useTranslation();
  const {share} = useServices();
  return (position, label) => {
    share
      .openInMaps(position, label)
      .catch(() => showToast(t('square.noMapsApp')));
  };
}
