import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {Pressable} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';

import {Icon} from './Icon';

/** Drags its DraggableList row. Screen readers skip it, so offer Move up and Move down too. */
export function DragHandle() {
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="drag-handle"
      onPressIn={startDrag}
      className="h-14 w-11 items-center justify-center">
      <Icon icon={GripVertical} tone="muted" size={22} />
    </Pressable>
  );
}
