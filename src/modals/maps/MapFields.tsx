import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {MAX_MAP_TITLE_LENGTH} from '@/api/limits';
import {FormTextField} from '@/components/FormTextField';
import type {MapDraft} from '@/sync';

import {ColorField} from './ColorField';

interface Props {
  control: Control<MapDraft>;
  autoFocus: boolean;
}

export function MapFields({control, autoFocus}: Props) {
  const {t} = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('maps.form.name')}
        placeholder={t('maps.form.namePlaceholder')}
        characterLimit={MAX_MAP_TITLE_LENGTH}
        autoFocus={autoFocus}
        enterKeyHint="done"
      />
      <ColorField control={control} />
    </>
  );
}
