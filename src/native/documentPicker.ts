import {readFile} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';

import type {DocumentPicker} from '@/types/services';

const IMAGE_TYPES =
  Platform.OS === 'ios'
    ? ['public.jpeg', 'public.png']
    : ['image/jpeg', 'image/png'];

async function pickDocument(allowedTypes: string[]) {
  try {
    const [{uri, name, type, size}] = await pick({type: allowedTypes});
    // An Android document provider may omit any of the metadata.
    return {
      uri,
      name: name ?? 'document',
      type: type ?? 'application/octet-stream',
      size: size ?? 0,
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function readDocument(uri: string): Promise<Uint8Array> {
  // readFile opens Android's content: URIs, but does not decode a file: URL.
  const path = uri.startsWith('file:') ? decodeURIComponent(uri) : uri;
  return toByteArray(await readFile(path, 'base64'));
}

export const documentPicker: DocumentPicker = {
  async pickFile() {
    // Neither platform has a registered type for GPX, KML or GeoJSON.
    const file = await pickDocument([types.allFiles]);
    return (
      file && {
        fileName: file.name,
        sizeBytes: file.size,
        readBytes: () => readDocument(file.uri),
      }
    );
  },

  async pickImage() {
    const image = await pickDocument(IMAGE_TYPES);
    return (
      image && {
        previewUri: image.uri,
        sizeBytes: image.size,
        appendToForm: (form, fieldName) => form.append(fieldName, image),
      }
    );
  },
};
