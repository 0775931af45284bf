import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';

import {useIsUnsynced} from '@/hooks/useLocalStore';

import {Tag} from '../Tag';

/** Renders nothing once the map or place `id` has synced. */
export function UnsyncedTag({id}: {id: string}) {
  const {t} = useTranslation();
  const isUnsynced = useIsUnsynced(id);
  return isUnsynced && <Tag icon={CloudUpload} label={t('sync.notSynced')} />;
}
