import type {Clipboard} from '@/types/services';

export class FakeClipboard implements Clipboard {
  text = '';

  getText = async () => this.text;

  setText = (text: string) => {
    this.text = text;
  };
}
