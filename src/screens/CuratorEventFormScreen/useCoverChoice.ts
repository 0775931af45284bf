import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApiError} from '@/api/ApiError';
import type {ApiClient} from '@/api/client';
import {MAX_COVER_BYTES, removeCover, uploadCover} from '@/api/curator';
import {useFormatSize} from '@/hooks/useFormatSize';
import {useServices} from '@/hooks/useServices';
import type {PickedImage} from '@/types/services';

export type CoverChoice = ReturnType<typeof useCoverChoice>;

/** Holds a change to the cover until the form is saved. */
export function useCoverChoice(savedUrl: string | null) {
  const {t} = useTranslation();
  const {documentPicker} = useServices();
  const formatSize = useFormatSize();
  const [image, setImage] = useState<PickedImage | null>(null);
  const [isRemoved, setIsRemoved] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function pickImage() {
    try {
      const pickedImage = await documentPicker.pickImage();
      if (pickedImage && pickedImage.sizeBytes > MAX_COVER_BYTES) {
        setErrorMessage(
          t('curator.cover.tooLarge', {size: formatSize(MAX_COVER_BYTES)}),
        );
      } else if (pickedImage) {
        setImage(pickedImage);
        setErrorMessage(undefined);
      }
    } catch {
      setErrorMessage(t('curator.cover.unreadable'));
    }
  }

  function removeImage() {
    setImage(null);
    setIsRemoved(savedUrl !== null);
    setErrorMessage(undefined);
  }

  async function saveChange(client: ApiClient, eventId: string) {
    if (image) {
      const form = new FormData();
      image.appendToForm(form, 'file');
      await uploadCover(client, eventId, form).catch((error: ApiError) => {
        setErrorMessage(error.fields.file?.[0]);
        throw error;
      });
    } else if (isRemoved) {
      await removeCover(client, eventId);
    }
  }

  return {
    previewUrl: image?.previewUri ?? (isRemoved ? null : savedUrl),
    isDirty: image !== null || isRemoved,
    errorMessage,
    pickImage,
    removeImage,
    saveChange,
  };
}
