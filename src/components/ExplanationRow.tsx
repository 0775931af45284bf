import type {ComponentProps} from 'react';
import {View} from 'react-native';

import {IconTile} from './IconTile';
import {Text} from './Text';

interface Props extends Pick<ComponentProps<typeof IconTile>, 'icon' | 'tone'> {
  title: string;
  message: string;
}

/** A static row whose text is never truncated. */
export function ExplanationRow({icon, tone, title, message}: Props) {
  return (
    <View className="flex-row gap-3.5 px-gutter py-2.5">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" tone="muted">
          {message}
        </Text>
      </View>
    </View>
  );
}
