import {useColorScheme} from 'react-native';

import {THEME_COLORS, type ColorScheme, type ThemeColors} from '@/theme/tokens';

export function useTheme(): {scheme: ColorScheme; colors: ThemeColors} {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return {scheme, colors: THEME_COLORS[scheme]};
}
