import {useRef} from 'react';
import {View, type GestureResponderEvent} from 'react-native';

import type {ScreenPoint} from '@/types/mapView';

const DRAG_THRESHOLD = 12;

interface Props {
  onPress: (point: ScreenPoint) => void;
  onDrag: () => void;
}

function getTouchPoint({nativeEvent}: GestureResponderEvent): ScreenPoint {
  return {x: nativeEvent.locationX, y: nativeEvent.locationY};
}

/** The transparent area above a MapSheet. Its origin is the map's origin. */
export function MapMask({onPress, onDrag}: Props) {
  const pressPointRef = useRef<ScreenPoint | null>(null);

  function handleMove(event: GestureResponderEvent) {
    const start = pressPointRef.current;
    const {x, y} = getTouchPoint(event);
    if (start && Math.hypot(x - start.x, y - start.y) > DRAG_THRESHOLD) {
      pressPointRef.current = null;
      onDrag();
    }
  }

  function handleRelease() {
    if (pressPointRef.current) {
      onPress(pressPointRef.current);
    }
  }

  return (
    <View
      testID="map-mask"
      collapsable={false}
      className="flex-1"
      onStartShouldSetResponder={() => true}
      onResponderGrant={event => {
        pressPointRef.current = getTouchPoint(event);
      }}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
    />
  );
}
