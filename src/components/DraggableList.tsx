import {useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import ReorderableList, {
  type ReorderableListProps,
} from 'react-native-reorderable-list';

const ACTIVATION_DISTANCE = 8;

export function DraggableList<Item>(props: ReorderableListProps<Item>) {
  // Vertical only, which leaves horizontal swipes to iOS's back gesture.
  const panGesture = useMemo(
    () =>
      Gesture.Pan().activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]),
    [],
  );
  return <ReorderableList panGesture={panGesture} windowSize={7} {...props} />;
}
