import type {Config} from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import {
  FONT_FAMILIES,
  GUTTER,
  RADII,
  THEME_COLORS,
  type ThemeColors,
} from './src/theme/tokens';

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}

function buildColorVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, value]) => [
      `--color-${toKebabCase(name)}`,
      value,
    ]),
  );
}

const colorNames = Object.keys(THEME_COLORS.light).map(toKebabCase);

export default {
  content: ['./src/**/*.tsx', '!./src/**/*.test.tsx'],
  presets: [require('nativewind/preset')],
  // Colors switch through CSS variables, so no `dark:` variant is used.
  // NativeWind's browser runtime throws under the default, 'media'.
  darkMode: 'class',
  corePlugins: {fontWeight: false},
  theme: {
    colors: {
      transparent: 'transparent',
      scrim: 'rgba(10, 12, 18, 0.5)',
      ...Object.fromEntries(
        colorNames.map(name => [name, `var(--color-${name})`]),
      ),
    },
    fontFamily: FONT_FAMILIES,
    extend: {
      spacing: {gutter: `${GUTTER}px`},
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
  plugins: [
    plugin(({addBase}) =>
      addBase({
        ':root': buildColorVariables(THEME_COLORS.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': buildColorVariables(THEME_COLORS.dark),
        },
      }),
    ),
  ],
} satisfies Config;
