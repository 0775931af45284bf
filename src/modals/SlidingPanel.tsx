import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {BottomPanel} from '@/components/BottomPanel';
import {Touchable} from '@/components/Touchable';
import {MOTION_DURATION_MS} from '@/theme/tokens';

const DISMISS_DISTANCE = 64;
const DISMISS_VELOCITY = 800;
const DRAG_ACTIVATION_DISTANCE = 8;
const HANDLE_HIT_SLOP = {top: 10, bottom: 10};

const ENTERING = SlideInDown.duration(MOTION_DURATION_MS).easing(
  Easing.bezier(0.2, 0, 0, 1),
);
const EXITING = SlideOutDown.duration(MOTION_DURATION_MS);

interface Props {
  children: ReactNode;
  onDismiss: () => void;
  /** `onDismiss` may leave the panel open, so it slides back after a drag. */
  isDismissCancelable?: boolean;
  onHeightChange?: (height: number) => void;
}

/** A sheet's panel: it slides in, scrolls if too tall, and drags down to close. */
export function SlidingPanel({
  children,
  onDismiss,
  isDismissCancelable = false,
  onHeightChange,
}: Props) {
  const {t} = useTranslation();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateY: dragOffset.get()}],
  }));
  const drag = usePanGesture({
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(event.translationY, 0));
    },
    onDeactivate: event => {
      'worklet';
      const shouldDismiss =
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY;
      if (shouldDismiss) {
        scheduleOnRN(onDismiss);
      }
      if (!shouldDismiss || isDismissCancelable) {
        dragOffset.set(withTiming(0, {duration: MOTION_DURATION_MS}));
      }
    },
  });

  return (
    <Animated.View entering={ENTERING} exiting={EXITING} style={styles.panel}>
      <Animated.View style={[styles.panel, dragStyle]}>
        <BottomPanel className="pt-0" onHeightChange={onHeightChange}>
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <Touchable
                aria-label={t('common.close')}
                hitSlop={HANDLE_HIT_SLOP}
                onPress={onDismiss}
                className="h-6 items-center justify-center">
                <View className="h-1 w-9 rounded-full bg-border" />
              </Touchable>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            className="grow-0">
            {children}
          </ScrollView>
        </BottomPanel>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({panel: {flexShrink: 1}});
