import {useTranslation} from 'react-i18next';

import {PlaceFileError} from '@/placeFiles';

/** With a computed key, t() requires the placeholders of every message that it could name. */
const EMPTY_DETAILS = {
  lineNumber: '',
  rowNumber: '',
  firstLine: '',
  firstColumn: '',
  secondColumn: '',
};

/** Returns a function that tells the user why picking or reading a place file failed. */
export function useFileErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();
  return error =>
    error instanceof PlaceFileError
      ? t(`files.errors.${error.code}`, {...EMPTY_DETAILS, ...error.details})
      : t('files.errors.unreadable');
}
