import {usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '@/hooks/useAppNavigation';

import {useConfirm} from './useConfirm';

/**
 * Asks before the screen closes with unsaved input. Call the returned function
 * after a successful save, to leave without the question.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({data}) => {
    const canLeave =
      isDisabledRef.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
}
