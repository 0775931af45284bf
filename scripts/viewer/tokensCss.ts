import kebabCase from 'lodash/kebabCase';

import {PALETTES} from '@/basemap/palettes';
import {
  type ColorScheme,
  FLOATING_SHADOW,
  GUTTER,
  MAP_COLORS,
  MOTION_DURATION_MS,
  ON_MAP_COLOR,
  RADII,
  THEME_COLORS,
} from '@/theme/tokens';

function declareVariables(
  prefix: string,
  values: Record<string, string | number>,
  unit = '',
): string {
  return Object.entries(values)
    .map(([name, value]) => `--${prefix}-${kebabCase(name)}: ${value}${unit};`)
    .join('');
}

function declareColors(scheme: ColorScheme): string {
  return declareVariables('color', {
    ...THEME_COLORS[scheme],
    land: PALETTES[scheme].land,
  });
}

export function buildTokensCss(): string {
  const mapColorRules = Object.entries(MAP_COLORS).map(
    ([name, accent]) =>
      `[data-colour='${name}'] {${declareVariables('color', {accent, onAccent: ON_MAP_COLOR})}}`,
  );
  return `
    :root {
      ${declareColors('light')}
      ${declareVariables('radius', RADII, 'px')}
      --color-accent: var(--color-brand);
      --color-on-accent: var(--color-on-brand);
      --floating-shadow: ${FLOATING_SHADOW};
      --gutter: ${GUTTER}px;
      --motion-duration: ${MOTION_DURATION_MS}ms;
    }
    @media (prefers-color-scheme: dark) {:root {${declareColors('dark')}}}
    ${mapColorRules.join('')}`;
}
