import {usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';

import {useAppNavigation} from '@/hooks/useAppNavigation';

import {useConfirmDiscard} from './useConfirmDiscard';

/**
 * Asks before the screen closes with unsaved input. Call the returned function
 * after a successful save, to leave without the question.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({data}) => {
    const canLeave = isDisabledRef.current || (await confirmDiscard());
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
}
