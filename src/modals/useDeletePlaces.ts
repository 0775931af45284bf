import {useTranslation} from 'react-i18next';

import {showToast} from '@/components/showToast';
import {useSession} from '@/hooks/useSession';

import {useRunEdit} from './useRunEdit';

/** Returns a function that deletes the user's own places and offers Undo. */
export function useDeletePlaces(): (placeIds: string[]) => void {
  const {t} = useTranslation();
  const {places} = useSession();
  const runEdit = useRunEdit();

  return placeIds =>
    runEdit(() => {
      const deleted = places.delete(placeIds);
      showToast(
        t('places.deleted', {
          count: deleted.length,
          name: deleted[0]?.name ?? '',
        }),
        {
          label: t('common.undo'),
          onPress: () => runEdit(() => places.restore(deleted)),
        },
      );
    });
}
