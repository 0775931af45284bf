import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;
const TITLE_WIDTHS = ['58%', '40%', '68%', '48%'] as const;

/** Pulses its children, which are `bg-fill` shapes of the content to come. */
export function Skeleton({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Animated.View style={style}>{children}</Animated.View>
    </View>
  );
}

export function SkeletonRows({rowCount = 3}: {rowCount?: number}) {
  return (
    <Skeleton>
      {Array.from({length: rowCount}, (_, index) => (
        <View
          key={index}
          className="h-16 flex-row items-center gap-3.5 px-gutter">
          <View className="h-11 w-11 rounded-tile bg-fill" />
          <View className="flex-1 gap-2">
            <View
              className="h-3.5 rounded-full bg-fill"
              style={{width: TITLE_WIDTHS[index % TITLE_WIDTHS.length]}}
            />
            <View className="h-3 w-1/3 rounded-full bg-fill" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
