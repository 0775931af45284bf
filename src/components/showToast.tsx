import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Toast from 'react-native-root-toast';

import {FLOATING_STYLE} from '@/theme/styles';
import {GUTTER} from '@/theme/tokens';

import {Text} from './Text';

// Below the header, where no sheet, footer or keyboard can cover it.
const TOP_OFFSET = 68;
const BASE_DURATION_MS = 1500;
const DURATION_PER_CHARACTER_MS = 50;
const ACTION_DURATION_MS = 7000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

let currentToast: unknown;
let hasAction = false;

export function hideToast(): void {
  if (currentToast) {
    Toast.hide(currentToast);
    currentToast = undefined;
  }
}

/** For a native modal, under which a toast stays visible but cannot be pressed. */
export function hideActionToast(): void {
  if (hasAction) {
    hideToast();
  }
}

/** Replaces any visible toast. With `action`, the whole toast is its button. */
export function showToast(message: string, action?: ToastAction): void {
  hideToast();
  AccessibilityInfo.announceForAccessibility(message);
  hasAction = action !== undefined;
  currentToast = Toast.show(
    <View
      className="min-h-12 flex-row items-center gap-4 rounded-control bg-text px-4 py-3"
      style={FLOATING_STYLE}>
      <Text variant="label" tone="inverse" className="shrink">
        {message}
      </Text>
      {action && (
        <View className="-my-1 rounded-full bg-surface px-3 py-1.5">
          <Text variant="label">{action.label}</Text>
        </View>
      )}
    </View>,
    {
      position: TOP_OFFSET,
      duration: action
        ? ACTION_DURATION_MS
        : BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS,
      accessibilityRole: action ? 'button' : 'alert',
      opacity: 1,
      shadow: false,
      containerStyle: styles.container,
      hideOnPress: false,
      onPress: () => {
        hideToast();
        action?.onPress();
      },
    },
  );
}

const styles = StyleSheet.create({
  container: {
    padding: 0,
    marginHorizontal: GUTTER,
    backgroundColor: 'transparent',
  },
});
