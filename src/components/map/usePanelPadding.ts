import {useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {FLOATING_HEADER_HEIGHT} from '../FloatingHeader';

/** The padding of a full-screen map between a FloatingHeader and a BottomPanel. */
export function usePanelPadding() {
  const insets = useSafeAreaInsets();
  const [panelHeight, setPanelHeight] = useState(0);

  return {
    padding: {top: insets.top + FLOATING_HEADER_HEIGHT, bottom: panelHeight},
    setPanelHeight,
  };
}
