import countBy from 'lodash/countBy';
import partition from 'lodash/partition';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';

import {MAX_MEMBER_COUNT} from '@/api/limits';
import type {Member, PlaceMap} from '@/api/types';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Notice} from '@/components/Notice';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScreenTitle} from '@/components/ScreenTitle';
import {SectionHeading} from '@/components/SectionHeading';
import {SkeletonRows} from '@/components/Skeleton';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useMap, useMembers, usePlaces} from '@/hooks/useLocalStore';
import {useCrewActions} from '@/modals/crew/useCrewActions';
import {MissingMapState} from '@/screens/shared/MissingMapState';
import type {ScreenProps} from '@/types/navigation';

import {MemberRow} from './components/MemberRow';

export function MembersScreen({route}: ScreenProps<'Members'>) {
  const {t} = useTranslation();
  const map = useMap(route.params.mapId);
  const isOnline = useIsOnline();

  if (!map) {
    return <MissingMapState />;
  }
  const occupancy = t('crew.occupancy', {
    count: map.memberCount,
    maxCount: MAX_MEMBER_COUNT,
  });
  return (
    <ScreenFrame footer={<InviteFooter map={map} />}>
      <ScreenTitle
        title={t('crew.members.title')}
        subtitle={`${map.title} · ${occupancy}`}
      />
      {!isOnline && (
        <Notice
          icon={CloudOff}
          message={t('crew.members.offline')}
          className="mx-gutter"
        />
      )}
      <MemberList map={map} />
    </ScreenFrame>
  );
}

function MemberList({map}: {map: PlaceMap}) {
  const {t} = useTranslation();
  const members = useMembers(map.id);
  const places = usePlaces(map.id);
  const [owners, others] = partition(members, ({role}) => role === 'owner');
  const sharedPlaceCounts = countBy(
    places.filter(place => place.visibility === 'crew'),
    place => place.ownerId,
  );

  function renderMember(member: Member) {
    return (
      <MemberRow
        key={member.userId}
        map={map}
        member={member}
        sharedPlaceCount={sharedPlaceCounts[member.userId] ?? 0}
      />
    );
  }

  if (members.length === 0) {
    return <SkeletonRows />;
  }
  return (
    <>
      <SectionHeading title={t('maps.role.owner')} />
      {owners.map(renderMember)}
      {others.length > 0 ? (
        <SectionHeading title={t('crew.members.others')} />
      ) : (
        <EmptyState
          icon={Users}
          title={t('crew.members.alone.title')}
          message={t('crew.members.alone.message')}
        />
      )}
      {others.map(renderMember)}
    </>
  );
}

function InviteFooter({map}: {map: PlaceMap}) {
  const {t} = useTranslation();
  const {invite} = useCrewActions();

  if (map.role !== 'owner') {
    return <Notice message={t('crew.members.ownerInvites')} />;
  }
  if (map.memberCount >= MAX_MEMBER_COUNT) {
    return <Notice variant="warning" message={t('crew.members.full')} />;
  }
  return (
    <Button
      icon={UserPlus}
      label={t('crew.invite.title')}
      onPress={() => invite(map)}
    />
  );
}
