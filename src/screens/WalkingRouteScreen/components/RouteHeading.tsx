import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {useAppNavigation} from '@/hooks/useAppNavigation';

interface Props {
  children: ReactNode;
  /** Makes the close button cancel a step instead of leaving the screen. */
  onCancel?: () => void;
}

export function RouteHeading({children, onCancel}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">{children}</View>
      <IconButton
        icon={X}
        variant="filled"
        label={t(onCancel ? 'common.cancel' : 'route.end')}
        onPress={onCancel ?? navigation.goBack}
      />
    </View>
  );
}
