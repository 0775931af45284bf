import {useAtomValue} from 'jotai';
import {useState, type ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {openSheetsAtom, type OpenSheet} from '@/atoms/sheets';
import {useBackButton} from '@/hooks/useBackButton';
import {GUTTER, MOTION_DURATION_MS} from '@/theme/tokens';

import {SlidingPanel} from './SlidingPanel';
import {useConfirmDiscard} from './useConfirmDiscard';
import {UnsavedInputContext} from './useSheetDiscardGuard';

const SCRIM_ENTERING = FadeIn.duration(MOTION_DURATION_MS);
const SCRIM_EXITING = FadeOut.duration(MOTION_DURATION_MS);

/**
 * Draws the sheets of useShowSheet over `children`. They are views rather than
 * native modals, because iOS cannot present a modal while another one closes.
 */
export function SheetHost({children}: {children: ReactNode}) {
  const sheets = useAtomValue(openSheetsAtom);
  return (
    <View className="flex-1 overflow-hidden bg-surface">
      <View
        collapsable={false}
        aria-hidden={sheets.length > 0}
        className="flex-1">
        {children}
      </View>
      {sheets.map((sheet, index) => (
        <SheetLayer
          key={sheet.id}
          sheet={sheet}
          isCovered={index < sheets.length - 1}
        />
      ))}
    </View>
  );
}

function SheetLayer({
  sheet,
  isCovered,
}: {
  sheet: OpenSheet;
  isCovered: boolean;
}) {
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);

  async function requestDismiss() {
    if (!hasUnsavedInput || (await confirmDiscard())) {
      sheet.dismiss();
    }
  }

  useBackButton(requestDismiss);
  return (
    <View
      // A flattened view receives no accessibility action.
      collapsable={false}
      role="dialog"
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      aria-label={sheet.label}
      onAccessibilityEscape={requestDismiss}
      style={StyleSheet.absoluteFill}>
      <Animated.View
        entering={SCRIM_ENTERING}
        exiting={SCRIM_EXITING}
        style={StyleSheet.absoluteFill}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={requestDismiss}
          className="flex-1 bg-scrim"
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={Math.min(GUTTER - insets.bottom, 0)}
        pointerEvents="box-none"
        style={[styles.panelArea, {paddingTop: insets.top + GUTTER}]}>
        <SlidingPanel
          isDismissCancelable={hasUnsavedInput}
          onDismiss={requestDismiss}>
          <UnsavedInputContext value={setHasUnsavedInput}>
            {sheet.content}
          </UnsavedInputContext>
        </SlidingPanel>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  panelArea: {flex: 1, justifyContent: 'flex-end'},
});
