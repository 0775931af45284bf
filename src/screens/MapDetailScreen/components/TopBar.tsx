import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** An opaque bar over the top of the list, so that showing it moves no row. */
export function TopBar({children}: {children: ReactNode}) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-0 top-0 border-b border-border bg-surface"
      style={{paddingTop: insets.top}}>
      {children}
    </View>
  );
}
