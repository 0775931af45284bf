import dayjs from 'dayjs';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {useTranslation} from 'react-i18next';

import {removeMember} from '@/api/maps';
import type {Member, PlaceMap} from '@/api/types';
import {Avatar} from '@/components/Avatar';
import {IconButton} from '@/components/IconButton';
import {ListRow} from '@/components/ListRow';
import {showToast} from '@/components/showToast';
import {Tag} from '@/components/Tag';
import {useOnlineAction} from '@/components/useOnlineAction';
import {useAccount} from '@/hooks/useSession';
import {useConfirm} from '@/modals/useConfirm';

interface Props {
  map: PlaceMap;
  member: Member;
  sharedPlaceCount: number;
}

export function MemberRow({map, member, sharedPlaceCount}: Props) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {userId, displayName: name, joinedAt} = member;
  const isCurrentUser = useAccount().id === userId;
  const canRemove = map.role === 'owner' && !isCurrentUser;
  const removal = useOnlineAction(
    client => removeMember(client, map.id, userId),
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
    <ListRow
      leading={<Avatar userId={userId} displayName={name} />}
      title={name}
      subtitle={t('crew.members.summary', {
        count: sharedPlaceCount,
        date: dayjs(joinedAt).format(t('crew.members.joinedFormat')),
      })}
      subtitleLineCount={3}
      trailing={
        isCurrentUser && <Tag variant="tinted" label={t('crew.members.you')} />
      }
      actions={
        canRemove ? (
          <IconButton
            icon={UserMinus}
            variant="muted"
            label={t('crew.members.remove.label', {name})}
            isLoading={removal.isPending}
            onPress={confirmRemoval}
          />
        ) : undefined
      }
    />
  );
}
