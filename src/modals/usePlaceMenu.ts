import ExternalLink from 'lucide-react-native/icons/external-link';
import Move from 'lucide-react-native/icons/move';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import type {Place} from '@/api/types';
import {useOpenInMaps} from '@/components/useOpenInMaps';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useAccount} from '@/hooks/useSession';

import {useDeletePlaces} from './useDeletePlaces';
import {useShowMenu} from './useShowMenu';

export function usePlaceMenu(): (place: Place, onDeleted: () => void) => void {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const openInMaps = useOpenInMaps();
  const account = useAccount();
  const showMenu = useShowMenu();
  const deletePlaces = useDeletePlaces();

  return ({id, name, lat, lon, squareCode, ownerId}, onDeleted) => {
    const isOwn = ownerId === account.id;
    showMenu(name, [
      {
        icon: ExternalLink,
        label: t('square.openInMaps'),
        onPress: () => openInMaps({lat, lon}, name),
      },
      isOwn && {
        icon: Move,
        label: t('places.move.menuItem'),
        onPress: () =>
          navigation.navigate('MovePlace', {squareCode, placeId: id}),
      },
      isOwn && {
        icon: Trash,
        label: t('places.delete'),
        isDestructive: true,
        onPress: () => {
          deletePlaces([id]);
          onDeleted();
        },
      },
    ]);
  };
}
