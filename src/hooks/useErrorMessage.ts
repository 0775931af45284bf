import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '@/api/ApiError';

/** Returns a function that turns any thrown value into text for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();
  return useCallback(error => t(`errors.${getErrorCode(error)}`), [t]);
}
