import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {FILL_STYLE} from '@/theme/styles';
import {GUTTER} from '@/theme/tokens';

import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {SurfaceFade} from './SurfaceFade';

// Keeps the error line under a focused field above the footer.
const FOCUSED_FIELD_MARGIN = 56;
const FADE_HEIGHT = 14;

interface Props extends ScreenHeaderProps {
  children: ReactNode;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
}

/** The frame of every screen that is not a full-screen map. */
export function ScreenFrame({
  children,
  footer,
  isScrollable = true,
  ...headerProps
}: Props) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View
      className="flex-1 bg-surface"
      style={{paddingTop: insets.top, paddingBottom: insets.bottom}}>
      <ScreenHeader {...headerProps} />
      <View className="flex-1">
        {isScrollable ? (
          <KeyboardAwareScrollView
            style={FILL_STYLE}
            contentContainerStyle={styles.scrollContent}
            bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
            keyboardShouldPersistTaps="handled">
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        <SurfaceFade height={FADE_HEIGHT} />
      </View>
      {footer ? (
        <KeyboardStickyView offset={{opened: insets.bottom}}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            className="gap-2 bg-surface px-gutter py-3">
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollContent: {flexGrow: 1, paddingBottom: GUTTER},
});
