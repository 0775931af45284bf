import {View} from 'react-native';

import type {MapColour} from '@/api/types';
import {MAP_COLORS, ON_MAP_COLOR} from '@/theme/tokens';

import {Text} from '../Text';

interface Props {
  /** Counted from 1, as on the place's pin. */
  position: number;
  color: MapColour;
}

export function NumberTile({position, color}: Props) {
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-tile"
      style={{backgroundColor: MAP_COLORS[color]}}>
      <Text
        variant={position < 1000 ? 'headline' : 'label'}
        allowFontScaling={false}
        style={{color: ON_MAP_COLOR}}>
        {position}
      </Text>
    </View>
  );
}
