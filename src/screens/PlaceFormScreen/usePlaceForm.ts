import {valibotResolver} from '@hookform/resolvers/valibot';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';

import {MAX_PLACE_NAME_LENGTH, MAX_PLACE_NOTE_LENGTH} from '@/api/limits';
import type {Place, Visibility} from '@/api/types';
import {useActiveMap} from '@/hooks/useActiveMap';
import {useTextSchema} from '@/hooks/useTextSchema';

export interface PlaceFormValues {
  name: string;
  note: string;
  /** Undefined saves to the default map, which is created if needed. */
  mapId?: string;
  visibility: Visibility;
}

/** `suggestedName` can arrive late. It fills the name only while that is blank. */
export function usePlaceForm(place: Place | undefined, suggestedName: string) {
  const {t} = useTranslation();
  const activeMap = useActiveMap();
  const schema = v.object({
    name: useTextSchema(MAX_PLACE_NAME_LENGTH, t('places.form.nameRequired')),
    note: useTextSchema(MAX_PLACE_NOTE_LENGTH),
    mapId: v.optional(v.string()),
    visibility: v.picklist(['private', 'crew', 'public']),
  });
  const form = useForm<PlaceFormValues>({
    resolver: valibotResolver(schema),
    defaultValues: {
      name: place?.name ?? suggestedName,
      note: place?.note ?? '',
      mapId: place?.mapId ?? activeMap?.id,
      visibility: place?.visibility ?? 'private',
    },
  });
  const {getValues, getFieldState, resetField} = form;

  useEffect(() => {
    if (getValues('name') === '' && !getFieldState('name').isDirty) {
      resetField('name', {defaultValue: suggestedName});
    }
  }, [suggestedName, getValues, getFieldState, resetField]);

  return form;
}
