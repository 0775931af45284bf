import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';

import {ExplanationRow} from '@/components/ExplanationRow';
import {SectionHeading} from '@/components/SectionHeading';
import {useLocalStore} from '@/hooks/useLocalStore';
import {useAccount} from '@/hooks/useSession';

export function Consequences() {
  const {t} = useTranslation();
  const account = useAccount();
  const places = useLocalStore(store => store.getAllPlaces());
  const ownPlaces = places.filter(place => place.ownerId === account.id);
  return (
    <>
      <SectionHeading title={t('account.delete.consequences')} />
      <ExplanationRow
        icon={Trash}
        tone="danger"
        title={t('account.delete.ownData.title', {count: ownPlaces.length})}
        message={t('account.delete.ownData.message')}
      />
      <ExplanationRow
        icon={Users}
        tone="success"
        title={t('account.delete.others.title')}
        message={t('account.delete.others.message')}
      />
      <ExplanationRow
        icon={Smartphone}
        title={t('account.delete.devices.title')}
        message={t('account.delete.devices.message')}
      />
    </>
  );
}
