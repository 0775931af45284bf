import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/Text';

interface Props {
  title: string;
  message?: string;
  /** An IconTile, shown above the title. */
  tile?: ReactNode;
}

export function SheetHeading({title, message, tile}: Props) {
  return (
    <View className="gap-1.5 px-gutter pb-3 pt-1">
      {tile ? <View className="mb-2">{tile}</View> : null}
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {message !== undefined && <Text tone="muted">{message}</Text>}
    </View>
  );
}
