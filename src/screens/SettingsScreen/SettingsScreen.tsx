import Heart from 'lucide-react-native/icons/heart';
import Layers from 'lucide-react-native/icons/layers';
import LogOut from 'lucide-react-native/icons/log-out';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import {useTranslation} from 'react-i18next';

import {Avatar} from '@/components/Avatar';
import {Button} from '@/components/Button';
import {FittedHeading} from '@/components/FittedHeading';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {NavigationRow} from '@/components/NavigationRow';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScreenTitle} from '@/components/ScreenTitle';
import {SectionHeading} from '@/components/SectionHeading';
import {useAccount} from '@/hooks/useSession';
import {useExport} from '@/modals/export/useExport';
import type {ScreenProps} from '@/types/navigation';

import {NotificationsRow} from './components/NotificationsRow';
import {OfflineStorageSection} from './components/OfflineStorageSection';
import {useSignOut} from './useSignOut';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {t} = useTranslation();
  const {id, displayName, email, isCurator} = useAccount();
  const {exportAccountData} = useExport();
  const signOut = useSignOut();

  return (
    <ScreenFrame>
      <ScreenTitle title={t('settings.title')} />
      <ListRow
        leading={<Avatar userId={id} displayName={displayName} size={56} />}
        title={<FittedHeading variant="heading" text={displayName} />}
        subtitle={email}
        trailing={
          <Button
            variant="tinted"
            size="pill"
            label={t('common.edit')}
            accessibilityLabel={t('settings.editName')}
            onPress={() => navigation.navigate('DisplayName')}
          />
        }
      />

      <SectionHeading title={t('settings.yourData')} />
      <NavigationRow
        icon={Layers}
        title={t('settings.maps')}
        onPress={() => navigation.navigate('Maps')}
      />
      {isCurator && (
        <NavigationRow
          icon={PencilRuler}
          title={t('settings.curate')}
          onPress={() => navigation.navigate('CuratorEvents')}
        />
      )}
      <NavigationRow
        icon={Upload}
        title={t('settings.export')}
        onPress={exportAccountData}
      />

      <OfflineStorageSection />

      <SectionHeading title={t('settings.about')} />
      <NavigationRow
        icon={ShieldCheck}
        title={t('settings.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <NavigationRow
        icon={Heart}
        title={t('settings.credits')}
        onPress={() => navigation.navigate('Credits')}
      />

      <SectionHeading title={t('settings.account')} />
      <NotificationsRow />
      <ListRow
        leading={<IconTile icon={LogOut} />}
        title={t('settings.signOut.action')}
        subtitle={t('settings.signOut.scope')}
        onPress={signOut}
      />
      <ListRow
        leading={<IconTile icon={Trash} tone="danger" />}
        title={t('settings.deleteAccount')}
        titleTone="danger"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ScreenFrame>
  );
}
