import type {Clipboard} from '@/types/services';

export const clipboard: Clipboard = {
  getText: () => navigator.clipboard.readText(),

  setText(text) {
    navigator.clipboard.writeText(text).catch(console.warn);
  },
};
