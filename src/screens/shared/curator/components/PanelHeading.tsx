import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/Text';

interface Props {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export function PanelHeading({title, subtitle, leading, children}: Props) {
  return (
    <View className="flex-row items-center gap-3 pt-1">
      {leading}
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="headline" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" tone="muted">
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}
