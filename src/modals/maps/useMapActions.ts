import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import LogOut from 'lucide-react-native/icons/log-out';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';

import type {PlaceMap} from '@/api/types';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useShowOnMap} from '@/hooks/useShowOnMap';

import type {MapActionName} from './getAllowedActions';
import {useDeleteMap} from './useDeleteMap';
import {useCrewActions} from '../crew/useCrewActions';
import {useExport} from '../export/useExport';
import {useGuideActions} from '../guides/useGuideActions';
import {useShare} from '../share/useShare';
import type {MenuItem} from '../useShowMenu';

const ACTION_ICONS = {
  showOnMap: MapIcon,
  edit: Pencil,
  invite: UserPlus,
  members: Users,
  publish: Globe,
  editGuide: BookOpen,
  shareLink: Link,
  resetLink: RefreshCw,
  unpublish: EyeOff,
  import: Download,
  export: Upload,
  leave: LogOut,
  delete: Trash,
};

/**
 * Returns a function that builds a map's action for a menu or a tile.
 * `onRemovalRequest` is called when the user chooses to leave or delete the map.
 */
export function useMapActions(
  onRemovalRequest?: () => void,
): (map: PlaceMap, name: MapActionName) => MenuItem {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {showMap} = useShowOnMap();
  const {shareMap} = useShare();
  const {exportMap} = useExport();
  const deleteMap = useDeleteMap();
  const {invite, leave, deleteSharedMap} = useCrewActions();
  const {resetLink, unpublish} = useGuideActions();

  const handlers: Record<MapActionName, (map: PlaceMap) => void> = {
    showOnMap: map => showMap(map.id),
    edit: map => navigate('MapForm', {mapId: map.id}),
    invite,
    members: map => navigate('Members', {mapId: map.id}),
    publish: map => navigate('PublishGuide', {mapId: map.id}),
    editGuide: map => navigate('PublishGuide', {mapId: map.id}),
    shareLink: shareMap,
    resetLink,
    unpublish,
    import: map => navigate('ImportPlaces', {mapId: map.id}),
    export: exportMap,
    leave,
    delete: map =>
      map.kind === 'shared' ? deleteSharedMap(map) : deleteMap(map),
  };

  return (map, name) => {
    const isRemoval = name === 'leave' || name === 'delete';
    return {
      icon: ACTION_ICONS[name],
      label: t(`maps.actions.${name}`),
      isDestructive: isRemoval,
      onPress: () => {
        if (isRemoval) {
          onRemovalRequest?.();
        }
        handlers[name](map);
      },
    };
  };
}
