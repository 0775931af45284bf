import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';

import {MAX_MEMBER_COUNT} from '@/api/limits';
import {AvatarStack} from '@/components/AvatarStack';
import {EmptyState} from '@/components/EmptyState';
import {ListRow} from '@/components/ListRow';
import {ScreenFrame} from '@/components/ScreenFrame';
import {useMap, useMembers} from '@/hooks/useLocalStore';
import {MapTile} from '@/modals/maps/MapTile';
import {MissingMapState} from '@/screens/shared/MissingMapState';
import type {ScreenProps} from '@/types/navigation';

import {InviteLink} from './components/InviteLink';

export function InviteScreen({navigation, route}: ScreenProps<'Invite'>) {
  const {t} = useTranslation();
  const map = useMap(route.params.mapId);
  const members = useMembers(route.params.mapId);

  if (!map) {
    return <MissingMapState />;
  }
  return (
    <ScreenFrame title={t('crew.invite.title')}>
      <ListRow
        leading={<MapTile map={map} />}
        title={map.title}
        subtitle={t('crew.occupancy', {
          count: map.memberCount,
          maxCount: MAX_MEMBER_COUNT,
        })}
        subtitleLineCount={2}
        trailing={<AvatarStack members={members} />}
      />
      {map.memberCount < MAX_MEMBER_COUNT ? (
        <InviteLink map={map} />
      ) : (
        <EmptyState
          icon={Users}
          title={t('crew.invite.full.title')}
          message={t('crew.invite.full.message')}
          action={{
            label: t('crew.invite.full.action'),
            onPress: () => navigation.popTo('Members', {mapId: map.id}),
          }}
        />
      )}
    </ScreenFrame>
  );
}
