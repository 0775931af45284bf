import {type GestureResponderEvent, View} from 'react-native';

import {ATTRIBUTION_HEIGHT} from '@/components/map/MapAttribution';
import {useMapCamera} from '@/components/map/useMapCamera';
import {unprojectFromScreen} from '@/geo';
import type {LatLon} from '@/types/geo';

interface Props {
  /** Receives null when the touch ends. */
  onTouch: (position: LatLon | null) => void;
  onRelease: (position: LatLon) => void;
}

/** Follows one finger over a full-screen map, in place of the map's own gestures. */
export function TouchSurface({onTouch, onRelease}: Props) {
  const {camera, size, padding} = useMapCamera();

  // On Android, locationX is relative to whichever view the finger has moved onto.
  function getPosition({nativeEvent}: GestureResponderEvent): LatLon {
    const point = {x: nativeEvent.pageX, y: nativeEvent.pageY};
    return unprojectFromScreen(point, {...camera.get(), ...size});
  }

  return (
    <View
      testID="drill-touch-surface"
      collapsable={false}
      className="absolute inset-x-0 top-0"
      style={{bottom: padding.bottom + ATTRIBUTION_HEIGHT}}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={event => onTouch(getPosition(event))}
      onResponderMove={event => onTouch(getPosition(event))}
      onResponderTerminate={() => onTouch(null)}
      onResponderRelease={event => {
        onTouch(null);
        onRelease(getPosition(event));
      }}
    />
  );
}
