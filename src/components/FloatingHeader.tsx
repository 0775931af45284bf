import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {FLOATING_STYLE} from '@/theme/styles';

import {DismissButton, type DismissKind} from './ScreenHeader';
import {Text} from './Text';

/** The height below the top inset that the map must keep clear. */
export const FLOATING_HEADER_HEIGHT = 64;

interface Props {
  title?: string;
  dismissKind?: DismissKind;
  onDismiss?: () => void;
  action?: ReactNode;
}

/** The header of a full-screen map. */
export function FloatingHeader({title, dismissKind, onDismiss, action}: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 flex-row items-center gap-3 px-4 py-2"
      style={{top: insets.top}}>
      <DismissButton isFloating kind={dismissKind} onPress={onDismiss} />
      <View pointerEvents="none" className="flex-1 items-start">
        {title !== undefined && (
          <View
            className="min-h-12 max-w-full justify-center rounded-full bg-surface px-5"
            style={FLOATING_STYLE}>
            <Text role="heading" variant="bodyStrong" numberOfLines={1}>
              {title}
            </Text>
          </View>
        )}
      </View>
      {action}
    </View>
  );
}
