import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

/** Returns a function that formats meters as "8 m", "240 m", "1.6 km" or "25 km". */
export function useFormatDistance(): (distanceM: number) => string {
  const {t} = useTranslation();
  return useCallback(
    distanceM => {
      const meters =
        distanceM < 100
          ? Math.round(distanceM)
          : Math.round(distanceM / 10) * 10;
      if (meters < 1000) {
        return t('common.meters', {value: meters});
      }
      const kilometers =
        meters < 10_000
          ? Math.round(meters / 100) / 10
          : Math.round(meters / 1000);
      return t('common.kilometers', {value: kilometers});
    },
    [t],
  );
}
