import {useCallback, useRef} from 'react';

import {ApiError} from '@/api/ApiError';
import {showToast} from '@/components/showToast';
import {useErrorMessage} from '@/hooks/useErrorMessage';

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

/**
 * For the edit that closes a form. Once it has succeeded, later calls do
 * nothing, because a second tap can arrive before the form is gone.
 */
export function useRunEditOnce(): (edit: () => void) => void {
  const runEdit = useRunEdit();
  const hasSucceededRef = useRef(false);
  return edit => {
    if (!hasSucceededRef.current) {
      runEdit(() => {
        edit();
        hasSucceededRef.current = true;
      });
    }
  };
}
