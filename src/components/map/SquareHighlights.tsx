import {Canvas, Group, RoundedRect} from '@shopify/react-native-skia';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {MARKER_OUTLINE_WIDTH, type PingMarker} from '@/basemap';
import {useTheme} from '@/hooks/useTheme';
import {getSquareBounds} from '@/square';
import {
  MOTION_DURATION_MS,
  ON_MAP_COLOR,
  type ThemeColors,
} from '@/theme/tokens';
import type {Square} from '@/types/geo';

import {getSquareRect} from './squareRect';
import type {MapCamera} from './useMapCamera';

const FADE_OUT_DURATION_MS = 60;
const PULSE_DURATION_MS = 1800;
const STATIC_PULSE_PROGRESS = 0.8;

// React context does not reach into a Skia canvas, so its nodes take the camera as a prop.
interface SquareProps {
  mapCamera: MapCamera;
  square: Square;
}

interface ShapeProps extends SquareProps {
  color: string;
  outset: number;
  /** Multiplies `outset`. */
  progress?: SharedValue<number>;
  opacity?: number | Readonly<SharedValue<number>>;
}

function SquareShape({
  mapCamera: {camera, size},
  square,
  color,
  outset,
  progress,
  opacity = 1,
}: ShapeProps) {
  const bounds = getSquareBounds(square);
  const rect = useDerivedValue(() =>
    getSquareRect(
      bounds,
      {...camera.value, ...size},
      outset * (progress?.value ?? 1),
    ),
  );
  return <RoundedRect rect={rect} color={color} opacity={opacity} />;
}

function Selection({colors, ...shape}: SquareProps & {colors: ThemeColors}) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, {duration: MOTION_DURATION_MS}));
  }, [progress]);

  return (
    <>
      <SquareShape
        {...shape}
        color={colors.selection}
        outset={11}
        progress={progress}
        opacity={0.35}
      />
      <SquareShape
        {...shape}
        color={colors.selectionOutline}
        outset={MARKER_OUTLINE_WIDTH}
      />
      <SquareShape {...shape} color={colors.selection} outset={0} />
    </>
  );
}

function PingPulse({colors, ...shape}: SquareProps & {colors: ThemeColors}) {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? STATIC_PULSE_PROGRESS : 0);
  const opacity = useDerivedValue(() => 0.5 * (1 - progress.value ** 3));
  useEffect(() => {
    if (!isMotionReduced) {
      const pulse = withTiming(1, {
        duration: PULSE_DURATION_MS,
        easing: Easing.out(Easing.quad),
      });
      progress.set(withRepeat(pulse, -1));
    }
    return () => cancelAnimation(progress);
  }, [isMotionReduced, progress]);

  return (
    <>
      <SquareShape
        {...shape}
        color={colors.ping}
        outset={26}
        progress={progress}
        opacity={opacity}
      />
      <SquareShape {...shape} color={colors.ping} outset={10} opacity={0.32} />
      <SquareShape
        {...shape}
        color={ON_MAP_COLOR}
        outset={MARKER_OUTLINE_WIDTH}
      />
      <SquareShape {...shape} color={colors.ping} outset={0} />
    </>
  );
}

interface Props {
  mapCamera: MapCamera;
  selectedSquare: Square | null;
  pings: PingMarker[];
}

/** Fades out while the map moves, since the camera value trails it. Map layers mark the same squares. */
export function SquareHighlights({mapCamera, selectedSquare, pings}: Props) {
  const {colors} = useTheme();
  const {isMoving} = mapCamera;
  const opacity = useDerivedValue<number>(() =>
    isMoving.value
      ? withTiming(0, {duration: FADE_OUT_DURATION_MS})
      : withTiming(1, {duration: MOTION_DURATION_MS}),
  );

  if (!selectedSquare && pings.length === 0) {
    return null;
  }
  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
      testID="square-highlights">
      <Canvas style={mapCamera.size}>
        <Group opacity={opacity}>
          {pings.map(({id, square}) => (
            <PingPulse
              key={id}
              mapCamera={mapCamera}
              square={square}
              colors={colors}
            />
          ))}
          {selectedSquare && (
            <Selection
              key={`${selectedSquare.row}/${selectedSquare.column}`}
              mapCamera={mapCamera}
              square={selectedSquare}
              colors={colors}
            />
          )}
        </Group>
      </Canvas>
    </View>
  );
}
