import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {mergeClassNames} from '@/theme/mergeClassNames';
import {FLOATING_STYLE} from '@/theme/styles';
import {GUTTER} from '@/theme/tokens';

interface Props {
  children: ReactNode;
  /** Reports the height that the map must keep clear. */
  onHeightChange?: (height: number) => void;
  className?: string;
}

/** The surface of a sheet, or of a panel at the bottom of a live map. */
export function BottomPanel({children, onHeightChange, className}: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View
      onLayout={event => onHeightChange?.(event.nativeEvent.layout.height)}
      className={mergeClassNames(
        'shrink rounded-t-sheet bg-surface pt-5',
        className,
      )}
      style={[
        FLOATING_STYLE,
        {paddingBottom: Math.max(insets.bottom, GUTTER)},
      ]}>
      {children}
    </View>
  );
}
