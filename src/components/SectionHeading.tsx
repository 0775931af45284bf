import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from './Text';

interface Props {
  title: string;
  action?: ReactNode;
}

export function SectionHeading({title, action}: Props) {
  return (
    <View className="mt-2 min-h-9 flex-row items-center justify-between gap-3 px-gutter">
      <Text role="heading" variant="label" tone="muted" className="shrink">
        {title}
      </Text>
      {action}
    </View>
  );
}
