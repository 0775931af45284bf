import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {THEME_COLORS} from '@/theme/tokens';

const {brand, onBrand, selection} = THEME_COLORS.light;
const CELL_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8];
const SELECTED_CELL_INDEX = 5;

export function AppLogo({size = 40}: {size?: number}) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Rect width={40} height={40} rx={11} fill={brand} />
        {CELL_INDEXES.map(index => (
          <Rect
            key={index}
            x={8 + (index % 3) * 8.5}
            y={8 + Math.floor(index / 3) * 8.5}
            width={7}
            height={7}
            rx={2}
            fill={index === SELECTED_CELL_INDEX ? selection : onBrand}
            opacity={index === SELECTED_CELL_INDEX ? 1 : 0.32}
          />
        ))}
      </Svg>
    </View>
  );
}
