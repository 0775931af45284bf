import {clsx, type ClassValue} from 'clsx';
import {extendTailwindMerge} from 'tailwind-merge';

import {RADII} from './tokens';

const mergeTailwindClasses = extendTailwindMerge({
  extend: {theme: {spacing: ['gutter'], borderRadius: Object.keys(RADII)}},
});

/** Joins class names. Of two that set the same property, the later one wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
