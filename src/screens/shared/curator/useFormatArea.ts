import ceil from 'lodash/ceil';
import {useTranslation} from 'react-i18next';

import {getBboxAreaKm2} from '@/geo';
import type {Bbox} from '@/types/geo';

/** Rounds up, so that an area over the limit never reads as equal to it. */
export function useFormatArea(): (bbox: Bbox) => string {
  const {t} = useTranslation();
  return bbox => {
    const areaKm2 = getBboxAreaKm2(bbox);
    return t('curator.areaKm2', {value: ceil(areaKm2, areaKm2 < 10 ? 2 : 1)});
  };
}
