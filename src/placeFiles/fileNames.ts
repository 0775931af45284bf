import {MAX_MAP_TITLE_LENGTH} from '@/api/limits';

import {truncateText} from './text';

const EXTENSION = /\.(\w+)$/;
// eslint-disable-next-line no-control-regex -- control characters are invalid in file names
const UNSAFE_CHARACTERS = /[\u0000-\u001f\s<>:"/\\|?*#%]+/g;
/** At four bytes a character, this stays under the usual limit of 255 bytes. */
const MAX_STEM_LENGTH = 50;

/** Lower case, without the dot. Empty when `fileName` has none. */
export function getExtension(fileName: string): string {
  return EXTENSION.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

export function getTitleFromFileName(fileName: string): string {
  const stem = fileName.replace(EXTENSION, '').replace(/_+/g, ' ').trim();
  return truncateText(stem, MAX_MAP_TITLE_LENGTH);
}

/** `title` as a file name without an extension that is valid on every system. */
export function createFileStem(title: string): string {
  const stem = Array.from(title.replace(UNSAFE_CHARACTERS, ' '))
    .slice(0, MAX_STEM_LENGTH)
    .join('');
  return stem.replace(/^[ .]+|[ .]+$/g, '') || 'map';
}
