import {useTranslation} from 'react-i18next';

import {addDrawnPaths, removeDrawnPath, setPathClosed} from '@/api/curator';
import {showToast} from '@/components/showToast';
import type {EventPath} from '@/screens/shared/curator/eventPaths';
import {useEventAction} from '@/screens/shared/curator/useEventAction';

/** Closes an open path, reopens a closed one or removes a drawn one, with Undo. */
export function usePathAction(eventId: string, onSuccess: () => void) {
  const {t} = useTranslation();
  const undo = useEventAction(
    ['paths'],
    (client, {id, kind, points}: EventPath) =>
      kind === 'drawn'
        ? addDrawnPaths(client, eventId, [{id, points}])
        : setPathClosed(client, eventId, id, kind === 'closed'),
  );
  return useEventAction(
    ['paths'],
    (client, {id, kind}: EventPath) =>
      kind === 'drawn'
        ? removeDrawnPath(client, eventId, id)
        : setPathClosed(client, eventId, id, kind === 'open'),
    path => {
      onSuccess();
      showToast(t(`curator.paths.done.${path.kind}`), {
        label: t('common.undo'),
        onPress: () => undo.mutate(path),
      });
    },
  );
}
