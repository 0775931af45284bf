import {useSyncExternalStore} from 'react';
import {Appearance} from 'react-native';

import {THEME_COLORS, type ColorScheme, type ThemeColors} from '@/theme/tokens';

function subscribeToScheme(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

function getScheme(): ColorScheme {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useTheme(): {scheme: ColorScheme; colors: ThemeColors} {
  const scheme = useSyncExternalStore(subscribeToScheme, getScheme);
  return {scheme, colors: THEME_COLORS[scheme]};
}
