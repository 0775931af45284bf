import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useTheme} from '@/hooks/useTheme';

/** Fades the bottom edge of its parent into the surface color. */
export function SurfaceFade({height}: {height: number}) {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-x-0 -bottom-px">
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.surface} stopOpacity={0} />
            <Stop offset="0.95" stopColor={colors.surface} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
