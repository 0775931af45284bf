import {useTranslation} from 'react-i18next';

import {PlaceFileError} from '@/placeFiles';

/** Returns a function that tells the user why picking or reading a place file failed. */
export function useFileErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();
  return error => {
    if (!(error instanceof PlaceFileError)) {
      return t('files.errors.unreadable');
    }
    const {lineNumber, rowNumber, firstLine, firstColumn, secondColumn} =
      error.details;
    return t(`files.errors.${error.code}`, {
      lineNumber,
      rowNumber,
      firstLine,
      firstColumn,
      secondColumn,
    });
  };
}
