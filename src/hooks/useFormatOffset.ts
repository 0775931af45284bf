import {useTranslation} from 'react-i18next';

import {getCompassDirection, getDistanceM} from '@/geo';
import {CELL_SIZES_M} from '@/square';
import type {LatLon} from '@/types/geo';

import {useFormatDistance} from './useFormatDistance';

/** Returns a function that formats a straight line as "240 m north-east". */
export function useFormatOffset(): (from: LatLon, to: LatLon) => string {
  const {t} = useTranslation();
  const formatDistance = useFormatDistance();
  return (from, to) => {
    const distanceM = getDistanceM(from, to);
    if (distanceM < CELL_SIZES_M.spot / 2) {
      return t('route.noOffset');
    }
    return t('route.offset', {
      distance: formatDistance(distanceM),
      direction: t(`route.direction.${getCompassDirection(from, to)}`),
    });
  };
}
