import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {MAX_EVENT_AREA_KM2} from '@/api/curator';
import {BottomPanel} from '@/components/BottomPanel';
import {Button} from '@/components/Button';
import {useMapCamera} from '@/components/map/useMapCamera';
import {SegmentedControl} from '@/components/SegmentedControl';
import {Text} from '@/components/Text';
import {useFormatArea} from '@/screens/shared/curator/useFormatArea';
import type {Bbox} from '@/types/geo';
import type {Camera} from '@/types/mapView';

import {findAreaProblem, getFramedBbox, getFrameRect} from '../areaFrame';
import {AreaFrame} from './AreaFrame';

const SHAPES = [
  {name: 'wide', aspectRatio: 2},
  {name: 'square', aspectRatio: 1},
  {name: 'tall', aspectRatio: 0.6},
] as const;

interface Props {
  aspectRatio: number;
  onAspectRatioChange: (aspectRatio: number) => void;
  onPanelHeightChange: (height: number) => void;
  onConfirm: (bbox: Bbox) => void;
}

/** A child of MapCanvas, so that following a gesture does not render the map again. */
export function AreaControls({
  aspectRatio,
  onAspectRatioChange,
  onPanelHeightChange,
  onConfirm,
}: Props) {
  const {t} = useTranslation();
  const formatArea = useFormatArea();
  const {camera: sharedCamera, size, padding} = useMapCamera();
  const [camera, setCamera] = useState<Camera | null>(null);
  useAnimatedReaction(
    () => sharedCamera.get(),
    nextCamera => scheduleOnRN(setCamera, nextCamera),
  );

  if (!camera) {
    return null;
  }
  const rect = getFrameRect({...size, padding}, aspectRatio);
  const bbox = getFramedBbox(rect, {...camera, ...size});
  const problem = findAreaProblem(bbox);
  const area = formatArea(bbox);
  const limit = MAX_EVENT_AREA_KM2;

  return (
    <>
      <AreaFrame
        rect={rect}
        label={problem ? t(`curator.area.${problem}`, {area, limit}) : area}
        isInvalid={problem !== null}
      />
      <BottomPanel
        className="absolute inset-x-0 bottom-0 gap-3 px-gutter"
        onHeightChange={onPanelHeightChange}>
        <Text variant="detail" tone="muted" maxFontSizeMultiplier={1.3}>
          {t('curator.area.hint', {limit})}
        </Text>
        <SegmentedControl
          label={t('curator.area.shape')}
          options={SHAPES.map(shape => ({
            value: shape.aspectRatio,
            label: t(`curator.area.${shape.name}`),
          }))}
          value={aspectRatio}
          onChange={onAspectRatioChange}
        />
        <Button
          label={t('curator.area.confirm')}
          isDisabled={problem !== null}
          onPress={() => onConfirm(bbox)}
        />
      </BottomPanel>
    </>
  );
}
