import Pencil from 'lucide-react-native/icons/pencil';
import moment from 'moment-timezone';
import {useTranslation} from 'react-i18next';

import type {Member, PlaceMap} from '@/api/types';
import {Avatar} from '@/components/Avatar';
import {IconButton} from '@/components/IconButton';
import {ListRow} from '@/components/ListRow';
import {Tag} from '@/components/Tag';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useAccount} from '@/hooks/useSession';

import {RemoveMemberButton} from './RemoveMemberButton';

interface Props {
  map: PlaceMap;
  member: Member;
  sharedPlaceCount: number;
}

export function MemberRow({map, member, sharedPlaceCount}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {userId, displayName, joinedAt} = member;
  const isCurrentUser = useAccount().id === userId;

  function renderAction() {
    if (isCurrentUser) {
      return (
        <IconButton
          icon={Pencil}
          variant="muted"
          label={t('settings.editName')}
          onPress={() => navigation.navigate('DisplayName')}
        />
      );
    }
    return map.role === 'owner' ? (
      <RemoveMemberButton mapId={map.id} member={member} />
    ) : undefined;
  }

  return (
    <ListRow
      leading={<Avatar userId={userId} displayName={displayName} />}
      title={displayName}
      subtitle={t('crew.members.summary', {
        count: sharedPlaceCount,
        date: moment(joinedAt).format(t('crew.members.joinedFormat')),
      })}
      subtitleLineCount={3}
      trailing={
        isCurrentUser && <Tag variant="tinted" label={t('crew.members.you')} />
      }
      actions={renderAction()}
    />
  );
}
