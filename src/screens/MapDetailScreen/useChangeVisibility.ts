import {useTranslation} from 'react-i18next';

import type {Place, Visibility} from '@/api/types';
import {showToast} from '@/components/showToast';
import {useSession} from '@/hooks/useSession';
import {useRunEdit} from '@/modals/useRunEdit';

/** Returns a function that changes who sees the user's own places. Sharing offers Undo. */
export function useChangeVisibility(): (
  places: Place[],
  visibility: Visibility,
) => void {
  const {t} = useTranslation();
  const editor = useSession().places;
  const runEdit = useRunEdit();

  return (places, visibility) => {
    const changedIds = places
      .filter(place => place.visibility !== visibility)
      .map(place => place.id);
    const message = t(`maps.visibilityChanged.${visibility}`, {
      count: places.length,
      name: places[0]?.name ?? '',
    });
    const undoAction = {
      label: t('common.undo'),
      onPress: () => runEdit(() => editor.setVisibility(changedIds, 'private')),
    };
    runEdit(() => {
      editor.setVisibility(
        places.map(place => place.id),
        visibility,
      );
      showToast(message, visibility === 'private' ? undefined : undoAction);
    });
  };
}
