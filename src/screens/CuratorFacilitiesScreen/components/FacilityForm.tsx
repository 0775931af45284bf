import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MAX_FACILITY_NAME_LENGTH} from '@/api/curator';
import {Button} from '@/components/Button';
import {FormTextField} from '@/components/FormTextField';
import {IconButton} from '@/components/IconButton';
import {NudgeArrows} from '@/components/place/NudgeArrows';
import {getSquareAt} from '@/square';
import type {Square} from '@/types/geo';

import type {FacilityDraft, FacilityEditor} from '../useFacilityEditor';
import {CategoryPicker} from './CategoryPicker';

interface Props {
  editor: FacilityEditor;
  draft: FacilityDraft;
  onNudge: (square: Square) => void;
}

export function FacilityForm({editor, draft, onNudge}: Props) {
  const {t} = useTranslation();
  const {original} = draft;
  return (
    <>
      <CategoryPicker
        value={draft.category}
        onChange={category => editor.changeDraft({category})}
      />
      <FormTextField
        control={editor.control}
        name="name"
        isLabelHidden
        label={t('curator.facilities.name')}
        placeholder={t('curator.facilities.namePlaceholder', {
          category: t(`events.category.${draft.category}`),
        })}
        characterLimit={MAX_FACILITY_NAME_LENGTH}
        enterKeyHint="done"
      />
      <NudgeArrows square={getSquareAt(draft.position)} onChange={onNudge} />
      <View className="flex-row gap-2">
        {original && (
          <IconButton
            icon={Trash}
            variant="filled"
            label={t('curator.facilities.remove')}
            isLoading={editor.isRemoving}
            onPress={() => editor.removeFacility(original)}
            className="h-14 w-14 rounded-control"
          />
        )}
        <Button
          variant="secondary"
          label={t('common.cancel')}
          isDisabled={editor.isSaving || editor.isRemoving}
          onPress={editor.closeDraft}
          className="flex-1 px-2"
        />
        <Button
          label={t(original ? 'common.save' : 'curator.facilities.confirmNew')}
          isLoading={editor.isSaving}
          onPress={editor.saveDraft}
          className="flex-1 px-2"
        />
      </View>
    </>
  );
}
