import {useMutation} from '@tanstack/react-query';
import compact from 'lodash/compact';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import type {MapTransfer} from '@/api/accounts';
import {getErrorCode} from '@/api/ApiError';
import {showToast} from '@/components/showToast';
import {useErrorMessage} from '@/hooks/useErrorMessage';
import {useAccount, useSession, useSessionManager} from '@/hooks/useSession';
import {useConfirm} from '@/modals/useConfirm';

import type {OwnedSharedMap} from './useMapOutcomes';

function getTransfers(ownedMaps: OwnedSharedMap[]): MapTransfer[] {
  return ownedMaps.flatMap(({map, outcome}) =>
    outcome?.type === 'transfer'
      ? [{mapId: map.id, newOwnerId: outcome.newOwner.userId}]
      : [],
  );
}

export function useDeleteAccount() {
  const {t} = useTranslation();
  const manager = useSessionManager();
  const {engine} = useSession();
  const {email} = useAccount();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const {mutate, isPending} = useMutation({
    mutationFn: (transfers: MapTransfer[]) => manager.deleteAccount(transfers),
    // Deferred until the signed-in screens have unmounted, which hides any toast.
    onSuccess: () =>
      requestAnimationFrame(() => showToast(t('account.delete.done'))),
    onError: error => {
      if (getErrorCode(error) === 'invalid_request') {
        showToast(t('account.delete.staleTransfer'));
        void engine.syncNow();
      } else {
        showToast(getErrorMessage(error));
      }
    },
  });

  async function confirmDeletion(ownedMaps: OwnedSharedMap[]): Promise<void> {
    const transfers = getTransfers(ownedMaps);
    const deletedMapCount = ownedMaps.length - transfers.length;
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('account.delete.final.title'),
      message: compact([
        t('account.delete.final.message', {email}),
        transfers.length > 0 &&
          t('account.delete.final.transferred', {count: transfers.length}),
        deletedMapCount > 0 &&
          t('account.delete.final.deleted', {count: deletedMapCount}),
      ]).join(' '),
      confirmLabel: t('account.delete.final.confirm'),
      cancelLabel: t('account.delete.final.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(transfers);
    }
  }

  return {confirmDeletion, isDeleting: isPending};
}
