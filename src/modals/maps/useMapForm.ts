import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';

import {MAX_MAP_TITLE_LENGTH} from '@/api/limits';
import {useMaps} from '@/hooks/useLocalStore';
import {useTextSchema} from '@/hooks/useTextSchema';
import type {MapDraft} from '@/sync';

import {getLeastUsedColor, MAP_COLOR_NAMES} from './mapColors';

export function useMapForm(initialDraft: Partial<MapDraft> = {}) {
  const {t} = useTranslation();
  const maps = useMaps();
  const schema = v.object({
    title: useTextSchema(MAX_MAP_TITLE_LENGTH, t('maps.form.nameRequired')),
    colour: v.picklist(MAP_COLOR_NAMES),
  });
  return useForm<MapDraft>({
    resolver: valibotResolver(schema),
    defaultValues: {
      title: initialDraft.title ?? '',
      colour: initialDraft.colour ?? getLeastUsedColor(maps),
    },
  });
}
