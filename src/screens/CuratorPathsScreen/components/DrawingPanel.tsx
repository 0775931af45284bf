import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {addDrawnPaths, removeDrawnPath, type DrawnPath} from '@/api/curator';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {NudgeArrows} from '@/components/place/NudgeArrows';
import {useFormatDistance} from '@/hooks/useFormatDistance';
import {PanelHeading} from '@/screens/shared/curator/components/PanelHeading';
import {getPathLengthM} from '@/screens/shared/curator/eventPaths';
import {useEventAction} from '@/screens/shared/curator/useEventAction';
import {getSquareAt, getSquareCenter} from '@/square';
import type {LatLon} from '@/types/geo';

interface Props {
  eventId: string;
  draft: DrawnPath;
  onPointsChange: (points: LatLon[]) => void;
  onAddCenterPoint: () => void;
  onDismiss: () => void;
}

export function DrawingPanel({
  eventId,
  draft,
  onPointsChange,
  onAddCenterPoint,
  onDismiss,
}: Props) {
  const {t} = useTranslation();
  const formatDistance = useFormatDistance();
  const save = useEventAction(
    ['paths'],
    async (client, isRetry: boolean) => {
      if (isRetry) {
        // The failed attempt may have stored older points under the same id.
        await removeDrawnPath(client, eventId, draft.id);
      }
      await addDrawnPaths(client, eventId, [draft]);
    },
    onDismiss,
  );
  const {points} = draft;
  const lastPoint = points.at(-1);
  const earlierPoints = points.slice(0, -1);

  return (
    <>
      <PanelHeading
        title={t('curator.paths.pointCount', {
          count: points.length,
          length: formatDistance(getPathLengthM(points)),
        })}
        subtitle={t('curator.paths.drawHint')}>
        <View className="flex-row gap-1.5">
          <IconButton
            icon={Undo2}
            variant="filled"
            label={t('curator.paths.undoPoint')}
            isDisabled={!lastPoint}
            onPress={() => onPointsChange(earlierPoints)}
          />
          <IconButton
            icon={Plus}
            variant="filled"
            label={t('curator.paths.addPoint')}
            onPress={onAddCenterPoint}
          />
        </View>
      </PanelHeading>
      {lastPoint && (
        <NudgeArrows
          square={getSquareAt(lastPoint)}
          onChange={square =>
            onPointsChange([...earlierPoints, getSquareCenter(square)])
          }
        />
      )}
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          label={t('common.cancel')}
          isDisabled={save.isPending}
          onPress={onDismiss}
          className="flex-1 px-2"
        />
        <Button
          label={t('curator.paths.save')}
          isDisabled={getPathLengthM(points) === 0}
          isLoading={save.isPending}
          onPress={() => save.mutate(save.isError)}
          className="flex-1 px-2"
        />
      </View>
    </>
  );
}
