export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  surface: '#FFFFFF',
  fill: '#F3F4F7',
  border: '#E6E8EE',
  text: '#14161C',
  textMuted: '#5B6070',
  brand: '#2B46E8',
  onBrand: '#FFFFFF',
  brandTint: '#ECEFFF',
  ping: '#DB1F5C',
  onPing: '#FFFFFF',
  pingTint: '#FDE9EF',
  danger: '#C92433',
  dangerTint: '#FDECEE',
  success: '#0B7547',
  successTint: '#E4F5EC',
  selection: '#FFC233',
  selectionOutline: '#14161C',
  selectionTint: '#FFF3D1',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

const DARK_COLORS: ThemeColors = {
  surface: '#171A21',
  fill: '#242833',
  border: '#323744',
  text: '#F3F4F7',
  textMuted: '#A3A9B8',
  brand: '#9DAEFF',
  onBrand: '#10142E',
  brandTint: '#262D52',
  ping: '#FF7AA2',
  onPing: '#2A0712',
  pingTint: '#3D2432',
  danger: '#FF8A8F',
  dangerTint: '#3B2329',
  success: '#6FD6A0',
  successTint: '#1C352B',
  selection: '#FFC233',
  selectionOutline: '#14161C',
  selectionTint: '#3F3621',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** Each value has a contrast ratio of at least 4.5 with ON_MAP_COLOR. */
export const MAP_COLORS = {
  red: '#D92D3A',
  orange: '#C94F0C',
  amber: '#A16A00',
  lime: '#4F8210',
  green: '#0E8552',
  teal: '#0A7F8C',
  blue: '#1A6FE0',
  violet: '#7447E1',
  pink: '#CC2C86',
  slate: '#5A6478',
};

export const ON_MAP_COLOR = '#FFFFFF';

export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

export const RADII = {tile: 12, control: 16, card: 20, sheet: 24};

export const GUTTER = 20;

export const FLOATING_SHADOW = '0px 4px 16px rgba(20, 22, 28, 0.16)';

export const MOTION_DURATION_MS = 250;
