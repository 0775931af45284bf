import UserMinus from 'lucide-react-native/icons/user-minus';
import {useTranslation} from 'react-i18next';

import {removeMember} from '@/api/maps';
import type {Member} from '@/api/types';
import {IconButton} from '@/components/IconButton';
import {showToast} from '@/components/showToast';
import {useConfirm} from '@/modals/useConfirm';
import {useOnlineAction} from '@/modals/useOnlineAction';

interface Props {
  mapId: string;
  member: Member;
}

export function RemoveMemberButton({mapId, member}: Props) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {userId, displayName: name} = member;
  const removal = useOnlineAction(
    client => removeMember(client, mapId, userId),
    () => showToast(t('crew.members.remove.done', {name})),
  );

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      icon: UserMinus,
      title: t('crew.members.remove.title', {name}),
      message: t('crew.members.remove.message'),
      confirmLabel: t('crew.members.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate();
    }
  }

  return (
    <IconButton
      icon={UserMinus}
      variant="muted"
      label={t('crew.members.remove.label', {name})}
      isLoading={removal.isPending}
      onPress={confirmRemoval}
    />
  );
}
