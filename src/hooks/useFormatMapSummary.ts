import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import type {PlaceMap} from '@/api/types';

/** Returns a function that formats a map as "9 places · Owner · 5 people". */
export function useFormatMapSummary(): (map: PlaceMap) => string {
  const {t} = useTranslation();
  return map => {
    const details = match(map.kind)
      .with('personal', () => [t('maps.private')])
      .with('shared', () => [
        t(`maps.role.${map.role}`),
        t('common.peopleCount', {count: map.memberCount}),
      ])
      .otherwise(kind => [t(`maps.kind.${kind}`)]);
    const placeCount = t('common.placeCount', {count: map.placeCount});
    return [placeCount, ...details].join(' · ');
  };
}
