import {useCallback} from 'react';

import {ApiError} from '@/api/ApiError';
import {useErrorMessage} from '@/hooks/useErrorMessage';

import {showToast} from './showToast';

/** Returns a function that runs a local edit and shows a refusal as a toast. */
export function useRunEdit(): (edit: () => void) => void {
  const getErrorMessage = useErrorMessage();
  return useCallback(
    edit => {
      try {
        edit();
      } catch (error) {
        if (!(error instanceof ApiError)) {
          throw error;
        }
        showToast(getErrorMessage(error));
      }
    },
    [getErrorMessage],
  );
}
