import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from './IconButton';
import {Text} from './Text';

export type DismissKind = 'back' | 'close';

interface DismissButtonProps {
  kind?: DismissKind;
  isFloating?: boolean;
  /** Defaults to going back. */
  onPress?: () => void;
}

export function DismissButton({
  kind = 'back',
  isFloating = false,
  onPress,
}: DismissButtonProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={kind === 'back' ? ChevronLeft : X}
      label={t(`common.${kind}`)}
      variant={isFloating ? 'floating' : 'plain'}
      onPress={onPress ?? navigation.goBack}
    />
  );
}

export interface ScreenHeaderProps {
  title?: string;
  dismissKind?: DismissKind | 'none';
  onDismiss?: () => void;
  headerAction?: ReactNode;
}

export function ScreenHeader({
  title,
  dismissKind = 'back',
  onDismiss,
  headerAction,
}: ScreenHeaderProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-2.5">
      <View className="min-w-11 grow basis-0 items-start">
        {dismissKind !== 'none' && (
          <DismissButton kind={dismissKind} onPress={onDismiss} />
        )}
      </View>
      {title !== undefined && (
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          className="shrink">
          {title}
        </Text>
      )}
      <View className="min-w-11 grow basis-0 items-end">{headerAction}</View>
    </View>
  );
}
