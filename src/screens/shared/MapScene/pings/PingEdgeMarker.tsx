import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {Icon} from '@/components/Icon';
import {useMapCamera} from '@/components/map/useMapCamera';
import {projectToScreen} from '@/geo';
import {getSquareCenter} from '@/square';
import type {Square} from '@/types/geo';

const MARKER_SIZE = 36;
const EDGE_MARGIN_X = 24;
// Keeps the marker above the attribution.
const EDGE_MARGIN_Y = 48;
/** The bottom right corner that MapControls covers, plus half a marker. */
const CONTROLS_SIZE = {width: 132, height: 218};

interface Props {
  square: Square;
  onPress: () => void;
}

/** An arrow at the map's edge while `square` is out of view. The card has its text. */
export function PingEdgeMarker({square, onPress}: Props) {
  const {camera, size, padding} = useMapCamera();
  const position = getSquareCenter(square);

  const style = useAnimatedStyle(() => {
    const point = projectToScreen(position, {...camera.get(), ...size});
    const halfHeight = (size.height - padding.top - padding.bottom) / 2;
    const center = {x: size.width / 2, y: padding.top + halfHeight};
    const offsetX = point.x - center.x;
    const offsetY = point.y - center.y;
    const edgeFraction = Math.min(
      (center.x - EDGE_MARGIN_X) / Math.abs(offsetX),
      (halfHeight - EDGE_MARGIN_Y) / Math.abs(offsetY),
      1,
    );
    const isInView =
      Math.abs(offsetX) < center.x && Math.abs(offsetY) < halfHeight;
    const x = center.x + offsetX * edgeFraction;
    const y = center.y + offsetY * edgeFraction;
    const isBesideControls =
      y > size.height - padding.bottom - CONTROLS_SIZE.height;
    const maxX = size.width - (isBesideControls ? CONTROLS_SIZE.width : 0);
    return {
      display: isInView ? 'none' : 'flex',
      transform: [
        {translateX: Math.min(x, maxX) - MARKER_SIZE / 2},
        {translateY: y - MARKER_SIZE / 2},
        {rotate: `${Math.atan2(offsetY, offsetX)}rad`},
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.marker, style]}>
      <Pressable
        tabIndex={-1}
        hitSlop={6}
        onPress={onPress}
        className="flex-1 items-center justify-center rounded-full border-2 border-surface bg-ping active:opacity-60">
        <Icon icon={ArrowRight} tone="onPing" size={18} />
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {position: 'absolute', width: MARKER_SIZE, height: MARKER_SIZE},
});
