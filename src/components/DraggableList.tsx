import {useMemo} from 'react';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import ReorderableList, {
  type ReorderableListProps,
} from 'react-native-reorderable-list';

const ACTIVATION_DISTANCE = 8;

/** Vertical only, which leaves horizontal swipes to iOS's back gesture. */
function createPanGesture(): PanGesture {
  const gesture = Gesture.Pan().activeOffsetY([
    -ACTIVATION_DISTANCE,
    ACTIVATION_DISTANCE,
  ]);
  // The list calls the builder's methods, but in Gesture Handler 3 its prop type names the hook API.
  return gesture as unknown as PanGesture;
}

export function DraggableList<Item>(props: ReorderableListProps<Item>) {
  const panGesture = useMemo(createPanGesture, []);
  return <ReorderableList panGesture={panGesture} windowSize={7} {...props} />;
}
