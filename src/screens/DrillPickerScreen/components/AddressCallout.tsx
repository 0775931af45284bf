import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {clamp, useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AddressText} from '@/components/AddressText';
import {useMapCamera} from '@/components/map/useMapCamera';
import {projectToScreen} from '@/geo';
import {getSquareAddress, getSquareCenter} from '@/square';
import {FLOATING_STYLE} from '@/theme/styles';
import type {Square} from '@/types/geo';

const FINGER_CLEARANCE = 40;
const SCREEN_MARGIN = 8;

/** The address of `square`, far enough above it that a finger does not cover it. */
export function AddressCallout({square}: {square: Square}) {
  const {camera, size} = useMapCamera();
  const minTop = useSafeAreaInsets().top;
  const [{width, height}, setLayout] = useState({width: 0, height: 0});
  const center = getSquareCenter(square);
  const positionStyle = useAnimatedStyle(() => {
    const {x, y} = projectToScreen(center, {...camera.get(), ...size});
    const maxLeft = size.width - width - SCREEN_MARGIN;
    return {
      opacity: width > 0 ? 1 : 0,
      transform: [
        {translateX: clamp(x - width / 2, SCREEN_MARGIN, maxLeft)},
        {translateY: Math.max(y - height - FINGER_CLEARANCE, minTop)},
      ],
    };
  });

  return (
    <Animated.View pointerEvents="none" style={[styles.callout, positionStyle]}>
      <View
        onLayout={event => setLayout(event.nativeEvent.layout)}
        className="rounded-control bg-surface px-4 py-2.5"
        style={[FLOATING_STYLE, {maxWidth: size.width - 2 * SCREEN_MARGIN}]}>
        <AddressText variant="headline" address={getSquareAddress(square)} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  callout: {position: 'absolute', top: 0, left: 0},
});
