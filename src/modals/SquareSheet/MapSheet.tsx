import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import {LayoutAnimationConfig} from 'react-native-reanimated';

import {hideActionToast} from '@/components/showToast';
import {FILL_STYLE} from '@/theme/styles';
import {MOTION_DURATION_MS} from '@/theme/tokens';
import type {ScreenPoint} from '@/types/mapView';

import {SlidingPanel} from '../SlidingPanel';
import {MapMask} from './MapMask';

export interface MapSheetProps {
  label: string;
  children: ReactNode;
  onMaskPress: (point: ScreenPoint) => void;
  onHeightChange: (height: number) => void;
  onDismiss: () => void;
}

/** A modal sheet over an undimmed map. It is open while it is mounted. */
export function MapSheet({
  label,
  children,
  onMaskPress,
  onHeightChange,
  onDismiss,
}: MapSheetProps) {
  const sheetRef = useRef<ComponentRef<typeof RawBottomSheet>>(null);
  const [isClosing, setIsClosing] = useState(false);

  useEffect(() => {
    hideActionToast();
    sheetRef.current?.open();
  }, []);

  function closeSheet() {
    setIsClosing(true);
    sheetRef.current?.close();
  }

  return (
    <RawBottomSheet
      ref={sheetRef}
      openDuration={0}
      closeDuration={MOTION_DURATION_MS}
      onClose={onDismiss}
      customStyles={styles}
      customAvoidingViewProps={{enabled: false}}
      customModalProps={{
        'aria-label': label,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onRequestClose: closeSheet,
      }}>
      <GestureHandlerRootView style={FILL_STYLE}>
        {/* On unmount, an exit animation would keep the native modal over the next screen. */}
        <LayoutAnimationConfig skipExiting>
          <View
            collapsable={false}
            onAccessibilityEscape={closeSheet}
            className="flex-1">
            <MapMask onPress={onMaskPress} onDrag={closeSheet} />
            {!isClosing && (
              <View className="max-h-[72%]">
                <SlidingPanel
                  onDismiss={closeSheet}
                  onHeightChange={onHeightChange}>
                  {children}
                </SlidingPanel>
              </View>
            )}
          </View>
        </LayoutAnimationConfig>
      </GestureHandlerRootView>
    </RawBottomSheet>
  );
}

// The library's own mask does not report where it was tapped, so the container
// fills the screen and holds MapMask instead.
const styles = StyleSheet.create({
  wrapper: {backgroundColor: 'transparent'},
  container: {height: '100%', backgroundColor: 'transparent'},
});
