import type {DocumentPicker, PickedFile, PickedImage} from '@/types/services';

/** The user cancels unless `file` or `image` is set. */
export class FakeDocumentPicker implements DocumentPicker {
  file: PickedFile | null = null;
  image: PickedImage | null = null;

  pickFile = async () => this.file;

  pickImage = async () => this.image;

  setFile(fileName: string, content: string | Uint8Array) {
    const bytes = new Uint8Array(Buffer.from(content));
    this.file = {
      fileName,
      sizeBytes: bytes.length,
      readBytes: async () => bytes,
    };
  }
}
