import Bookmark from 'lucide-react-native/icons/bookmark';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {ScreenFrame} from '@/components/ScreenFrame';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useShowOnMap} from '@/hooks/useShowOnMap';

interface Props {
  cause: 'missing' | 'notOwner' | 'hasMembers' | 'noPlaces';
  mapId: string;
}

/** Explains why the map cannot be published, and what to do about it. */
export function BlockedState({cause, mapId}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {showMap} = useShowOnMap();
  const {icon, onPress} = {
    missing: {icon: MapIcon, onPress: navigation.goBack},
    notOwner: {icon: Lock, onPress: navigation.goBack},
    hasMembers: {
      icon: Users,
      onPress: () => navigation.navigate('Members', {mapId}),
    },
    noPlaces: {icon: Bookmark, onPress: () => showMap(mapId)},
  }[cause];

  return (
    <ScreenFrame dismissKind="close">
      <EmptyState
        icon={icon}
        title={t(`guides.publish.blocked.${cause}.title`)}
        message={t(`guides.publish.blocked.${cause}.message`)}
        action={{label: t(`guides.publish.blocked.${cause}.action`), onPress}}
      />
    </ScreenFrame>
  );
}
