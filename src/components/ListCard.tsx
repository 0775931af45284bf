import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Touchable} from './Touchable';

const CARD_CLASSES =
  'mx-gutter mb-3 overflow-hidden rounded-card border border-border';

interface Props {
  children: ReactNode;
  accessibilityLabel?: string;
  onPress?: () => void;
}

/** One of a column of outlined cards. */
export function ListCard({children, accessibilityLabel, onPress}: Props) {
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={CARD_CLASSES}>
      {children}
    </Touchable>
  ) : (
    <View className={CARD_CLASSES}>{children}</View>
  );
}
