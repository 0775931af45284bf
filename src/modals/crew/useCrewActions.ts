import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';

import {deleteMap, leaveMap} from '@/api/maps';
import type {PlaceMap} from '@/api/types';
import {showToast} from '@/components/showToast';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useSession} from '@/hooks/useSession';

import {useConfirm} from '../useConfirm';
import {useOnlineAction} from '../useOnlineAction';

interface MapExit {
  request: typeof leaveMap;
  mapId: string;
  successMessage: string;
}

/** The actions that start or end the sharing of a map, each with its confirmation. */
export function useCrewActions() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {accountId, store} = useSession();
  const confirm = useConfirm();
  const exitMap = useOnlineAction(
    (client, {request, mapId}: MapExit) => request(client, mapId),
    (_result, {successMessage}) => showToast(successMessage),
  );

  function countOwnPlaces(mapId: string): number {
    return store.getPlaces(mapId).filter(place => place.ownerId === accountId)
      .length;
  }

  async function invite({id, kind, title}: PlaceMap): Promise<void> {
    const isConfirmed =
      kind !== 'personal' ||
      (await confirm({
        icon: UserPlus,
        title: t('crew.makeShared.title', {title}),
        message: t('crew.makeShared.message', {count: countOwnPlaces(id)}),
        confirmLabel: t('crew.makeShared.confirm'),
      }));
    if (isConfirmed) {
      navigation.navigate('Invite', {mapId: id});
    }
  }

  async function leave({id, title}: PlaceMap): Promise<void> {
    const count = countOwnPlaces(id);
    const isConfirmed = await confirm({
      icon: LogOut,
      title: t('crew.leave.title', {title}),
      message: [t('crew.ownPlaces', {count}), t('crew.leave.consequence')].join(
        ' ',
      ),
      confirmLabel: t('crew.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      showToast(t('crew.leave.pending'));
      exitMap.mutate({
        request: leaveMap,
        mapId: id,
        successMessage: t('crew.leave.done', {count, title}),
      });
    }
  }

  async function deleteSharedMap(map: PlaceMap): Promise<void> {
    const {id, title, memberCount} = map;
    const count = countOwnPlaces(id);
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('crew.delete.title', {title}),
      message: [
        t('crew.ownPlaces', {count}),
        t('crew.delete.consequence', {count: memberCount - 1}),
      ].join(' '),
      confirmLabel: t('crew.delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      showToast(t('crew.delete.pending'));
      exitMap.mutate({
        request: deleteMap,
        mapId: id,
        successMessage: t('crew.delete.done', {count, title}),
      });
    }
  }

  return {invite, leave, deleteSharedMap};
}
