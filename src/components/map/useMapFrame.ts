import {useMemo, useState} from 'react';
import {Dimensions, type LayoutChangeEvent} from 'react-native';

import type {MapFrame} from '@/basemap';
import type {Padding, Size} from '@/types/mapView';

/** Assumes the window's size until the first layout, so the map can start loading. */
export function useMapFrame({
  top = 0,
  right = 0,
  bottom = 0,
  left = 0,
}: Partial<Padding> = {}) {
  const [{width, height}, setSize] = useState<Size>(() =>
    Dimensions.get('window'),
  );
  const frame = useMemo<MapFrame>(
    () => ({width, height, padding: {top, right, bottom, left}}),
    [width, height, top, right, bottom, left],
  );

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A screen that is hidden under another can report an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  return {frame, handleLayout};
}
