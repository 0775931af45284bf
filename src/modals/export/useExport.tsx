import CloudOff from 'lucide-react-native/icons/cloud-off';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import {useTranslation} from 'react-i18next';

import type {PlaceMap} from '@/api/types';
import {showToast} from '@/components/showToast';
import {useServices} from '@/hooks/useServices';
import {useAccount, useSession} from '@/hooks/useSession';
import {
  exportAccountArchive,
  type ExportFormat,
  exportPlaces,
} from '@/placeFiles';
import type {SharedFile} from '@/types/services';

import {useConfirm} from '../useConfirm';
import {useShowSheet} from '../useShowSheet';
import {ExportFormatList} from './ExportFormatList';

/** Each function asks in a sheet, then hands a file to the system's share sheet. */
export function useExport() {
  const {t} = useTranslation();
  const {share} = useServices();
  const {store, engine} = useSession();
  const account = useAccount();
  const confirm = useConfirm();
  const showSheet = useShowSheet();

  async function shareFile(file: SharedFile) {
    try {
      await share.shareFile(file);
    } catch {
      showToast(t('files.export.failed'));
    }
  }

  async function exportMap(map: PlaceMap) {
    const places = store.getPlaces(map.id);
    if (places.length === 0) {
      showToast(t('files.export.empty'));
      return;
    }
    const format = await showSheet<ExportFormat>(
      t('maps.actions.export'),
      close => <ExportFormatList map={map} places={places} onSelect={close} />,
    );
    if (format) {
      await shareFile(exportPlaces(format, map.title, places));
    }
  }

  /** The archive is made from the local store, which is complete only after a sync. */
  async function syncOrConfirmStaleData(): Promise<boolean> {
    return (
      (await engine.syncNow()) ||
      confirm({
        icon: CloudOff,
        title: t('files.export.account.staleTitle'),
        message: t('files.export.account.staleMessage'),
        confirmLabel: t('files.export.account.staleConfirm'),
      })
    );
  }

  async function exportAccountData() {
    const isConfirmed = await confirm({
      icon: FolderArchive,
      title: t('files.export.account.title'),
      message: t('files.export.account.message'),
      confirmLabel: t('files.export.account.confirm'),
    });
    if (isConfirmed && (await syncOrConfirmStaleData())) {
      const data = {
        account,
        maps: store.getMaps(),
        places: store.getAllPlaces(),
        pings: store.getPings(),
      };
      await shareFile(exportAccountArchive(data, new Date()));
    }
  }

  return {exportMap, exportAccountData};
}
