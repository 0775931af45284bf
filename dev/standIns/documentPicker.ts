import type {DocumentPicker} from '@/types/services';

function chooseFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const documentPicker: DocumentPicker = {
  async pickFile() {
    const file = await chooseFile('');
    return (
      file && {
        fileName: file.name,
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      }
    );
  },

  async pickImage() {
    const file = await chooseFile('image/jpeg,image/png');
    return (
      file && {
        previewUri: URL.createObjectURL(file),
        sizeBytes: file.size,
        appendToForm: (form, fieldName) => form.append(fieldName, file),
      }
    );
  },
};
