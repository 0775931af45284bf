import type {ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {BottomPanel} from '@/components/BottomPanel';
import {FloatingHeader} from '@/components/FloatingHeader';
import type {MapCanvasHandle, MapCanvasProps} from '@/components/map/types';
import {usePanelPadding} from '@/components/map/usePanelPadding';
import {GUTTER} from '@/theme/tokens';

import type {EventMapContent} from '../useEventOverlays';
import {DraftMap} from './DraftMap';

const MAX_PANEL_HEIGHT_FRACTION = 0.55;

/** The zoom at which neighboring paths and pins are easy to tell apart. */
export const EDITING_ZOOM = 17;

interface Props extends Pick<
  MapCanvasProps,
  'overlays' | 'selectedSquare' | 'onPress' | 'onFeaturePress'
> {
  mapRef: Ref<MapCanvasHandle>;
  content: EventMapContent;
  initialView?: MapCanvasProps['initialView'];
  title: string;
  headerAction: ReactNode;
  /** The content of the bottom panel. */
  children: ReactNode;
}

/** A full-screen map of the draft, with a panel that stays above the keyboard. */
export function EditorFrame({
  mapRef,
  title,
  headerAction,
  children,
  ...mapProps
}: Props) {
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const {padding, setPanelHeight} = usePanelPadding();

  return (
    <View className="flex-1">
      <DraftMap ref={mapRef} padding={padding} {...mapProps} />
      <FloatingHeader title={title} action={headerAction} />
      <KeyboardStickyView
        offset={{opened: Math.max(insets.bottom - GUTTER, 0)}}
        style={styles.panelArea}>
        <BottomPanel className="pt-0" onHeightChange={setPanelHeight}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-gutter pt-4"
            style={{maxHeight: height * MAX_PANEL_HEIGHT_FRACTION}}>
            {children}
          </ScrollView>
        </BottomPanel>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  panelArea: {position: 'absolute', right: 0, bottom: 0, left: 0},
});
