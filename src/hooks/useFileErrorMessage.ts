import {useTranslation} from 'react-i18next';

import {PlaceFileError} from '@/placeFiles';

/** Returns a function that tells the user why picking or reading a place file failed. */
export function useFileErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();
  return error =>
    error instanceof PlaceFileError
      ? t(`files.errors.${error.code}`, {replace: error.details})
      : t('files.errors.unreadable');
}
