import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {ScreenFrame} from '@/components/ScreenFrame';
import {useAppNavigation} from '@/hooks/useAppNavigation';

/** Replaces a screen whose map was deleted elsewhere, or that the user was removed from. */
export function MissingMapState() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenFrame>
      <EmptyState
        icon={MapIcon}
        title={t('maps.missing.title')}
        message={t('maps.missing.message')}
        action={{label: t('maps.missing.action'), onPress: navigation.goBack}}
      />
    </ScreenFrame>
  );
}
