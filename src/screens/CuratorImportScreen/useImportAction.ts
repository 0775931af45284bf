import {useTranslation} from 'react-i18next';

import {
  addDrawnPaths,
  addFacilities,
  removeDrawnPath,
  removeFacility,
} from '@/api/curator';
import {showToast} from '@/components/showToast';
import {useEventAction} from '@/screens/shared/curator/useEventAction';

import {batchPaths, type EventContents} from './importPlan';
import {useDescribeContents} from './useDescribeContents';

export function useImportAction(eventId: string, onSuccess: () => void) {
  const {t} = useTranslation();
  const describeContents = useDescribeContents();
  const undo = useEventAction(
    ['facilities', 'paths'],
    async (client, {facilities, paths}: EventContents) => {
      for (const {id} of facilities) {
        await removeFacility(client, eventId, id);
      }
      for (const {id} of paths) {
        await removeDrawnPath(client, eventId, id);
      }
    },
    () => showToast(t('curator.import.undone')),
  );
  return useEventAction(
    ['facilities', 'paths'],
    async (client, {facilities, paths}: EventContents) => {
      await addFacilities(client, eventId, facilities);
      for (const batch of batchPaths(paths)) {
        await addDrawnPaths(client, eventId, batch);
      }
    },
    contents => {
      onSuccess();
      showToast(
        t('curator.import.done', {contents: describeContents(contents)}),
        {
          label: t('common.undo'),
          onPress: () => undo.mutate(contents),
        },
      );
    },
  );
}
