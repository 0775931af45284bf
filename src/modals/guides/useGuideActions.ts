import EyeOff from 'lucide-react-native/icons/eye-off';
import Unlink from 'lucide-react-native/icons/unlink';
import {useTranslation} from 'react-i18next';

import {unpublishGuide} from '@/api/guides';
import {resetShareLink} from '@/api/maps';
import type {PlaceMap} from '@/api/types';
import {showToast} from '@/components/showToast';

import {useMapLink} from '../share/useMapLink';
import {useConfirm} from '../useConfirm';
import {useOnlineAction} from '../useOnlineAction';

/** The owner's actions that end a map's link. Each asks first. */
export function useGuideActions() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {showMapLink} = useMapLink();
  const unpublishAction = useOnlineAction(unpublishGuide, () =>
    showToast(t('guides.unpublish.done')),
  );
  const resetAction = useOnlineAction(resetShareLink, map => {
    showMapLink(map);
    showToast(t('guides.resetLink.done'));
  });

  async function unpublish({id, title}: PlaceMap): Promise<void> {
    const isConfirmed = await confirm({
      icon: EyeOff,
      title: t('guides.unpublish.title', {title}),
      message: t('guides.unpublish.message'),
      confirmLabel: t('guides.unpublish.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      showToast(t('guides.unpublish.pending'));
      unpublishAction.mutate(id);
    }
  }

  async function resetLink({id, title, listed}: PlaceMap): Promise<void> {
    const message = t('guides.resetLink.message', {title});
    const isConfirmed = await confirm({
      icon: Unlink,
      title: t('guides.resetLink.title'),
      message: listed
        ? `${message} ${t('guides.resetLink.stillListed')}`
        : message,
      confirmLabel: t('guides.resetLink.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      showToast(t('guides.resetLink.pending'));
      resetAction.mutate(id);
    }
  }

  return {unpublish, resetLink};
}
