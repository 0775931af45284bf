import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceMap} from '@/api/types';
import {Button} from '@/components/Button';
import {useSession} from '@/hooks/useSession';
import type {MapDraft} from '@/sync';

import {useRunEditOnce} from '../useRunEdit';
import {useSheetDiscardGuard} from '../useSheetDiscardGuard';
import {MapFields} from './MapFields';
import {useMapForm} from './useMapForm';

interface Props {
  initialDraft: Partial<MapDraft> | undefined;
  onCreated: (map: PlaceMap) => void;
  onBack: (() => void) | undefined;
}

/** Creates a map without leaving the sheet. */
export function NewMapForm({initialDraft, onCreated, onBack}: Props) {
  const {t} = useTranslation();
  const {maps} = useSession();
  const runEditOnce = useRunEditOnce();
  const {control, formState, handleSubmit} = useMapForm(initialDraft);
  useSheetDiscardGuard(Boolean(formState.dirtyFields.title));

  return (
    <View className="gap-4 px-gutter pt-1">
      <MapFields control={control} autoFocus={!initialDraft?.title} />
      <View className="flex-row gap-2">
        {onBack && (
          <Button
            variant="secondary"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <Button
          className="flex-1"
          label={t('maps.form.create')}
          onPress={handleSubmit(draft =>
            runEditOnce(() => onCreated(maps.create(draft))),
          )}
        />
      </View>
    </View>
  );
}
