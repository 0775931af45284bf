import {useTranslation} from 'react-i18next';

import type {EventContents} from './importPlan';

/** Returns a function that gives "3 facilities", "1 path" or both. */
export function useDescribeContents(): (contents: EventContents) => string {
  const {t} = useTranslation();
  return contents => {
    const facilities = t('curator.facilityCount', {
      count: contents.facilities.length,
    });
    const paths = t('curator.pathCount', {count: contents.paths.length});
    if (contents.paths.length === 0) {
      return facilities;
    }
    return contents.facilities.length === 0
      ? paths
      : t('curator.import.both', {facilities, paths});
  };
}
