import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import type {PlaceMap} from '@/api/types';
import {showToast} from '@/components/showToast';
import {useSession} from '@/hooks/useSession';

import {useConfirm} from '../useConfirm';
import {useRunEdit} from '../useRunEdit';

/** Returns a function that deletes a personal map or a guide, after a confirmation. */
export function useDeleteMap(): (map: PlaceMap) => Promise<void> {
  const {t} = useTranslation();
  const {maps, store} = useSession();
  const confirm = useConfirm();
  const runEdit = useRunEdit();

  return async function deleteMap({id, title, kind, placeCount}) {
    const placesMessage = t('maps.delete.message', {count: placeCount});
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('maps.delete.title', {title}),
      message:
        kind === 'publicGuide'
          ? `${t('maps.delete.guideMessage')} ${placesMessage}`
          : placesMessage,
      confirmLabel: t('maps.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // A pull can add places while the confirmation shows the older count.
    const currentMap = store.getMap(id);
    if (currentMap && currentMap.placeCount > placeCount) {
      return deleteMap(currentMap);
    }
    runEdit(() => {
      maps.delete(id);
      showToast(t('maps.delete.done', {title}));
    });
  };
}
