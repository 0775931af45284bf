import {View} from 'react-native';

import {FittedHeading} from './FittedHeading';
import {Text} from './Text';

interface Props {
  title: string;
  subtitle?: string;
}

/** The large title at the top of a screen's content. */
export function ScreenTitle({title, subtitle}: Props) {
  return (
    <View className="gap-1 px-gutter pb-3">
      <FittedHeading variant="title" text={title} />
      {subtitle !== undefined && <Text tone="muted">{subtitle}</Text>}
    </View>
  );
}
