import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useTranslation} from 'react-i18next';

import {FloatingHeader} from '@/components/FloatingHeader';
import {IconButton} from '@/components/IconButton';
import {ScreenHeader} from '@/components/ScreenHeader';

import {TopBar} from './TopBar';

interface Props {
  title: string;
  /** True while the map preview is under the header. */
  isFloating: boolean;
  onMenuPress: () => void;
}

export function DetailHeader({title, isFloating, onMenuPress}: Props) {
  const {t} = useTranslation();
  const menuButton = (
    <IconButton
      icon={Ellipsis}
      variant={isFloating ? 'floating' : 'plain'}
      label={t('common.moreActions')}
      onPress={onMenuPress}
    />
  );
  return isFloating ? (
    <FloatingHeader action={menuButton} />
  ) : (
    <TopBar>
      <ScreenHeader title={title} headerAction={menuButton} />
    </TopBar>
  );
}
