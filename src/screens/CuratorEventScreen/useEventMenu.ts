import {useQueryClient} from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {deleteEvent, withdrawEvent, type CuratorEvent} from '@/api/curator';
import {showToast} from '@/components/showToast';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useConfirm} from '@/modals/useConfirm';
import {useOnlineAction} from '@/modals/useOnlineAction';
import {useShowMenu} from '@/modals/useShowMenu';
import {QUERY_KEYS} from '@/screens/shared/curator/queries';
import {useEventAction} from '@/screens/shared/curator/useEventAction';

/** Offers Withdraw for a published event, and Delete for any other. */
export function useEventMenu({id, title, status}: CuratorEvent) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showMenu = useShowMenu();

  const withdrawal = useEventAction(
    ['summary'],
    client => withdrawEvent(client, id),
    () => showToast(t('curator.withdraw.done')),
  );
  const deletion = useOnlineAction(
    async client => {
      await deleteEvent(client, id);
      // Only the list: a refetch of the event would report it as missing.
      await queryClient.invalidateQueries({
        queryKey: [QUERY_KEYS.summary],
        exact: true,
      });
    },
    () => {
      navigation.popTo('CuratorEvents');
      showToast(t('curator.delete.done', {title}));
    },
  );
  const {name, icon, mutation} =
    status === 'published'
      ? {name: 'withdraw' as const, icon: EyeOff, mutation: withdrawal}
      : {name: 'delete' as const, icon: Trash, mutation: deletion};

  async function confirmAndRun() {
    const isConfirmed = await confirm({
      icon,
      title: t(`curator.${name}.title`, {title}),
      message: t(`curator.${name}.message`),
      confirmLabel: t(`curator.${name}.action`),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate();
    }
  }

  function openMenu() {
    showMenu(title, [
      {
        icon,
        label: t(`curator.${name}.action`),
        description: t(`curator.${name}.description`),
        isDestructive: true,
        onPress: confirmAndRun,
      },
    ]);
  }

  return {openMenu, isPending: mutation.isPending};
}
